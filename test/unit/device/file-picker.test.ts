import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";
import { beforeEach, expect, test, vi } from "vitest";

import { filePicker } from "@/services/device/file-picker";

const { readBytes, deleteFile } = vi.hoisted(() => ({ readBytes: vi.fn(), deleteFile: vi.fn() }));
vi.mock("react-native", () => ({ Platform: {} }));
vi.mock("expo-document-picker", () => ({ getDocumentAsync: vi.fn() }));
vi.mock("expo-file-system", () => ({
  File: class {
    bytes = readBytes;
    delete = deleteFile;
  },
}));

const BYTES = Uint8Array.of(1, 2, 3);
const ASSET = { uri: "file:///pg_service.conf", name: "pg_service.conf", size: BYTES.length };

beforeEach(() => {
  vi.resetAllMocks();
  Platform.OS = "ios";
  readBytes.mockResolvedValue(BYTES);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
});

test("returns a file of exactly maxBytes", async () => {
  expect(await filePicker.pickFile(3)).toEqual({ kind: "picked", name: ASSET.name, bytes: BYTES });
});

test("reports a cancelled picker", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await filePicker.pickFile(3)).toEqual({ kind: "cancelled" });
});

test("refuses a larger file without reading it", async () => {
  expect(await filePicker.pickFile(2)).toEqual({ kind: "too-large" });
  expect(readBytes).not.toHaveBeenCalled();
});

test("refuses a larger file whose provider reports no size", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...ASSET, size: null }] });
  expect(await filePicker.pickFile(2)).toEqual({ kind: "too-large" });
});

test("reports a failed read", async () => {
  readBytes.mockRejectedValue(new Error("I/O error"));
  expect(await filePicker.pickFile(3)).toEqual({ kind: "unreadable" });
});

test("asks for no copy in the cache directory", async () => {
  await filePicker.pickFile(3);
  expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: false });
});

test.for([
  { outcome: "read", maxBytes: 3 },
  { outcome: "refused", maxBytes: 2 },
])("deletes the temporary copy of a $outcome file on iOS", async ({ maxBytes }) => {
  await filePicker.pickFile(maxBytes);
  expect(deleteFile).toHaveBeenCalledOnce();
});

test("keeps the user's own file on Android", async () => {
  Platform.OS = "android";
  await filePicker.pickFile(3);
  expect(deleteFile).not.toHaveBeenCalled();
});
