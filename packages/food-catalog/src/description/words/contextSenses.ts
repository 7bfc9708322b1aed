import { createWordList, type WordList } from "../../text/wordList";

interface ContextSense {
  words: WordList;
  /** Nearby words that select this sense. */
  contextWords: WordList;
  catalogName: string;
  /** The region in which `catalogName` has this sense. */
  region?: string;
}

function createSense(words: string, contextWords: string, catalogName: string, region?: string): ContextSense {
  return { words: createWordList(words), contextWords: createWordList(contextWords), catalogName, region };
}

/** Meanings that the context gives to an ambiguous word, whatever the phone's region. The first match applies. */
export const CONTEXT_SENSES = [
  createSense("chips", "salsa, guac, guacamole, queso, burrito, taco, tacos, nacho", "restaurant tortilla chips"),
  createSense("chips", "chippy, chipper", "chip shop chips"),
  createSense("chips", "packet, packets, pack, lays, ruffles, bbq, barbecue, dip, flavored", "potato chips"),
  createSense(
    "chips",
    `fish, cod, haddock, scampi, steak, gammon, egg, eggs, sausage, sausages, pie, kebab, doner, nuggets, gravy, curry, peas,
    beans, oven, chunky, cheesy, portion, plate`,
    "french fries",
  ),
  createSense("biscuit, biscuits", "gravy, buttermilk, sausage, chicken, egg, eggs, grits, kfc", "biscuit", "US"),
  createSense("biscuit, biscuits", "tea, cuppa, brew, chocolate, ginger, dunked", "biscuit", "GB"),
  createSense("fish, cod, haddock", "chips, chippy", "battered fish"),
  createSense("shake, shakes", "whey, casein, protein", "protein shake"),
  createSense("porridge", "water", "oatmeal"),
  createSense("bun, buns", "dog, dogs, brat, brats, frankfurter", "hot dog bun"),
  createSense("bun, buns", "burger, cheeseburger, hamburger, whopper, no, without", "hamburger bun"),
  createSense("patty, patties", "bun, extra", "hamburger patty"),
  createSense("shell, shells", "taco, tacos, skipped, no, without", "taco shell"),
  createSense("pie, pies", "pint, pints, ale, chips, gravy, peas, mash, lamb, venison, keema, leek, onion", "meat pie"),
  createSense("chops", "lamb", "lamb chops"),
  createSense("chops", "pork", "pork chops"),
  createSense("jacket", "tuna, beans, cheese, chilli, coleslaw", "jacket potato"),
  createSense("cocoa", "mug, mugs, drank, marshmallows", "hot chocolate"),
  createSense("greens", "cornbread, fried, mac, yams, ribs, catfish", "southern collard greens"),
  createSense("greens", "cooked, boiled, braised", "collard greens"),
  createSense("popcorn", "movie, movies, cinema, theater, theatre", "movie theater popcorn"),
  createSense("popcorn", "bag, bags, microwave", "microwave popcorn"),
  createSense("sauce", "pasta, spaghetti, penne, ravioli, meatballs", "marinara sauce"),
  createSense("dressing", "gravy, cranberry, yams", "stuffing"),
  createSense("ramen", "pack, package, packet, maruchan, nissin", "instant noodles"),
  createSense("pepperoni", "pizza", "pepperoni"),
  createSense("pepperoni", "large, medium, coke, soda", "pepperoni pizza"),
  createSense("pretzel", "a, 1, half, cheese, mustard", "soft pretzel"),
  // The catalog does not tell these plurals from their singulars, so each is its own context.
  createSense("tenders", "tenders", "chicken tenders"),
  createSense("mints", "mints", "breath mint"),
  createSense("chocolates", "chocolates", "boxed chocolates"),
  createSense("greens", "greens", "mixed greens"),
  createSense("whites", "egg, eggs, yolk, yolks", "egg whites"),
  createSense("bitter", "pint, pints, half", "ale"),
  createSense("beans", "tortilla, salsa, guac, guacamole", "black beans"),
  createSense("beans", "toast, jacket, chips, sausages, heinz, hash, fingers, waffles, mash", "baked beans"),
  createSense("pepper", "salt, pinch, tsp, teaspoon, ground, cracked, taste", "black pepper"),
  createSense("soda", "vodka, gin, whisky, whiskey, scotch, tequila, campari", "club soda"),
  createSense("cream, creams", "coffee, coffees, americano, brew, decaf, tea, sugars, splenda", "half and half"),
  createSense("cc", "bagel, bagels", "cream cheese"),
  createSense("mac", "brisket, ribs, pork, chicken, slaw, greens, side, cheese", "mac and cheese"),
  createSense("oat", "latte, coffee, cappuccino, americano, tea, flat", "oat milk"),
  createSense("soy", "sushi, rice, noodles, dumplings, tbsp, tsp, salmon", "soy sauce"),
  createSense("squash", "glass, pint, orange, blackcurrant, ml, drank", "orange squash"),
  createSense("cranberries", "salad, oatmeal, yogurt, handful, almonds, walnuts, pecans", "dried cranberries"),
];
