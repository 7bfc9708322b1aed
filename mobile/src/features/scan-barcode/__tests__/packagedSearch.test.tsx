import { act, screen } from "@testing-library/react-native";

import { createPackagedProduct } from "../../../../test/fakes/createFakeOpenFoodFacts";
import { submitManualFood, typeFoodQuery } from "../../../../test/foodActions";
import { createTestEntry } from "../../../../test/foodFixtures";
import { advanceTimers, pressControl, typeText } from "../../../../test/renderApp";
import { KNOWN_BARCODE, renderWithProduct, scanBarcode, UNKNOWN_BARCODE } from "../../../../test/scanBarcode";

async function openAddSheet(options) {
  const context = await renderWithProduct("/food", options);
  await pressControl("Search foods");
  return context;
}

async function openSwapSheet() {
  const context = await renderWithProduct("/food", { foodEntries: [createTestEntry()] });
  await pressControl(/^White rice, Long-grain/);
  await pressControl("Swap food");
  return context;
}

async function submitQuery(query) {
  await typeFoodQuery(query);
  await pressControl("Search brands and packets");
  await advanceTimers(1);
}

describe("search", () => {
  test("sends the query only on submit, and without its amount", async () => {
    const { services, listEntries } = await openAddSheet();
    await typeFoodQuery("30g hazel");
    await submitQuery("30g hazelnut spread");
    await pressControl(/^Add Hazelnut spread, Oakfield/);
    expect(services.openFoodFacts.requests).toEqual(["hazelnut spread"]);
    expect(listEntries()).toMatchObject([{ barcode: KNOWN_BARCODE, grams: 30 }]);
  });

  test("answers a repeated query from the cache", async () => {
    const { services } = await openAddSheet();
    for (const query of ["oakfield", "cola", "Oakfield"]) await submitQuery(query);
    expect(services.openFoodFacts.requests).toEqual(["oakfield", "cola"]);
    expect(screen.getByText("Hazelnut spread")).toBeOnTheScreen();
  });

  test("credits Open Food Facts with its licence and a link", async () => {
    const { services } = await openAddSheet();
    await submitQuery("oakfield");
    await pressControl(/Open Food Facts \(ODbL\)/, "link");
    expect(services.externalLinks.calls).toEqual([["openUrl", "https://world.openfoodfacts.org"]]);
  });

  test("says when nothing matches", async () => {
    await openAddSheet();
    await submitQuery("cola");
    expect(screen.getByText(/^No packaged food matches “cola”/)).toBeOnTheScreen();
  });

  test("offline says that it needs connection", async () => {
    const { services } = await openAddSheet();
    act(() => services.network.setOnline(false));
    await submitQuery("oakfield");
    expect(screen.getByText(/needs connection/)).toBeOnTheScreen();
  });

  test("a retry succeeds after reconnecting", async () => {
    const { services } = await openAddSheet();
    act(() => services.network.setOnline(false));
    await submitQuery("oakfield");

    act(() => services.network.setOnline(true));
    await pressControl("Try again");
    expect(await screen.findByText("Hazelnut spread")).toBeOnTheScreen();
  });

  test("says when the service is busy", async () => {
    const { services } = await openAddSheet();
    services.openFoodFacts.isBusy = true;
    await submitQuery("oakfield");
    expect(screen.getByText(/^Open Food Facts is busy/)).toBeOnTheScreen();
  });

  test("a result without serving fields has the packet's serving on a later offline scan", async () => {
    const { services } = await openAddSheet();
    services.openFoodFacts.searchProducts = async () => [createPackagedProduct({ servingSize: undefined })];
    await submitQuery("oakfield");
    await pressControl(/^Add Hazelnut spread, Oakfield/);
    act(() => services.network.setOnline(false));

    await pressControl("Find by barcode");
    await scanBarcode(KNOWN_BARCODE);

    expect(screen.getByRole("radio", { name: "serving · 15 g" })).toBeOnTheScreen();
  });

  test("a result without calories asks for them", async () => {
    const { listEntries } = await openAddSheet({ product: { per100g: { proteinG: 6, carbsG: 57, fatG: 31 } } });
    await submitQuery("oakfield");
    await pressControl("Add details for Hazelnut spread, Oakfield");
    await typeText("Calories", "539");
    await pressControl("Add");
    expect(listEntries()).toMatchObject([{ barcode: KNOWN_BARCODE, per100g: { kcal: 539, proteinG: 6 } }]);
  });
});

describe("barcode button", () => {
  test("swaps an entry for the scanned product at the same grams", async () => {
    const { app, listEntries } = await openSwapSheet();
    await pressControl("Find by barcode");
    await scanBarcode(KNOWN_BARCODE);
    await pressControl("Swap to Hazelnut spread, Oakfield, 150 g, 809 kcal, +614");
    expect(listEntries()).toMatchObject([{ name: "Hazelnut spread", grams: 150, origin: "barcode" }]);
    expect(app.getPathname()).toBe("/food");
  });

  test("swaps in an unknown barcode after manual entry, at the same grams", async () => {
    const { listEntries } = await openSwapSheet();
    await pressControl("Find by barcode");
    await scanBarcode(UNKNOWN_BARCODE);
    await submitManualFood();
    await pressControl(/^Swap to Flapjack/);
    expect(listEntries()).toMatchObject([{ barcode: UNKNOWN_BARCODE, grams: 150 }]);
  });

  test("adds the scanned product once, and returns to the open search sheet", async () => {
    const { listEntries } = await openAddSheet();
    await pressControl("Find by barcode");
    await scanBarcode(KNOWN_BARCODE);
    await pressControl("Add");
    expect(listEntries()).toMatchObject([{ name: "Hazelnut spread" }]);
    expect(screen.getByText("Added Hazelnut spread")).toBeOnTheScreen();
  });
});
