import { expect, test } from "vitest";

import { matchesHostName } from "@/postgres/tls/host-name";
import { getServerName } from "@/services/transport";

test.for([
  { name: "*", host: "db" },
  { name: "*.", host: "db." },
  { name: "*.example.test", host: ".example.test" },
  { name: "db.*.test", host: "db.example.test" },
  { name: "db.example.test\0.other.test", host: "db.example.test" },
  { name: "\u212A.example.test", host: "k.example.test" },
  { name: "db.example.test", host: "db.example.test.other.test" },
])("the DNS name $name does not match $host", ({ name, host }) => {
  const names = { commonName: null, dnsNames: [name], ipAddresses: [] };
  expect(matchesHostName(names, host)).toBe(false);
});

test.for([
  { host: "db-1.example.test", expected: "db-1.example.test" },
  { host: "db.example.test.", expected: "db.example.test" },
  { host: "my_db.example.test", expected: undefined },
  { host: "127.0.0.1", expected: undefined },
  { host: "::1", expected: undefined },
])("the SNI value for $host is $expected", ({ host, expected }) => {
  expect(getServerName(host)).toBe(expected);
});
