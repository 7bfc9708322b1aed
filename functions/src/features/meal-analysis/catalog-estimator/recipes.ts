const FOOD_IDS = {
  avocado: "09037",
  bacon: "10862",
  banana: "09040",
  bread: "18069",
  broth: "06194",
  butter: "01001",
  caesarDressing: "43015",
  cheddar: "01009",
  chicken: "05064",
  coffee: "14209",
  cream: "01053",
  croutons: "18243",
  cucumber: "11205",
  egg: "01129",
  feta: "01019",
  flour: "20081",
  friedFish: "15011",
  fries: "21138",
  groundBeef: "23573",
  ham: "07029",
  lemonJuice: "09152",
  lentils: "16070",
  lettuce: "11251",
  marinara: "06931",
  mayonnaise: "04025",
  milk: "01079",
  miso: "16112",
  oil: "04053",
  olives: "09193",
  omelet: "01130",
  onion: "11282",
  parmesan: "01032",
  pasta: "20121",
  pastry: "18335",
  pita: "18413",
  potato: "11367",
  rice: "20045",
  riceNoodles: "20134",
  salmon: "15236",
  sausage: "07064",
  spirits: "14037",
  steak: "13930",
  strawberries: "09316",
  sugar: "19335",
  toast: "18070",
  tomato: "11529",
  tortilla: "18364",
  vegetables: "11584",
  yogurt: "01116",
};
type Ingredient = keyof typeof FOOD_IDS;

export interface Recipe {
  /** Matches the dish's own words in a name. The remaining words name its fillings. */
  pattern: RegExp;
  /** USDA NDB number and grams of each ingredient of one serving. */
  ingredients: [foodId: string, grams: number][];
  /** The upper limit for each filling. */
  maxFillingGrams: number;
  /** Used when the name has no filling. */
  defaultFillingId?: string;
}

function defineRecipe(
  names: string,
  gramsByIngredient: Partial<Record<Ingredient, number>>,
  maxFillingGrams: number,
  defaultFilling?: Ingredient,
): Recipe {
  return {
    pattern: new RegExp(`\\b(${names})(e?s)?$`),
    ingredients: Object.entries(gramsByIngredient).map(([name, grams]) => [FOOD_IDS[name as Ingredient], grams]),
    maxFillingGrams,
    defaultFillingId: defaultFilling && FOOD_IDS[defaultFilling],
  };
}

/** Typical servings of common dishes that USDA's data lacks, or has only as a dry mix. */
export const NAMED_DISH_RECIPES: Recipe[] = [
  defineRecipe("blt( sandwich)?", { bread: 58, bacon: 27, tomato: 40, lettuce: 15, mayonnaise: 14 }, 60),
  defineRecipe("grilled cheese( sandwich)?|(cheese )?toastie|panini|melt", { bread: 58, cheddar: 42, butter: 9 }, 60),
  defineRecipe("gyro|shawarma|(doner )?kebab", { pita: 80, tomato: 40, yogurt: 40, oil: 8 }, 110, "steak"),
  defineRecipe("caesar salad", { lettuce: 130, caesarDressing: 35, croutons: 15, parmesan: 10 }, 100),
  defineRecipe("greek salad", { tomato: 110, cucumber: 90, feta: 45, olives: 20, oil: 12 }, 100),
  defineRecipe("fish and chips", { friedFish: 170, fries: 150 }, 60),
  defineRecipe("guacamole|guac", { avocado: 45, tomato: 5, onion: 3 }, 10),
  defineRecipe("((spaghetti|pasta) )?bolognese", { pasta: 220, marinara: 130, groundBeef: 70 }, 40),
  defineRecipe("((spaghetti|pasta) )?carbonara", { pasta: 230, egg: 45, bacon: 30, parmesan: 20 }, 80),
  defineRecipe("((fettuccine|pasta) )?alfredo( pasta)?", { pasta: 220, cream: 60, parmesan: 20 }, 90),
  defineRecipe("risotto|paella|biryani|pilaf|jambalaya", { rice: 240, onion: 25, oil: 12 }, 90),
  defineRecipe("butter chicken|(chicken )?(tikka masala|korma)", { chicken: 120, tomato: 110, cream: 40, oil: 10 }, 60),
  defineRecipe("(lentil )?(dal|dahl|dhal)", { lentils: 160, tomato: 80, oil: 8 }, 60),
  defineRecipe("curry", { tomato: 100, onion: 50, cream: 20, oil: 10 }, 120, "chicken"),
  defineRecipe("stir[- ]?fry", { vegetables: 160, oil: 12 }, 120, "chicken"),
  defineRecipe("(poke|rice|burrito|buddha|grain) bowl", { rice: 200, vegetables: 100, avocado: 40 }, 110, "chicken"),
  defineRecipe("pho", { broth: 400, riceNoodles: 200 }, 80, "steak"),
  defineRecipe("sushi( roll)?|california roll|maki|nigiri", { rice: 130, cucumber: 10 }, 40, "salmon"),
  defineRecipe("(caffe )?latte", { milk: 290, coffee: 60 }, 20),
  defineRecipe("cappuccino|flat white", { milk: 160, coffee: 60 }, 20),
  defineRecipe("mocha", { milk: 260, coffee: 60, sugar: 25 }, 20),
  defineRecipe("margarita|mojito|cosmopolitan", { spirits: 60, sugar: 15, lemonJuice: 45 }, 20),
  defineRecipe("(?<!dry |instant )ramen", { broth: 330, pasta: 180, oil: 10 }, 60),
  defineRecipe("miso soup", { broth: 230, miso: 15 }, 40),
  defineRecipe("pad thai", { riceNoodles: 220, egg: 40, oil: 15, sugar: 10 }, 80, "chicken"),
  defineRecipe("teriyaki chicken|chicken teriyaki", { chicken: 160, sugar: 12, broth: 20 }, 60),
  defineRecipe("meat ?loaf", { groundBeef: 80, bread: 12, egg: 8, onion: 15 }, 20),
  defineRecipe("gnocchi", { potato: 165, flour: 45, egg: 10 }, 40),
  defineRecipe("quiche( lorraine)?", { pastry: 30, egg: 45, milk: 45, cheddar: 20 }, 20),
  defineRecipe("samosa", { pastry: 25, potato: 45 }, 20),
  defineRecipe("sausage roll", { pastry: 40, sausage: 45 }, 20),
  defineRecipe("scone", { flour: 35, butter: 12, sugar: 8, milk: 15 }, 12),
];

/** Dishes that are named after their fillings. They apply only when the catalog has no confident match. */
export const FILLED_DISH_RECIPES: Recipe[] = [
  defineRecipe("sandwich", { bread: 58 }, 80, "ham"),
  defineRecipe("wrap|fajita", { tortilla: 70, lettuce: 30, mayonnaise: 12 }, 90, "chicken"),
  defineRecipe("toast", { toast: 30 }, 70),
  defineRecipe("omelet(te)?|frittata|scramble", { omelet: 140 }, 40),
  defineRecipe("((green|garden|house|mixed|tossed) )?salad", { lettuce: 70, tomato: 30, cucumber: 25 }, 100),
  defineRecipe("smoothie", { milk: 150, banana: 70, yogurt: 50 }, 80, "strawberries"),
];
