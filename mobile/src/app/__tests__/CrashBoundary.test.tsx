import { screen } from "@testing-library/react-native";

import { createTestAccount } from "../../../test/createTestAccount";
import { pressControl, renderApp } from "../../../test/renderApp";

const RENDER_ERROR = new TypeError("getCurrentDate failed");

async function renderCrashedApp() {
  const { services } = createTestAccount();
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const clockSpy = jest.spyOn(services.clock, "getCurrentDate").mockImplementation(() => {
    throw RENDER_ERROR;
  });
  await renderApp(services);
  return { services, clockSpy };
}

afterEach(() => console.error.mockRestore());

test("a render error shows the crash screen", async () => {
  await renderCrashedApp();
  expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeVisible();
});

test("a render error is reported", async () => {
  const { services } = await renderCrashedApp();
  expect(services.crashReporter.calls).toContainEqual(["reportError", RENDER_ERROR]);
});

test("Try again returns to the app", async () => {
  const { clockSpy } = await renderCrashedApp();
  clockSpy.mockRestore();
  await pressControl("Try again");
  expect(screen.getByRole("button", { name: "Weigh in" })).toBeVisible();
});
