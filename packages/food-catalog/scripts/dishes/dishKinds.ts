export type Range = readonly [min: number, max: number];

interface DishLimits {
  kcalPer100g: Range;
  /** The weight of the first portion. */
  portionGrams: Range;
}

export const LIMITS_BY_DISH_KIND = {
  sandwich: { kcalPer100g: [90, 430], portionGrams: [30, 520] },
  burger: { kcalPer100g: [130, 340], portionGrams: [60, 450] },
  pizza: { kcalPer100g: [160, 340], portionGrams: [50, 450] },
  "tortilla dish": { kcalPer100g: [100, 360], portionGrams: [40, 560] },
  pasta: { kcalPer100g: [85, 290], portionGrams: [100, 480] },
  noodles: { kcalPer100g: [60, 240], portionGrams: [150, 550] },
  rice: { kcalPer100g: [75, 250], portionGrams: [100, 600] },
  sushi: { kcalPer100g: [85, 260], portionGrams: [25, 400] },
  curry: { kcalPer100g: [55, 240], portionGrams: [150, 600] },
  stew: { kcalPer100g: [50, 220], portionGrams: [150, 550] },
  soup: { kcalPer100g: [10, 150], portionGrams: [200, 800] },
  casserole: { kcalPer100g: [70, 270], portionGrams: [120, 450] },
  "stir-fry": { kcalPer100g: [55, 280], portionGrams: [150, 450] },
  "mixed plate": { kcalPer100g: [75, 330], portionGrams: [100, 750] },
  salad: { kcalPer100g: [15, 290], portionGrams: [50, 500] },
  egg: { kcalPer100g: [50, 300], portionGrams: [25, 400] },
  meat: { kcalPer100g: [95, 560], portionGrams: [10, 420] },
  poultry: { kcalPer100g: [95, 360], portionGrams: [30, 420] },
  seafood: { kcalPer100g: [55, 330], portionGrams: [25, 450] },
  "plant protein": { kcalPer100g: [70, 350], portionGrams: [15, 350] },
  legume: { kcalPer100g: [65, 240], portionGrams: [70, 400] },
  vegetable: { kcalPer100g: [8, 330], portionGrams: [15, 380] },
  potato: { kcalPer100g: [65, 340], portionGrams: [40, 480] },
  dumpling: { kcalPer100g: [100, 370], portionGrams: [15, 320] },
  "savory pastry": { kcalPer100g: [140, 520], portionGrams: [10, 350] },
  snack: { kcalPer100g: [70, 650], portionGrams: [4, 280] },
  bread: { kcalPer100g: [140, 460], portionGrams: [15, 220] },
  pancake: { kcalPer100g: [110, 420], portionGrams: [10, 350] },
  cereal: { kcalPer100g: [35, 500], portionGrams: [25, 450] },
  pastry: { kcalPer100g: [200, 540], portionGrams: [12, 220] },
  cake: { kcalPer100g: [170, 500], portionGrams: [20, 220] },
  pie: { kcalPer100g: [140, 480], portionGrams: [30, 220] },
  cookie: { kcalPer100g: [280, 570], portionGrams: [5, 110] },
  dessert: { kcalPer100g: [50, 460], portionGrams: [15, 350] },
  "frozen dessert": { kcalPer100g: [45, 370], portionGrams: [30, 450] },
  candy: { kcalPer100g: [140, 620], portionGrams: [2, 200] },
  fruit: { kcalPer100g: [30, 380], portionGrams: [10, 320] },
  dip: { kcalPer100g: [18, 480], portionGrams: [15, 130] },
  sauce: { kcalPer100g: [10, 760], portionGrams: [4, 130] },
  cheese: { kcalPer100g: [60, 470], portionGrams: [14, 160] },
  yogurt: { kcalPer100g: [35, 220], portionGrams: [40, 350] },
  milk: { kcalPer100g: [10, 260], portionGrams: [15, 350] },
  /** Coffee, tea and other coffee shop drinks, hot or iced. */
  coffee: { kcalPer100g: [0, 140], portionGrams: [30, 520] },
  smoothie: { kcalPer100g: [20, 210], portionGrams: [200, 550] },
  "soft drink": { kcalPer100g: [0, 110], portionGrams: [30, 620] },
  alcohol: { kcalPer100g: [18, 380], portionGrams: [25, 600] },
  /** Doughs, batters, powders and other parts of dishes. */
  ingredient: { kcalPer100g: [0, 902], portionGrams: [1, 150] },
} as const satisfies Record<string, DishLimits>;

export type DishKind = keyof typeof LIMITS_BY_DISH_KIND;

export function isDishKind(text: string): text is DishKind {
  return Object.hasOwn(LIMITS_BY_DISH_KIND, text);
}
