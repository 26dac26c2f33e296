import { expect, test } from "vitest";

import { parseConnectionUrl } from "@/servers/connection-url";

test.for([
  [
    "postgres://monitor:p%40ss@db.example.com:6432/shop?sslmode=verify-ca",
    {
      host: "db.example.com",
      port: "6432",
      database: "shop",
      user: "monitor",
      password: "p@ss",
      tlsMode: "verify-ca",
    },
  ],
  [
    "postgresql://monitor@[2001:db8::1]",
    { host: "[2001:db8::1]", port: "5432", database: "monitor" },
  ],
  ['DATABASE_URL="postgres://monitor@db.example.com/shop" ', { database: "shop" }],
  ["jdbc:postgresql://db.example.com/shop?user=a@b&password=x+y", { user: "a@b", password: "x+y" }],
  ["postgres://db.example.com/shop?sslmode=disable", { tlsMode: "require" }],
  ["postgres://db.example.com/shop?channel_binding=require", { requireChannelBinding: true }],
])("reads %s", ([url, expectedFields]) => {
  expect(parseConnectionUrl(url)?.fields).toMatchObject(expectedFields);
});

test("a URL with no sslmode leaves the editor's mode alone", () => {
  expect(parseConnectionUrl("postgres://db.example.com/shop")?.fields).not.toHaveProperty(
    "tlsMode",
  );
});

test.for([
  "postgres://monitor:12#secret@db.example.com/shop",
  "postgres://monitor:12/secret@db.example.com/shop",
  "postgres://monitor:12?secret@db.example.com/shop",
  "postgres://monitor:50%secret@db.example.com/shop",
  "postgres://monitor:secret@a.example.com:1,b.example.com:2/shop",
])("refuses %s without quoting it", (url) => {
  expect(parseConnectionUrl(url)).toEqual({
    fields: null,
    error: expect.not.stringContaining("secret"),
  });
});

test("a plain host is not a URL", () => {
  expect(parseConnectionUrl("postgres.example.com")).toBeNull();
});
