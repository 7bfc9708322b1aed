export const WHITE_RICE = {
  foodKey: "usda:20045",
  name: "White rice",
  detail: "Long-grain, cooked",
  per100g: { kcal: 130, proteinG: 2.69, carbsG: 28.17, fatG: 0.28 },
  portions: [{ label: "cup", grams: 158 }],
};

/** Returns a food from outside the catalog. `per100g` overrides nutrients of 0. */
export function createTestFood(name: string, per100g = {}) {
  const foodKey = `name:${name.toLowerCase()}`;
  return { foodKey, name, detail: "", per100g: { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0, ...per100g }, portions: [] };
}

/** Returns an own food of unknown weight with `kcal` in one serving. */
export function createImportedFood(name: string, kcal: number) {
  const portions = [{ label: "serving", grams: 100 }];
  return {
    foodKey: `import:${name.toLowerCase()}`,
    name,
    detail: "",
    per100g: { kcal },
    isWeightUnknown: true,
    portions,
  };
}

export const SOUP = { ...createTestFood("Soup", { kcal: 100 }), grams: 100 };

/** Defaults to 150 g of white rice. */
export function createTestItem(overrides = {}) {
  return {
    ...WHITE_RICE,
    grams: 150,
    serving: null,
    origin: "search",
    roughGuess: false,
    userEdited: false,
    ...overrides,
  };
}

let entryCount = 0;

/** Defaults to 150 g of white rice for lunch on the test clock's date. */
export function createTestEntry(overrides = {}) {
  entryCount++;
  return createTestItem({
    id: `entry-${entryCount}`,
    date: "2027-01-07",
    slot: "lunch",
    createdAt: Date.UTC(2020, 0) + entryCount,
    ...overrides,
  });
}

export const YESTERDAY = "2027-01-06";
export const YESTERDAY_LABEL = /^Wednesday 6 January/;

export function createPieEntry(date: string, overrides = {}) {
  return createTestEntry({ ...createTestFood("Pie", { kcal: 500 }), grams: 100, date, ...overrides });
}
