import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import pLimit from "p-limit";
import { v4 as createUuid } from "uuid";

import type { KeyValueStore, Services } from "@/services/services";
import { StoredDocument } from "@/services/stored-document";
import { encodeUtf8 } from "@/utils/utf8";

import { getServerFields, moveServerInList, type Server, type ServerDraft } from "./server";
import { createUniqueName } from "./server-name";
import {
  getCaBundleFileName,
  getPasswordKey,
  SERVERS_FORMAT_VERSION,
  SERVERS_STORAGE_KEY,
  type StoredServers,
  storedServersSchema,
} from "./stored-format";

type StorageServices = Pick<Services, "storage" | "keychain" | "files">;
type ServerIdentity = Pick<Server, "id" | "sortIndex" | "lastConnectedAt" | "createdAt">;

/** Sets a key, or deletes it for null, and undoes that if the enclosing change fails. */
type UndoableWrite = (store: KeyValueStore, key: string, value: string | null) => Promise<void>;

function writeOrDelete(store: KeyValueStore, key: string, value: string | null): Promise<void> {
  return value === null ? store.delete(key) : store.set(key, value);
}

/** Saved servers across their three stores. Each change is applied whole or not at all. */
export class ServerRepository {
  servers: Server[] = [];

  private readonly document: StoredDocument<StoredServers>;
  private readonly runExclusively = pLimit(1);

  constructor(private readonly services: StorageServices) {
    this.document = new StoredDocument(services.storage, SERVERS_STORAGE_KEY, storedServersSchema);
  }

  async loadServers(): Promise<void> {
    const servers = (await this.document.read())?.servers ?? [];
    this.servers = servers.sort((left, right) => left.sortIndex - right.sortIndex);
  }

  archiveUnreadableServers(): Promise<void> {
    return this.document.archive();
  }

  /** Gives null for a password or CA bundle that cannot be read, so that it can be entered again. */
  async loadEditableDraft(serverId: string): Promise<{ draft: ServerDraft; isComplete: boolean }> {
    const server = this.getServer(serverId);
    const { keychain, files } = this.services;
    const [password, caBundlePem] = await Promise.all([
      keychain.get(getPasswordKey(serverId)).catch(() => undefined),
      server.caBundleHash && files.get(getCaBundleFileName(server.caBundleHash)).catch(() => null),
    ]);
    return {
      draft: { ...getServerFields(server), password: password ?? null, caBundlePem },
      isComplete: password !== undefined && (server.caBundleHash === null || caBundlePem !== null),
    };
  }

  /** Rejects when the CA bundle is missing, because the system roots would trust far more. */
  async loadDraft(serverId: string): Promise<ServerDraft> {
    const { draft, isComplete } = await this.loadEditableDraft(serverId);
    if (!isComplete) throw new Error(`The password or CA bundle of server ${serverId} is missing`);
    return draft;
  }

  addServers(drafts: ServerDraft[]): Promise<void> {
    return this.applyChange(async (write) => {
      const servers = [...this.servers];
      const takenNames = new Set(servers.map(({ name }) => name));
      const createdAt = new Date().toISOString();
      for (const draft of drafts) {
        const name = createUniqueName(draft.name, takenNames);
        takenNames.add(name);
        const identity = { id: createUuid(), sortIndex: 0, lastConnectedAt: null, createdAt };
        if (draft.password)
          await write(this.services.keychain, getPasswordKey(identity.id), draft.password);
        servers.push(await this.createRecord(identity, { ...draft, name }, write));
      }
      return servers;
    });
  }

  updateServer(serverId: string, draft: ServerDraft): Promise<void> {
    return this.applyChange(async (write) => {
      const current = this.getServer(serverId);
      const otherNames = this.servers
        .filter((server) => server !== current)
        .map(({ name }) => name);
      const name = createUniqueName(draft.name, new Set(otherNames));
      await write(this.services.keychain, getPasswordKey(serverId), draft.password);
      const updated = await this.createRecord(current, { ...draft, name }, write);
      return this.servers.map((server) => (server === current ? updated : server));
    });
  }

  deleteServer(serverId: string): Promise<void> {
    return this.applyChange(async (write) => {
      await write(this.services.keychain, getPasswordKey(serverId), null);
      return this.servers.filter(({ id }) => id !== serverId);
    });
  }

  moveServer(serverId: string, targetIndex: number): Promise<void> {
    return this.applyChange(async () => moveServerInList(this.servers, serverId, targetIndex));
  }

  markConnected(serverId: string): Promise<void> {
    const lastConnectedAt = new Date().toISOString();
    return this.applyChange(async () =>
      this.servers.map((server) =>
        server.id === serverId ? { ...server, lastConnectedAt } : server,
      ),
    );
  }

  private getServer(serverId: string): Server {
    const server = this.servers.find(({ id }) => id === serverId);
    if (!server) throw new Error(`No saved server has the id ${serverId}`);
    return server;
  }

  private async createRecord(
    identity: ServerIdentity,
    { password, caBundlePem, ...fields }: ServerDraft,
    write: UndoableWrite,
  ): Promise<Server> {
    const caBundleHash = caBundlePem && bytesToHex(sha256(encodeUtf8(caBundlePem)));
    if (caBundleHash)
      await write(this.services.files, getCaBundleFileName(caBundleHash), caBundlePem);
    return { ...identity, ...fields, caBundleHash };
  }

  /** The list is written last, so a server is never listed without its password and CA bundle. */
  private applyChange(change: (write: UndoableWrite) => Promise<Server[]>): Promise<void> {
    return this.runExclusively(async () => {
      const undoSteps: (() => Promise<void>)[] = [];
      const write: UndoableWrite = async (store, key, value) => {
        // A value that can no longer be decrypted must not block its own replacement.
        const previousValue = await store.get(key).catch(() => null);
        await writeOrDelete(store, key, value);
        undoSteps.push(() => writeOrDelete(store, key, previousValue));
      };

      const previousServers = this.servers;
      try {
        const servers = (await change(write)).map((server, sortIndex) =>
          server.sortIndex === sortIndex ? server : { ...server, sortIndex },
        );
        await this.document.write({ version: SERVERS_FORMAT_VERSION, servers });
        this.servers = servers;
      } catch (error) {
        await Promise.allSettled(undoSteps.map((undo) => undo()));
        throw error;
      }
      await this.deleteUnusedBundles(previousServers);
    });
  }

  /** A failure leaves only an unused file of public certificates, so it is not reported. */
  private async deleteUnusedBundles(previousServers: Server[]): Promise<void> {
    const usedHashes = new Set(this.servers.map(({ caBundleHash }) => caBundleHash));
    const unusedHashes = previousServers
      .flatMap(({ caBundleHash }) => caBundleHash ?? [])
      .filter((hash) => !usedHashes.has(hash));
    await Promise.allSettled(
      unusedHashes.map((hash) => this.services.files.delete(getCaBundleFileName(hash))),
    );
  }
}
