import { act, screen } from "@testing-library/react-native";

import { createPackagedProduct } from "../fakes/createFakeOpenFoodFacts";
import { readStoredEntries, submitManualFood } from "../foodActions";
import { startMealScan } from "../mealScanActions";
import { pressControl, typeText } from "../renderApp";
import { KNOWN_BARCODE, renderWithProduct, scanBarcode, UNKNOWN_BARCODE } from "../scanBarcode";

test("acceptance 6: a barcode miss opens manual entry with the barcode prefilled", async () => {
  await renderWithProduct("/");
  await pressControl("Scan barcode");
  await scanBarcode(UNKNOWN_BARCODE);

  expect(screen.getByRole("heading", { name: "New food" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Barcode")).toHaveDisplayValue(UNKNOWN_BARCODE);
});

test("a barcode entered manually is found offline the next time", async () => {
  const { services, listEntries } = await renderWithProduct("/scan-barcode");
  await scanBarcode(UNKNOWN_BARCODE);
  await submitManualFood({ Name: "Seed crackers", Calories: "450", Protein: "13,5" });

  act(() => services.network.setOnline(false));
  await pressControl("Scan barcode");
  await scanBarcode(UNKNOWN_BARCODE);
  await pressControl("Add");

  const expectedEntry = { name: "Seed crackers", barcode: UNKNOWN_BARCODE, per100g: { kcal: 450, proteinG: 13.5 } };
  expect(listEntries()).toMatchObject([expectedEntry, expectedEntry]);
  expect(services.openFoodFacts.requests).toEqual([UNKNOWN_BARCODE]);
});

test("a scanned product opens with its amount focused and selected", async () => {
  await renderWithProduct("/");
  await pressControl("Scan barcode");
  await scanBarcode(KNOWN_BARCODE);
  expect(screen.getByLabelText("Amount").props).toMatchObject({ autoFocus: true, selectTextOnFocus: true });
});

test("a barcode with a custom amount takes 3 actions from Today", async () => {
  const { app, listEntries } = await renderWithProduct("/");
  const countedPress = jest.fn(pressControl);
  const countedTyping = jest.fn(typeText);

  await countedPress("Scan barcode");
  await scanBarcode(KNOWN_BARCODE);
  await countedTyping("Amount", "30");
  await countedPress("Add");

  expect(countedPress.mock.calls.length + countedTyping.mock.calls.length).toBe(3);
  expect(listEntries()).toMatchObject([
    { name: "Hazelnut spread", grams: 30, origin: "barcode", date: "2027-01-07", slot: "lunch" },
  ]);
  expect(app.getPathname()).toBe("/");
});

async function addProductToReview() {
  const { services } = await startMealScan({ url: "/food" });
  services.openFoodFacts.products.push(createPackagedProduct());
  for (const label of ["Scan meal", "Take photo", "Add a food", "Find by barcode"]) await pressControl(label);
  await scanBarcode(KNOWN_BARCODE);
  await pressControl("Add");
  await pressControl("Done");
  return services;
}

test("a product scanned in Review is not logged before the meal is saved", async () => {
  const services = await addProductToReview();
  expect(readStoredEntries(services)).toEqual([]);
});

test("a product scanned in Review is logged with the meal", async () => {
  const services = await addProductToReview();
  await pressControl("Save to lunch");
  const loggedNames = readStoredEntries(services).map(entry => entry.name);
  expect(loggedNames).toEqual(expect.arrayContaining(["White rice", "Hazelnut spread"]));
});
