import { captureScreen, expect, getButton, getText, openTab, signInTestAccount, test } from "../support/fixtures";

function getPastDate(daysAgo: number) {
  const date = new Date();
  date.setDate(date.getDate() - daysAgo);
  return date.toLocaleDateString("sv");
}

function createPlan(daysAgo, goalType, startWeightKg, goalWeightKg, ratePerWeekKg = 0) {
  return { startDate: getPastDate(daysAgo), goalType, startWeightKg, goalWeightKg, ratePerWeekKg };
}

/** Returns readings that move linearly between two `[daysAgo, weightKg]` pairs. */
function createWeighIns([firstDay, firstKg], [lastDay, lastKg], { dayStep = 1, noiseKg = 0.4 } = {}) {
  return Array.from({ length: Math.floor((firstDay - lastDay) / dayStep) + 1 }, (_, index) => {
    const daysAgo = firstDay - index * dayStep;
    const fraction = (firstDay - daysAgo) / (firstDay - lastDay || 1);
    const weightKg = firstKg + (lastKg - firstKg) * fraction + noiseKg * Math.sin(daysAgo ** 2);
    return { date: getPastDate(daysAgo), weightKg: Number(weightKg.toFixed(1)), source: "manual", createdAt: 0 };
  });
}

const LOSE_PLAN = createPlan(89, "lose", 82, 72, 0.5);

const CASES = {
  "no-readings": { plans: [createPlan(0, "lose", 70, 65, 0.5)], weighIns: [] },
  "one-reading": {
    account: "Free user",
    plans: [createPlan(0, "lose", 70, 65, 0.5)],
    weighIns: createWeighIns([0, 70.2], [0, 70.2]),
  },
  "on-pace": { range: "90d", plans: [LOSE_PLAN], weighIns: createWeighIns([89, 82.3], [0, 75.2]) },
  "flat-behind": {
    plans: [createPlan(29, "lose", 70, 65, 0.5)],
    weighIns: createWeighIns([29, 70], [0, 70], { noiseKg: 0 }),
  },
  "wrong-direction": {
    plans: [createPlan(29, "lose", 82, 72, 0.25)],
    weighIns: [...createWeighIns([29, 82], [12, 79.6]), ...createWeighIns([11, 79.7], [0, 80.8])],
  },
  "long-gap": {
    range: "1y",
    plans: [createPlan(340, "lose", 88, 74, 0.25)],
    weighIns: [...createWeighIns([340, 88], [210, 82]), ...createWeighIns([80, 81], [0, 76])],
  },
  "empty-range": { range: "30d", plans: [LOSE_PLAN], weighIns: createWeighIns([89, 82], [60, 80]) },
  "before-plan": {
    range: "All",
    plans: [LOSE_PLAN],
    weighIns: [
      ...createWeighIns([600, 78], [400, 80]),
      ...createWeighIns([330, 81], [90, 82]),
      ...createWeighIns([89, 82], [0, 75]),
    ],
  },
  "several-plans": {
    range: "90d",
    plans: [createPlan(89, "lose", 82, 78, 1), createPlan(50, "maintain", 80, 80), createPlan(25, "lose", 80, 77, 0.5)],
    weighIns: [
      ...createWeighIns([89, 82], [50, 80]),
      ...createWeighIns([49, 80], [25, 80]),
      ...createWeighIns([24, 80], [0, 78]),
    ],
  },
  "gain-pounds": {
    range: "90d",
    unit: "lb",
    plans: [createPlan(70, "gain", 70, 73.482, 0.25)],
    weighIns: createWeighIns([70, 70], [1, 72.6]),
  },
  "maintain-stone": {
    unit: "st",
    plans: [createPlan(60, "maintain", 75, 75)],
    weighIns: createWeighIns([60, 75], [0, 75.4]),
  },
  maintain: { plans: [createPlan(60, "maintain", 70, 70)], weighIns: createWeighIns([60, 70], [0, 70.2]) },
  "out-of-range": { plans: [createPlan(20, "maintain", 70, 70)], weighIns: createWeighIns([29, 69.5], [0, 71.7]) },
  "goal-reached": {
    range: "90d",
    plans: [createPlan(89, "lose", 77, 72, 0.5)],
    weighIns: createWeighIns([89, 77], [0, 71.5]),
  },
  weekly: { account: "Free user", plans: [LOSE_PLAN], weighIns: createWeighIns([86, 82], [2, 76], { dayStep: 7 }) },
  "weekly-behind": {
    account: "Free user",
    plans: [LOSE_PLAN],
    weighIns: createWeighIns([86, 82], [2, 81.5], { dayStep: 7 }),
  },
  "lose-stone": { unit: "st", range: "90d", plans: [LOSE_PLAN], weighIns: createWeighIns([89, 82.3], [1, 75.4]) },
  milestone: { plans: [LOSE_PLAN], weighIns: createWeighIns([89, 82], [0, 74]) },
  "weekly-goal-reached": {
    account: "Free user",
    plans: [createPlan(89, "lose", 77, 72, 0.5)],
    weighIns: createWeighIns([86, 77], [2, 71], { dayStep: 7 }),
  },
  "dated-tomorrow": { plans: [createPlan(-1, "lose", 70, 65, 0.5)], weighIns: createWeighIns([-1, 70], [-1, 70]) },
  "restart-offer": {
    isRestartAnswered: false,
    plans: [createPlan(8, "lose", 80, 72, 0.5)],
    weighIns: createWeighIns([8, 80.9], [0, 80.2]),
  },
  "ten-years": {
    range: "All",
    plans: [LOSE_PLAN],
    weighIns: [
      ...createWeighIns([3650, 72], [1500, 91]),
      ...createWeighIns([1499, 91], [90, 82]),
      ...createWeighIns([89, 82], [0, 75]),
    ],
  },
};

/** Replaces the account's records in local storage, where MMKV keeps them in a browser, and restarts the app. */
async function loadCase(page, { account = "Subscriber", unit = "kg", isRestartAnswered = true, plans, weighIns }) {
  await signInTestAccount(page, account);
  await getButton(page, account === "Subscriber" ? "Change meal" : "See plans").waitFor();
  await expect(getText(page, /^Checking your subscription/)).toBeHidden();
  // Keeps these records out of the test account's shared days, and its nudges out of the screenshots.
  await page.route(/google\.firestore|\/databases\//, route => route.abort());
  await page.evaluate(
    ({ unit, isRestartAnswered, plans, weighIns }) => {
      const keys = Object.keys(localStorage);
      const prefix = keys.find(key => key.endsWith("\\plans/all")).replace("plans/all", "");
      const writeRecord = (key, value, version = 1) =>
        localStorage.setItem(prefix + key, JSON.stringify({ version, value }));
      const [profile] = JSON.parse(localStorage.getItem(`${prefix}profile/current`)).value;

      keys.filter(key => key.startsWith(`${prefix}weighIns/`)).forEach(key => localStorage.removeItem(key));
      Map.groupBy(weighIns, ({ date }) => date.slice(0, 4)).forEach((items, year) =>
        writeRecord(`weighIns/${year}`, items),
      );
      writeRecord("plans/all", plans);
      writeRecord("profile/current", [{ ...profile, unit }], 2);
      writeRecord("answeredReviewWeek/current", [{ endDate: new Date().toLocaleDateString("sv") }]);
      writeRecord("restartOfferAnswered", isRestartAnswered);
    },
    { unit, isRestartAnswered, plans, weighIns },
  );
  await page.reload();
  await expect(getButton(page, "Weigh in")).toBeVisible();
}

for (const [caseName, weightCase] of Object.entries(CASES)) {
  test(`Today and the chart: ${caseName}`, async ({ page }) => {
    await loadCase(page, weightCase);
    await captureScreen(page, `today-${caseName}`);
    await openTab(page, "Weight");
    if (weightCase.range) await getText(page, weightCase.range).click();
    await captureScreen(page, `weight-${caseName}`);
  });
}

const DAILY_WEIGH_INS = [
  ...createWeighIns([480, 86], [300, 88]),
  ...createWeighIns([299, 88], [140, 81]),
  ...createWeighIns([139, 81], [90, 81.5]),
  ...createWeighIns([89, 81.5], [0, 77]),
];
const WEIGH_INS_BY_FREQUENCY = {
  daily: DAILY_WEIGH_INS,
  "thrice-weekly": DAILY_WEIGH_INS.filter((_, index) => [0, 2, 5, 9, 10, 13, 16, 19, 20].includes(index % 21)),
  weekly: DAILY_WEIGH_INS.filter((_, index) => index % 7 === 3),
};

for (const [frequency, weighIns] of Object.entries(WEIGH_INS_BY_FREQUENCY)) {
  test(`every range: ${frequency}`, async ({ page }) => {
    await loadCase(page, { plans: [createPlan(299, "lose", 88, 72, 0.25)], weighIns });
    await openTab(page, "Weight");
    for (const range of ["30d", "1y", "All", "90d"]) {
      await getText(page, range).click();
      await captureScreen(page, `weight-${frequency}-${range}`);
    }
    await page.getByRole("slider").click();
    await captureScreen(page, `weight-${frequency}-selected`);
  });
}

test("the history of weekly readings", async ({ page }) => {
  await loadCase(page, CASES.weekly);
  await openTab(page, "Weight");
  await getButton(page, "History").click();
  await captureScreen(page, "weight-history-weekly");
});

test("the history and the pad in stone", async ({ page }) => {
  await loadCase(page, CASES["lose-stone"]);
  await openTab(page, "Weight");
  await getButton(page, "History").click();
  await captureScreen(page, "weight-history-stone");
  await getButton(page, "Weigh in").click();
  await captureScreen(page, "weigh-in-stone");
});

test("a selected day, the history and the pad", async ({ page }) => {
  await loadCase(page, { plans: [LOSE_PLAN], weighIns: createWeighIns([89, 82], [1, 75.2]) });
  await openTab(page, "Weight");
  await page.getByRole("slider").click();
  await captureScreen(page, "weight-selected-day");

  await getButton(page, "History").click();
  await captureScreen(page, "weight-history");
  await getButton(page, /^Yesterday/).click();
  await captureScreen(page, "weigh-in-edit");
  await getButton(page, "Delete weigh-in").click();
  await captureScreen(page, "weight-history-undo");

  await getButton(page, "Weigh in").click();
  await expect(getButton(page, "Undo")).toBeHidden();
  await captureScreen(page, "weigh-in");
  await getButton(page, "7").click();
  await getButton(page, "Save").click();
  await captureScreen(page, "weigh-in-error");
});

test("the locked pad", async ({ page }) => {
  await loadCase(page, CASES["one-reading"]);
  await page.goto("/weigh-in");
  await expect(page).toHaveURL(/paywall/);
  await captureScreen(page, "weigh-in-paywall");
  await getButton(page, "Close").click();
  await captureScreen(page, "weigh-in-locked");
});

test("the empty history", async ({ page }) => {
  await loadCase(page, CASES["no-readings"]);
  await page.goto("/weight-history");
  await captureScreen(page, "weight-history-empty");
});

test.describe("with a decimal comma", () => {
  test.use({ locale: "de-DE" });

  test("Today, the pad, the chart and the targets breakdown", async ({ page }) => {
    await loadCase(page, CASES["on-pace"]);
    await captureScreen(page, "comma-today");
    await openTab(page, "Weight");
    await captureScreen(page, "comma-weight");
    await getButton(page, "Weigh in").click();
    await captureScreen(page, "comma-weigh-in");
    await page.goto("/targets");
    await getText(page, "25% of your calories").scrollIntoViewIfNeeded();
    await captureScreen(page, "comma-targets");
  });
});
