import { openStores } from "../../../../../test/createTestAccount";
import { createTestServices } from "../../../../../test/createTestServices";
import { selectHistory } from "../datedHistory";
import { changePlanRate, listPlanSegments } from "../planRates";
import { createPlanStore } from "../planStore";

const FIRST_SEGMENT = { startDate: "2027-01-04", startWeightKg: 70, ratePerWeekKg: 0.5 };
const VERSION_1_PLAN = { goalType: "lose", goalWeightKg: 65, ...FIRST_SEGMENT };
const PLAN = { ...VERSION_1_PLAN, chosenRatePerWeekKg: 0.5 };

test("a version 1 plan migrates with its rate as the chosen rate", () => {
  const services = createTestServices();
  const record = JSON.stringify({ version: 1, value: [VERSION_1_PLAN] });
  services.storageProvider.openStorage("account-user-1").set("plans/all", record);

  expect(selectHistory(openStores(services).getStore(createPlanStore).getState())).toEqual([PLAN]);
});

test("each rate continues from the planned weight of its date", () => {
  const plan = changePlanRate(changePlanRate(PLAN, 0.25, "2027-01-18"), 0.4, "2027-02-01");

  expect(listPlanSegments(plan)).toEqual([
    FIRST_SEGMENT,
    { startDate: "2027-01-18", startWeightKg: 69, ratePerWeekKg: 0.25 },
    { startDate: "2027-02-01", startWeightKg: 68.5, ratePerWeekKg: 0.4 },
  ]);
});

test("a second change on one date replaces the first", () => {
  const plan = changePlanRate(changePlanRate(PLAN, 0.25, "2027-01-18"), 0.4, "2027-01-18");

  expect(plan).toEqual(changePlanRate(PLAN, 0.4, "2027-01-18"));
});

test.each(["2027-01-04", "2027-01-03"])("a change on %s, before a day has passed, leaves one segment", date => {
  expect(listPlanSegments(changePlanRate(PLAN, 0.37, date))).toEqual([{ ...FIRST_SEGMENT, ratePerWeekKg: 0.37 }]);
});
