import { screen } from "@testing-library/react-native";

import { readStoredEntries } from "../../../../test/foodActions";
import { createDeferred, listAnalysisRequests, startMealScan } from "../../../../test/mealScanActions";
import { pressControl, renderApp, typeText } from "../../../../test/renderApp";

async function restartApp({ services, app }) {
  app.unmount();
  return { services, app: await renderApp(services) };
}

/** Restarts the app on Review, after swapping the rice of a photographed lunch. */
async function interruptReview() {
  const context = await startMealScan();
  await typeText("Note (optional)", "stir-fried");
  for (const name of ["Take photo", "Swap White rice", /^Swap to Brown rice, Long-grain, cooked/])
    await pressControl(name);
  return restartApp(context);
}

test("after a restart on Review, Today continues with the photo and the corrections", async () => {
  const { services } = await interruptReview();

  await pressControl("Continue this meal");

  const [localPath] = await services.photoStore.listPhotos("user-1");
  expect(JSON.stringify(screen.getByLabelText("Your meal photo").props.source)).toContain(localPath);
  expect(screen.getByLabelText("Meal total: 503 kcal")).toBeVisible();
});

test("a meal that is continued on the next day keeps its date, slot and note", async () => {
  const { services } = await interruptReview();
  services.clock.setTime("2027-01-08T08:00");

  await pressControl("Continue this meal");
  await pressControl("Save to lunch · Yesterday");

  expect(readStoredEntries(services)[0]).toMatchObject({ name: "Brown rice", slot: "lunch", note: "stir-fried" });
});

test("after a restart during a scan, the same photo can be sent again", async () => {
  const context = await startMealScan({ handleRequest: () => createDeferred().promise });
  await pressControl("Take photo");
  const { services } = await restartApp(context);

  await pressControl("Continue this meal");
  await pressControl("Estimate meal");

  const [firstRequest, secondRequest] = listAnalysisRequests(services);
  expect(secondRequest.imageBase64).toBe(firstRequest.imageBase64);
});

test("a description survives a restart", async () => {
  const context = await startMealScan({ url: "/scan-meal?mode=description" });
  await typeText("What did you eat?", "two eggs and");
  await restartApp(context);

  await pressControl("Continue this meal");

  expect(screen.getByLabelText("What did you eat?")).toHaveDisplayValue("two eggs and");
});

test("opening and closing the scanner keeps the draft", async () => {
  await interruptReview();

  await pressControl("Scan meal");
  await pressControl("Close");

  expect(screen.getByText("3 foods are waiting for you to review and save.")).toBeVisible();
});

test.each([
  [["Continue this meal", "Save to lunch"]],
  [["Continue this meal", "Discard meal"]],
  [["Discard this meal"]],
  [["Scan meal", "Discard it and start a new one"]],
])("%j deletes the draft and its photo", async buttonNames => {
  const context = await interruptReview();

  for (const name of buttonNames) await pressControl(name);
  const { services } = await restartApp(context);

  expect(screen.queryByText("Unsaved lunch")).toBeNull();
  expect(await services.photoStore.listPhotos("user-1")).toEqual([]);
});
