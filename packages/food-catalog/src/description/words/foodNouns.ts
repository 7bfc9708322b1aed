import { createNounList, createWordList } from "../../text/wordList";

/** Foods that are named after an ingredient, so that "tofu curry" is one food. */
export const COMPOUND_HEADS = createNounList(`
  sandwich, sub, hoagie, panini, toastie, melt, butty, bap, wrap, burger, slider, burrito, taco, quesadilla, enchilada,
  fajita, chimichanga, tamale, pizza, pocket, turnover, calzone, flatbread, pie, pasty, quiche, tart, omelet, omelette, frittata, soup,
  stew, chili, chilli, chowder, casserole, curry, masala, korma, jalfrezi, madras, balti, vindaloo, tagine, pakora, shashlik, biryani, stir fry, risotto, lasagna, lasagne, ravioli, tortellini,
  ramen, pho, chow mein, lo mein, fried rice, pad thai, dumpling, pot sticker, gyoza, samosa, kebab, skewer, shawarma, gyro, sushi,
  nigiri, sashimi, maki, salad, meatball, nugget, fritter, patty, bake, sauce, dressing, vinaigrette, dip, gravy, broth,
  stock, paste, puree, chutney, jam, jelly, syrup, spread, oil, flour, powder, extract, seasoning, jerky, cake,
  cheesecake, cupcake, muffin, brownie, flapjack, loaf, cookie, biscotti, wafer, donut, doughnut, pastry, danish, scone, crumble,
  cobbler, pudding, mousse, ice cream, gelato, sorbet, sundae, bar, candy, smoothie, shake, milkshake, juice, drink,
  latte, cappuccino, macchiato, mocha, flat white, frappuccino, martini, margarita, daiquiri, liqueur, baby food,
  burrito bowl, rice bowl, poke bowl, ramen bowl, noodle bowl, buddha bowl,
  trail mix, alfredo, marmalade, stout, porter, ale
`);

/** Foods that are named after an ingredient or listed after it. In the middle of a list they are separate. */
export const AMBIGUOUS_HEADS = createNounList(`
  yogurt, yoghurt, chips, crisps, popcorn, cracker, biscuit, cereal, granola, bread, sausage, steak, chop, wing,
  lemonade, soda, cider, squash, toast, bagel, roll, bun, baguette, pita, pitta, croissant, pancake, waffle, crepe,
  porridge, oatmeal, oats, pasta, spaghetti, penne, linguine, noodle
`);

/** Foods to which a filling or topping is added, so that "brie bagel" is a bagel with brie. */
export const FILLABLE_FOODS = createNounList(`
  sandwich, wrap, salad, omelet, omelette, toast, bagel, roll, bap, baguette, pita, pitta, flatbread, croissant, pancake, waffle,
  crepe, porridge, oatmeal, oats, pasta, spaghetti, penne, linguine, noodle, protein shake
`);

/** Names that, in exactly this form and next to another food, are its flavor. */
export const FLAVORS = createWordList(`
  vanilla, caramel, salted caramel, toffee, butterscotch, maple, brown sugar, cinnamon, ginger, mint, peppermint,
  lemon, lime, garlic, herb, rosemary, thyme, basil, cilantro, paprika, salt, sea salt, black pepper, chipotle, sesame,
  soy, miso, cajun, buffalo, bbq, barbecue, truffle, coconut, almond, peanut, hazelnut, pecan, walnut, pistachio,
  cashew, nut, oat, chia, raisin, berry, strawberry, raspberry, blueberry, blackberry, cranberry, cherry, grape, 1%, 2%,
  pumpkin spice, cookies and cream, sweet chili
`);

/** Names that are the flavor of the next food at the start of a list, and a food in the middle of it. */
export const AMBIGUOUS_FLAVORS = createWordList(`
  chocolate, dark chocolate, milk chocolate, white chocolate, chocolate chip, fudge, honey, sugar, ranch,
  teriyaki, mustard, pesto, chili, chilli, pepper, curry, fruit, vegetable, veggie, balsamic, dill, horseradish, pumpkin,
  smores, birthday cake, honey mustard, olive oil, jalapeno, tomato basil
`);

/** Drinks that desserts and sauces are named after. */
export const FLAVORING_DRINKS = createWordList(`matcha, chai, mocha, earl grey, rum, bourbon, whiskey, whisky, brandy,
  champagne, red wine, white wine`);

/** Nouns that can repeat what the name before them already says: "Chardonnay wine". */
export const CLASS_NOUNS = createNounList(`
  soda, pop, soft drink, beer, lager, wine, whiskey, whisky, cocktail, coffee, tea, candy, sweets, chocolate, bar, cookie,
  biscuit, cracker, chips, crisps, cereal, pasta, noodle, bread, roll, cheese, yogurt, fish, steak, meat, lettuce,
  orange, nut, sauce, dressing, dip, soup, salad, sandwich, burger
`);

export const FLAVORED_PRODUCTS = createNounList("bar, yogurt, skyr, frozen meal");

/** Nouns whose kinds have names without the noun: "cereal Cheerios". */
export const GENERAL_NOUNS = createNounList("cereal, nut, candy, fish, coffee");

/** Products that are named after their source, which may follow them: "juice, apple". */
export const DERIVED_PRODUCTS = createWordList("butter, juice, oil, seeds, flour, syrup, jam, broth, vinegar");

/** Fruits that are eaten whole beside another food more often than they are its flavor. */
export const WHOLE_FRUITS = createWordList("apple, banana, orange, peach, pear");

/** Names for a group of foods, whose members a list can give: "fruit: apple, banana". */
export const GROUP_NAMES = createWordList(`soda, sodas, soft drink, soft drinks, beer, beers, wine, wines, cocktails,
  coffee, coffees, candy, sweets, cookie, cookies, crackers, chips, cereal, bread, cheese, cheeses, fish, seafood, meat,
  chicken, rice, pasta, nuts, seeds, beans, fruit, fruits, berries, vegetables, veggies, veg`);

/** Foods whose figures include nothing that is listed after them: "1 cup yogurt - berries, granola". */
export const PLAIN_BASES = createWordList(`coffee, iced coffee, tea, yogurt, greek yogurt, cottage cheese, oatmeal,
  porridge, grits, rice, pasta, baked potato`);

/** Foods that are mixed or cooked with their additions. */
export const MIXTURE_BASES = createNounList(`pasta, spaghetti, noodle, fries, pancake, waffle, oatmeal, grits,
  scrambled eggs, refried beans, garlic bread, breadstick, popcorn, mixed nuts, pot roast, salad`);

/** Dishes that can be named after any other: "chicken parmesan casserole". */
export const MIXED_DISHES = createWordList("casserole, bake, stir fry, stroganoff, skillet");

export const SLICED_DISHES = createNounList(
  "pizza, flatbread, pie, quiche, tart, frittata, lasagna, bake, cake, cheesecake, loaf",
);

export const SANDWICH_BREADS = createNounList("biscuit, english muffin, bagel, croissant, bun, roll, bread");

export const SANDWICH_FILLINGS = createNounList("egg, cheese, sausage, bacon, ham, patty");

/** Dairy foods that are served beside a savory dish, and that no such dish is named after. */
export const SERVED_DAIRY = createNounList("milk, hot chocolate, yogurt, yoghurt");

export const SWEETENERS = createNounList("sugar, sweetener, stevia");

/** In a British pub, half of one of these is half a pint. */
export const DRAUGHT_DRINKS = createNounList("beer, lager, ale, stout, cider, shandy");

/** Foods that are in a bread or yogurt, not on it. */
export const MIXED_IN_NOUNS = createNounList("fruit, raisins");

export const SAUCES = createNounList("sauce, gravy");

/** Foods that are served beside a dish, never in it. */
export const SIDES = createNounList(`fries, chips, crisps, wedges, tots, onion rings, bread, toast, naan, roti, roll,
  cracker, coleslaw`);

/** Parts of a food that its catalog entry already includes. */
export const INHERENT_PARTS = createNounList("icing, frosting, glaze, batter, creme, ice");

/** Words for a class of ingredient. After a weighed food they say which variety it is: "yogurt with fruit". */
export const INGREDIENT_CLASSES = createWordList("fruit, meat, meats, poultry, seafood");

export const ANIMALS = createWordList("beef, pork, lamb, chicken, turkey");

/** Meats that people weigh apart from their side dish. */
export const WEIGHED_MEATS = createWordList("chicken, turkey, steak, gammon, salmon, fish, cod, tuna");
