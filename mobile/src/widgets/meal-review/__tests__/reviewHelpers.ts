import { screen } from "@testing-library/react-native";

import { startMealScan } from "../../../../test/mealScanActions";
import { pressControl } from "../../../../test/renderApp";

export async function openReview(options = {}) {
  const context = await startMealScan(options);
  await pressControl("Take photo");
  return context;
}

export function getMealTotal(kcal: number) {
  return screen.getByLabelText(`Meal total: ${kcal} kcal`);
}

export function getItemCard(name: string) {
  return screen.getByRole("button", { name: new RegExp(`^${name}, `) });
}

export async function swapRice() {
  await pressControl("Swap White rice");
  await pressControl(/^Swap to Brown rice, Long-grain, cooked/);
}
