import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { createTestAccount } from "../../../test/createTestAccount";
import { pressControl, renderApp, restartApp, typeText } from "../../../test/renderApp";

let services, app;
beforeEach(async () => {
  ({ services } = createTestAccount());
  app = await renderApp(services, "/goal");
  await typeText("Goal weight", "62");
});

test("a restart restores unsaved input and says so", async () => {
  await restartApp(app, services, "/goal");

  expect(screen.getByLabelText("Goal weight")).toHaveDisplayValue("62");
  expect(screen.getByText(/^Restored what you entered/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();
});

test.each([
  ["discarded", () => pressControl("Back")],
  ["reverted", () => typeText("Goal weight", "65")],
])("%s input is not restored", async (_, removeInput) => {
  await removeInput();

  await restartApp(app, services, "/goal");

  expect(screen.getByLabelText("Goal weight")).toHaveDisplayValue("65");
});

test("a draft expires after a day", async () => {
  jest.spyOn(services.clock, "getTimeMs").mockReturnValue(services.clock.getTimeMs() + 25 * 3_600_000);

  await restartApp(app, services, "/goal");

  expect(screen.getByLabelText("Goal weight")).toHaveDisplayValue("65");
});

test("a draft typed in kilograms is not restored in pounds", async () => {
  await restartApp(app, services, "/units");
  await pressControl(/^Pounds/, "radio");

  act(() => router.navigate("/goal"));

  expect(await screen.findByLabelText("Goal weight")).toHaveDisplayValue("143.3");
});
