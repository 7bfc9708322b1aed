import { captureScreen, getButton, openTab, signInTestAccount, test } from "../support/fixtures";

const CHILLI_LIST = `750 g beef mince
2 onions, chopped
3 cloves garlic
2 tbsp olive oil
2 x 400 g tins chopped tomatoes
400 g tin kidney beans
2 tsp ground cumin
1 tbsp zhoug`;

test("ingredients of a dish", async ({ page }) => {
  await signInTestAccount(page, "Subscriber");
  await openTab(page, "Food");
  await getButton(page, "Add to dinner").click();
  await page.getByLabel("Food to search for").fill("chicken burrito bowl");
  await getButton(page, /^Add Chicken burrito bowl/)
    .first()
    .click();
  await getButton(page, "Done").click();
  await page.getByLabel("Food to search for").waitFor({ state: "detached" });
  await getButton(page, /^Chicken burrito bowl/).click();
  await getButton(page, /^Swap .*rice/).click();
  await page.getByLabel("Food to search for").fill("brown rice");
  await getButton(page, /^Swap to Brown rice/)
    .first()
    .click();
  await captureScreen(page, "recipe-dish");
  await getButton(page, /^Black beans/).click();
  await captureScreen(page, "recipe-ingredient");
  await getButton(page, "Close").last().click();
  await getButton(page, "Fibre, sugar, salt and more").click();
  await captureScreen(page, "recipe-dish-nutrients");
});

test("own recipe", async ({ page }) => {
  await signInTestAccount(page, "Subscriber");
  await getButton(page, "Settings").click();
  await getButton(page, "Your foods").click();
  await getButton(page, "New recipe").click();
  await captureScreen(page, "recipe-new");
  await page.getByLabel("Name", { exact: true }).fill("Sunday chilli");
  await page.getByLabel("Portions", { exact: true }).fill("6");
  await page.getByLabel("paste a list").fill(CHILLI_LIST);
  await getButton(page, "Add this list").click();
  await page.getByLabel("Name", { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, "recipe-pasted");
  await getButton(page, /^Leave out .*zhoug/).click();
  await getButton(page, "Save recipe").click();
  await captureScreen(page, "recipe-your-foods");
});
