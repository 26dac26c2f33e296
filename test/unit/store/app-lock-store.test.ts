import { expect, test, vi } from "vitest";

import { createStores } from "@/store/stores";
import { createFakeServices } from "@/test/fakes/fake-services";

async function loadStores(authenticateUser: () => Promise<string>) {
  const setSwitcherProtection = vi.fn(async () => {});
  const stores = createStores(
    createFakeServices({ deviceLock: { authenticateUser, setSwitcherProtection } }),
  );
  await stores.settingsStore.getState().loadSettings();
  return { ...stores, ...stores.appLockStore.getState(), setSwitcherProtection };
}

test.for([
  { result: "authenticated", isEnabled: true },
  { result: "rejected", isEnabled: false },
  { result: "not-enrolled", isEnabled: false },
])(
  "turning the lock on with the result $result gives $isEnabled",
  async ({ result, isEnabled }) => {
    const { setAppLockEnabled, settingsStore, setSwitcherProtection } = await loadStores(
      async () => result,
    );

    await setAppLockEnabled(true);

    expect(settingsStore.getState().settings.isAppLockEnabled).toBe(isEnabled);
    expect(setSwitcherProtection.mock.calls).toEqual(isEnabled ? [[true]] : []);
  },
);

test.for([
  { visibility: "background", isAuthenticated: false },
  { visibility: "inactive", isAuthenticated: true },
])(
  "after $visibility, isAuthenticated is $isAuthenticated",
  async ({ visibility, isAuthenticated }) => {
    const { unlockApp, setVisibility, appLockStore } = await loadStores(
      async () => "authenticated",
    );
    await unlockApp();

    setVisibility(visibility);

    expect(appLockStore.getState().isAuthenticated).toBe(isAuthenticated);
  },
);

test("a failing prompt leaves the app locked", async () => {
  const { unlockApp, appLockStore } = await loadStores(() =>
    Promise.reject(new Error("Sensor failure")),
  );

  await unlockApp();

  expect(appLockStore.getState()).toMatchObject({ isAuthenticated: false, isPrompting: false });
});

test("the passcode prompt itself does not count as leaving the app", async () => {
  const { unlockApp, setVisibility, appLockStore } = await loadStores(async () => "authenticated");

  const unlocking = unlockApp();
  setVisibility("background");
  await unlocking;

  expect(appLockStore.getState()).toMatchObject({ isAuthenticated: true, visibility: "inactive" });
});
