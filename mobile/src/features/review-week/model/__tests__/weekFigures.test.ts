import { createDailyIntake, createIntakeEntries } from "../../../../../test/insightsFixtures";
import { createLinearWeights, createPlan, createReadings, CURRENT_DATE } from "../../../../../test/weightFixtures";
import { summarizeLastWeek } from "../weekFigures";

test.each(["2027-01-04", "2027-01-10"])("on %s the figures cover the previous Monday to Sunday", currentDate => {
  const days = createDailyIntake(createIntakeEntries({ 3: 2400, 4: 1900, 10: 2100, 11: 2400 }));
  const weighIns = createReadings(createLinearWeights(20, 70));

  expect(summarizeLastWeek({ days, weighIns, plans: [createPlan()] }, currentDate)).toMatchObject({
    startDate: "2026-12-28",
    endDate: "2027-01-03",
    weighInCount: 7,
    averages: { totals: { kcal: 2000 } },
  });
});

test("a restart within the week leaves the planned change at the rate", () => {
  const plans = [createPlan(), createPlan({ startDate: "2026-12-31", startWeightKg: 74 })];

  expect(summarizeLastWeek({ days: [], weighIns: [], plans }, CURRENT_DATE).plannedChangeKg).toBeCloseTo(-0.5);
});
