import { expect, test } from "vitest";

import { maskSql } from "@/utils/sql/mask";
import { createSqlPreview } from "@/utils/sql/preview";

test.for([
  ["WHERE email = 'a@example.com' AND id = 42", "WHERE email = '?' AND id = ?"],
  ["SET note = $n$private$n$, code = E'\\'private'", "SET note = '?', code = '?'"],
  ["SELECT t1.c2, $1 /* private */ -- private", "SELECT t1.c2, $1 /* ? */ /* ? */"],
  ["VALUES ('cut off priv", "VALUES ('?'"],
  ["WHERE name = 'O\\'private' AND x", "WHERE name = '?' …"],
])("masks %s", ([sql, expected]) => {
  expect(maskSql(sql)).toBe(expected);
});

test.for([
  ["\n -- note\nSELECT a,\n\tb /* why */ FROM t", "SELECT a, b FROM t"],
  ["SELECT '-- kept'", "SELECT '-- kept'"],
  ["-- only a comment", "-- only a comment"],
])("previews %j", ([sql, expected]) => {
  expect(createSqlPreview(sql)).toBe(expected);
});
