import { expect, getButton, getText, openTab, signInTestAccount, test } from "../support/fixtures";

test("a weigh-in is on the chart after a restart", async ({ page }) => {
  await signInTestAccount(page, "Subscriber");
  for (const label of ["Weigh in", "7", "4", "Decimal mark", "1", "Save"]) await getButton(page, label).click();
  await expect(page.getByLabel("Today: 74.1 kg")).toBeVisible();

  await page.reload();
  await openTab(page, "Weight");

  await expect(getText(page, "Reading 74.1")).toBeVisible();
});

test("a drag across the chart selects an earlier day", async ({ page }) => {
  await signInTestAccount(page, "Subscriber");
  await openTab(page, "Weight");
  const { x, y, width, height } = await page.getByRole("slider").boundingBox();

  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 4, y + height / 2, { steps: 8 });
  await page.mouse.up();

  await expect(getText(page, /^Trend · .*\d/)).toBeVisible();
});

test("a swipe deletes a reading from the history", async ({ page }) => {
  await signInTestAccount(page, "Subscriber");
  await page.goto("/weight-history");
  const { x, y, width, height } = await getButton(page, /^Yesterday/).boundingBox();

  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 10, y + height / 2, { steps: 12 });
  await page.mouse.up();

  await expect(getText(page, /^Deleted /)).toBeVisible();
});

test.describe("with a decimal comma", () => {
  test.use({ locale: "de-DE" });

  test("the pad types and saves a comma", async ({ page }) => {
    await signInTestAccount(page, "Subscriber");

    for (const label of ["Weigh in", "7", "4", "Decimal mark", "1", "Save"]) await getButton(page, label).click();

    await expect(page.getByLabel("Today: 74,1 kg")).toBeVisible();
  });

  test("the targets breakdown formats its constants for the region", async ({ page }) => {
    await signInTestAccount(page, "Subscriber");

    await page.goto("/targets");

    await expect(getText(page, /× 7\.700\skcal/)).toBeVisible();
  });
});
