import { convertProductFields, productSchema } from "@/shared/adapters/open-food-facts/productSchema";

function parseProduct(fields) {
  return convertProductFields(productSchema.parse(fields));
}

function createNutriments(keySuffix, values) {
  const names = ["energy-kcal", "proteins", "carbohydrates", "fat"];
  return Object.fromEntries(names.map((name, index) => [name + keySuffix, values[index]]));
}

describe("nutrients", () => {
  test("reads numbers and numeric strings, including 0", () => {
    const nutriments = createNutriments("_100g", [181, "22", "0.5", 0]);
    expect(parseProduct({ nutriments }).per100g).toEqual({ kcal: 181, proteinG: 22, carbsG: 0.5, fatG: 0 });
  });

  test.each([[undefined], [{}], [{ iron_100g: 1 }], [createNutriments("_100g", [null, "", "traces", -1])]])(
    "leaves every nutrient missing for nutriments %j",
    nutriments => expect(parseProduct({ nutriments }).per100g).toEqual({}),
  );

  test.each(["energy_100g", "energy-kj_100g"])("converts %s from kilojoules", key => {
    expect(parseProduct({ nutriments: { [key]: 1046 } }).per100g.kcal).toBeCloseTo(250);
  });

  test("reads fibre, sugar and saturated fat", () => {
    const nutriments = { fiber_100g: 3, sugars_100g: 56, "saturated-fat_100g": 10 };
    expect(parseProduct({ nutriments }).per100g).toEqual({ fiberG: 3, sugarG: 56, saturatedFatG: 10 });
  });

  test.each([{ sodium_100g: 0.4 }, { salt_100g: 1 }])("reads %j as 400 mg of sodium", nutriments => {
    expect(parseProduct({ nutriments }).per100g).toEqual({ sodiumMg: 400 });
  });

  test("prefers kilocalories to kilojoules that disagree", () => {
    expect(parseProduct({ nutriments: { "energy-kcal_100g": 150, energy_100g: 4200 } }).per100g.kcal).toBe(150);
  });

  test("scales per-serving values by the serving quantity", () => {
    const fields = { nutriments: createNutriments("_serving", [100, 2, 15, 3]), serving_quantity: "25" };
    expect(parseProduct(fields).per100g).toEqual({ kcal: 400, proteinG: 8, carbsG: 60, fatG: 12 });
  });

  test.each([undefined, 0])("ignores per-serving values when serving_quantity is %s", servingQuantity => {
    const nutriments = createNutriments("_serving", [100, 2, 15, 3]);
    expect(parseProduct({ nutriments, serving_size: "25,5", serving_quantity: servingQuantity }).per100g).toEqual({});
  });

  test("ignores prepared values, which would understate a powder", () => {
    expect(parseProduct({ nutriments: createNutriments("_prepared_100g", [70, 4, 8, 0]) }).per100g).toEqual({});
  });

  test("accepts prepared values that are all 0", () => {
    const nutriments = createNutriments("_prepared_100g", [0, 0, 0, 0]);
    expect(parseProduct({ nutriments }).per100g).toEqual({ kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 });
  });
});

describe("names", () => {
  test("uses the English name when the main name is empty", () => {
    expect(parseProduct({ product_name: "", product_name_en: "Bar" }).name).toBe("Bar");
  });

  test.each([["Oakfield, Oakfield Foods"], [["xx:Oakfield", "xx:other"]]])("takes the first brand of %j", brands => {
    expect(parseProduct({ brands }).brand).toBe("Oakfield");
  });
});

describe("sizes", () => {
  test.each([
    [{ nutrition_data_per: "100ml" }, true],
    [{ serving_quantity: 240, serving_quantity_unit: "ml" }, true],
    [{ serving_quantity: "330", serving_size: "33 cl" }, true],
    [{ product_quantity_unit: "ml" }, true],
    [{ serving_quantity: 50, serving_size: "1 large (50 g)" }, false],
    [{ serving_quantity: 60, serving_quantity_unit: "g", serving_size: "100 ml (60 g)" }, false],
  ])("sets isLiquid of %j to %s", (fields, expectedIsLiquid) => {
    expect(parseProduct(fields).isLiquid).toBe(expectedIsLiquid);
  });

  test.each([
    ["g", 500],
    ["ml", undefined],
  ])("reads a pack in %s of a product served in grams as %s", (packUnit, expectedPackSize) => {
    const serving = { serving_quantity: 60, serving_quantity_unit: "g" };
    expect(parseProduct({ ...serving, product_quantity: "500", product_quantity_unit: packUnit }).packSize).toBe(
      expectedPackSize,
    );
  });
});
