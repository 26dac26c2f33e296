import { expect, test } from "vitest";

import {
  createThresholdsFormValues,
  DEFAULT_SETTINGS,
  thresholdsFormSchema,
} from "@/store/settings-schema";
import { createStores } from "@/store/stores";
import { createFakeServices } from "@/test/fakes/fake-services";
import { MemoryStore } from "@/test/fakes/memory-store";
import storedV1 from "@/test/fixtures/stored-v1.json";

async function loadStores(entries = {}) {
  const storage = new MemoryStore(entries);
  const stores = createStores(createFakeServices({ storage }));
  await stores.settingsStore.getState().loadSettings();
  return { storage, ...stores };
}

test("stored format version 1 opens whole", async () => {
  const { settingsStore } = await loadStores({ settings: JSON.stringify(storedV1.settings) });

  expect(settingsStore.getState().settings).toEqual(storedV1.settings.settings);
});

test("unreadable settings are reported and never overwritten", async () => {
  const { settingsStore, storage } = await loadStores({ settings: "damaged" });

  await settingsStore.getState().updateSettings({ theme: "dark" });

  expect([settingsStore.getState().status, await storage.get("settings")]).toEqual([
    "unreadable",
    "damaged",
  ]);
});

test("a failed write is shown and changes nothing", async () => {
  const { settingsStore, toastStore, storage } = await loadStores();
  storage.remainingWrites = 0;

  await settingsStore.getState().updateSettings({ theme: "dark" });

  expect(toastStore.getState().toast?.message).toBe("Could not save to this device");
  expect(settingsStore.getState().settings).toEqual(DEFAULT_SETTINGS);
});

test.for([
  [{ warnSeconds: "0" }, "Enter a whole number from 1 to 999999"],
  [{ lagWarnMegabytes: "1.5" }, "Enter a whole number from 1 to 999999"],
  [{ warnSeconds: "60" }, "Critical must be longer than warning"],
])("the thresholds form refuses %j", ([values, expectedMessage]) => {
  const result = thresholdsFormSchema.safeParse({
    ...createThresholdsFormValues(DEFAULT_SETTINGS),
    ...values,
  });

  expect(result.error?.issues.map(({ message }) => message)).toEqual([expectedMessage]);
});
