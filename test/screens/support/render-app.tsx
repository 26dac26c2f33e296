import { execFileSync } from "node:child_process";

import { configure, render, screen, userEvent } from "@testing-library/react-native";
import { Dimensions, Platform } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";

import { App } from "@/app/root";
import { createTarget } from "@/dev/postgres/connection-target";
import { LOGINS } from "@/dev/postgres/logins";
import { ServerRepository } from "@/servers/server-repository";
import { createFakeServices } from "@/test/fakes/fake-services";
import { createDraft } from "@/test/fakes/sample-data";

// The same stylesheet that Metro gives a phone, so that class names resolve to native styles.
const nativeCss = execFileSync(
  process.execPath,
  [require.resolve("tailwindcss/lib/cli"), "--input", "global.css"],
  {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: "utf8",
    stdio: "pipe",
  },
);

configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  const size = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
  setupAllComponents();
  registerCSS(nativeCss, { inlineRem: 16 });
});

export async function renderApp(serverNames: string[], serviceOverrides = {}, draftOverrides = {}) {
  const services = createFakeServices(serviceOverrides);
  const repository = new ServerRepository(services);
  const login = { ...createTarget(Number(process.env.STAGED_SERVER_PORT)), ...LOGINS.superuser };
  await repository.loadServers();
  await repository.addServers(
    serverNames.map((name) => createDraft({ ...login, name, ...draftOverrides })),
  );
  render(<App services={services} />);
  await screen.findByText("Servers");
  return services;
}

export async function pressControl(name: string | RegExp, role = "button") {
  const [control] = await screen.findAllByRole(role, { name });
  await userEvent.press(control);
}
