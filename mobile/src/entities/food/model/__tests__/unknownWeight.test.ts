import { createTestFood, createTestItem, WHITE_RICE } from "../../../../../test/foodFixtures";
import { applyFoodCorrection, createDefaultItem, scaleItem, swapFood } from "../foodItems";
import { describeItem } from "../formatFood";
import { UNWEIGHED_SERVING } from "../portions";

const CURRY = { ...createTestFood("Curry", { kcal: 950 }), isWeightUnknown: true, portions: [UNWEIGHED_SERVING] };

test("half a serving has half the calories and no weight", () => {
  expect(describeItem(scaleItem(createDefaultItem(CURRY), 0.5))).toBe("Curry, 0.5 serving, 475 kcal");
});

test("a swap to a food of unknown weight gives one serving", () => {
  expect(describeItem(swapFood(createTestItem(), CURRY))).toBe("Curry, 1 serving, 950 kcal");
});

test("a swap from a food of unknown weight gives one portion, not the nominal grams", () => {
  expect(swapFood(createDefaultItem(CURRY), WHITE_RICE).grams).toBe(158);
});

test("a correction that removes the weight turns grams into one serving", () => {
  expect(describeItem(applyFoodCorrection(createTestItem(), CURRY))).toBe("Curry, 1 serving, 950 kcal");
});
