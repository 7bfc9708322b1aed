import { expect, getButton, getText, openTab, test } from "../support/fixtures";
import { importPlatePhoto, signUpSubscriber, typeDescription } from "../support/mealScan";

async function takePhoto(page) {
  // In a browser, expo-camera reports that it is ready before its video has a frame.
  await expect(page.locator("video")).toHaveJSProperty("readyState", 4);
  await getButton(page, "Take photo").click();
}

test.beforeEach(async ({ page }) => {
  await signUpSubscriber(page);
  await getButton(page, "Scan meal").click();
});

test("a typed description goes through a swap to the day's totals", async ({ page }) => {
  await typeDescription(page, "150 g white rice and 140 g chicken breast");
  await getButton(page, "Estimate meal").click();
  await expect(page.getByLabel("Meal total: 426 kcal")).toBeVisible();

  await getButton(page, "Swap White rice").click();
  await getButton(page, /^Swap to Brown rice, Long-grain, cooked/).click();
  await expect(getText(page, "987 kcal left after this meal")).toBeVisible();
  await page.getByRole("radio", { name: "Dinner" }).click();
  await getButton(page, "Save to dinner").click();
  await openTab(page, "Food");

  await expect(getButton(page, "Brown rice, Long-grain, cooked, 150 g, 185 kcal")).toBeVisible();
  await expect(getText(page, "Dinner · 416 kcal")).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Calories: 416 of 1,403 kcal" })).toBeVisible();
});

test("a photo is logged with the shutter and Save, and uses one scan", async ({ page }) => {
  await takePhoto(page);
  await getButton(page, /^Save to /).click();
  await expect(getText(page, /^3 foods added to /)).toBeVisible();

  await getButton(page, "Scan meal").click();

  await expect(getText(page, "19 scans left today")).toBeVisible();
});

test("a swipe removes a food without opening its editor, and undo restores it", async ({ page }) => {
  await takePhoto(page);
  const card = getButton(page, /^Chicken breast, /);

  await card.dragTo(card, { sourcePosition: { x: 280, y: 20 }, targetPosition: { x: 60, y: 20 }, steps: 12 });
  await expect(page.getByLabel("Meal total: 223 kcal")).toBeVisible();
  await getButton(page, "Undo").click();

  await expect(page.getByLabel("Meal total: 454 kcal")).toBeVisible();
  await expect(getButton(page, "Swap food")).toHaveCount(0);
});

test("a library photo is downscaled before it is sent", async ({ page }) => {
  await importPlatePhoto(page);
  const request = page.waitForRequest("**/analyzeMeal");

  await getButton(page, "Estimate meal").click();

  const imageSize = await page.evaluate(
    async base64 => {
      const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
      await image.decode();
      return [image.width, image.height];
    },
    (await request).postDataJSON().data.imageBase64,
  );
  expect(imageSize).toEqual([1024, 768]);
});

test("a reload on Review keeps the photo and the corrections", async ({ page }) => {
  await takePhoto(page);
  await getButton(page, "Swap White rice").click();
  await getButton(page, /^Swap to Brown rice, Long-grain, cooked/).click();

  await page.goto("/");
  await getButton(page, "Continue this meal").click();

  await expect(getButton(page, /^Brown rice, /)).toBeVisible();
  await expect(page.locator("img[src^='data:image/jpeg']")).toBeVisible();
});

test("a lost reply and its retry use one scan", async ({ page }) => {
  await page.route("**/analyzeMeal", route => route.fetch().then(() => route.abort()), { times: 1 });
  await takePhoto(page);
  await getButton(page, "Try again").click();
  await getButton(page, /^Save to /).click();

  await getButton(page, "Scan meal").click();

  await expect(getText(page, "19 scans left today")).toBeVisible();
});

test("without a model, Review says that a photo was estimated from its note", async ({ page }) => {
  await page.getByLabel("Note (optional)").fill("6 oz salmon");

  await takePhoto(page);

  await expect(getButton(page, /^Salmon, .*6 oz/)).toContainText("Estimated from your note");
});
