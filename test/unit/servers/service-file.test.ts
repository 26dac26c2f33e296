import { readFileSync } from "node:fs";
import path from "node:path";

import { expect, test } from "vitest";

import { listCandidateRemarks } from "@/servers/import/import-candidate";
import { parseServiceFile } from "@/servers/import/service-file";
import { createTextArbitrary, fc } from "@/test/support/fuzzing";

const CLEAN_FILE = "[main]\nhost=db.example.com\ndbname=shop\nuser=monitor\n";

function readFixture(name: string) {
  return readFileSync(path.join(import.meta.dirname, "../../fixtures/service-files", name));
}

function parseText(text: string, encoding: BufferEncoding = "utf8") {
  return parseServiceFile(Buffer.from(text, encoding));
}

function convertToFixtureRow(candidate) {
  if (!candidate.valid) {
    return { name: candidate.sectionName, valid: false, reason: candidate.reason };
  }
  const { name, host, port, database, user, password, tlsMode } = candidate.draft;
  const section = candidate.sectionName === name ? undefined : candidate.sectionName;
  const notes = new Set(candidate.notes);
  return {
    name,
    section,
    valid: true,
    host,
    port,
    database,
    user: user || null,
    password,
    tlsMode,
    notes,
  };
}

test.for(Object.entries(JSON.parse(readFixture("expected.json").toString()).files))(
  "%s",
  ([name, { importer }]) => {
    expect(parseServiceFile(readFixture(name)).map(convertToFixtureRow)).toEqual(
      importer.map((row) => ({ ...row, notes: row.notes && new Set(row.notes) })),
    );
  },
);

test("channel_binding=require is kept on the server", () => {
  expect(parseServiceFile(readFixture("channel-binding.conf"))).toMatchObject([
    { draft: { requireChannelBinding: true } },
  ]);
});

test.for([
  ["bare carriage returns", CLEAN_FILE.replaceAll("\n", "\r")],
  ["indentation and trailing spaces", CLEAN_FILE.replaceAll("\n", " \u00a0\n\t")],
  ["a title above the first section", `Production databases\n\n${CLEAN_FILE}`],
  ["a comment after the header", CLEAN_FILE.replace("]", "] # live")],
])("%s give the same result as a clean file", ([, text]) => {
  expect(parseText(text)).toEqual(parseText(CLEAN_FILE));
});

test.for([
  [parseText(`${CLEAN_FILE}password=pä`, "latin1"), "A value is not UTF-8: save the file as UTF-8"],
  [parseText(`${CLEAN_FILE}sslmode: verify-full`), "Line 5 is not key=value"],
  [parseText(`${CLEAN_FILE}ssl_mode=verify-full`), "Other keys are ignored: ssl_mode"],
  [parseText(`${CLEAN_FILE}port=1,2`), "Port must be 1–65535, with one port or one for each host"],
  [parseText(`${CLEAN_FILE}channel_binding=required`), "Unknown channel_binding"],
])("an ambiguous section names its cause (%#)", ([[candidate], expectedRemark]) => {
  expect(listCandidateRemarks(candidate)).toEqual([expectedRemark]);
});

test("fuzz: every candidate is a usable server or has a reason", () => {
  const fragments = [
    "\n[a]\nhost=h\n",
    "[",
    "]",
    "\n",
    "\r",
    "host=",
    "port=",
    "user=",
    "5432",
    ",",
    "'",
    " #",
    " ",
  ];
  const fileArbitrary = fc.oneof(
    fc.uint8Array(),
    createTextArbitrary(fragments).map((text) => Buffer.from(text)),
  );

  fc.assert(
    fc.property(fileArbitrary, (bytes) => {
      for (const candidate of parseServiceFile(bytes)) {
        if (candidate.valid) {
          expect(candidate.draft.name).toMatch(/^.{1,40}$/su);
          expect(`${candidate.draft.host}:${candidate.draft.port}`).toMatch(/^\S+:[1-9]\d{0,4}$/);
        } else {
          expect(listCandidateRemarks(candidate)).toEqual([expect.any(String)]);
        }
      }
    }),
  );
});
