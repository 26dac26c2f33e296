import { concatBytes } from "@noble/hashes/utils.js";

import type { SqlParameter, Statement } from "@/postgres/pg-client";
import { encodeUtf8 } from "@/utils/utf8";

const PROTOCOL_VERSION_3 = 3 << 16;
const MESSAGE_CODES = {
  parse: "P",
  bind: "B",
  execute: "E",
  sync: "S",
  password: "p",
  terminate: "X",
};
const FORMAT_CODES = { text: 0, binary: 1 };
const NULL_VALUE_LENGTH = -1;
const UNLIMITED_ROWS = 0;

function encodeInt16(value: number): Uint8Array {
  return Uint8Array.of(value >> 8, value);
}

function encodeInt32(value: number): Uint8Array {
  return Uint8Array.of(value >> 24, value >> 16, value >> 8, value);
}

function encodeCString(text: string): Uint8Array {
  // The value stays out of the error because it may be a password.
  if (text.includes("\0")) throw new RangeError("Protocol strings cannot contain a NUL character");
  return encodeUtf8(`${text}\0`);
}

function encodeValue(value: SqlParameter): Uint8Array {
  if (value === null) return encodeInt32(NULL_VALUE_LENGTH);
  const bytes = encodeUtf8(String(value));
  return concatBytes(encodeInt32(bytes.length), bytes);
}

function prefixWithLength(fields: Uint8Array[]): Uint8Array[] {
  return [encodeInt32(fields.reduce((total, field) => total + field.length, 4)), ...fields];
}

function encodeMessage(type: keyof typeof MESSAGE_CODES, ...fields: Uint8Array[]): Uint8Array {
  return concatBytes(Uint8Array.of(MESSAGE_CODES[type].charCodeAt(0)), ...prefixWithLength(fields));
}

const UNNAMED = encodeCString("");
const EMPTY_LIST = encodeInt16(0);
const EXECUTE_MESSAGE = encodeMessage("execute", UNNAMED, encodeInt32(UNLIMITED_ROWS));
const SYNC_MESSAGE = encodeMessage("sync");
export const TERMINATE_MESSAGE = encodeMessage("terminate");

export function encodeStartup(parameters: Record<string, string>): Uint8Array {
  const strings = [...Object.entries(parameters).flat(), ""].map(encodeCString);
  return concatBytes(...prefixWithLength([encodeInt32(PROTOCOL_VERSION_3), ...strings]));
}

export function encodePassword(password: string): Uint8Array {
  return encodeMessage("password", encodeCString(password));
}

export function encodeSaslInitialResponse(mechanism: string, data: string): Uint8Array {
  return encodeMessage("password", encodeCString(mechanism), encodeValue(data));
}

export function encodeSaslResponse(data: string): Uint8Array {
  return encodeMessage("password", encodeUtf8(data));
}

/** There is no Describe: rows are positional, which saves a RowDescription on every poll. */
function encodeStatement({ sql, params = [], resultFormat = "text" }: Statement): Uint8Array[] {
  return [
    encodeMessage("parse", UNNAMED, encodeCString(sql), EMPTY_LIST),
    encodeMessage(
      "bind",
      UNNAMED,
      UNNAMED,
      EMPTY_LIST,
      encodeInt16(params.length),
      ...params.map(encodeValue),
      encodeInt16(1),
      encodeInt16(FORMAT_CODES[resultFormat]),
    ),
    EXECUTE_MESSAGE,
  ];
}

/** One Sync makes the statements one implicit transaction, which a transaction pool keeps whole. */
export function encodeBatch(statements: readonly Statement[]): Uint8Array {
  return concatBytes(...statements.flatMap(encodeStatement), SYNC_MESSAGE);
}
