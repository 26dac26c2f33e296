import type { Row } from "@/postgres/pg-client";

/** The SQL expression of each field. Records travel as JSON arrays, without their field names. */
export type Columns<Fields> = { readonly [Name in keyof Fields]: string };

export function buildRecordSql<Fields>(columns: Columns<Fields>): string {
  return `json_build_array(${Object.values(columns).join()})`;
}

/** A scalar subquery that gives a JSON array with one record for each row of `source`. */
export function buildRecordListSql<Fields>(columns: Columns<Fields>, source: string): string {
  return `array(select ${buildRecordSql(columns)} from ${source})`;
}

export function decodeRecord<Fields>(columns: Columns<Fields>, values: unknown[]): Fields {
  const entries = Object.keys(columns).map((name, index) => [name, values[index]]);
  return Object.fromEntries(entries) as Fields;
}

/** Decodes a row whose first column was selected with `buildRecordSql(columns)`. */
export function decodeRow<Fields>(columns: Columns<Fields>, row: Row | undefined): Fields {
  const json = row?.[0];
  if (!json) throw new Error(`Expected a row with the fields ${Object.keys(columns).join()}`);
  return decodeRecord(columns, JSON.parse(json) as unknown[]);
}
