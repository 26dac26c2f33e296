import { expect } from "@playwright/test";

import { INCIDENTS } from "@/dev/incidents/incidents";
import { LOGINS } from "@/dev/postgres/logins";

import { getEditorValues, setPageVisibility, test } from "./support/fixtures";

test("Watch only removes the actions from every screen", async ({ app, page, cluster }) => {
  await INCIDENTS["lock-queue"].stage(cluster);
  const actionButtons = app.getButton(/^(Cancel|Terminate)/);
  await app.launch([{ port: cluster.port }]);
  await app.getButton("Edit").click();
  await app.getByTestId("server-name").click();
  await page.getByRole("switch", { name: "Watch only" }).check();
  await app.getButton("Save").click();
  await app.getByTestId("server-name").click();

  await app.openTab("Locks");
  await expect(app.getByTestId("lock-tree")).toBeVisible();
  await expect(actionButtons).toHaveCount(0);

  await app.openTab("Dashboard");
  await app.getButton(/^Connections/).click();
  await app.getButton(/^migrate/).click();
  await expect(app.getByTestId("session-row")).toBeVisible();
  await expect(actionButtons).toHaveCount(0);

  await app.getByTestId("session-row").click();
  await expect(app.getButton("Copy")).toBeVisible();
  await expect(actionButtons).toHaveCount(0);
});

test("the app lock covers the app in the background and until it is unlocked", async ({
  app,
  page,
}) => {
  await app.launch();
  await app.getButton("Settings").click();
  page.once("dialog", (prompt) => prompt.accept());
  await page.getByRole("switch", { name: "App lock" }).click();
  await expect(page.locator("html[data-switcher-protection]")).toHaveCount(1);

  await setPageVisibility(page, "hidden");
  await expect(app.getByText("Tuskwatch is locked")).toBeVisible();
  const rejection = page.waitForEvent("dialog").then((prompt) => prompt.dismiss());
  await setPageVisibility(page, "visible");
  await rejection;
  await expect(app.getByText("Settings")).toBeHidden();

  page.once("dialog", (prompt) => prompt.accept());
  await app.getButton("Unlock").click();
  await expect(app.getByText("Settings")).toBeVisible();
});

test("a locked app starts covered", async ({ app }) => {
  await app.launch([{ port: 5432 }], { isAppLockEnabled: true });

  await expect(app.getByText("Tuskwatch is locked")).toBeVisible();
  await expect(app.getByTestId("server-name")).toBeHidden();
});

test("nothing goes anywhere but the relay, and no password is stored, logged or shown", async ({
  app,
  page,
  cluster,
}) => {
  const wrongPassword = "wrong-hunter2";
  const hosts = new Set<string>();
  const observedTexts: string[] = [];
  for (const eventName of ["request", "websocket"] as const) {
    page.on(eventName, (request) => {
      hosts.add(new URL(request.url()).host);
      observedTexts.push(request.url());
    });
  }
  page.on("console", (message) => observedTexts.push(message.text()));

  await app.launch();
  await app.getButton("Add").click();
  await app.fillFields({ ...getEditorValues(cluster.port), Password: wrongPassword });
  await app.getRadio("require").click();
  await app.getButton("Test connection").click();
  await expect(app.getByText("Wrong user or password")).toBeVisible();
  observedTexts.push(await page.locator("body").innerText());
  await app.fillFields({ Password: LOGINS.superuser.password });
  await app.getButton("Save").click();
  await app.getByTestId("server-name").click();
  await app.waitForStatus("Live");
  for (const tabName of ["Queries", "Locks", "Replication", "Load"]) await app.openTab(tabName);
  observedTexts.push(
    await page.evaluate(() => JSON.stringify([localStorage, sessionStorage, document.cookie])),
  );

  expect([...hosts]).toEqual([new URL(app.url).host]);
  expect(observedTexts.join()).not.toMatch(
    new RegExp(`${wrongPassword}|${LOGINS.superuser.password}`),
  );
});
