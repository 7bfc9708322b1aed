import { calculateDishNutrients } from "../calculateDishNutrients";

const MACROS = { kcal: 100, proteinG: 5, carbsG: 20, fatG: 0 };
const FOOD_WITH_FIBER = { id: "16070", name: "Lentils", per100g: { ...MACROS, fiberG: 8 } };
const FOOD_WITHOUT_FIBER = { id: "20115", name: "Soba noodles", per100g: MACROS };

describe("calculateDishNutrients", () => {
  it("counts a nutrient as 0 in a minor ingredient that lacks it", () => {
    const ingredients = [
      { food: FOOD_WITH_FIBER, grams: 90 },
      { food: FOOD_WITHOUT_FIBER, grams: 10 },
    ];
    expect(calculateDishNutrients(ingredients, 100).fiberG).toBe(7.2);
  });

  it("omits a nutrient that a major ingredient lacks", () => {
    const ingredients = [
      { food: FOOD_WITH_FIBER, grams: 50 },
      { food: FOOD_WITHOUT_FIBER, grams: 50 },
    ];
    expect(calculateDishNutrients(ingredients, 100)).toStrictEqual(MACROS);
  });
});
