import { describe, expect, test } from "vitest";

import { ServerRepository } from "@/servers/server-repository";
import { createFakeServices } from "@/test/fakes/fake-services";
import { MemoryStore } from "@/test/fakes/memory-store";
import { createDraft } from "@/test/fakes/sample-data";
import storedV1 from "@/test/fixtures/stored-v1.json";

async function createRepository(drafts = [createDraft()]) {
  const services = createFakeServices();
  const repository = new ServerRepository(services);
  await repository.loadServers();
  await repository.addServers(drafts);
  return { repository, ...services, serverId: repository.servers[0]?.id };
}

function openStoredText(json: string) {
  const storage = new MemoryStore({ servers: json });
  return { storage, repository: new ServerRepository(createFakeServices({ storage })) };
}

test("the password goes to the keychain and nowhere else", async () => {
  const { keychain, storage, serverId } = await createRepository([
    createDraft({ password: "hunter2" }),
  ]);

  expect([...keychain.entries]).toEqual([[`server.${serverId}.password`, "hunter2"]]);
  expect([...storage.entries].join()).not.toContain("hunter2");
});

test("duplicate names get a suffix within the length limit", async () => {
  const names = ["db", "db", "db", "n".repeat(40), "n".repeat(40)];
  const { repository } = await createRepository(names.map((name) => createDraft({ name })));

  expect(repository.servers.map(({ name }) => name)).toEqual([
    "db",
    "db (2)",
    "db (3)",
    "n".repeat(40),
    `${"n".repeat(36)} (2)`,
  ]);
});

test("an edit that keeps the name adds no suffix", async () => {
  const { repository, serverId } = await createRepository();

  await repository.updateServer(serverId, createDraft({ port: 6432 }));

  expect(repository.servers).toMatchObject([{ id: serverId, name: "orders", port: 6432 }]);
});

test("changes made at the same time are all kept", async () => {
  const { repository, serverId } = await createRepository();

  await Promise.all([
    repository.addServers([createDraft({ name: "second" })]),
    repository.markConnected(serverId),
  ]);

  expect(repository.servers).toMatchObject([
    { lastConnectedAt: expect.any(String) },
    { name: "second" },
  ]);
});

test("a shared CA bundle is deleted with its last server", async () => {
  const { repository, files } = await createRepository(
    [1, 2].map(() => createDraft({ caBundlePem: "PEM" })),
  );

  await repository.deleteServer(repository.servers[0].id);
  expect([...files.entries.values()]).toEqual(["PEM"]);
  await repository.deleteServer(repository.servers[0].id);
  expect(files.entries.size).toBe(0);
});

test("a missing CA bundle is an error, not a fall-back to the system roots", async () => {
  const { repository, files, serverId } = await createRepository([
    createDraft({ caBundlePem: "PEM" }),
  ]);
  files.entries.clear();

  await expect(repository.loadDraft(serverId)).rejects.toThrow(/CA bundle .* is missing/);
});

describe("a failed write", () => {
  test.for([
    { store: "keychain", remainingWrites: 1 },
    { store: "files", remainingWrites: 1 },
    { store: "storage", remainingWrites: 0 },
  ])("to $store during an import saves nothing", async ({ store, remainingWrites }) => {
    const context = await createRepository([]);
    context[store].remainingWrites = remainingWrites;

    const drafts = ["A", "B"].map((caBundlePem) => createDraft({ caBundlePem }));
    await expect(context.repository.addServers(drafts)).rejects.toThrow("No space left");

    expect([
      context.repository.servers.length,
      context.keychain.entries.size,
      context.files.entries.size,
    ]).toEqual([0, 0, 0]);
  });

  test.for([
    {
      change: "an edit",
      apply: (repository, id) =>
        repository.updateServer(id, createDraft({ password: "new", port: 1 })),
    },
    { change: "a deletion", apply: (repository, id) => repository.deleteServer(id) },
  ])("during $change keeps the server and its password", async ({ apply }) => {
    const { repository, storage, serverId } = await createRepository();
    storage.remainingWrites = 0;

    await expect(apply(repository, serverId)).rejects.toThrow("No space left");

    expect(await repository.loadDraft(serverId)).toEqual(createDraft());
  });
});

describe("the stored format", () => {
  test("version 1 opens whole, with defaults for the optional fields", async () => {
    const { repository } = openStoredText(JSON.stringify(storedV1.servers));
    const [fullRecord, minimalRecord] = storedV1.servers.servers;

    await repository.loadServers();

    expect(repository.servers).toEqual([
      fullRecord,
      {
        ...minimalRecord,
        caBundleHash: null,
        pinnedFingerprint: null,
        requireChannelBinding: false,
        watchOnly: false,
      },
    ]);
  });

  test.for([
    '{"version":1,"servers":[{"id"',
    '{"version":2,"servers":[]}',
    '{"version":1,"servers":[{}]}',
  ])("%s is reported and never overwritten", async (json) => {
    const { repository, storage } = openStoredText(json);

    await expect(repository.loadServers()).rejects.toThrow();
    await expect(repository.addServers([createDraft()])).rejects.toThrow(/Refusing to overwrite/);

    expect(await storage.get("servers")).toBe(json);
  });

  test("starting a new list keeps a copy of the unreadable one", async () => {
    const { repository, storage } = openStoredText("damaged");

    await repository.archiveUnreadableServers();

    expect([...storage.entries]).toEqual([
      [expect.stringMatching(/^servers\.unreadable\./), "damaged"],
    ]);
  });
});
