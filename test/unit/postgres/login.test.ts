import { describe, expect, test, vi } from "vitest";

import { createTarget } from "@/dev/postgres/connection-target";
import { MAX_SCRAM_ITERATIONS } from "@/postgres/auth/scram";
import { createCachingKeyDeriver } from "@/postgres/auth/scram-key";
import { WireClient } from "@/postgres/wire-client";
import {
  createScriptedTransport,
  encodeAuthentication,
  encodeLoginSuccess,
} from "@/test/fakes/scripted-transport";
import { createTextArbitrary, fc } from "@/test/support/fuzzing";

function startLogin(replies: Parameters<typeof createScriptedTransport>[0], target = {}) {
  const { transport, requests } = createScriptedTransport(replies);
  const client = new WireClient(transport);
  return { client, requests, result: client.connect(createTarget(5432, target), "secret") };
}

/** `NONCE` in the server's first message stands for the client's nonce. */
function startScramLogin(serverFirst: string, finalReply: Uint8Array) {
  return startLogin([
    encodeAuthentication(10, "SCRAM-SHA-256\0\0"),
    (clientFirst) =>
      encodeAuthentication(11, serverFirst.replace("NONCE", clientFirst.split("r=")[1])),
    finalReply,
  ]);
}

function encodeServerFinal(data: string) {
  return Buffer.concat([encodeAuthentication(12, data), encodeLoginSuccess()]);
}

test("the start-up message holds only the parameters that PgBouncer accepts", async () => {
  const { result, requests } = startLogin([encodeLoginSuccess()]);
  await result;

  expect(requests[0].slice(8)).toBe(
    "user\0postgres\0database\0orders\0application_name\0Tuskwatch\0client_encoding\0SQL_ASCII\0\0",
  );
});

test("a NUL in the user name cannot add a start-up parameter", async () => {
  const { result, requests } = startLogin([encodeLoginSuccess()], {
    user: "postgres\0options\0-c x=y",
  });

  await expect(result).rejects.toMatchObject({ detail: expect.stringContaining("NUL") });
  expect(requests).toEqual([]);
});

test.for([
  { method: "GSSAPI", reply: encodeAuthentication(7) },
  { method: "SSPI", reply: encodeAuthentication(9) },
  { method: "OAuth", reply: encodeAuthentication(10, "OAUTHBEARER\0\0") },
])("$method is not supported", async ({ reply }) => {
  await expect(startLogin([reply]).result).rejects.toThrow("Authentication method not supported");
});

test("a server that stops answering during the login times out", async ({ onTestFinished }) => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const outcome = startLogin([]).result.catch((error) => error);

  await vi.advanceTimersByTimeAsync(10_000);

  expect(await outcome).toMatchObject({ kind: "timeout" });
});

describe("the server's version", () => {
  test.for([
    ["9.4.26", { number: 90426, label: "9.4.26" }],
    ["9.6rc1", { number: 90600, label: "9.6" }],
    ["15.18 (Debian 15.18-0+deb12u1)", { number: 150018, label: "15.18" }],
    ["19beta2", { number: 190000, label: "19" }],
  ])("%s is read by its leading numbers", async ([text, expectedVersion]) => {
    const { client, result } = startLogin([encodeLoginSuccess(text)]);
    await result;

    expect(client.version()).toEqual(expectedVersion);
  });

  test.for(["9.3.25", "8.0.2"])("%s is refused", async (text) => {
    await expect(startLogin([encodeLoginSuccess(text)]).result).rejects.toThrow(
      "Server version not supported",
    );
  });
});

describe("SCRAM", () => {
  test.for([
    {
      fault: "success without a signature",
      finalReply: encodeLoginSuccess(),
      detail: /Expected authentication-sasl-final/,
    },
    { fault: "a wrong signature", finalReply: encodeServerFinal("v=AAAA"), detail: /signature/ },
  ])("refuses $fault", async ({ finalReply, detail }) => {
    const { result } = startScramLogin("r=NONCEserver,s=c2FsdA==,i=1", finalReply);

    await expect(result).rejects.toMatchObject({
      kind: "protocol",
      detail: expect.stringMatching(detail),
    });
  });

  test.for([
    ["r=unrelated,s=c2FsdA==,i=1", /nonce/],
    ["r=NONCEserver,s=*,i=1", /salt/],
    ["r=NONCEserver,s=c2FsdA==,i=0", /iteration count/],
    [`r=NONCEserver,s=c2FsdA==,i=${MAX_SCRAM_ITERATIONS + 1}`, /iteration count/],
    [`r=NONCEserver,s=c2FsdA==,i=${"9".repeat(400)}`, /iteration count/],
  ])("sends no proof in reply to server-first-message %#", async ([serverFirst, detail]) => {
    const { result, requests } = startScramLogin(serverFirst, encodeLoginSuccess());

    await expect(result).rejects.toMatchObject({ detail: expect.stringMatching(detail) });
    expect(requests).toHaveLength(2);
  });

  test("fuzz: a server that does not know the password always gets a protocol error", async () => {
    const attributes = createTextArbitrary([
      "r=NONCEserver",
      "s=c2FsdA==",
      "i=2",
      "i=99999999",
      "v=",
      "e=",
      "m=",
      ",",
      "=",
    ]);
    const serverFirstArbitrary = fc.oneof(
      attributes,
      attributes.map((text) => `r=NONCEserver,s=c2FsdA==,i=2,${text}`),
    );

    await fc.assert(
      fc.asyncProperty(serverFirstArbitrary, attributes, async (serverFirst, serverFinal) => {
        const { result } = startScramLogin(serverFirst, encodeServerFinal(serverFinal));
        await expect(result).rejects.toMatchObject({
          kind: "protocol",
          detail: expect.stringContaining("SCRAM"),
        });
      }),
    );
  });

  test("the derived key is reused until the password or the salt changes", async () => {
    const deriveKey = createCachingKeyDeriver();
    const key = await deriveKey("secret", Uint8Array.of(1), 2);

    expect(await deriveKey("secret", Uint8Array.of(1), 2)).toBe(key);
    expect(await deriveKey("rotated", Uint8Array.of(1), 2)).not.toEqual(key);
    expect(await deriveKey("secret", Uint8Array.of(2), 2)).not.toEqual(key);
  });
});
