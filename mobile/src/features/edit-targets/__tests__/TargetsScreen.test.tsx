import { screen } from "@testing-library/react-native";

import { createTargetsStore, selectHistory } from "@/entities/profile";

import { createTestAccount, openStores } from "../../../../test/createTestAccount";
import { pressControl, renderApp, selectSegment, typeText } from "../../../../test/renderApp";

async function openTargetsScreen(account = {}) {
  const { services } = createTestAccount(account);
  await renderApp(services, "/targets");
  return { readTargets: () => selectHistory(openStores(services).getStore(createTargetsStore).getState()) };
}

test("manual targets apply from today and keep the earlier targets", async () => {
  const { readTargets } = await openTargetsScreen();
  await typeText("Calories", "1800");
  await pressControl("Save");
  expect(readTargets()).toMatchObject([{ kcal: 2000 }, { startDate: "2027-01-07", kcal: 1800, source: "manual" }]);
});

test("manual calories under the floor are refused with the reason", async () => {
  const { readTargets } = await openTargetsScreen();
  await typeText("Calories", "1100");
  await pressControl("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(/1,200 kcal is the lowest target/);
  expect(readTargets()).toHaveLength(1);
});

test("carbs can be adjusted to match the calories", async () => {
  await openTargetsScreen();
  await typeText("Calories", "1800");
  await pressControl("Adjust carbs to match");
  expect(screen.getByLabelText("Carbs")).toHaveDisplayValue("196");
});

test("choosing the formula replaces manual targets", async () => {
  const { readTargets } = await openTargetsScreen();
  await selectSegment("Formula");
  await pressControl("Save");
  expect(readTargets().at(-1)).toMatchObject({ kcal: 1403, source: "formula" });
});

test("the working states the floor and the rate that it allows", async () => {
  await openTargetsScreen({ plan: { ratePerWeekKg: 1 }, targets: { source: "formula" } });
  expect(
    screen.getByText("We never set a target under 1,200 kcal, which limits your pace to 0.68 kg a week."),
  ).toBeOnTheScreen();
});

test.each([
  ["an imported reading that precedes the plan", { "2025-03-10": 95 }],
  ["the undisplayed decimals of the trend", { "2027-01-05": 70.04, "2027-01-06": 70.05, "2027-01-07": 70.055 }],
])("the formula ignores %s", async (_, weights) => {
  const { readTargets } = await openTargetsScreen({ weights, targets: { source: "formula" } });

  await pressControl("Save");

  expect(readTargets().at(-1).kcal).toBe(1403);
});

describe("after a change of time zone moves the date before the latest targets", () => {
  async function openWithTargetsDatedTomorrow() {
    const { services, stores } = createTestAccount();
    const targetsState = stores.getStore(createTargetsStore).getState();
    targetsState.saveItems([{ ...selectHistory(targetsState)[0], startDate: "2027-01-08", kcal: 1900 }]);
    return openTargetsScreen({ services });
  }

  test("those targets stay current", async () => {
    await openWithTargetsDatedTomorrow();

    expect(screen.getByLabelText("Calories")).toHaveDisplayValue("1900");
  });

  test("new targets replace them", async () => {
    const { readTargets } = await openWithTargetsDatedTomorrow();

    await typeText("Calories", "1800");
    await pressControl("Save");

    expect(readTargets().map(targets => targets.kcal)).toEqual([2000, 1800]);
  });
});
