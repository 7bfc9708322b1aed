import { matchNames, parseItems, parseText } from "./helpers";

test.each([
  ["20 ounce Powerade Orange", "sports drink"],
  ["8 ounce Ensure Butter Pecan", "nutrition shake"],
  ["0.5 cup (Halo Top) Peanut Butter Cup", "ice cream"],
  ["10 Crackers Rosemary Olive Oil", "crackers"],
  ["1 tablespoon Plant Butter, Olive Oil", "margarine"],
  ["2 (Eggo) Buttermilk", "waffle"],
  ["16 fl oz (Monster) Juice", "energy drink"],
])("reads the foods after the product in %j as its variety", (description, name) => {
  expect(parseItems(description)).toMatchObject(matchNames([name]));
});

test.each([
  ["4 pieces Biscuit Chicken Strips", "chicken tenders"],
  ["16 ounce Apple Crisp Latte", "latte"],
  ["1 ounce Wasabi Soy Sauce Almonds", "almonds"],
  ["1 cup Black Bean Quinoa Chili", "chili"],
  ["1 cup Kale and Quinoa Salad", "salad"],
  ["1 cup Sausage and Shrimp Jambalaya", "jambalaya"],
  ["16 ounce Banana, Spinach, Almond Milk Smoothie", "smoothie"],
  ["2 tablespoons Strawberry freezer jam", "jam"],
  ["0.25 cup (Northgate) Garlic & Onion Pistachios", "pistachios"],
])("reads the last food of %j as its noun", (description, name) => {
  expect(parseItems(description)).toMatchObject(matchNames([name]));
});

test.each([
  ["1 Quesadilla Chicken", "chicken quesadilla"],
  ["2 tablespoon Hummus Roasted Red Pepper", "hummus"],
  ["4 ounce Pork Chop Smothered", "smothered pork chop"],
  ["2 Bread, Naan Dippers", "naan"],
  ["1 Donut - Jelly", "jelly doughnut"],
  ["1 Muffin, fruit", "muffin"],
  ["2 slices Bologna, chicken", "bologna"],
  ["1 cup Frozen yogurt, chocolate", "frozen yogurt"],
])("reads the inverted name in %j as one food", (description, name) => {
  expect(parseItems(description)).toMatchObject(matchNames([name]));
});

test.each([
  ["1 can (Progresso) Chicken and Wild Rice", "soup"],
  ["0.5 cup (Edy's) Mint Chocolate Chip", "ice cream"],
  ["8 ounce (Silk) Almond Unsweetened", "almond milk"],
  ["1 cup Cinnamon Oat Clusters", "granola"],
  ["1 sandwich Filet-o-Fish", "filet-o-fish"],
])("takes the kind of food in %j from its maker, shape or unit", (description, name) => {
  expect(parseItems(description)).toMatchObject(matchNames([name]));
});

test.each([
  ["1 cup (Northgate Chicken Shack) Okra", "okra"],
  ["1 (Quaker) Rice Cake", "rice cake"],
  ["12 fl oz (Pepsi) Diet Pepsi", "diet cola"],
  ["8 fl oz (Campbell's) Tomato Juice", "tomato juice"],
])("reads no food in the maker of %j", (description, name) => {
  expect(parseItems(description)).toMatchObject(matchNames([name]));
});

test.each([
  ["1 (Starbucks) Latte and Blueberry Scone", ["latte", "scone"]],
  ["1 (KFC) Chicken Breast, Mashed Potatoes, Biscuit", ["chicken", "potato", "biscuit"]],
  ["1 tablespoon Peanut Butter, Apple", ["peanut butter", "apple"]],
  ["1 Yogurt, Banana", ["yogurt", "banana"]],
  ["1 Apple Peanut Butter", ["apple", "peanut butter"]],
  ["1 cup Rice Gravy", ["rice", "gravy"]],
  ["1 cup Salad Ranch", ["salad", "ranch"]],
  ["4 oz Salmon and Quinoa Salad", ["salmon", "salad"]],
  ["1 Bagel Bacon", ["bagel", "bacon"]],
  ["1 Donut, Banana", ["doughnut", "banana"]],
  ["1 Muffin, Apple, Milk", ["muffin", "apple", "milk"]],
  ["2 tacos Coke", ["taco", "cola"]],
])("keeps the foods of %j separate", (description, names) => {
  expect(parseItems(description)).toMatchObject(matchNames(names));
});

test.each([
  ["5.5 ounces Little Gem Butter Crunch", "lettuce"],
  ["1 cup Parmesan Broccoli", "broccoli"],
])("gives the amount of %j to the food that it suits", (description, name) => {
  expect(parseItems(description)).toMatchObject(matchNames([name]));
});

test.each(["1 (Lean Cuisine) Chicken Alfredo", "1 (Chobani) Flip Almond Coco Loco", "12 ounce (Celsius) Kiwi Guava"])(
  "lists no word of the brand's variety in %j as unmatched",
  description => {
    expect(parseText(description).unmatchedPhrases).toEqual([]);
  },
);
