import { screen } from "@testing-library/react-native";

import { getCalorieBar, readStoredEntries, typeFoodQuery } from "../foodActions";
import { createAnalysisResponse, createScanQuota, listAnalysisRequests, startMealScan } from "../mealScanActions";
import { pressControl } from "../renderApp";

test("acceptance 4: scanned rice swapped to brown rice keeps its 150 g, and the day's totals follow", async () => {
  const { services } = await startMealScan({ url: "/food" });
  await pressControl("Scan meal");
  await pressControl("Take photo");

  await pressControl("White rice, Long-grain, cooked, 150 g, 195 kcal");
  await pressControl("Swap food");
  await typeFoodQuery("brown rice");
  await pressControl(/^Swap to Brown rice, Long-grain, cooked/);
  await pressControl("Save to lunch");

  expect(screen.getByRole("button", { name: "Brown rice, Long-grain, cooked, 150 g, 185 kcal" })).toBeVisible();
  expect(getCalorieBar("503")).toBeVisible();
  expect(readStoredEntries(services)[0]).toMatchObject({ name: "Brown rice", grams: 150 });
});

test("acceptance 7: after the 20th scan, another attempt shows the limit and sends no request", async () => {
  const { services } = await startMealScan({
    url: "/food",
    usedScanCount: 19,
    handleRequest: () => createAnalysisResponse({ quota: createScanQuota(20) }),
  });
  await pressControl("Scan meal");
  await pressControl("Take photo");
  await pressControl("Save to lunch");

  await pressControl("Scan meal");

  expect(screen.getByText(/You’ve used all 20 meal scans for today/)).toBeVisible();
  expect(screen.queryByRole("button", { name: "Take photo" })).toBeNull();
  expect(listAnalysisRequests(services)).toHaveLength(1);
});
