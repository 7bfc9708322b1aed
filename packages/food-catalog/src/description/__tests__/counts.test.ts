import { parseItems } from "./helpers";

function sumGrams(description) {
  return parseItems(description).reduce((sum, { grams }) => sum + grams, 0);
}

const EQUIVALENTS_BY_SUBJECT = {
  "a whole food or one portion": [
    ["1 Pizza", "a whole pizza"],
    ["1 pizza and a coke", "a pizza and a coke"],
    ["half a box of cereal", "175 g cereal"],
    ["1 baguette", "a whole baguette"],
    ["0.5 cantaloupe", "half a cantaloupe"],
    ["0.5 Quiche", "half a slice of quiche"],
    ["1 Watermelon", "1 serving watermelon"],
    ["1 frozen pizza", "a frozen pizza"],
    ["half a pound cake", "4 slices pound cake"],
    ["1/8 cornbread", "1 piece cornbread"],
    ["half a wheel of brie", "115 g brie"],
    ["half a prime rib", "half a serving of prime rib"],
    ["0.5 Cabbage", "half a serving of cabbage"],
  ],
  "orders or pieces": [
    ["belvita", "1 packet belvita"],
    ["hershey kiss", "1 hershey kiss"],
    ["5 chorizo", "5 slices chorizo"],
    ["2 orange chicken", "2 servings orange chicken"],
    ["2 fries", "2 orders of fries"],
    ["a couple of fries", "2 pieces fries"],
    ["1 Sushi", "1 serving sushi"],
    ["jumbo shrimp", "shrimp"],
    ["crisps x2", "2 servings crisps"],
    ["1 Wings", "an order of wings"],
    ["1 Garlic Shrimp", "an order of garlic shrimp"],
    ["3 Chocolate", "3 pieces of chocolate"],
    ["a few almonds", "6 almonds"],
    ["1 Whole Chicken Wing", "1 chicken wing"],
    ["5 sugars", "5 tsp sugar"],
    ["chicken wing", "1 chicken wing"],
    ["10 whole Almonds", "10 almonds"],
    ["3 Tomato and Mozzarella Toothpick", "3 caprese skewers"],
    ["1 order 6 Wings", "6 wings"],
    ["2 pieces oatmeal creme pie", "2 oatmeal creme pies"],
    ["1 Meatballs in Tomato Sauce", "meatballs in tomato sauce"],
  ],
  packages: [
    ["half a bag of doritos", "100 g doritos"],
    ["hummus cup", "57 g hummus"],
    ["4 pack of nuggets", "4 nuggets"],
    ["2 pack pop tarts", "2 pop tarts"],
    ["2 pack peanut butter crackers", "2 packs of peanut butter crackers"],
    ["6 pack Ketchup", "6 packets ketchup"],
    ["2 6 pc Nuggets", "12 nuggets"],
    ["2 can 12 oz Beer", "24 oz beer"],
    ["1 small box Raisins", "43 g raisins"],
  ],
  "spellings and dictation": [
    ["1 kg and 300 g grapes", "1300 g grapes"],
    ["1/2 cup plus 2 tbsp milk", "10 tbsp milk"],
    ["a half of cup of strawberries", "half a cup of strawberries"],
    ["a whole stick of butter", "113 g butter"],
    ["2 Two Eggs", "2 eggs"],
    ["one and a quarter cups of cereal", "1.25 cups cereal"],
    ["point five cups of rice", "0.5 cup rice"],
    ["one point five cups of rice", "1.5 cups rice"],
    ["11/2 cups Milk", "1.5 cups milk"],
    ["2 tbps Ranch", "2 tbsp ranch"],
    ["2 handfulls chips", "2 handfuls chips"],
    ["1 tea spoon honey", "1 tsp honey"],
  ],
  "sizes and units that depend on the food": [
    ["double scoop ice cream", "2 scoops ice cream"],
    ["tall beer", "large beer"],
    ["1 lb wings", "227 g wings"],
    ["1/4 lb burger", "192 g burger"],
    ["short vanilla latte", "200 g vanilla latte"],
    ["veggie burger no bun", "veggie burger patty"],
    ["triple shot latte", "a latte"],
    ["2 slice Giant White Bread", "2 slices white bread"],
    ["1 bowl stir fry", "stir fry"],
    ["side caesar", "a side of caesar salad"],
    ["1 tablespoon Mini Chocolate Chips", "1 tbsp chocolate chips"],
    ["a taste of cake", "a bite of cake"],
  ],
};

describe.each(Object.entries(EQUIVALENTS_BY_SUBJECT))("%s", (_, equivalents) => {
  test.each(equivalents)("weighs %j as %j", (description, equivalent) => {
    expect(sumGrams(description) / sumGrams(equivalent)).toBeCloseTo(1);
  });
});

test.each([
  ["4 gram chicken patty", "oz"],
  ["1 gram banana", null],
  ["10 cup almonds", null],
  ["20 cup smoothie", "fl oz"],
  ["8 lb steak", "oz"],
  ["12 Coke", "fl oz"],
  ["6 Salmon", "oz"],
  ["12 Beer", "fl oz"],
  ["6 Greek Yogurt", "oz"],
  ["15 Butter", "g"],
  ["25 bagel", "g"],
  ["330 l cola", "ml"],
  ["1.5 ml water", "l"],
])("changes the unit of %j to %j", (description, unit) => {
  expect(parseItems(description)).toMatchObject([{ amount: { unit }, roughGuess: true }]);
});

test.each([
  ["5 g butter", "g"],
  ["8 g onion", "g"],
  ["4 Chicken Leg", null],
  ["8 beers", null],
  ["8 Bud Light", null],
  ["4 pork chops", null],
  ["30 wings", null],
])("keeps the unit of %j as %j", (description, unit) => {
  expect(parseItems(description)).toMatchObject([{ amount: { unit } }]);
});
