import type { Locator, Page } from "@playwright/test";

import type { Server } from "@/servers/server";
import { NEW_SERVER_DRAFT } from "@/servers/server-form";
import {
  getPasswordKey,
  SERVERS_FORMAT_VERSION,
  SERVERS_STORAGE_KEY,
} from "@/servers/stored-format";
import {
  DEFAULT_SETTINGS,
  type Settings,
  SETTINGS_FORMAT_VERSION,
  SETTINGS_STORAGE_KEY,
} from "@/store/settings-schema";

import { createTarget } from "./postgres/connection-target";
import { LOGINS } from "./postgres/logins";

export interface SavedServer extends Partial<Server> {
  port: number;
  password?: string | null;
}

export const VIEWPORTS = {
  small: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1024, height: 768 },
};

function createRecord({ password, ...overrides }: SavedServer, index: number): Server {
  const {
    password: _password,
    caBundlePem,
    ...fields
  } = { ...NEW_SERVER_DRAFT, ...createTarget(overrides.port) };
  return {
    ...fields,
    id: `server-${index}`,
    name: "orders-prod",
    caBundleHash: null,
    sortIndex: index,
    lastConnectedAt: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

/** Operates the app in a browser, for the tests, the benchmark and the screenshots. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly url: string,
  ) {}

  /** Starts the app as if these servers and settings had been saved earlier. */
  async launch(servers: SavedServer[] = [], settings: Partial<Settings> = {}): Promise<void> {
    const records = servers.map(createRecord);
    const passwords = servers
      .map(({ password = LOGINS.superuser.password }, index) => ({
        key: getPasswordKey(`server-${index}`),
        value: password,
      }))
      .filter(({ value }) => value !== null);
    const documents = {
      [SERVERS_STORAGE_KEY]: { version: SERVERS_FORMAT_VERSION, servers: records },
      [SETTINGS_STORAGE_KEY]: {
        version: SETTINGS_FORMAT_VERSION,
        settings: { ...DEFAULT_SETTINGS, ...settings },
      },
    };
    const keychainStore = {
      name: "entries",
      autoIncrement: false,
      indexes: [],
      records: passwords,
    };
    const originState = {
      origin: this.url,
      localStorage: Object.entries(documents).map(([name, value]) => ({
        name,
        value: JSON.stringify(value),
      })),
      indexedDB: [{ name: "keychain", version: 1, stores: [keychainStore] }],
    };
    // A running app would block the replacement of its IndexedDB databases.
    await this.page.goto("about:blank");
    await this.page.context().setStorageState({ cookies: [], origins: [originState] });
    await this.page.goto(this.url);
  }

  /** Starts the app with one saved server, opens it and waits until it is live. */
  async launchDashboard(
    { port }: { port: number },
    { server, settings }: { server?: Partial<SavedServer>; settings?: Partial<Settings> } = {},
  ): Promise<void> {
    await this.launch([{ ...server, port }], settings);
    await this.getByTestId("server-name").click();
    await this.waitForStatus("Live");
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  getRadio(name: string): Locator {
    return this.page.getByRole("radio", { name, exact: true });
  }

  /** Hidden tabs and covered screens stay mounted, so look-ups skip them. */
  getByText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).and(this.getExposedElements());
  }

  getByTestId(testId: string): Locator {
    return this.page.getByTestId(testId).and(this.getExposedElements());
  }

  openTab(name: string): Promise<void> {
    return this.page.getByRole("tab", { name }).click();
  }

  waitForStatus(label: string, timeout?: number): Promise<void> {
    return this.getByTestId("monitor-status")
      .getByText(label, { exact: true })
      .waitFor({ timeout });
  }

  async fillFields(values: Record<string, string | number>): Promise<void> {
    for (const [name, value] of Object.entries(values)) {
      await this.getField(name).fill(String(value));
    }
  }

  async pickFile(buttonName: string, content: string | Buffer): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.getButton(buttonName).click(),
    ]);
    await chooser.setFiles({
      name: "pg_service.conf",
      mimeType: "text/plain",
      buffer: Buffer.from(content),
    });
  }

  /** Drags from the centre of `target` by an offset in pixels. */
  async dragBy(target: Locator, offset: { x: number; y: number }, steps = 12): Promise<void> {
    await target.hover();
    const box = await target.boundingBox();
    if (!box) throw new Error("The drag target is not visible");
    await this.page.mouse.down();
    // A drag handle reacts to press-in, which React Native for Web delays.
    await this.page.waitForTimeout(200);
    await this.page.mouse.move(
      box.x + box.width / 2 + offset.x,
      box.y + box.height / 2 + offset.y,
      { steps },
    );
    await this.page.mouse.up();
  }

  private getExposedElements(): Locator {
    return this.page.locator(':not([aria-hidden="true"] *):visible');
  }
}
