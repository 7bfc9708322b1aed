import { createDishes } from "../createDishes";
import { findDishErrors } from "../findDishErrors";
import { createRow, FOODS } from "./fixtures";

describe("findDishErrors", () => {
  it("accepts a plausible dish", () => {
    expect(findDishErrors(createDishes([createRow()], FOODS))).toEqual([]);
  });

  it.each([
    [{ kind: "soup", portions: "cup=240" }, "kcal per 100 g is 310, expected 10 to 150"],
    [{ portions: "sandwich=10" }, "grams of the first portion is 10, expected 30 to 520"],
    [{ portions: "" }, "grams of the first portion is 0, expected 30 to 520"],
    [{ portions: "sandwich=500" }, "kcal of the first portion is 1550, expected 0 to 1400"],
    [{ finishedGrams: "200" }, "yield percentage is 200, expected 45 to 105"],
    [{ portions: "sandwich;half=5o" }, 'grams of "half" is NaN, expected a positive number'],
    [{ ingredients: "white bread=60;cheddar=0" }, 'grams of "Cheddar" is 0, expected a positive number'],
  ])("reports %j", (overrides, expectedMessage) => {
    const dishes = createDishes([createRow(overrides)], FOODS);
    expect(findDishErrors(dishes)).toEqual([`Cheese sandwich: ${expectedMessage}`]);
  });

  it("reports an alias that differs from another dish's name only in case and plural", () => {
    const dishes = createDishes([createRow(), createRow({ name: "Toastie", aliases: "cheese sandwiches" })], FOODS);
    expect(findDishErrors(dishes)).toEqual([
      'Toastie: "cheese sandwiches" duplicates a name or alias of Cheese sandwich',
    ]);
  });
});
