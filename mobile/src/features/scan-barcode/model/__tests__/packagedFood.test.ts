import { NUTRIENT_KEYS, NUTRIENTS } from "@steadyplate/contracts/nutrients";
import fc from "fast-check";

import { createOwnFoodStore, getShownNutrients } from "@/entities/food";

import { createTestAccount } from "../../../../../test/createTestAccount";
import { createPackagedProduct } from "../../../../../test/fakes/createFakeOpenFoodFacts";
import { convertProduct, createScannedItem, splitSearchResults } from "../packagedFood";

function convertSampleProduct(overrides) {
  return convertProduct(createPackagedProduct(overrides));
}

function createOwnFoods(foods = []) {
  const store = createTestAccount().stores.getStore(createOwnFoodStore);
  store.getState().saveItems(foods);
  return store.getState();
}

describe("convertProduct", () => {
  test("prefills the known values when calories are missing", () => {
    const { prefill } = convertSampleProduct({ per100g: { carbsG: 11, fatG: 0 } });
    expect(prefill).toMatchObject({ barcode: "2000000000015", name: "Hazelnut spread", detail: "Oakfield" });
    expect(prefill.per100g).toEqual({ carbsG: 11, fatG: 0 });
  });

  test("treats over 902 kcal or 100 g of a macro as missing", () => {
    const { prefill } = convertSampleProduct({ per100g: { kcal: 903, proteinG: 0, carbsG: 0, fatG: 100.1 } });
    expect(prefill.per100g).toEqual({ proteinG: 0, carbsG: 0 });
  });

  test.each([
    { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 },
    { kcal: 902, proteinG: 0, carbsG: 0, fatG: 100 },
  ])("accepts the boundary values %j", per100g => {
    expect(convertSampleProduct({ per100g }).food.per100g).toEqual(per100g);
  });

  test.each(NUTRIENT_KEYS.filter(key => key !== "kcal"))("returns a food without an impossible %s", key => {
    const { food } = convertSampleProduct({ per100g: { kcal: 45, [key]: NUTRIENTS[key].maxPer100g + 1 } });
    expect(food.per100g).toStrictEqual({ kcal: 45 });
  });

  test("returns a food exactly when the calories are present and possible", () => {
    const amounts = NUTRIENT_KEYS.map(key => [key, fc.nat(NUTRIENTS[key].maxPer100g + 20)]);
    const property = fc.property(fc.record(Object.fromEntries(amounts), { requiredKeys: [] }), per100g => {
      expect(convertSampleProduct({ per100g }).food?.per100g.kcal).toBe(per100g.kcal <= 902 ? per100g.kcal : undefined);
    });
    fc.assert(property, { seed: 1 });
  });

  test("names a product without a name after its brand", () => {
    expect(convertSampleProduct({ name: "" }).food).toMatchObject({ name: "Oakfield", detail: "" });
  });

  test("prefills the nutrients when name and brand are both missing", () => {
    expect(convertSampleProduct({ name: "", brand: "" }).prefill).toMatchObject({ name: "", per100g: { kcal: 539 } });
  });

  test("gives both forms of a UPC-E one food key", () => {
    expect(convertSampleProduct({ barcode: "04252614" }).food.foodKey).toBe("barcode:0042100005264");
  });

  test.each([
    [{ packSize: 400 }, ["serving", "pack"]],
    [{ packSize: 15 }, ["serving"]],
    [{ servingSize: undefined, packSize: 25_000 }, []],
  ])("offers for %j the portions %j", (sizes, expectedLabels) => {
    expect(convertSampleProduct(sizes).food.portions.map(portion => portion.label)).toEqual(expectedLabels);
  });
});

describe("createScannedItem", () => {
  test("starts at one serving, not at the per-100 g value", () => {
    expect(getShownNutrients(createScannedItem(convertSampleProduct().food)).kcal).toBe(81);
  });

  test("starts at 100 g without a serving", () => {
    expect(createScannedItem(convertSampleProduct({ servingSize: undefined }).food).grams).toBe(100);
  });

  test("measures a liquid in millilitres", () => {
    const { food } = convertSampleProduct({ isLiquid: true, servingSize: 250 });
    expect(createScannedItem(food)).toMatchObject({ grams: 250, serving: { label: "ml", grams: 1 } });
  });
});

describe("splitSearchResults", () => {
  test("lists one result for the 12-digit and 13-digit forms of a barcode", () => {
    const products = ["041196133066", "0041196133066"].map(barcode => createPackagedProduct({ barcode }));
    expect(splitSearchResults(products, createOwnFoods()).foods).toHaveLength(1);
  });

  test("replaces an incomplete result with the food that the user completed", () => {
    const { food } = convertSampleProduct();
    expect(splitSearchResults([createPackagedProduct({ per100g: {} })], createOwnFoods([food]))).toEqual({
      foods: [food],
      prefills: [],
    });
  });
});
