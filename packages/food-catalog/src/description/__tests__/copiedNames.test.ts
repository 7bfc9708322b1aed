import { matchNames, parseItems, parseText } from "./helpers";

test.each([
  ["3 slices Northgate, Mild Cheddar, Slices", "cheddar"],
  ["150 g Fage, Nonfat Greek Yogurt, Plain", "greek yogurt"],
  ["3 falafels Asda - Beetroot and Chickpea Falafels", "falafel"],
  ["1 link Northgate, Chicken Sausage, Spinach & Feta", "chicken (sausage|bratwurst)"],
  ["1 tablespoon Jelly, Grape", "jelly"],
  ["12 pieces Chips, Pita, Sea Salt", "pita chips"],
  ["1 slice Bread, whole wheat, toasted", "whole.wheat"],
  ["4 ounce Pork, loin, chop, lean", "pork"],
  ["100 g pork, fresh, loin, tenderloin, cooked, roasted", "tenderloin"],
  ["1 bar Northgate - Almond Sea Salt", "bar"],
  ["5 cookies Vanilla Wafers", "vanilla wafer"],
  ["1 cup Cottage Cheese, 1% Fat", "1% cottage cheese"],
  ["1 cup cottage cheese, 2% fat", "low-fat cottage cheese"],
  ["1 cup Sauce, Pasta, Carbonara", "sauce"],
  ["1 Buns, Hamburger", "bun"],
  ["150 g Fage, Yogurt, Pineapple", "yogurt"],
  ["3 Ryvita, Crispbread, Sourdough", "crispbread"],
  ["2 pieces Bread, Focaccia", "focaccia"],
  ["0.5 Veggie Burger, Spicy Black Bean", "burger"],
  ["3 tablespoons Pinto Bean Salsa", "salsa"],
])("reads the copied name in %j as one food", (description, name) => {
  expect(parseItems(description)).toMatchObject(matchNames([name]));
});

test.each([
  ["2 container - each 100 g Northgate, Yogurt", 200],
  ["0.5 pot (120g) Northgate - Custard", 60],
  ["3 cookies (30g) Northgate - Chocolate Chip Cookie", 90],
  ["3 cookies (90g) Northgate - Chocolate Chip Cookie", 90],
  ["150 g Northgate - Lentil Soup (600g)", 150],
  ["80 g Northgate, Tomato Sauce, 2019 Recipe", 80],
  ['1 medium - 2 2/3" diameter Peach, Fresh', 150],
])("reads the amount of %j as %i g", (description, grams) => {
  expect(parseItems(description)).toMatchObject([{ grams }]);
});

test.each([
  ["2 Eggs, Bacon, Toast", ["egg", "bacon", "toast"]],
  ["6 oz Steak, Medium Rare, Baked Potato, Salad", ["steak", "potato", "salad"]],
  ["1 Big Mac, Fries, Coke", ["big mac", "fries", "cola"]],
  ["1 Starbucks Latte, 2 Cookies", ["latte", "cookie"]],
  ["2 Weetabix banana coffee", ["weetabix", "banana", "coffee"]],
  ["2 eggs, toast and Nutella", ["egg", "toast", "hazelnut"]],
  ["200g Chicken Rice Broccoli", ["chicken", "rice", "broccoli"]],
  ["1 Wendys - Cheeseburger, Fries, Coke", ["cheeseburger", "fries", "cola"]],
  ["2 Eggs, Fried, Toast, Buttered", ["egg", "toast", "butter"]],
  ["2 tacos at Taco Bell, Pepsi", ["taco", "cola"]],
  ["1 cup Rice, Chicken, Broccoli", ["rice", "chicken", "broccoli"]],
  ["0.5 cup Rice, Chicken", ["rice", "chicken"]],
  ["6 ounces Salmon, Asparagus", ["salmon", "asparagus"]],
  ["2 pieces Toast, Eggs, Bacon", ["toast", "egg", "bacon"]],
  ["2 tbsp Hummus, Popcorn", ["hummus", "popcorn"]],
  ["0.5 Avocado, Eggs", ["avocado", "egg"]],
  ["8 ounces Yogurt, Granola", ["yogurt", "granola"]],
  ["0.5 Bagel and Yogurt", ["bagel", "yogurt"]],
  ["1 Banana and a Coffee", ["banana", "coffee"]],
])("keeps the foods of the capitalized list %j separate", (description, names) => {
  expect(parseItems(description)).toMatchObject(matchNames(names));
});

test("applies the calories in a name to each counted item", () => {
  expect(parseItems("2 slice (Sara Lee) 45 Calorie Bread")).toMatchObject([{ nutrients: { kcal: 90 } }]);
});

test("reads each line of a pasted diary", () => {
  const description = "30 g Northgate, Granola\na banana\n1 cup Milk, Skim";
  expect(parseItems(description)).toMatchObject(matchNames(["granola", "banana", "skim milk"]));
});

test("lists a food word of a copied name that the match lacks as unmatched", () => {
  expect(parseText("50 g Northgate, Hummus, Beet").unmatchedPhrases).toEqual(["beet"]);
});

test("prefers an own food whose name has commas", () => {
  const ownFoods = [{ name: "Northgate, Yogurt, Peach", per100g: { kcal: 80 }, portions: [] }];
  expect(parseItems("100 g Northgate, Yogurt, Peach", { ownFoods })).toMatchObject([{ food: ownFoods[0] }]);
});
