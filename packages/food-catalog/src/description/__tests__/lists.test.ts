import { matchNames, parseItems } from "./helpers";

test.each([
  ["8 oz burger salad - lettuce, tomato, cheese, burger", "burger salad"],
  ["burrito bowl chicken rice beans", "burrito bowl"],
  ["1 bar larabar pecan pie", "date and nut bar"],
  ["2 tbsp buttermilk ranch dressing", "ranch"],
  ["10 oz taco salad: beef, beans, chips", "taco salad"],
  ["1 chocolate, peanut, almond bar", "chocolate with almonds"],
  ["16 oz mango, pineapple, kale smoothie", "smoothie"],
  ["12 oz smoothie (mango, apple juice)", "smoothie"],
  ["2 cups chicken, rice, vegetable soup", "soup"],
])("adds no food for the ingredients listed in %j", (description, name) => {
  expect(parseItems(description)).toMatchObject(matchNames([name]));
});

test.each([
  ["400 g bowl: rice, chicken, beans", 400],
  ["250 g bean chili with rice", 250],
  ["300 g yogurt - berries, granola", 300],
  ["300 g salad with chicken, feta and ranch", 300],
  ["muesli with raisins and nuts, 50 g", 50],
  ["muffin with bran and raisins, 110 g", 110],
  ["200 g of egg, cheese and sausage on an English muffin", 200],
  ["30 g almonds, cashews, pecans", 30],
  ["240 g of pork and vegetables", 240],
  ["a 300 g mixture of chicken, corn and beans", 300],
])("divides the one amount of %j among its foods", (description, grams) => {
  expect(parseItems(description).reduce((sum, item) => sum + item.grams, 0)).toBeCloseTo(grams, -1);
});

test.each([
  ["a couple of soft drinks: 372 g of cola and 372 g of root beer", ["cola", "root beer"]],
  ["3 pieces of fruit: apple, banana, orange", ["apple", "banana", "orange"]],
  ["3 tacos (2 chicken, 1 beef)", ["chicken taco", "beef taco"]],
  ["4 tacos 2 with chicken 2 with beef", ["chicken taco", "beef taco"]],
  ["pizza - 2 slices pepperoni", ["pepperoni pizza"]],
  ["tacos: 2 chicken tacos and 1 beef taco", ["chicken taco", "beef taco"]],
  ["sushi - 8 pc california roll, miso soup", ["california roll", "miso soup"]],
  ["fish (haddock), chips", ["fried fish", "fries"]],
  ["100 g butter, peanut", ["peanut butter"]],
  ["1 cup juice, apple", ["apple juice"]],
  ["4 oz fish - salmon", ["salmon"]],
  ["1 cup milk - almond", ["almond milk"]],
])("counts the kinds listed in %j instead of their heading", (description, names) => {
  expect(parseItems(description)).toMatchObject(matchNames(names));
});

test.each([
  ["200 g chicken, rice, vegetable soup", 3],
  ["200 g steak - fries, salad", 3],
  ["200 g chicken (2 thighs)", 1],
  ["200 g of bread with ham and cheese", 3],
  ["rice - 200 g, chicken", 2],
  ["200 g rice, snack: apple", 2],
  ["8am: 200 g rice, 10am: apple", 2],
  ["200 g cheese (cheddar), milk", 2],
])("gives the amount of %j to the first of %i foods", (description, itemCount) => {
  const items = parseItems(description);
  expect({ grams: items[0].grams, itemCount: items.length }).toEqual({ grams: 200, itemCount });
});

test("counts an egg before a soup as a food of its own", () => {
  expect(parseItems("1 egg and lentil soup")).toMatchObject(matchNames(["egg", "lentil soup"]));
});

test.each([
  ["1 cup steamed spinach", { name: "Cooked spinach", grams: 180 }],
  ["100 g duck without skin", { name: "Skinless duck" }],
  ["4 oz 80/20 ground beef", { name: "80% lean ground beef" }],
  ["a sharing bag of chips", { name: "Potato chips", grams: 200 }],
])("selects the variety and portion that %j describes", (description, expectedItem) => {
  expect(parseItems(description)).toMatchObject([expectedItem]);
});

test("counts two slices of toast under two eggs", () => {
  expect(parseItems("2 poached eggs on brown toast")[1].amount).toEqual({ quantity: 2, unit: "slice" });
});

test.each([
  ["bacon gnocchi", ["gnocchi", "bacon"]],
  ["1 cup tofu, mashed potatoes, caesar salad", ["tofu", "potatoes", "salad"]],
  ["1 cup rice, broccoli, miso soup", ["rice", "broccoli", "soup"]],
  ["toast, buttered", ["toast", "butter"]],
  ["a latte with 2 extra shots", ["latte", "espresso"]],
  ["a footlong meal", ["sub", "chips", "cola"]],
  ["tea no cream doughnut", ["tea", "doughnut"]],
  ["2 cups grilled chicken salad with ranch", ["salad", "ranch"]],
])("loses no food of %j", (description, names) => {
  expect(parseItems(description)).toMatchObject(matchNames(names));
});
