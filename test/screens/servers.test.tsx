import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { RenderGuard } from "@/components/ui/render-guard";
import { FONT_FAMILIES, PALETTES } from "@/constants/theme";

import { pressControl, renderApp } from "./support/render-app";

function listServerNames() {
  return screen.queryAllByTestId("server-name").map(({ props }) => props.children);
}

async function runAccessibilityAction(serverName: RegExp, actionName: string) {
  await pressControl("Edit");
  const row = await screen.findByRole("button", { name: serverName });
  await act(async () => fireEvent(row, "accessibilityAction", { nativeEvent: { actionName } }));
}

async function submitNewServer() {
  await pressControl("Add");
  for (const label of ["Name", "Host", "Database", "User"]) {
    fireEvent.changeText(await screen.findByLabelText(label), "shop");
  }
  await pressControl("Save");
}

test("class names resolve to the theme's native styles, and follow a change of theme", async () => {
  await renderApp([]);
  await pressControl("Settings");
  expect(screen.getByText("Theme")).toHaveStyle({
    color: PALETTES.light.ink,
    fontFamily: FONT_FAMILIES.strong,
    fontSize: 15,
  });

  await pressControl("Dark", "radio");

  expect(screen.getByText("Theme")).toHaveStyle({ color: PALETTES.dark.ink });
});

test("a saved server appears in the list", async () => {
  await renderApp([]);

  await submitNewServer();

  expect(await screen.findByText("shop:5432/shop")).toBeVisible();
});

test("a failed save is shown and keeps what was typed", async () => {
  const { storage } = await renderApp([]);
  storage.remainingWrites = 0;

  await submitNewServer();

  expect(await screen.findByText("Could not save to this device")).toBeOnTheScreen();
  expect(screen.getByLabelText("Host")).toHaveDisplayValue("shop");
});

test("a screen reader can reorder servers", async () => {
  await renderApp(["first", "second", "third"]);

  await runAccessibilityAction(/third/, "moveUp");

  expect(listServerNames()).toEqual(["first", "third", "second"]);
});

test("a screen reader can delete a server", async () => {
  await renderApp(["first", "second"]);

  await runAccessibilityAction(/first/, "delete");
  await pressControl("Delete server");

  expect(listServerNames()).toEqual(["second"]);
});

test("an import saves only the selected rows", async () => {
  const bytes = Buffer.from("[one]\nhost=a.example.com\n[two]\nhost=b.example.com\n");
  await renderApp([], {
    filePicker: { pickFile: async () => ({ kind: "picked", name: "pg_service.conf", bytes }) },
  });
  await pressControl("Import");

  await pressControl(/a\.example\.com/, "checkbox");
  await pressControl("Import 1");

  expect(listServerNames()).toEqual(["two"]);
});

test("a render error shows a way back", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) throw new Error("Render failure");
    return <Text>Recovered</Text>;
  }
  render(
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <RenderGuard>
        <FailingScreen />
      </RenderGuard>
    </SafeAreaProvider>,
  );
  consoleError.mockRestore();
  shouldThrow = false;

  await pressControl("Back to servers");

  expect(screen.getByText("Recovered")).toBeVisible();
});
