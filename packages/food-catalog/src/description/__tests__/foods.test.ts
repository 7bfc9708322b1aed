import { matchNames, parseItems, parseText, sumKcal } from "./helpers";

test.each([
  "ginger beer",
  "mac and cheese",
  "2 ham and cheese sandwiches",
  "200 g lemon garlic chicken",
  "a glass of chardonnay wine",
  "chocolate covered raisins",
  "a slice of pizza from a fast food place",
  "fries from Burger King",
  "a taco from the taco truck",
  "chicken or turkey",
  "a turkey sandwich on rye",
  "200 g cottage cheese with fruit",
  "a cupcake with icing",
  "a no foam latte",
  "corn bread",
  "chipotle bowl with chicken, white rice, black beans, cheese",
  "turkey sloppy joe",
  "cauliflower mac and cheese",
  "chicken parmesan casserole",
  "crab eggs benedict",
  "no meat lasagna",
  "a matcha latte with oat milk",
  "a salad, which was peppery",
  "a fried egg with margarine",
  "100 g of pizza that had fruit on top",
  "100 g of roast chicken, and I enjoyed the tender meat",
  "this afternoon's snack was a pear to wake up my taste buds",
  "25 Wheat Thins ranch crackers",
  "a thigh of baked chicken",
  "16 g pork bacon",
  "a muffin with chocolate chips, 100 g",
  "McDonald's 10 nuggets",
])("reads %j as one food", description => {
  expect(parseItems(description)).toHaveLength(1);
});

test.each([
  ["salmon quinoa kale", ["salmon", "quinoa", "kale"]],
  ["mac and cheese and peas", ["macaroni", "peas"]],
  ["coffee with half & half", ["coffee", "half"]],
  ["cheese and a ham sandwich", ["cheese|cheddar", "ham sandwich"]],
  ["sweet and sour pork and rice", ["sweet and sour pork", "rice"]],
  ["200 g chicken with rice", ["chicken", "rice"]],
  ["100 g bread with cheese", ["bread", "cheese|cheddar"]],
  ["a cup of tea with lemon", ["tea", "lemon"]],
  ["a banana and orange juice", ["banana", "orange juice"]],
  ["a smoothie with a muffin", ["smoothie", "muffin"]],
  ["chicken hot sauce", ["chicken", "sauce"]],
  ["banana protein bar", ["banana", "bar"]],
  ["meal deal: tuna sandwich, apple, cola", ["sandwich", "apple", "cola"]],
  ["yogurt, chicken soup", ["yogurt", "soup"]],
  ["Big Mac meal with a diet coke", ["big mac", "fries", "diet cola"]],
  ["50 ml vodka with coke", ["^vodka$", "^cola$"]],
  ["2 whole eggs and 3 whites", ["^egg$", "egg white"]],
  ["a pork burrito bowl and a pint", ["burrito bowl", "beer"]],
  ["3 tacos with 2 extra tortillas", ["taco", "tortilla"]],
  ["a burger with 2 buns", ["burger", "bun"]],
  ["200 g of cola and a treat of 10 g chocolate with nuts", ["cola", "chocolate"]],
  ["a wrap and a cola", ["chicken wrap", "cola"]],
  ["falafel in a wrap", ["falafel", "tortilla"]],
  ["protein powder in milk", ["protein powder", "milk"]],
  ["cornflakes and a banana", ["corn flakes", "banana"]],
  ["brie bagel", ["bagel", "brie"]],
  ["peanut butter toast", ["toast", "peanut butter"]],
])("counts each food of %j", (description, names) => {
  expect(parseItems(description)).toMatchObject(matchNames(names));
});

test.each([
  ["an omelette with 3 eggs and feta", ["egg", "feta"]],
  ["a smoothie made of a banana and a cup of milk", ["banana", "milk"]],
  ["a protein shake with 300 ml milk", ["powder", "milk"]],
  ["beef stew made with 200 g beef and 2 carrots", ["^beef$", "carrot"]],
  ["a sandwich with ham", ["bread", "ham"]],
])("does not count both the dish and its contents in %j", (description, names) => {
  expect(parseItems(description)).toMatchObject(matchNames(names));
});

test.each([
  ["a slice of pizza with pepperoni", "pepperoni pizza"],
  ["150 g nonfat Greek yogurt with fresh fruit", "fruit greek yogurt"],
  ["40 g oatmeal", "rolled oats"],
  ["240 g oatmeal", "oatmeal"],
  ["a latte with oat milk", "oat.* latte"],
])("selects the variety that %j describes", (description, name) => {
  expect(parseItems(description)).toMatchObject(matchNames([name]));
});

test("obeys a preparation that follows the name", () => {
  expect(sumKcal("75 g rice, dry")).toBeCloseTo(274, 0);
});

test("subtracts an omitted ingredient", () => {
  expect(sumKcal("a cheeseburger") - sumKcal("a cheeseburger, no bun")).toBeCloseTo(sumKcal("a hamburger bun"));
});

test.each([
  ["chips", undefined, "potato chips"],
  ["chips", "GB", "fries"],
  ["gammon, chips", "US", "fries"],
  ["salsa, chips", "GB", "tortilla chips"],
  ["a biscuit", undefined, "^biscuit"],
  ["a biscuit", "GB", "cookie|digestive"],
  ["tea and a biscuit", "US", "cookie|digestive"],
])("reads the last food of %j in region %s as %s", (description, region, name) => {
  expect(parseItems(description, { region }).slice(-1)).toMatchObject(matchNames([name]));
});

test("corrects a misspelled food and says so", () => {
  expect(parseItems("100 g brocoli")).toMatchObject([
    { name: "Broccoli", roughGuess: true, assumptions: expect.stringContaining("“brocoli”") },
  ]);
});

test("lists an ingredient that the closest match lacks as unmatched", () => {
  expect(parseText("300 g venison curry")).toMatchObject({
    items: [{ grams: 300, roughGuess: true }],
    unmatchedPhrases: ["venison"],
  });
});

test.each(["starbucks grande latte", "nandos half chicken", "air fryer chicken thighs"])(
  "lists no company or appliance of %j as unmatched",
  description => {
    expect(parseText(description).unmatchedPhrases).toEqual([]);
  },
);

describe("own foods", () => {
  const createOwnFood = (name, grams) => ({ name, per100g: { kcal: 300 }, portions: [{ label: "serving", grams }] });
  const ownFoods = [
    createOwnFood("Protein cookie", 60),
    createOwnFood("Five Guys burger", 265),
    createOwnFood("Big salad (no croutons)", 400),
  ];

  test("counts in the food's own serving", () => {
    expect(parseItems("2 protein cookies", { ownFoods })).toMatchObject([{ food: ownFoods[0], grams: 120 }]);
  });

  test.each([
    ["five guys burger and an apple", 265],
    ["big salad no croutons and an apple", 400],
  ])("reads no amount from the name in %j", (description, grams) => {
    expect(parseItems(description, { ownFoods })).toMatchObject([{ grams, roughGuess: false }, { name: "Apple" }]);
  });
});
