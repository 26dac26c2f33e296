import type { Row } from "@/postgres/pg-client";
import { decodeUtf8 } from "@/utils/utf8";

import type { ByteReader } from "./byte-reader";

export interface ErrorResponse {
  type: "error";
  sqlState: string;
  message: string;
}

export type BackendMessage =
  | { type: "authentication-ok" }
  | { type: "authentication-cleartext" }
  | { type: "authentication-md5"; salt: Uint8Array }
  | { type: "authentication-sasl"; mechanisms: string[] }
  | { type: "authentication-sasl-continue"; data: string }
  | { type: "authentication-sasl-final"; data: string }
  | { type: "authentication-unsupported"; code: number }
  | { type: "parameter-status"; name: string; value: string }
  | { type: "data-row"; row: Row }
  | { type: "command-complete" }
  | { type: "ready-for-query" }
  | ErrorResponse;

const AUTHENTICATION_CODES = {
  ok: 0,
  cleartext: 3,
  md5: 5,
  sasl: 10,
  saslContinue: 11,
  saslFinal: 12,
};
const MD5_SALT_BYTES = 4;
const NULL_COLUMN_LENGTH = -1;

function decodeAuthentication(reader: ByteReader): BackendMessage {
  const code = reader.readInt32();
  switch (code) {
    case AUTHENTICATION_CODES.ok:
      return { type: "authentication-ok" };
    case AUTHENTICATION_CODES.cleartext:
      return { type: "authentication-cleartext" };
    case AUTHENTICATION_CODES.md5:
      return { type: "authentication-md5", salt: reader.readBytes(MD5_SALT_BYTES) };
    case AUTHENTICATION_CODES.sasl:
      return { type: "authentication-sasl", mechanisms: reader.readCStringList() };
    case AUTHENTICATION_CODES.saslContinue:
      return { type: "authentication-sasl-continue", data: reader.readRemainingText() };
    case AUTHENTICATION_CODES.saslFinal:
      return { type: "authentication-sasl-final", data: reader.readRemainingText() };
    default:
      return { type: "authentication-unsupported", code };
  }
}

function decodeDataRow(reader: ByteReader): BackendMessage {
  const row: Row = [];
  for (let remainingColumns = reader.readInt16(); remainingColumns > 0; remainingColumns -= 1) {
    const length = reader.readInt32();
    row.push(length === NULL_COLUMN_LENGTH ? null : decodeUtf8(reader.readBytes(length)));
  }
  return { type: "data-row", row };
}

function decodeErrorResponse(reader: ByteReader): BackendMessage {
  const fields = reader.readCStringList();
  const getField = (code: string): string =>
    fields.find((field) => field.startsWith(code))?.slice(1) ?? "";
  return { type: "error", sqlState: getField("C"), message: getField("M") };
}

function decodeParameterStatus(reader: ByteReader): BackendMessage {
  return { type: "parameter-status", name: reader.readCString(), value: reader.readCString() };
}

/** Returns null for a valid message that this client has no use for. */
export type MessageDecoder = (reader: ByteReader) => BackendMessage | null;

const ignoreMessage: MessageDecoder = () => null;

export const MESSAGE_DECODERS: Partial<Record<string, MessageDecoder>> = {
  R: decodeAuthentication,
  D: decodeDataRow,
  E: decodeErrorResponse,
  S: decodeParameterStatus,
  C: () => ({ type: "command-complete" }),
  I: () => ({ type: "command-complete" }), // EmptyQueryResponse
  Z: () => ({ type: "ready-for-query" }),
  1: ignoreMessage, // ParseComplete
  2: ignoreMessage, // BindComplete
  A: ignoreMessage, // NotificationResponse
  K: ignoreMessage, // BackendKeyData
  N: ignoreMessage, // NoticeResponse
};
