import { X509Certificate } from "node:crypto";
import { rootCertificates } from "node:tls";

import { expect } from "@playwright/test";

import { createLoopbackIdentity } from "@/dev/postgres/certificates";

import { getEditorValues, readSavedServers, test } from "./support/fixtures";

test("a self-signed server is one tap from Live, and is then pinned", async ({
  app,
  page,
  startCluster,
}) => {
  const identity = await createLoopbackIdentity({ issuer: undefined });
  const { fingerprint256 } = new X509Certificate(identity.certificatePem);
  const { port } = await startCluster({ identity });
  await app.launch([{ port, tlsMode: "verify-full" }]);
  await app.getByTestId("server-name").click();
  await expect(page.getByRole("dialog")).toContainText(fingerprint256.replaceAll(":", " "));

  await app.getButton("Trust this certificate").click();

  await app.waitForStatus("Live");
  expect(await readSavedServers(page)).toMatchObject([
    { tlsMode: "require", pinnedFingerprint: fingerprint256.replaceAll(":", "").toLowerCase() },
  ]);
});

test("a certificate that differs from the pin stops the login and asks", async ({
  app,
  page,
  cluster,
}) => {
  await app.launch([{ port: cluster.port, pinnedFingerprint: "0".repeat(64) }]);

  await app.getByTestId("server-name").click();

  await expect(page.getByRole("dialog", { name: "Certificate has changed" })).toBeVisible();
  expect(await readSavedServers(page)).toMatchObject([{ lastConnectedAt: null }]);
});

test("Test connection takes a pasted bundle of 400 KB and says how the server was trusted", async ({
  app,
  page,
  cluster,
}) => {
  const bundle = [
    ...rootCertificates,
    ...rootCertificates,
    cluster.configuration.identity.caPem,
  ].join("\n");
  await app.launch();
  await page.evaluate((text) => navigator.clipboard.writeText(text), bundle);
  await app.getButton("Add").click();
  await app.fillFields(getEditorValues(cluster.port));
  await app.getButton("Test connection").click();

  await page.getByRole("dialog").getByRole("button", { name: "Paste CA" }).click();

  await expect(
    app.getByText(new RegExp(`^Connected to PostgreSQL ${cluster.majorVersion}`)),
  ).toBeVisible();
  await expect(app.getByText("Certificate and host name verified by your CA bundle")).toBeVisible();
  await expect(app.getByText(/^Certificate expiry: \d+ \w+ 20\d\d$/)).toBeVisible();
});

test("a test's result goes away when a tested field changes", async ({ app, cluster }) => {
  await app.launch([{ port: cluster.port }]);
  await app.getButton("Edit").click();
  await app.getByTestId("server-name").click();
  await app.getButton("Test connection").click();
  await expect(app.getByText(/^Connected to PostgreSQL/)).toBeVisible();

  await app.fillFields({ Password: "other" });

  await expect(app.getByText(/^Connected to PostgreSQL/)).toBeHidden();
});
