import { VIEWPORTS } from "@/dev/app-driver";
import { INCIDENTS } from "@/dev/incidents/incidents";
import { LOGINS } from "@/dev/postgres/logins";
import { startShop } from "@/dev/postgres/shop";

import { test } from "./support/fixtures";
import { auditScreen } from "./support/screen-audit";

const LONG_NAME = "orders_production_eu_west_1_primary_0001";
const LONG_HOST = "orders-production.cluster-ro-c1x2y3z4w5v6.eu-west-1.rds.example.com";

for (const [colorScheme, viewportName] of [
  ["light", "small"],
  ["dark", "tablet"],
] as const) {
  test.describe(`${colorScheme} theme, ${viewportName} screen`, () => {
    test.use({ colorScheme, viewport: VIEWPORTS[viewportName] });

    test("the server screens pass axe and fit", async ({ app, page, cluster }) => {
      await app.launch();
      await app.getByText("No servers yet").waitFor();
      await auditScreen(page, "empty list");

      await app.launch([
        { name: LONG_NAME, port: cluster.port, tlsMode: "verify-full" },
        { name: "no password", port: cluster.port, password: null },
        { name: "long host", host: LONG_HOST, port: 5432 },
      ]);
      await app.getByText(LONG_NAME).waitFor();
      await auditScreen(page, "list");

      await app.getByText(LONG_NAME).click();
      await app.getButton("Trust this certificate").waitFor();
      await auditScreen(page, "certificate sheet");
      await app.getButton("Close").click();
      await page.getByRole("dialog").waitFor({ state: "detached" });
      await auditScreen(page, "connection error");
      await app.getButton("Back").click();

      await app.getByText("no password").click();
      await app.getField("Password").waitFor();
      await auditScreen(page, "password prompt");
      await app.getButton("Not now").click();
      await app.getButton("Back").click();

      await app.pickFile("Import", `[${LONG_NAME}]\nhost=${LONG_HOST}\n[no host]\n`);
      await auditScreen(page, "import");
      await app.getButton("Back").click();

      await app.getButton("Settings").click();
      await auditScreen(page, "settings");
      await app.getButton("Back").click();

      await app.getButton("Edit").click();
      await auditScreen(page, "edit mode");
      await app.getByText("no password").click();
      await app.fillFields({ Port: 0 });
      await app.getButton("Save").click();
      await auditScreen(page, "editor with an error");
    });

    test("the monitor screens pass axe and fit", async ({ app, page, context, cluster }) => {
      await startShop(cluster);
      await INCIDENTS["lock-queue"].stage(cluster);
      await app.launchDashboard(cluster, { server: { name: LONG_NAME } });

      await app.openTab("Load");
      await app.getByTestId("statement-row").first().waitFor();
      for (const tabName of ["Load", "Replication", "Queries", "Dashboard", "Locks"]) {
        await app.openTab(tabName);
        await auditScreen(page, tabName);
      }

      await app.getByText("50 readers queued").click();
      await auditScreen(page, "query detail");
      await app.getButton("Terminate").click();
      await auditScreen(page, "confirmation");
      await app.getButton("Keep running").click();
      await app.getButton("Back").click();

      await app.openTab("Dashboard");
      for (const cardName of ["Connections", "Maintenance"]) {
        await app.getButton(new RegExp(`^${cardName}`)).click();
        await auditScreen(page, cardName);
        await app.getButton("Back").click();
      }

      await app.dragBy(page.getByRole("img", { name: /^Transactions/ }), { x: -60, y: 0 });
      await auditScreen(page, "rewound dashboard");
      await app.getButton("Return to live").click();
      await context.setOffline(true);
      await auditScreen(page, "stale dashboard");
      await context.setOffline(false);

      await app.launchDashboard(cluster, { server: LOGINS.unprivileged });
      await app.openTab("Queries");
      await auditScreen(page, "hidden sessions");
    });
  });
}
