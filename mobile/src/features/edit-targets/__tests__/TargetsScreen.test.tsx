import { screen } from "@testing-library/react-native";

import { selectHistory } from "@/entities/profile";
import { createTargetsStore, readGoalHistory } from "@/entities/targets";
import { formatEnergy } from "@/shared/lib/units";

import { createTestAccount, openStores } from "../../../../test/createTestAccount";
import { pressControl, renderApp, restartApp, selectSegment, typeText } from "../../../../test/renderApp";

async function openTargetsScreen(account = {}) {
  const { services } = createTestAccount(account);
  await renderApp(services, "/targets");
  return { services, readTargets: () => selectHistory(openStores(services).getStore(createTargetsStore).getState()) };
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

test("the breakdown states the floor and the rate that it allows", async () => {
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

test("a manual target in kilojoules reads back as it was typed", async () => {
  const { readTargets } = await openTargetsScreen({ profile: { energyUnit: "kJ" } });
  await typeText("Kilojoules", "8700");
  await pressControl("Save");
  expect(formatEnergy(readTargets().at(-1).kcal, "kJ")).toBe("8,700 kJ");
});

test("the floor is applied and named in kilojoules", async () => {
  await openTargetsScreen({ profile: { energyUnit: "kJ" } });
  await typeText("Kilojoules", "5020");
  await pressControl("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(/5,021 kJ is the lowest target/);
});

test("protein and the fat share are set within formula targets", async () => {
  const { readTargets } = await openTargetsScreen({ targets: { source: "formula" } });

  await typeText("Protein", "2,2");
  await typeText("Fat share", "30");
  await pressControl("Save");

  expect(readTargets().at(-1)).toMatchObject({ source: "formula", kcal: 1403, proteinG: 154, carbsG: 91, fatG: 47 });
});

test.each([
  ["Protein", "160", "Set protein from 0.8 to 3 g/kg."],
  ["Fat share", "", "Set fat from 15 to 60%."],
])("%s of %p is refused with its range, at the field and in a toast", async (label, text, expectedMessage) => {
  const { readTargets } = await openTargetsScreen({ targets: { source: "formula" } });

  await typeText(label, text);
  await pressControl("Save");

  expect(screen.getAllByText(expectedMessage)).toHaveLength(2);
  expect(readTargets()).toHaveLength(1);
});

test("leaving with a typed setting asks first", async () => {
  const { services } = await openTargetsScreen({ targets: { source: "formula" } });
  await typeText("Protein", "2");

  await pressControl("Back");

  expect(services.dialogs.confirmations).toHaveLength(1);
});

describe("when the floor limits a plan of 0.5 kg a week to 0.37", () => {
  const account = {
    profile: { activity: 1 },
    weights: { "2027-01-06": 61.9 },
    plan: { goalWeightKg: 55 },
    targets: { source: "formula", kcal: 1200 },
  };

  test("the screen says that saving changes the plan", async () => {
    await openTargetsScreen(account);

    expect(screen.getByText("Saving changes your plan’s pace from 0.5 kg to 0.37 kg a week.")).toBeOnTheScreen();
  });

  test("Save gives the same plan that rate", async () => {
    const { services } = await openTargetsScreen(account);

    await pressControl("Save");

    expect(readGoalHistory(openStores(services)).plans).toMatchObject([
      { chosenRatePerWeekKg: 0.5, ratePerWeekKg: 0.37 },
    ]);
  });
});

describe("with measured targets", () => {
  const targets = { source: "measured", expenditureKcal: 2400, kcal: 1603 };

  test("the breakdown leads from the measured expenditure to the accepted calories", async () => {
    await openTargetsScreen({ targets });

    for (const text of ["2,400", "−550", "−247", "1,603 kcal"]) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test("a new protein setting keeps the accepted calories", async () => {
    const { readTargets } = await openTargetsScreen({ targets });

    await typeText("Protein", "2");
    await pressControl("Save");

    expect(readTargets().at(-1)).toMatchObject({ ...targets, proteinG: 140 });
  });

  test("the user can return to the formula", async () => {
    const { readTargets } = await openTargetsScreen({ targets });

    await pressControl("Return to the formula");
    await pressControl("Save");

    expect(readTargets()).toMatchObject([targets, { source: "formula", kcal: 1403 }]);
  });
});

test("unsaved targets are restored after a restart", async () => {
  const { services } = createTestAccount();
  const app = await renderApp(services, "/targets");
  await selectSegment("Formula");
  await typeText("Protein", "2.2");

  await restartApp(app, services, "/targets");

  expect(screen.getByLabelText("Protein")).toHaveDisplayValue("2.2");
});

test("Maintain instead needs only Save on the goal form", async () => {
  const { services } = await openTargetsScreen({ targets: { source: "measured", expenditureKcal: 1200, kcal: 1200 } });

  await pressControl("Maintain instead");
  await pressControl("Save");

  expect(readGoalHistory(openStores(services)).plans.at(-1)).toMatchObject({ goalType: "maintain", goalWeightKg: 70 });
});
