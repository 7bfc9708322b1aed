function createNutriments(kcal: number, proteinG: number, carbsG: number, fatG: number): Record<string, number> {
  return { "energy-kcal_100g": kcal, proteins_100g: proteinG, carbohydrates_100g: carbsG, fat_100g: fatG };
}

/** Invented products in the format of API v2. The barcode prefix 200 is reserved for in-store use. */
export const SAMPLE_PRODUCTS = [
  {
    code: "2000000000015",
    product_name: "Hazelnut spread",
    brands: "Oakfield",
    nutriments: createNutriments(539, 6.3, 57.5, 30.9),
    serving_quantity: 15,
    serving_quantity_unit: "g",
    product_quantity: 400,
    product_quantity_unit: "g",
  },
  {
    code: "2000000000022",
    product_name: "Oat drink",
    brands: "Oakfield",
    nutriments: createNutriments(46, 1, 6.7, 1.5),
    nutrition_data_per: "100ml",
    serving_quantity: "250",
    serving_quantity_unit: "ml",
    product_quantity: "1000",
    product_quantity_unit: "ml",
  },
  {
    code: "2000000000039",
    product_name: "Brown rice cakes",
    brands: "Millbrook",
    nutriments: { energy_100g: 1619, carbohydrates_100g: 81.5, fat_100g: 2.8 },
    serving_quantity: 9,
    serving_quantity_unit: "g",
  },
  {
    code: "2000000000046",
    product_name: "Microwave brown rice",
    brands: "Millbrook",
    nutriments: createNutriments(152, 3.4, 29, 2.1),
    serving_quantity: 125,
    serving_quantity_unit: "g",
    product_quantity: 250,
    product_quantity_unit: "g",
  },
  {
    code: "2000000000053",
    product_name: "Wholegrain brown rice and quinoa with roasted red vegetables",
    brands: "Harbour Kitchen",
    nutriments: createNutriments(168, 4.6, 27.4, 3.9),
  },
  {
    code: "2000000000077",
    product_name: "Brown rice noodles",
    brands: "Millbrook",
    nutriments: { carbohydrates_100g: 74, fat_100g: 2.5 },
  },
];
