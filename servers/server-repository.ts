import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import pLimit from "p-limit";
import { v4 as createUuid } from "uuid";

import type { Services } from "@/services/services";
import { StoredDocument } from "@/services/stored-document";
import { encodeUtf8 } from "@/utils/utf8";

import { commitWrites, type StoreWrite } from "./commit-writes";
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

interface Change {
  servers: Server[];
  /** Passwords and CA bundles that the new list depends on. */
  writes: StoreWrite[];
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
    return this.applyChange(() => {
      const takenNames = new Set(this.servers.map(({ name }) => name));
      const createdAt = new Date().toISOString();
      const additions = drafts.map((draft) => {
        const name = createUniqueName(draft.name, takenNames);
        takenNames.add(name);
        const identity = { id: createUuid(), sortIndex: 0, lastConnectedAt: null, createdAt };
        return this.splitDraft(identity, { ...draft, name });
      });
      return {
        servers: [...this.servers, ...additions.map(({ server }) => server)],
        writes: additions.flatMap(({ writes }) => writes).filter(({ value }) => value !== null),
      };
    });
  }

  updateServer(serverId: string, draft: ServerDraft): Promise<void> {
    return this.applyChange(() => {
      const current = this.getServer(serverId);
      const otherNames = this.servers.filter((other) => other !== current).map(({ name }) => name);
      const name = createUniqueName(draft.name, new Set(otherNames));
      const { server, writes } = this.splitDraft(current, { ...draft, name });
      return { servers: this.servers.map((other) => (other === current ? server : other)), writes };
    });
  }

  deleteServer(serverId: string): Promise<void> {
    return this.applyChange(() => ({
      servers: this.servers.filter(({ id }) => id !== serverId),
      writes: [{ store: this.services.keychain, key: getPasswordKey(serverId), value: null }],
    }));
  }

  moveServer(serverId: string, targetIndex: number): Promise<void> {
    return this.applyChange(() => ({
      servers: moveServerInList(this.servers, serverId, targetIndex),
      writes: [],
    }));
  }

  markConnected(serverId: string): Promise<void> {
    const lastConnectedAt = new Date().toISOString();
    return this.applyChange(() => ({
      servers: this.servers.map((server) =>
        server.id === serverId ? { ...server, lastConnectedAt } : server,
      ),
      writes: [],
    }));
  }

  private getServer(serverId: string): Server {
    const server = this.servers.find(({ id }) => id === serverId);
    if (!server) throw new Error(`No saved server has the id ${serverId}`);
    return server;
  }

  private splitDraft(
    identity: ServerIdentity,
    { password, caBundlePem, ...fields }: ServerDraft,
  ): { server: Server; writes: StoreWrite[] } {
    const { keychain, files } = this.services;
    const writes = [{ store: keychain, key: getPasswordKey(identity.id), value: password }];
    const caBundleHash = caBundlePem && bytesToHex(sha256(encodeUtf8(caBundlePem)));
    if (caBundleHash) {
      writes.push({ store: files, key: getCaBundleFileName(caBundleHash), value: caBundlePem });
    }
    return { server: { ...identity, ...fields, caBundleHash }, writes };
  }

  /** The list is written last, so a server is never listed without its password and CA bundle. */
  private applyChange(createChange: () => Change): Promise<void> {
    return this.runExclusively(async () => {
      const previousServers = this.servers;
      const change = createChange();
      const servers = change.servers.map((server, sortIndex) =>
        server.sortIndex === sortIndex ? server : { ...server, sortIndex },
      );
      await commitWrites(change.writes, () =>
        this.document.write({ version: SERVERS_FORMAT_VERSION, servers }),
      );
      this.servers = servers;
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
