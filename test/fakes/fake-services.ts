import type { Services } from "@/services/services";
import { TransportError } from "@/services/transport";

import { MemoryStore } from "./memory-store";

export function createFakeServices(overrides: Partial<Services> = {}) {
  return {
    transport: {
      open: () => Promise.reject(new TransportError("refused", "No server in this test")),
    },
    storage: new MemoryStore(),
    keychain: new MemoryStore(),
    files: new MemoryStore(),
    filePicker: { pickFile: async () => ({ kind: "cancelled" }) },
    network: { subscribe: () => () => {} },
    deviceLock: {
      authenticateUser: async () => "authenticated",
      setSwitcherProtection: async () => {},
    },
    wakeLock: { acquire: () => () => {} },
    ...overrides,
  };
}
