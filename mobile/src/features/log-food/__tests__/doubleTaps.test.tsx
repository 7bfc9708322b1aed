import { screen } from "@testing-library/react-native";

import { pressControls, readStoredEntries, startFoodApp } from "../../../../test/foodActions";
import { createPieEntry, createTestEntry, SOUP } from "../../../../test/foodFixtures";
import { advanceTimers, doublePressControl, pressControl, touchControl } from "../../../../test/renderApp";

/** Returns a function that lists the names of today's entries. */
async function startWithUsualLunch() {
  const foodEntries = ["2027-01-05", "2027-01-06"].flatMap(date => [
    createPieEntry(date),
    createTestEntry({ ...SOUP, date }),
  ]);
  const { services } = await startFoodApp("/food", { foodEntries });
  return () =>
    readStoredEntries(services)
      .map(entry => entry.name)
      .sort();
}

test.each([
  [/^Log Pie again/, ["Pie"]],
  [/^Usual lunch/, ["Pie", "Soup"]],
])("a double tap on the chip %s logs once", async (chipName, expectedNames) => {
  const listNames = await startWithUsualLunch();

  await doublePressControl(chipName);

  expect(listNames()).toEqual(expectedNames);
});

test("a neighbouring chip accepts a tap at once", async () => {
  const listNames = await startWithUsualLunch();

  await pressControls(/^Log Pie again/, /^Log Soup again/);

  expect(listNames()).toEqual(["Pie", "Soup"]);
});

test("the same chip logs a second portion after half a second", async () => {
  const listNames = await startWithUsualLunch();
  await pressControl(/^Log Pie again/);

  await advanceTimers(500);
  await pressControl(/^Log Pie again/);

  expect(listNames()).toEqual(["Pie", "Pie"]);
});

test("a double tap on a recent food's add button logs once", async () => {
  const listNames = await startWithUsualLunch();
  await pressControl("Search foods");

  await doublePressControl(/^Add Pie/);

  expect(listNames()).toEqual(["Pie"]);
});

test("a double tap on the add sheet's Undo removes one food", async () => {
  const listNames = await startWithUsualLunch();
  await pressControls("Search foods", /^Add Pie/, /^Add Soup/);

  await doublePressControl("Undo");

  expect(listNames()).toEqual(["Pie"]);
});

test("the add sheet's Undo ignores the second tap of a double tap that closed the sheet above it", async () => {
  await startWithUsualLunch();
  await pressControls("Search foods", /^Pie, /);

  await touchControl("Add");

  expect(screen.getByTestId("double-tap-guard")).toBeOnTheScreen();
});

test("the add sheet ignores the second tap of a double tap that opened it", async () => {
  await startWithUsualLunch();

  await touchControl("Search foods");

  expect(screen.getByTestId("double-tap-guard")).toBeOnTheScreen();
});
