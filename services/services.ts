import type { Transport } from "./transport";

/** String storage. Every method rejects when the underlying store fails. */
export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  delete(key: string): Promise<void>;
}

export type FilePickResult =
  | { kind: "picked"; name: string; bytes: Uint8Array }
  | { kind: "cancelled" }
  | { kind: "too-large" }
  | { kind: "unreadable" };

export interface FilePicker {
  /** A file larger than `maxBytes` is refused without being read. */
  pickFile(maxBytes: number): Promise<FilePickResult>;
}

export interface NetworkStatus {
  /** Reports the current state soon after the call, then every change. Returns an unsubscribe. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export type AuthenticationResult = "authenticated" | "rejected" | "not-enrolled";

export interface DeviceLock {
  /** Prompts for biometrics or the device passcode. */
  authenticateUser(prompt: string): Promise<AuthenticationResult>;
  /** Hides the app's content from the system's app switcher. */
  setSwitcherProtection(isEnabled: boolean): Promise<void>;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquire(): () => void;
}

/** Everything that the app needs from the device. The entry point passes it to `<App>`. */
export interface Services {
  transport: Transport;
  /** Passwords only. */
  keychain: KeyValueStore;
  /** Server records and settings. */
  storage: KeyValueStore;
  /** CA bundles, keyed by file name. */
  files: KeyValueStore;
  filePicker: FilePicker;
  network: NetworkStatus;
  deviceLock: DeviceLock;
  wakeLock: WakeLock;
}
