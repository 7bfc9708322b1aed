import { act, screen } from "@testing-library/react-native";

import { createTestAccount } from "../createTestAccount";
import { saveTestPhotos } from "../progressPhotos";
import { pressControl, renderApp } from "../renderApp";

function countMountedImages() {
  return screen.queryAllByTestId("private-image", { includeHiddenElements: true }).length;
}

it("acceptance 8: the vault requires authentication after the app returns from the background", async () => {
  const account = createTestAccount();
  const { appLifecycle, deviceAuth } = account.services;
  await saveTestPhotos(account, ["2027-01-04"]);
  await renderApp(account.services, "/photos");
  await pressControl("Unlock photos");
  expect(countMountedImages()).toBe(1);

  await act(async () => appLifecycle.setState("background"));
  await act(async () => appLifecycle.setState("active"));
  expect(screen.getByText("Your photos are locked")).toBeOnTheScreen();
  expect(countMountedImages()).toBe(0);

  deviceAuth.result = "cancelled";
  await pressControl("Unlock photos");
  expect(countMountedImages()).toBe(0);

  deviceAuth.result = "authenticated";
  await pressControl("Unlock photos");
  expect(countMountedImages()).toBe(1);
});
