import { expect, test } from "vitest";

import { createFormValues, serverFormSchema } from "@/servers/server-form";
import { createDraft } from "@/test/fakes/sample-data";

function parseForm(values: object) {
  return serverFormSchema.safeParse({ ...createFormValues(createDraft()), ...values });
}

test.for([
  [{ name: "  " }, "Name must be 1–40 characters"],
  [{ name: "n".repeat(41) }, "Name must be 1–40 characters"],
  [{ host: "" }, "Host is required"],
  [{ host: "db.example.com:5432" }, "Enter a host name or IP address, without a port or spaces"],
  [{ port: "0" }, "Port must be 1–65535"],
  [{ port: "65536" }, "Port must be 1–65535"],
  [{ port: "1e3" }, "Port must be 1–65535"],
  [{ database: "" }, "Database is required"],
  [{ user: "" }, "User is required"],
])("refuses %j", ([values, expectedMessage]) => {
  expect(parseForm(values).error?.issues[0].message).toBe(expectedMessage);
});

test.for([
  [{ name: "🐘".repeat(40) }, { name: "🐘".repeat(40) }],
  [{ host: " [2001:db8::1] " }, { host: "2001:db8::1" }],
  [{ port: "65535 " }, { port: 65535 }],
  [{ password: " spaced " }, { password: " spaced " }],
  [{ password: "" }, { password: null }],
])("accepts %j", ([values, expected]) => {
  expect(parseForm(values).data).toMatchObject(expected);
});
