import { expect, test } from "vitest";

import { createTextArbitrary, fc } from "@/test/support/fuzzing";
import { HighlightedBlocks } from "@/utils/sql/highlight";
import { tokenizeSql } from "@/utils/sql/tokenizer";

const CLOSED_TOKENS = [
  ["keyword", "SeLeCt"],
  ["identifier", "größe$1"],
  ["quoted-identifier", '"select ""x"" -- y"'],
  ["string", "'it''s -- no comment'"],
  ["string", "'C:\\'"],
  ["string", "E'it\\'s \\\\'"],
  ["string", "U&'d\\0061t'"],
  ["string", "x'1F'"],
  ["string", "$$ it's $tag$ $$"],
  ["string", "$body$ $$ $BODY$ $body$"],
  ["comment", "/* outer /* inner */ ' outer */"],
  ["parameter", "$12"],
  ["number", "1_000.5e-3"],
  ["number", ".5"],
  ["number", "0xFF"],
];

test.for(CLOSED_TOKENS)("reads one %s from %s", ([kind, text]) => {
  expect([...tokenizeSql(`${text};`)]).toEqual([
    { kind, text },
    { kind: "symbol", text: ";" },
  ]);
});

test.for([
  ["string", "'cut; here"],
  ["string", "E'cut\\"],
  ["string", "$fn$ cut $f"],
  ["quoted-identifier", '"cut; here'],
  ["comment", "/* outer /* inner */ cut"],
  ["comment", "-- it's the end"],
])("an unclosed %s runs to the end of %s", ([kind, text]) => {
  expect([...tokenizeSql(text)]).toEqual([{ kind, text }]);
});

test("fuzz: joining the tokens gives back the input", () => {
  const fragments = [
    "'",
    '"',
    "$$",
    "$a$",
    "$1",
    "/*",
    "*/",
    "--",
    "\n",
    "\\",
    "E'",
    "select ",
    "1.e",
    " ",
  ];

  fc.assert(
    fc.property(createTextArbitrary(fragments), (sql) => {
      expect(Array.from(tokenizeSql(sql), ({ text }) => text).join("")).toBe(sql);
    }),
  );
});

test.for(["(1, 'a'), ", "/*", "'", "$a", "$1", "🐘"])(
  "the blocks of 1 MB of %s hold the whole text",
  (unit) => {
    const sql = `x${unit.repeat((1024 * 1024) / unit.length)}`;
    const blocks = new HighlightedBlocks(sql);

    const texts = blocks.blockLengths.map((_, index) =>
      blocks
        .getSpans(index)
        .map(({ text }) => text)
        .join(""),
    );

    expect(texts.join("") === sql).toBe(true);
    expect(texts.every((text) => text.length <= 1024 && text.isWellFormed())).toBe(true);
  },
);

test("a string that spans blocks keeps its highlight in a block read out of order", () => {
  const blocks = new HighlightedBlocks(`SELECT '${"select ".repeat(1000)}'`);

  expect(blocks.getSpans(3).map(({ highlight }) => highlight)).toEqual(["string"]);
});
