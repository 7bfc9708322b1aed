import { fireEvent, screen } from "@testing-library/react-native";

import { pressControls, readStoredEntries, startFoodApp } from "../../../../test/foodActions";
import { createPieEntry, createTestEntry, SOUP } from "../../../../test/foodFixtures";
import { pressControl } from "../../../../test/renderApp";

const TOMORROW = "2027-01-08";
const foodEntries = [createTestEntry(), createTestEntry(SOUP), createPieEntry("2027-01-07", { slot: "dinner" })];

async function openCopySheet(controlName) {
  const { services } = await startFoodApp("/food", { foodEntries });
  await pressControls(controlName, "Copy to other days");
  return services;
}

test("a food is copied from its editor", async () => {
  const services = await openCopySheet(/^Soup, /);

  await pressControl("Tomorrow", "checkbox");
  await pressControl("Copy to Tomorrow");

  expect(readStoredEntries(services, TOMORROW)).toMatchObject([{ name: "Soup", slot: "lunch" }]);
});

test("a food is copied with the amount that its editor shows", async () => {
  const { services } = await startFoodApp("/food", { foodEntries });
  await pressControls(/^White rice, /, "Double the amount", "Copy to other days");

  await pressControl("Tomorrow", "checkbox");
  await pressControl("Copy to Tomorrow");

  expect(readStoredEntries(services, TOMORROW)).toMatchObject([{ name: "White rice", grams: 300 }]);
});

test("a meal is copied to several days, up to a week ahead", async () => {
  const services = await openCopySheet("Lunch options");

  await pressControl("Tomorrow", "checkbox");
  await pressControl("Thu 14 Jan", "checkbox");
  await pressControl("Copy to 2 days");

  const expectedEntries = [{ name: "White rice", grams: 150, slot: "lunch" }, { name: "Soup" }];
  expect(readStoredEntries(services, TOMORROW)).toMatchObject(expectedEntries);
  expect(readStoredEntries(services, "2027-01-14")).toMatchObject(expectedEntries);
});

test("a meal is copied to another slot of an earlier day", async () => {
  const services = await openCopySheet("Dinner options");

  await pressControl("Day: An earlier day");
  fireEvent(screen.getByTestId("date-time-picker"), "select", new Date(2027, 0, 2));
  await pressControl("Snack", "radio");
  await pressControl("Copy to Sat 2 Jan");

  expect(readStoredEntries(services, "2027-01-02")).toMatchObject([{ name: "Pie", slot: "snack" }]);
});

test("a copied day keeps each entry's slot", async () => {
  const services = await openCopySheet("Day options");

  await pressControl("Tomorrow", "checkbox");
  await pressControl("Copy to Tomorrow");

  const slotsByName = readStoredEntries(services, TOMORROW).map(({ name, slot }) => [name, slot]);
  expect(Object.fromEntries(slotsByName)).toEqual({ "White rice": "lunch", Soup: "lunch", Pie: "dinner" });
});

test("undo removes the copies and keeps the originals", async () => {
  const services = await openCopySheet("Day options");
  await pressControl("Tomorrow", "checkbox");

  await pressControls("Copy to Tomorrow", "Undo");

  expect(readStoredEntries(services, TOMORROW)).toEqual([]);
  expect(readStoredEntries(services)).toEqual(foodEntries);
});
