import { createFoodCatalog } from "@steadyplate/food-catalog";
import { fireEvent, screen, within } from "@testing-library/react-native";

import { createPackagedProduct } from "../../../../test/fakes/createFakeOpenFoodFacts";
import { readStoredEntries, typeFoodQuery } from "../../../../test/foodActions";
import { createAnalysisResponse } from "../../../../test/mealScanActions";
import { advanceTimers, pressControl, typeText } from "../../../../test/renderApp";
import { KNOWN_BARCODE, scanBarcode } from "../../../../test/scanBarcode";
import { getItemCard, getMealTotal, openReview, swapRice } from "./reviewHelpers";

async function addFirstResult(name: string) {
  fireEvent.press(screen.getAllByRole("button", { name: new RegExp(`^Add ${name}`) })[0]);
  await advanceTimers();
}

describe("the estimate", () => {
  test("a card shows the amount, calories, macros, assumptions and badge", async () => {
    await openReview();

    const card = within(getItemCard("Broccoli"));

    for (const text of ["85 g", "87", "P 2", "C 6", "F 8", "With some oil", "Rough guess"]) {
      expect(card.getByText(text)).toBeVisible();
    }
  });

  test.each([
    [2000, "1,487 kcal left after this meal"],
    [513, "0 kcal left after this meal"],
    [413, "100 over target after this meal"],
  ])("with a target of %i kcal it says: %s", async (kcal, expectedText) => {
    await openReview({ targets: { kcal } });

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe("the kinds of item", () => {
  function openReviewOf(item) {
    const items = [{ assumptions: "", roughGuess: false, ...item }];
    return openReview({ handleRequest: () => createAnalysisResponse({ items }) });
  }

  test("a dish names its ingredients", async () => {
    const { id, name, per100g } = createFoodCatalog().findFoodByName("latte").food;
    const { kcal, proteinG: p, carbsG: c, fatG: f } = per100g;

    await openReviewOf({ name, catalogFoodId: id, grams: 100, kcal, p, c, f });

    expect(getItemCard(name)).toHaveTextContent(/milk.* · Espresso/);
  });

  test("a food with only stated calories is saved without a weight or macros", async () => {
    const { services } = await openReviewOf({ name: "Zorvik", grams: null, kcal: 140, p: null, c: null, f: null });

    await pressControl("Save to lunch");

    expect(readStoredEntries(services).map(({ grams, per100g }) => [grams, per100g])).toEqual([[null, { kcal: 140 }]]);
  });

  test("the other nutrients are listed, and a missing one is unknown", async () => {
    await openReviewOf({ name: "Zorvik", grams: 50, kcal: 140, p: 1, c: 20, f: 6, otherNutrients: { fiberG: 3.5 } });

    expect(screen.getByLabelText("Fibre: 3.5 g")).toBeVisible();
    expect(screen.getByLabelText("Sugar: unknown")).toBeVisible();
  });
});

test("cards and totals follow the unit preferences", async () => {
  await openReview({ profile: { energyUnit: "kJ", foodUnit: "oz" } });

  expect(getItemCard("White rice")).toHaveAccessibleName(/5.3 oz, 816 kJ$/);
  expect(screen.getByLabelText("Meal total: 2,147 kJ")).toBeVisible();
  expect(screen.getByText("6,221 kJ left after this meal")).toBeVisible();
});

describe("corrections", () => {
  test("a swap takes two taps and recalculates the total", async () => {
    await openReview();

    await swapRice();

    expect(getItemCard("Brown rice")).toHaveAccessibleName(/150 g, 185 kcal$/);
    expect(getMealTotal(503)).toBeVisible();
  });

  test("undoing a swap restores the estimate and its assumptions", async () => {
    await openReview();
    await swapRice();

    await pressControl("Undo");

    expect(within(getItemCard("White rice")).getByText("Boiled")).toBeVisible();
  });

  test("a food is swapped by barcode without losing the meal", async () => {
    const { services } = await openReview();
    services.openFoodFacts.products.push(createPackagedProduct());

    await pressControl("Swap White rice");
    await pressControl("Find by barcode");
    await scanBarcode(KNOWN_BARCODE);
    await pressControl(/^Swap to Hazelnut spread/);

    expect(getItemCard("Hazelnut spread")).toHaveAccessibleName(/150 g, 809 kcal$/);
  });

  test("the editor shows the meal's and the day's totals as the amount is typed", async () => {
    await openReview();
    await pressControl(/^White rice, /);

    await typeText("Amount", "300");

    expect(screen.getByText("Meal total: 708 kcal · Day: 1,292 kcal left")).toBeVisible();
  });

  test("an overwritten number is saved as the user's", async () => {
    const { services } = await openReview();

    await pressControl(/^White rice, /);
    await pressControl("Change the numbers");
    await typeText("Calories", "300");
    await pressControl("Save");
    await pressControl("Save to lunch");

    expect(readStoredEntries(services)[0]).toMatchObject({ grams: 150, per100g: { kcal: 200 }, userEdited: true });
  });

  test("a swipe removes a food from the total", async () => {
    await openReview();

    fireEvent(getItemCard("Chicken breast"), "swipeableOpen");

    expect(getMealTotal(282)).toBeVisible();
  });

  test("undo restores a deleted food at its index", async () => {
    const { services } = await openReview();
    await pressControl(/^Chicken breast, /);
    await pressControl("Delete");

    await pressControl("Undo");
    await pressControl("Save to lunch");

    expect(readStoredEntries(services).map(entry => entry.name)).toEqual(["White rice", "Chicken breast", "Broccoli"]);
  });

  test("a meal without foods cannot be saved", async () => {
    await openReview();

    for (const name of ["White rice", "Chicken breast", "Broccoli"]) fireEvent(getItemCard(name), "swipeableOpen");

    expect(screen.getByRole("button", { name: "Save to lunch" })).toBeDisabled();
  });

  test("a missed food joins the meal, and is not logged before Save", async () => {
    const { services } = await openReview();

    await pressControl("Add a food");
    await typeFoodQuery("100g banana");
    await addFirstResult("Banana");
    await pressControl("Done");

    expect(getMealTotal(602)).toBeVisible();
    expect(readStoredEntries(services)).toEqual([]);
  });
});

describe("an unmatched phrase", () => {
  beforeEach(async () => {
    await openReview({ handleRequest: () => createAnalysisResponse({ unmatchedPhrases: ["100g bananna"] }) });
    await pressControl("Find “100g bananna”");
  });

  test("opens search with its words", () => {
    expect(screen.getByLabelText("Food to search for")).toHaveDisplayValue("100g bananna");
  });

  test("disappears once a food is added for it", async () => {
    await addFirstResult("Banana");
    await pressControl("Done");

    expect(screen.queryByText("100g bananna")).toBeNull();
  });

  test("returns when that addition is undone", async () => {
    await addFirstResult("Banana");
    await pressControl("Undo");
    await pressControl("Close");

    expect(screen.getByText("100g bananna")).toBeVisible();
    expect(getMealTotal(513)).toBeVisible();
  });
});
