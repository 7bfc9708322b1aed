import { fireEvent, screen } from "@testing-library/react-native";

import { createFoodEntryStore } from "@/entities/food";
import { createPlanStore, createProfileStore } from "@/entities/profile";
import { createTargetsStore } from "@/entities/targets";
import { createWeighInStore } from "@/entities/weight";
import { listAllItems } from "@/shared/storage";

import { openStores } from "../createTestAccount";
import { pressControl, renderApp, typeText } from "../renderApp";
import { loadFormatVersion1 } from "./storedDataFixtures";

/** Returns an identifier for each item that a restart would find. */
function listStoredItems(services) {
  const readItems = createStore => listAllItems(openStores(services).getStore(createStore).getState());
  return [
    ...readItems(createProfileStore).map(() => "profile"),
    ...readItems(createPlanStore).map(({ startDate }) => `plan ${startDate}`),
    ...readItems(createTargetsStore).map(({ startDate }) => `targets ${startDate}`),
    ...readItems(createWeighInStore).map(({ date, weightKg }) => `weigh-in ${date} ${weightKg}`),
    ...readItems(createFoodEntryStore).map(({ name, grams }) => `food ${name} ${grams}`),
  ];
}

async function changeGoal() {
  await typeText("Goal weight", "62");
  await pressControl("Save");
}

async function moveFoodToYesterday() {
  await pressControl(/^Brown rice, Long-grain, cooked, 150 g/);
  await pressControl("Lunch · Today");
  await pressControl("Day: Today");
  fireEvent(screen.getByTestId("date-time-picker"), "select", new Date(2027, 0, 6));
  await pressControl("Save");
}

async function importTwoYears(services) {
  services.documentPicker.setFile("date,weight\n2026-11-01,73\n2027-01-01,71");
  await pressControl("Choose a file");
  await pressControl("Import 2 weigh-ins");
}

test.each([
  ["changing the goal", "/goal", changeGoal],
  ["moving a food to another day", "/food", moveFoodToYesterday],
  ["importing weigh-ins of two years", "/import-csv", importTwoYears],
])("an interruption after any write of %s loses no stored item", async (_description, route, runAction) => {
  const { services, storage } = loadFormatVersion1();
  const expectedItems = listStoredItems(services);
  await renderApp(services, route);
  const itemsAfterEachWrite = [];
  for (const methodName of ["set", "remove"]) {
    const write = storage[methodName];
    storage[methodName] = (...parameters) => {
      write(...parameters);
      itemsAfterEachWrite.push(listStoredItems(services));
    };
  }

  await runAction(services);

  expect(itemsAfterEachWrite.length).toBeGreaterThan(1);
  for (const items of itemsAfterEachWrite) expect(items).toEqual(expect.arrayContaining(expectedItems));
});
