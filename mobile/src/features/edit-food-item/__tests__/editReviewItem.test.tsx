import { createFoodCatalog } from "@steadyplate/food-catalog";
import { screen } from "@testing-library/react-native";

import { pressControls, readStoredEntries, typeFoodQuery } from "../../../../test/foodActions";
import { createAnalysisResponse, startMealScan } from "../../../../test/mealScanActions";
import { pressControl, typeText } from "../../../../test/renderApp";

async function openReviewItem(item) {
  const items = [{ assumptions: "", roughGuess: false, ...item }];
  const { services } = await startMealScan({ handleRequest: () => createAnalysisResponse({ items }) });
  await pressControls("Take photo", new RegExp(`^${item.name}, `));
  return services;
}

test("oat milk replaces the milk in a latte", async () => {
  const { id, name, per100g } = createFoodCatalog().findFoodByName("latte").food;
  const macros = { p: per100g.proteinG, c: per100g.carbsG, f: per100g.fatG };
  const services = await openReviewItem({ name, catalogFoodId: id, grams: 100, kcal: per100g.kcal, ...macros });

  await pressControl(/^Swap .*milk/i);
  await typeFoodQuery("oat milk");
  await pressControls(/^Swap to Oat milk, /, "Save", "Save to lunch");

  expect(readStoredEntries(services)[0].recipe.ingredients).toMatchObject([{ name: "Oat milk" }, { name: "Espresso" }]);
});

test("the card drops an assumption of 43 g when the amount becomes 300 g", async () => {
  await openReviewItem({
    name: "Bread",
    grams: 43,
    kcal: 110,
    p: 4,
    c: 21,
    f: 1,
    assumptions: "1 × slice, about 43 g. No butter.",
  });

  await typeText("Amount", "300");
  await pressControl("Save");

  expect(screen.getByText("Amount as you set it. No butter.")).toBeOnTheScreen();
});
