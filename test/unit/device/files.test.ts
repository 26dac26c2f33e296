import { beforeEach, expect, test, vi } from "vitest";

import { files } from "@/services/device/files";

const disk = vi.hoisted(() => ({ textsByPath: new Map<string, string>(), isFull: false }));

vi.mock("expo-file-system", () => {
  class File {
    path: string;

    constructor(...segments: string[]) {
      this.path = segments.join("/");
    }

    get exists() {
      return disk.textsByPath.has(this.path);
    }

    async text() {
      return disk.textsByPath.get(this.path);
    }

    write(text: string) {
      disk.textsByPath.set(this.path, disk.isFull ? text.slice(0, 1) : text);
      if (disk.isFull) throw new Error("No space left on device");
    }

    moveSync(destination: File, { overwrite = false } = {}) {
      if (destination.exists && !overwrite) throw new Error(`${destination.path} already exists`);
      disk.textsByPath.set(destination.path, disk.textsByPath.get(this.path));
      this.delete();
    }

    delete() {
      if (!disk.textsByPath.delete(this.path)) throw new Error(`${this.path} does not exist`);
    }
  }
  return { File, Paths: { document: "documents" } };
});

beforeEach(() => {
  disk.textsByPath.clear();
  disk.isFull = false;
});

test("returns the text that was stored last", async () => {
  await files.set("ca.pem", "first");
  await files.set("ca.pem", "second");
  expect(await files.get("ca.pem")).toBe("second");
});

test("leaves nothing on disk after a file is deleted", async () => {
  await files.set("ca.pem", "bundle");
  await files.delete("ca.pem");
  expect(disk.textsByPath.size).toBe(0);
});

test("never returns a half-written file", async () => {
  disk.isFull = true;
  await expect(files.set("ca.pem", "bundle")).rejects.toThrow("No space left");
  expect(await files.get("ca.pem")).toBeNull();
});

test("ignores the deletion of a missing file", async () => {
  await expect(files.delete("missing.pem")).resolves.toBeUndefined();
});
