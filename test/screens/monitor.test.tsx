import { act, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { notificationAsync } from "expo-haptics";
import { DeviceEventEmitter, Platform } from "react-native";

import { nodeTransport } from "@/dev/network/node-transport";

import { pressControl, renderApp } from "./support/render-app";

async function openDashboard() {
  await renderApp(["orders-prod"], { transport: nodeTransport });
  await pressControl(/orders-prod/);
  await screen.findByText("Live");
}

function pressBackButton() {
  return act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
}

test.each([
  { role: "tab", control: "Dashboard", expectedText: /^pid \d+ blocks 51 sessions$/ },
  { role: "tab", control: "Queries", expectedText: "blocks 50 · Lock: relation" },
  { role: "tab", control: "Locks", expectedText: "50 readers queued" },
  { role: "tab", control: "Replication", expectedText: "replica-east" },
  { role: "tab", control: "Load", expectedText: /^SELECT name, stock FROM products/ },
  { role: "button", control: /Connections/, expectedText: "All sessions" },
  { role: "button", control: /Maintenance/, expectedText: "Wraparound headroom" },
])("$control shows a real server's data", async ({ role, control, expectedText }) => {
  await openDashboard();

  await pressControl(control, role);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("Query detail copies the whole statement", async () => {
  await openDashboard();
  await pressControl(/SELECT id, total/);
  await screen.findByText(/^-- recent orders/);

  await pressControl("Copy");

  expect(setStringAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^-- recent orders\n.*LIMIT 20$/s),
  );
});

test("a confirmation opens with a haptic warning", async () => {
  await openDashboard();
  await pressControl("Locks", "tab");

  await pressControl(/^Terminate \d+/);

  expect(await screen.findByText("Terminate this session?")).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenCalledWith("warning");
});

test("the tab bar clears the home indicator", async () => {
  await openDashboard();

  expect(
    screen.root.find(({ type, props }) => type === "View" && props.role === "tablist"),
  ).toHaveStyle({ paddingBottom: 34 });
});

if (Platform.OS === "android") {
  test("the back button closes a sheet before it leaves the screen", async () => {
    await renderApp(["orders-prod"], { transport: nodeTransport }, { tlsMode: "verify-full" });
    await pressControl(/orders-prod/);
    await screen.findByText("Trust this certificate");

    await pressBackButton();
    expect(screen.getByText("Review certificate")).toBeOnTheScreen();

    await pressBackButton();
    await waitFor(() => expect(screen.queryByText("Review certificate")).toBeNull());
  });
}
