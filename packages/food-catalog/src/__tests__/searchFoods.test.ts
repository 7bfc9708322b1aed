import fc from "fast-check";

import { createFoodCatalog } from "..";

const catalog = createFoodCatalog();
const searchNames = (query, limit?) => catalog.searchFoods(query, limit).map(food => food.name);

describe("searchFoods", () => {
  it.each([
    ["the plain meaning", "egg", "Egg"],
    ["a plural", "tomatoes", "Tomato"],
    ["a singular", "strawberry", "Strawberries"],
    ["reversed words", "rice brown", "Brown rice"],
    ["word order that changes the food", "milk chocolate", "Milk chocolate"],
    ["word order that changes the food", "chocolate milk", "Chocolate milk"],
    ["a prefix", "chi", "Chicken breast"],
    ["a prefix of every word", "gre yog", "Greek yogurt"],
    ["a transposition", "slamon", "Salmon"],
    ["two typos", "cantelope", "Cantaloupe"],
    ["a phonetic spelling", "ceaser salad", "Caesar salad"],
    ["a prefix that is one typo from a name", "spor", "Sports drink"],
    ["a prefix that is a chain's name", "pret", "Pretzels"],
    ["a wrong first letter", "vhicken", "Chicken breast"],
    ["an omitted accent", "jalapeno", "Jalapeño"],
    ["an accent that USDA omits", "NEUFCHÂTEL", "Neufchatel cheese"],
    ["a missing space", "peanutbutter", "Peanut butter"],
    ["an extra space", "water melon", "Watermelon"],
    ["a British name", "turkey mince", "Ground turkey"],
    ["a prefix of a British name", "courg", "Zucchini"],
    ["a typo in a British name", "aubergene", "Eggplant"],
    ["a descriptive word", "fresh organic blueberries", "Blueberries"],
    ["a cooking method that USDA lacks", "poached halibut", "Halibut"],
    ["an accompaniment", "green tea with honey", "Green tea"],
    ["a prefix that an alias of another food has", "la", "Lamb"],
    ["a short prefix of a brand", "ten", "Chicken tenders"],
    ["a short prefix that is a word of a rare dish", "wat", "Water"],
    ["one word of another food's alias", "skim", "Skim milk"],
    ["a sauce that a dish is named after", "beef gravy", "Gravy"],
    ["a dish among many cooked forms", "barbecued chicken", "Barbecue chicken"],
    ["a negation", "coffee no sugar", "Coffee"],
    ["a mass", "150g chicken", "Chicken breast"],
    ["a count", "2 eggs", "Egg"],
    ["a percentage", "2% milk", "2% milk"],
    ["a brand", "big mac", "Big Mac"],
    ["a shape", "peach halves", "Peach"],
    ["a shape after a measure", "1 cup peach halves", "Peach"],
    ["a brand of initials", "m&m", "M&M's"],
    ["a brand that starts with a number", "7 up", "Lemon-lime soda"],
  ])("handles %s: %s", (_, query, expectedName) => {
    expect(searchNames(query, 1)).toEqual([expectedName]);
  });

  it("lists kinds of a food before dishes that contain it", () => {
    const names = searchNames("chicken", 100);
    expect(names.slice(0, 3)).toContain("Chicken thigh");
    expect(names.indexOf("Chicken noodle soup")).toBeGreaterThan(names.indexOf("Chicken wing"));
  });

  it("lists foods that are named after a word before foods that have it as a flavor", () => {
    expect(searchNames("mango", 6)).toEqual(Array(6).fill(expect.stringMatching(/mango/i)));
  });

  it.each(["rice", "pasta", "lentils", "teff", "chicken thigh", "swordfish"])("lists cooked %s first", query => {
    expect(catalog.searchFoods(query)[0].isUncooked).toBe(false);
  });

  it.each([
    ["2 eggs", "Scrambled eggs"],
    ["brown rice", "Brown rice"],
  ])("for %j, lists every cooked %j before the first uncooked food", (query, name) => {
    const foods = catalog.searchFoods(query, 10);
    const lastCookedIndex = foods.findLastIndex(food => food.name === name && !food.isUncooked);
    expect(lastCookedIndex).toBeGreaterThan(0);
    expect(foods.findIndex(food => food.isUncooked)).toBeGreaterThan(lastCookedIndex);
  });

  it("names no biscuit Oatmeal, which would give it the serving of a bowl", () => {
    const foods = catalog.searchFoods("oatmeal").filter(food => food.name === "Oatmeal");
    expect(new Set(foods.map(food => food.foodGroupCode))).toEqual(new Set(["0800"]));
  });

  it("lists an uncooked food before dishes that contain it", () => {
    expect(searchNames("quinoa", 2)).toEqual(["Quinoa", "Quinoa"]);
  });

  it.each(["raw rice", "dry pasta", "uncooked quinoa", "raw chicken thigh"])("finds and marks %s", query => {
    expect(catalog.searchFoods(query)[0]).toMatchObject({
      isUncooked: true,
      detail: expect.stringMatching(/^(Raw|Dry|Uncooked)/),
    });
  });

  it.each(["", "  ", "150 g", "?!", "xqzvw", "寿司", "x".repeat(5000)])(
    "returns nothing for non-food input %#",
    query => {
      expect(catalog.searchFoods(query)).toEqual([]);
    },
  );

  it("returns distinct foods within the limit for any text", () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: "binary" })), fc.nat(30), (query, limit) => {
        const ids = catalog.searchFoods(query, limit).map(food => food.id);
        expect(ids.length).toBeLessThanOrEqual(limit);
        expect(new Set(ids).size).toBe(ids.length);
      }),
      { seed: 28, examples: [["constructor __proto__", 5]] },
    );
  });
});

describe("dishes", () => {
  it.each([
    ["crab salad", "Crab salad"],
    ["california roll", "California roll"],
    ["oat milk", "Oat milk"],
    ["spag bol", "Spaghetti bolognese"],
    ["mojito cocktail", "Mojito"],
  ])("finds %s as a typical recipe", (query, name) => {
    expect(catalog.searchFoods(query)[0]).toMatchObject({ name, detail: "Typical recipe" });
  });

  it.each(["chicken", "rice", "salmon", "cheese", "jicama", "rabbit"])("lists plain %s before its dishes", query => {
    expect(catalog.searchFoods(query)[0].recipe).toBeNull();
  });
});

describe("brands", () => {
  it.each([
    ["corona", "Beer"],
    ["walkers crisps", "Potato chips"],
    ["starbucks latte", "Latte"],
    ["greggs sausage roll", "Sausage roll"],
    ["sainsburys hummus", "Hummus"],
    ["starbucks", "Coffee"],
    ["cold stone", "Vanilla ice cream"],
    ["Zaxby's", "Chicken tenders"],
  ])("leads from %s to the generic food", (query, expectedName) => {
    expect(searchNames(query, 1)).toEqual([expectedName]);
  });

  it("prefers a chain's own food where USDA has it", () => {
    expect(catalog.searchFoods("mcdonalds cheeseburger")[0].detail).toBe("McDonald's");
  });
});

describe("forms of a food", () => {
  it.each(["75g dry basmati rice", "dry fusilli", "raw mince", "dry red lentils", "dry black lentils", "raw sirloin"])(
    "gives the uncooked food for %s",
    query => {
      expect(catalog.searchFoods(query)[0].isUncooked).toBe(true);
    },
  );

  it.each([
    "coke zero",
    "diet dr pepper",
    "sprite zero sugar",
    "sugar free red bull",
    "coke no sugar",
    "gatorade zero",
  ])("gives a drink without sugar for %s", query => {
    expect(catalog.searchFoods(query)[0].per100g.kcal).toBeLessThanOrEqual(5);
  });

  it.each([
    ["plant-based cheddar", "Vegan cheese"],
    ["quorn sausages", "Veggie sausage"],
    ["guinness alcohol free", "Non-alcoholic beer"],
    ["fat free ranch", "Fat-free ranch dressing"],
    ["light syrup", "Light pancake syrup"],
    ["coffee mate sugar free", "Sugar-free coffee creamer"],
  ])("gives the diet form for %s", (query, expectedName) => {
    expect(searchNames(query, 1)).toEqual([expectedName]);
  });

  it.each(["sam adams ipa", "sharp provolone cheese", "smoked chicken breast", "peach sweet tea"])(
    "gives no diet form for %s",
    query => {
      expect(searchNames(query, 1)[0]).not.toMatch(/^(Non-alcoholic|Vegan|Meat-free|Unsweetened)/);
    },
  );

  it("has no food with the bare name of a diet", () => {
    expect(catalog.findFoodByName("plant based")).toBeNull();
  });

  it.each([
    ["dry white wine", "White wine"],
    ["raw honey", "Honey"],
  ])("keeps the food of %s, which has no other form", (query, expectedName) => {
    expect(searchNames(query, 1)).toEqual([expectedName]);
  });
});

describe("regional names", () => {
  it.each([
    ["biscuit", undefined, "Biscuit"],
    ["biscuit", "GB", "Digestive biscuit"],
    ["chips", "US", "Potato chips"],
    ["chips", "GB", "French fries"],
    ["jelly", "CA", "Jelly"],
    ["jelly", "IE", "Gelatin dessert"],
  ])("reads %s in region %s as %s", (query, region, expectedName) => {
    expect(catalog.searchFoods(query, 1, { region })[0].name).toBe(expectedName);
  });
});

describe("partial matches", () => {
  it.each([
    ["cheese", "exactName"],
    ["2 fresh eggs", "exactName"],
    ["chedd", "allWords"],
    ["zorblat soup", "someWords"],
    ["tesco hummus", "withoutCompany"],
    ["tesco zorblat soup", "someWords"],
  ])("gives the first result for %s the match level %s", (query, expectedLevel) => {
    expect(catalog.searchFoods(query)[0].matchLevel).toBe(expectedLevel);
  });

  it.each([
    ["kiwi smoothie", /smoothie/i],
    ["turnip pizza", /pizza/i],
    ["cookie, pumpkin", /cookie/i],
    ["pasta with sauce", /pasta|spaghetti/i],
    ["kung pao duck", /^Kung pao/],
    ["peanut butter whiskey", /whiskey/i],
    ["wasabi soy sauce almonds", /almonds/i],
    ["powerade orange", /sports drink/i],
    ["crackers rosemary olive oil", /crackers/i],
    ["grits butter cheese", /grits/i],
  ])("keeps the head noun of %s", (query, expectedName) => {
    expect(catalog.searchFoods(query)[0].name).toMatch(expectedName);
  });
});

describe("searchFoods with a name that is part of other foods' aliases", () => {
  it.each(["red wine", "coconut milk", "brown sugar"])("lists the foods named %j first", query => {
    expect(searchNames(query, 3)).toEqual(Array(3).fill(expect.stringMatching(new RegExp(query, "i"))));
  });

  it("omits a food of another kind that has each word in a different alias", () => {
    expect(searchNames("black coffee")).not.toContain("Fruit yogurt");
  });
});
