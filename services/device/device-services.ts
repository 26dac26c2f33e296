import type { Services } from "@/services/services";

import { asyncStorage } from "./async-storage";
import { deviceLock } from "./device-lock";
import { filePicker } from "./file-picker";
import { files } from "./files";
import { keychain } from "./keychain";
import { networkStatus } from "./network-status";
import { socketTransport } from "./socket-transport";
import { wakeLock } from "./wake-lock";

export const deviceServices: Services = {
  transport: socketTransport,
  keychain,
  storage: asyncStorage,
  files,
  filePicker,
  network: networkStatus,
  deviceLock,
  wakeLock,
};
