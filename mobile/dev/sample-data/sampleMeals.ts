import type { MealSlot } from "@/entities/food";

/** Grams by catalog id, or by the id of `SAMPLE_RECIPE`. */
type SampleMeal = Record<string, number>;

export const SAMPLE_RECIPE = {
  id: "sample-chilli",
  name: "Batch chilli",
  portionCount: 6,
  cookedGrams: 1800,
  ingredients: { "23568": 600, "16028": 480, "06931": 800, "11282": 220, "04053": 27 } satisfies SampleMeal,
};

export const SAMPLE_MEALS: Record<MealSlot, { time: string; meals: SampleMeal[] }> = {
  breakfast: {
    time: "07:40",
    meals: [
      { "08121": 234, "01287": 150, "09040": 118 },
      { "01129": 100, "18075": 64, "09037": 34 },
      { "01287": 170, "09050": 100, "12061": 28, "19296": 14 },
    ],
  },
  lunch: {
    time: "12:45",
    meals: [
      { "05064": 140, "20045": 158, "11091": 120, "04053": 9 },
      { "15121": 120, "18075": 96, "11529": 120, "01009": 20 },
      { "16070": 200, "20137": 160, "01019": 28 },
      { "dish-chicken-burrito-bowl": 500 },
      { "dish-chicken-caesar-wrap": 241, "09003": 182 },
    ],
  },
  dinner: {
    time: "19:10",
    meals: [
      { "15237": 160, "20037": 150, "11091": 150 },
      { "dish-spaghetti-bolognese": 407, "01032": 10 },
      { [SAMPLE_RECIPE.id]: 300, "20045": 158 },
      { "05064": 160, "11508": 250, "11053": 140, "04053": 12 },
    ],
  },
  snack: {
    time: "16:00",
    meals: [
      { "09003": 182, "16098": 16 },
      { "19904": 30 },
      { "12061": 28, "09316": 150 },
      { "19095": 170, "09316": 100 },
    ],
  },
};
