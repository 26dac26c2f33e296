import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";

import type { FilePicker, FilePickResult } from "@/services/services";

async function readDocument(
  { uri, name, size }: DocumentPickerAsset,
  maxBytes: number,
): Promise<FilePickResult> {
  const file = new File(uri);
  try {
    if ((size ?? 0) > maxBytes) return { kind: "too-large" };
    const bytes = await file.bytes();
    // Some Android document providers report no size.
    return bytes.length > maxBytes ? { kind: "too-large" } : { kind: "picked", name, bytes };
  } finally {
    // On iOS `uri` is a temporary copy. On Android it is the user's own file.
    if (Platform.OS === "ios") file.delete();
  }
}

export const filePicker: FilePicker = {
  async pickFile(maxBytes) {
    try {
      // Service files hold passwords, so no copy may stay in the cache.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
      return assets?.[0] ? await readDocument(assets[0], maxBytes) : { kind: "cancelled" };
    } catch {
      return { kind: "unreadable" };
    }
  },
};
