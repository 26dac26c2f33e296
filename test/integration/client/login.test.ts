import { networkInterfaces } from "node:os";

import { describe, expect, test } from "vitest";

import { findFreePort } from "@/dev/network/loopback";
import { LOGINS } from "@/dev/postgres/logins";
import { connectClient } from "@/test/support/clients";
import { startFileCluster, startTestCluster } from "@/test/support/clusters";
import { quoteIdentifier, quoteLiteral } from "@/utils/sql/quote";

const cluster = await startFileCluster({
  hbaLines: [
    "hostssl all trust_user all trust",
    "hostssl all md5_user all md5",
    "hostssl all cleartext_user all password",
    "hostssl all rejected_user all reject",
  ],
});
const verifiedTls = {
  tlsMode: "verify-full",
  caBundlePem: cluster.configuration.identity.caPem,
} as const;

async function createLogin(
  user: string,
  password: string,
  { encryption = "default", options = "login" } = {},
) {
  await cluster.runSql(
    `set password_encryption = ${encryption};
     create role ${quoteIdentifier(user)} ${options} password ${quoteLiteral(password)}`,
  );
  return { user, password };
}

async function selectCurrentUser(options: Parameters<typeof connectClient>[1]) {
  const client = await connectClient(cluster, options);
  return (await client.query("select current_user")).rows[0][0];
}

describe("login methods", () => {
  test.skipIf(cluster.majorVersion < 10)("SCRAM-SHA-256", async () => {
    expect(await selectCurrentUser({ login: LOGINS.monitor })).toBe("monitor");
  });

  test.skipIf(cluster.majorVersion < 11)("SCRAM-SHA-256-PLUS", async () => {
    expect(await selectCurrentUser({ login: LOGINS.monitor, requireChannelBinding: true })).toBe(
      "monitor",
    );
  });

  test("MD5", async () => {
    const login = await createLogin("md5_user", "pässword", {
      encryption: cluster.majorVersion >= 10 ? "md5" : "on",
    });
    expect(await selectCurrentUser({ login })).toBe("md5_user");
  });

  test("cleartext, to a verified server", async () => {
    const login = await createLogin("cleartext_user", "secret");
    expect(await selectCurrentUser({ login, ...verifiedTls })).toBe("cleartext_user");
  });

  test("trust, with no password", async () => {
    const { user } = await createLogin("trust_user", "unused");
    expect(await selectCurrentUser({ login: { user, password: null } })).toBe("trust_user");
  });
});

describe("unusual characters", () => {
  test.for([
    ["punctuation", `a,b=c "d" 'e' \\f %g $h`],
    ["text that SASLprep normalizes", "pä¼ß\u00a0\u00adⅨ"],
    ["an emoji, which SASLprep rejects", "¼ 🐘"],
    ["a control character, which SASLprep rejects", "¼\u0007"],
    ["mixed directions, which SASLprep rejects", "¼ a \u05d0"],
    ["only characters that SASLprep removes", "\u00ad"],
  ])("a password with %s", async ([user, password]) => {
    expect(await selectCurrentUser({ login: await createLogin(user, password) })).toBe(user);
  });

  test("a user and a database with quotes and non-ASCII letters", async () => {
    const name = `Büro "1", a=b; '日本'`;
    await cluster.runSql(`create database ${quoteIdentifier(name)}`);
    const client = await connectClient(cluster, {
      login: await createLogin(name, "secret"),
      database: name,
    });

    const { rows } = await client.query("select current_user, current_database()");

    expect(rows).toEqual([[name, name]]);
  });
});

describe("refusals", () => {
  test("a wrong password is not retryable and is absent from the error", async () => {
    const error = await connectClient(cluster, {
      login: { user: "monitor", password: "hunter2" },
    }).catch((cause) => cause);

    expect(error).toMatchObject({ message: "Wrong user or password", isRetryable: false });
    expect(JSON.stringify({ ...error, stack: error.stack })).not.toContain("hunter2");
  });

  test("a missing password", async () => {
    const login = { user: "monitor", password: null };
    await expect(connectClient(cluster, { login })).rejects.toThrow("Password needed");
  });

  test("a pg_hba.conf rejection", async () => {
    const login = await createLogin("rejected_user", "secret");
    await expect(connectClient(cluster, { login })).rejects.toThrow(
      "Server does not allow this device",
    );
  });

  test("an unknown database", async () => {
    await expect(connectClient(cluster, { database: "missing" })).rejects.toThrow(
      "Database does not exist",
    );
  });

  test("a role without LOGIN", async () => {
    const login = await createLogin("group_role", "secret", { options: "nologin" });
    await expect(connectClient(cluster, { login })).rejects.toThrow("Server refused the login");
  });

  test("a connection limit is retryable", async () => {
    const login = await createLogin("limited_user", "secret", {
      options: "login connection limit 0",
    });
    await expect(connectClient(cluster, { login })).rejects.toMatchObject({
      message: "Too many connections",
      isRetryable: true,
    });
  });

  test("a closed port", async () => {
    await expect(connectClient({ port: await findFreePort() })).rejects.toThrow(
      "Connection refused",
    );
  });

  test("a server without TLS", async () => {
    const plaintextCluster = await startTestCluster({ settings: { ssl: "off" } });
    await expect(connectClient(plaintextCluster)).rejects.toThrow("Server does not accept TLS");
  });
});

const hasIpv6 = Object.values(networkInterfaces())
  .flat()
  .some((entry) => entry?.address === "::1");

test.runIf(hasIpv6)("verifies and logs in to an IPv6 address", async () => {
  const { identity } = cluster.configuration;
  const ipv6Cluster = await startTestCluster({ identity, settings: { listen_addresses: "::1" } });
  const client = await connectClient(ipv6Cluster, { host: "::1", ...verifiedTls });

  expect((await client.query("select inet_client_addr()")).rows).toEqual([["::1"]]);
});
