import { fireEvent, screen } from "@testing-library/react-native";

import { createDayMarkStore } from "@/entities/food";
import { colorsByScheme } from "@/shared/ui/theme/colors";

import { openStores } from "../../../../test/createTestAccount";
import { pressControls, startFoodApp } from "../../../../test/foodActions";
import { createTestEntry, createTestFood } from "../../../../test/foodFixtures";
import { pressControl, renderApp } from "../../../../test/renderApp";

const LENTILS = { ...createTestFood("Lentils", { kcal: 116, proteinG: 9, fatG: 30, fiberG: 8 }), grams: 200 };

test("a meal shows its macros", async () => {
  await startFoodApp("/food", { foodEntries: [createTestEntry(), createTestEntry(LENTILS)] });

  expect(screen.getByLabelText("Protein 22 g, Carbs 42 g, Fat 60 g")).toBeOnTheScreen();
});

test("a macro is marked only when it exceeds its target", async () => {
  await startFoodApp("/food", { targets: { proteinG: 18, fatG: 56 }, foodEntries: [createTestEntry(LENTILS)] });

  expect(screen.getByLabelText("Fat: 60 of 56 g, 4 g over target")).toBeOnTheScreen();
  expect(screen.getByText("60")).toHaveStyle({ color: colorsByScheme.light.error });
  expect(screen.getByText("18")).toHaveStyle({ color: colorsByScheme.light.text });
});

test("rows, meals and the day add up in kilojoules and ounces", async () => {
  const profile = { energyUnit: "kJ", foodUnit: "oz" };
  const foodEntries = [createTestEntry({ grams: 50 }), createTestEntry(LENTILS)];

  await startFoodApp("/food", { profile, foodEntries });

  expect(screen.getByLabelText("White rice, Long-grain, cooked, 1.8 oz, 272 kJ")).toBeOnTheScreen();
  expect(screen.getByLabelText("Lentils, 7.1 oz, 971 kJ")).toBeOnTheScreen();
  expect(screen.getByText("Lunch · 1,243 kJ")).toBeOnTheScreen();
  expect(screen.getByLabelText("Energy: 1,243 of 8,368 kJ")).toBeOnTheScreen();
  expect(screen.getByText("7,125 kJ left")).toBeOnTheScreen();
});

test("the day's nutrients say which totals have unknown parts", async () => {
  await startFoodApp("/food", { foodEntries: [createTestEntry(), createTestEntry(LENTILS)] });

  await pressControl("Nutrients of this day");

  expect(screen.getByLabelText("Fibre: at least 16 g")).toBeOnTheScreen();
  expect(screen.getByLabelText("Sodium: unknown")).toBeOnTheScreen();
});

describe("fibre bar", () => {
  test("is off by default", async () => {
    await startFoodApp("/food");

    expect(screen.queryByText("Fibre")).toBeNull();
  });

  test("starts at 14 g per 1,000 kcal, can be raised, and survives a restart", async () => {
    const { services, app } = await startFoodApp("/food", { foodEntries: [createTestEntry(LENTILS)] });
    await pressControl("Nutrients of this day");

    fireEvent(screen.getByLabelText("Show a fibre bar"), "valueChange", true);
    await pressControl("Raise the fibre target");
    app.unmount();
    await renderApp(services, "/");

    expect(screen.getByLabelText(/^Fibre: 16(\.0)? of 29 g$/)).toBeOnTheScreen();
  });
});

test.each([
  [["Incomplete"], [{ date: "2027-01-07", isComplete: false }]],
  [["Incomplete", "Complete"], [{ date: "2027-01-07", isComplete: true }]],
  [["Complete", "Automatic"], []],
])("marking a day %j stores %j", async (optionNames, expectedMarks) => {
  const { services } = await startFoodApp("/food", { foodEntries: [createTestEntry()] });

  await pressControls("Day options", ...optionNames);

  expect(openStores(services).getStore(createDayMarkStore).getState().getPartition("2027-01")).toEqual(expectedMarks);
});
