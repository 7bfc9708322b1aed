import { screen } from "@testing-library/react-native";

import { createTestAccount } from "../createTestAccount";
import { saveTestPhotos } from "../progressPhotos";
import { pressControl, renderApp, resumeFromBackground } from "../renderApp";

function countMountedImages() {
  return screen.queryAllByTestId("private-image", { includeHiddenElements: true }).length;
}

describe("acceptance 8: an unlocked vault", () => {
  let services;

  beforeEach(async () => {
    const account = createTestAccount();
    services = account.services;
    await saveTestPhotos(account, ["2027-01-04"]);
    await renderApp(services, "/photos");
    await pressControl("Unlock photos");
  });

  it("shows its photo", () => {
    expect(countMountedImages()).toBe(1);
  });

  it("is locked after the app returns from the background", async () => {
    await resumeFromBackground(services);
    expect(screen.getByText("Your photos are locked")).toBeOnTheScreen();
    expect(countMountedImages()).toBe(0);
  });

  it.each([
    [0, "cancelled"],
    [1, "authenticated"],
  ])("then shows %i photos when authentication ends as %s", async (expectedCount, result) => {
    await resumeFromBackground(services);
    services.deviceAuth.result = result;
    await pressControl("Unlock photos");
    expect(countMountedImages()).toBe(expectedCount);
  });
});
