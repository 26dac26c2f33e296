import { File, Paths } from "expo-file-system";

import type { KeyValueStore } from "@/services/services";

export const files: KeyValueStore = {
  async get(fileName) {
    const file = new File(Paths.document, fileName);
    return file.exists ? file.text() : null;
  },

  async set(fileName, text) {
    // The final name appears only after the whole text is written.
    const temporaryFile = new File(Paths.document, `${fileName}.tmp`);
    temporaryFile.write(text);
    temporaryFile.moveSync(new File(Paths.document, fileName), { overwrite: true });
  },

  async delete(fileName) {
    const file = new File(Paths.document, fileName);
    if (file.exists) file.delete();
  },
};
