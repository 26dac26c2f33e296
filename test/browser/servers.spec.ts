import { expect } from "@playwright/test";

import { AppDriver } from "@/dev/app-driver";
import { INCIDENTS } from "@/dev/incidents/incidents";
import { findFreePort } from "@/dev/network/loopback";
import { TcpProxy } from "@/dev/network/tcp-proxy";
import { LOGINS } from "@/dev/postgres/logins";
import { createSeedDraft } from "@/dev/relay/seed-draft";
import { startStaticPreview } from "@/dev/static-preview";

import { countAppConnections, readKeychain, readSavedServers, test } from "./support/fixtures";

test("a pasted URL fills the editor's fields", async ({ app }) => {
  await app.launch();
  await app.getButton("Add").click();

  await app.fillFields({
    Host: "postgres://monitor:p%40ss@db.example.com:6432/shop?sslmode=verify-ca",
  });

  await expect(app.getRadio("verify-ca")).toBeChecked();
  const fieldNames = ["Name", "Host", "Port", "Database", "User", "Password"];
  expect(await Promise.all(fieldNames.map((name) => app.getField(name).inputValue()))).toEqual([
    "db.example.com",
    "db.example.com",
    "6432",
    "shop",
    "monitor",
    "p@ss",
  ]);
});

test("leaving the editor with unsaved text asks first", async ({ app }) => {
  await app.launch();
  await app.getButton("Add").click();
  await app.fillFields({ Name: "draft" });

  await app.getButton("Back").click();
  await app.getButton("Keep editing").click();
  await expect(app.getField("Name")).toHaveValue("draft");

  await app.getButton("Back").click();
  await app.getButton("Discard").click();
  await expect(app.getByText("No servers yet")).toBeVisible();
});

test("a swipe reveals Delete without opening the editor", async ({ app }) => {
  await app.launch([{ port: 5432 }]);
  await app.getButton("Edit").click();

  await app.dragBy(app.getButton(/^orders-prod/), { x: -140, y: 0 });
  await expect(app.getByTestId("drag-handle")).toBeVisible();
  await app.getButton("Delete").click();
  await app.getButton("Delete server").click();

  await expect(app.getByText("No servers yet")).toBeVisible();
});

test("unreadable stored servers are reported and kept", async ({ app, page }) => {
  await app.launch();
  await page.evaluate(() => localStorage.setItem("servers", "{damaged"));

  await page.reload();

  await expect(app.getByText("Saved servers cannot be read")).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem("servers"))).toBe("{damaged");
});

for (const [content, expectedMessage] of [
  ["host=db.example.com\n", "No services found"],
  ["#".repeat(1024 * 1024 + 1), "File is too large"],
]) {
  test(`an import can end in "${expectedMessage}"`, async ({ app }) => {
    await app.launch();

    await app.pickFile("Import", content);

    await expect(app.getByText(expectedMessage)).toBeVisible();
  });
}

test("an imported server asks for its missing login once, and saves it", async ({
  app,
  page,
  cluster,
}) => {
  const { user, password } = LOGINS.monitor;
  await app.launch();
  await app.pickFile("Import", `[main]\nhost=127.0.0.1\nport=${cluster.port}\ndbname=orders\n`);
  await app.getButton("Import 1").click();
  await app.getByTestId("server-name").click();

  await app.fillFields({ User: user, Password: password });
  await app.getButton("Save").click();

  await app.waitForStatus("Live");
  expect(await readSavedServers(page)).toMatchObject([{ user }]);
  expect(Object.values(await readKeychain(page))).toEqual([password]);
});

test("the theme applies at once and survives a restart", async ({ app, page }) => {
  await app.launch();
  await app.getButton("Settings").click();

  await app.getRadio("Dark").click();

  await expect(app.getByText("Theme")).toHaveCSS("color", "rgb(255, 255, 255)");
  await page.reload();
  await expect(app.getByText("Servers")).toHaveCSS("color", "rgb(255, 255, 255)");
});

test("a threshold that is typed away does not keep a half-typed value", async ({ app, page }) => {
  await app.launch();
  await app.getButton("Settings").click();
  await app.getField("Critical (seconds)").click();

  for (const key of ["End", "Backspace", "Backspace"]) await page.keyboard.press(key);
  await app.getButton("Back").click();
  await app.getButton("Settings").click();

  await expect(app.getField("Critical (seconds)")).toHaveValue("60");
});

test("Check all reports 50 servers past a dead one, and closes its connections", async ({
  app,
  page,
  cluster,
  startCluster,
}) => {
  const failingCluster = await startCluster();
  await INCIDENTS["missing-standby"].stage(failingCluster);
  await cluster.openSession();
  const silentProxy = await TcpProxy.start(cluster.port);
  silentProxy.droppedDirections = ["request"];
  await app.launch([
    { name: "silent", port: silentProxy.port },
    { name: "closed", port: await findFreePort() },
    { name: "failing", port: failingCluster.port },
    { name: "restricted", port: cluster.port, ...LOGINS.unprivileged },
    ...Array.from({ length: 46 }, (_, index) => ({
      name: `healthy ${index}.`,
      port: cluster.port,
    })),
  ]);
  await expect(app.getButton("Check all")).toBeVisible();
  expect(silentProxy.acceptedConnectionCount).toBe(0);

  await app.getButton("Check all").click();

  await expect(app.getButton(/^healthy 1\./)).toContainText(/No findings\d\d:\d\d:\d\d/);
  await expect(app.getButton(/^silent/)).toContainText("Checking…");
  await expect(app.getButton(/^closed/)).toContainText("Connection refused");
  await expect(app.getButton(/^failing/)).toContainText("wait on a missing synchronous standby");
  await expect(app.getButton(/^restricted/)).toContainText("Cannot see");
  await expect(app.getButton(/^silent/)).toContainText("Server did not answer in time");
  await expect(app.getButton("Check all")).toBeEnabled();
  expect((await readSavedServers(page)).filter((server) => server.lastConnectedAt)).toHaveLength(
    48,
  );
  await expect.poll(() => countAppConnections(cluster)).toBe(0);
  await silentProxy.stop();
});

test("the DATABASE_URL server is added once, and stays deleted", async ({ page, cluster }) => {
  const preview = await startStaticPreview(createSeedDraft(cluster.getUrl()));
  const app = new AppDriver(page, preview.url);
  await page.goto(preview.url);
  await app.getByTestId("server-name").click();
  await app.waitForStatus("Live");
  await page.reload();
  await expect(app.getByTestId("server-name")).toHaveText(["orders"]);

  await app.getButton("Edit").click();
  await app.getByTestId("server-name").click();
  await app.getButton("Delete").click();
  await app.getButton("Delete server").click();
  await expect(app.getByText("No servers yet")).toBeVisible();
  await page.reload();

  await expect(app.getByText("No servers yet")).toBeVisible();
  preview.close();
});
