import { screen } from "@testing-library/react-native";

import { createTestAccount } from "../createTestAccount";
import { pressControl, renderApp } from "../renderApp";

const CSV_TEXT = `date,weight,unit
2026-12-01,71.0,kg
2026-12-02,70.8,kg
2026-13-45,70.7,kg
2026-12-04,70.6,kg
2026-12-05,70.4,kg`;

test("acceptance 10: a file of five rows with one bad date imports four and skips one", async () => {
  const { services } = createTestAccount();
  services.documentPicker.setFile(CSV_TEXT);
  await renderApp(services, "/settings");

  await pressControl("Import history");
  await pressControl("Choose a file");
  await pressControl("Import 4 weigh-ins");

  expect(screen.getByText("4 imported, 1 skipped")).toBeOnTheScreen();
  expect(screen.getByText("Line 4")).toBeOnTheScreen();
});
