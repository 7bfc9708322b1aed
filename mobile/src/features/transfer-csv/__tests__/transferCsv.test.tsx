import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { addDays } from "@/shared/lib/calendarDate";

import { createTestAccount } from "../../../../test/createTestAccount";
import { mockFullStorage } from "../../../../test/foodActions";
import { pressControl, renderApp } from "../../../../test/renderApp";
import { readWeights, saveWeight } from "../../../../test/weighInActions";

async function previewFile(text, { weights } = {}) {
  const { services } = createTestAccount({ weights, isSubscriber: false });
  services.documentPicker.setFile(text);
  await renderApp(services, "/import-csv");
  await pressControl("Choose a file");
  return services;
}

test("the preview shows the date range before anything is saved", async () => {
  const services = await previewFile("date,weight,unit\n2026-03-04,70.2,kg\n2026-03-15,69.8,kg");
  expect(screen.getByLabelText("First · 4 Mar 2026: 70.2 kg")).toBeOnTheScreen();
  expect(screen.getByLabelText("Last · 15 Mar 2026: 69.8 kg")).toBeOnTheScreen();
  expect(readWeights(services)).toEqual({});
});

test("an assumed unit can be changed", async () => {
  const services = await previewFile("date,weight\n2026-03-04,150");
  await pressControl("Weight unit, Kilograms");
  await pressControl("Pounds", "radio");
  await pressControl("Import 1 weigh-in");
  expect(readWeights(services)).toEqual({ "2026-03-04": 68.039 });
});

test("an ambiguous date order is asked about", async () => {
  const services = await previewFile("date,weight\n03/04/2026,70");
  await pressControl("3 April 2026");
  await pressControl("Import 1 weigh-in");
  expect(readWeights(services)).toEqual({ "2026-04-03": 70 });
});

test("the preview is guarded against a second tap on an answer", async () => {
  await previewFile("date,weight\n03/04/2026,70");
  await pressControl("3 April 2026");
  expect(screen.getByTestId("double-tap-guard")).toBeOnTheScreen();
});

test("a stored date keeps its reading", async () => {
  const services = await previewFile("date,weight\n2026-03-04,80\n2026-03-05,81", { weights: { "2026-03-04": 70 } });
  await pressControl("Import 1 weigh-in");
  expect(readWeights(services)).toEqual({ "2026-03-04": 70, "2026-03-05": 81 });
});

test("a date that is stored while the preview is open counts as skipped", async () => {
  await previewFile("date,weight\n2027-01-06,70\n2027-01-07,71");
  act(() => router.navigate("/weigh-in"));
  await saveWeight("70");
  await pressControl("Import 2 weigh-ins");
  expect(screen.getByText("1 imported, 1 skipped")).toBeOnTheScreen();
});

test("undo removes only the imported readings", async () => {
  const services = await previewFile("date,weight\n2026-03-04,80\n2026-03-05,81", { weights: { "2026-03-04": 70 } });
  await pressControl("Import 1 weigh-in");
  await pressControl("Undo import");
  expect(readWeights(services)).toEqual({ "2026-03-04": 70 });
});

test("the last import can be undone after a restart", async () => {
  const services = await previewFile("date,weight\n2026-03-05,81");
  await pressControl("Import 1 weigh-in");
  await screen.findByText("1 imported, 0 skipped");
  screen.unmount();
  await renderApp(services, "/import-csv");
  await pressControl("Undo the last import");
  await screen.findByText("Import undone");
  expect(readWeights(services)).toEqual({});
});

test("an import that saved nothing does not offer to undo the previous one", async () => {
  const services = await previewFile("date,weight\n2026-03-05,81");
  await pressControl("Import 1 weigh-in");
  screen.unmount();
  services.documentPicker.setFile("date,weight\n2026-03-06,82");
  await renderApp(services, "/import-csv");
  await pressControl("Choose a file");
  mockFullStorage(services);

  await pressControl("Import 1 weigh-in");

  expect(await screen.findByText("0 imported, 0 skipped")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Undo import" })).toBeNull();
});

test("the preview shows both the weights and the food of a spreadsheet", async () => {
  await previewFile("date,calories,weight\n2026-03-04,2140,70.2");
  expect(screen.getByLabelText("First · 4 Mar 2026: 70.2 kg")).toBeOnTheScreen();
  expect(screen.getByLabelText("First · 4 Mar 2026: 2,140 kcal")).toBeOnTheScreen();
});

test("the weight column can be changed", async () => {
  const services = await previewFile("date,weight,evening\n2026-03-04,70.2,71.4");
  await pressControl("Weight column, weight");
  await pressControl("evening", "radio");
  await pressControl("Import 1 weigh-in");
  expect(readWeights(services)).toEqual({ "2026-03-04": 71.4 });
});

test("the preview names the columns that are not imported", async () => {
  await previewFile("date,weight,waist,mood\n2026-03-04,70.2,84,fine");
  expect(screen.getByText("Columns not imported: waist, mood")).toBeOnTheScreen();
});

test("a file whose rows are all unreadable does not claim that they are already imported", async () => {
  await previewFile("date,weight\nMarch 4,70.2");
  expect(screen.getByText(/No row could be read/)).toBeOnTheScreen();
});

test("the picked copy is deleted", async () => {
  const services = await previewFile("date,weight\n2026-03-04,70");
  expect(services.temporaryFiles.deletedUris).toContain("file:///cache/weights.csv");
});

describe("an export of 1,500 days", () => {
  const weights = Object.fromEntries(
    Array.from({ length: 1500 }, (_, index) => [addDays("2022-01-01", index), (700 + (index % 50)) / 10]),
  );
  let csvText;

  beforeEach(async () => {
    const { services } = createTestAccount({ weights });
    await renderApp(services, "/settings");
    await pressControl("Export weigh-ins, CSV");
    csvText = services.fileSharing.sharedFiles[0].contents;
    screen.unmount();
  });

  test("restores the same readings in an empty account", async () => {
    const services = await previewFile(csvText);
    await pressControl("Import 1,500 weigh-ins");
    expect(readWeights(services)).toEqual(weights);
  });

  test("has nothing new for an account that already holds it", async () => {
    await previewFile(csvText, { weights });
    expect(screen.getByText("This file has nothing new to import.")).toBeOnTheScreen();
  });
});

test("an export to a full disk shows the failure", async () => {
  const { services } = createTestAccount({ weights: { "2026-03-04": 70 } });
  services.temporaryFiles.remainingWriteCount = 0;
  await renderApp(services, "/settings");
  await pressControl("Export weigh-ins, CSV");
  expect(screen.getByText(/The export didn’t work/)).toBeOnTheScreen();
});
