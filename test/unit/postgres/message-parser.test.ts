import { expect, test } from "vitest";

import { MAX_MESSAGE_BYTES, MessageParser } from "@/postgres/wire/message-parser";
import { encodeBackendMessage, encodeInt32 } from "@/test/fakes/scripted-transport";
import { fc } from "@/test/support/fuzzing";

function encodeDataRow(row: (string | null)[]) {
  const columns = row.flatMap((value) =>
    value === null ? [encodeInt32(-1)] : [encodeInt32(Buffer.byteLength(value)), value],
  );
  return encodeBackendMessage("D", Uint8Array.of(0, row.length), ...columns);
}

function parseInChunks(bytes: Uint8Array, chunkSizes: number[]) {
  const parser = new MessageParser();
  const messages = [];
  for (let offset = 0, index = 0; offset < bytes.length; index += 1) {
    const size = chunkSizes[index % chunkSizes.length];
    messages.push(...parser.parseChunk(bytes.subarray(offset, offset + size)));
    offset += size;
  }
  return messages;
}

function getErrorKind(bytes: Uint8Array) {
  try {
    new MessageParser().parseChunk(bytes);
    return "none";
  } catch (error) {
    return error.kind;
  }
}

test("fuzz: any chunking gives the same messages", () => {
  const rowsArbitrary = fc.array(fc.array(fc.option(fc.string({ unit: "binary" }))));
  const chunkSizesArbitrary = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1 });

  fc.assert(
    fc.property(rowsArbitrary, chunkSizesArbitrary, (rows, chunkSizes) => {
      const bytes = Buffer.concat([
        encodeBackendMessage("1"),
        ...rows.map(encodeDataRow),
        encodeBackendMessage("I"),
      ]);

      expect(parseInChunks(bytes, chunkSizes)).toEqual([
        ...rows.map((row) => ({ type: "data-row", row })),
        { type: "command-complete" },
      ]);
    }),
  );
});

test("fuzz: garbage gives messages or a protocol error, and nothing else", () => {
  const framedGarbage = fc
    .tuple(fc.constantFrom(..."RDESCZN"), fc.uint8Array({ maxLength: 40 }))
    .map(([type, body]) => encodeBackendMessage(type, body));

  fc.assert(
    fc.property(fc.oneof(fc.uint8Array(), framedGarbage), (bytes) => {
      expect(["none", "protocol"]).toContain(getErrorKind(bytes));
    }),
  );
});

test.for([MAX_MESSAGE_BYTES + 5, 2 ** 31 - 1, -1, 3])(
  "a length of %i is refused from the header alone",
  (length) => {
    expect(getErrorKind(Buffer.concat([Buffer.from("D"), encodeInt32(length)]))).toBe("protocol");
  },
);

test("a column that is longer than its message is refused", () => {
  expect(
    getErrorKind(encodeBackendMessage("D", Uint8Array.of(0, 1), encodeInt32(10), "short")),
  ).toBe("protocol");
});
