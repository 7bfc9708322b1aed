import type { UnitTable } from "./units";

/** Grams of one of each unit. `item` is one whole food, as in "2 eggs"; `cup` gives the density. */
export type TypicalPortions = UnitTable & { item?: number };

/** Estimates of common US portions as eaten, keyed by the comma-separated nouns that end a food's name. */
export const PORTIONS_BY_NOUNS: Record<string, TypicalPortions> = {
  egg: { item: 50, serving: 100, cup: 220 },
  "scrambled egg": { item: 61, serving: 122, cup: 220 },
  "fried egg": { item: 46, serving: 92 },
  "egg white": { item: 33, serving: 99, cup: 243 },
  yolk: { item: 17 },
  "omelet, omelette": { item: 140, piece: 61 },
  "milk, soymilk, buttermilk, kefir": { serving: 244, cup: 244, bottle: 400 },
  yogurt: { serving: 170, cup: 245, container: 170, bowl: 220 },
  "cheese, cheddar, mozzarella, feta, brie": { serving: 30, cup: 113, slice: 24, piece: 28, square: 12, stick: 28 },
  "parmesan, parmesan cheese": { serving: 10, cup: 100, handful: 20 },
  "cottage cheese, ricotta, ricotta cheese": { serving: 113, cup: 220, container: 200, bowl: 220 },
  "cream cheese, sour cream": { serving: 29, cup: 232 },
  "cream, creamer, half and half": { serving: 20, cup: 240 },
  "whipped cream, topping": { serving: 15, cup: 60 },
  "butter, margarine, ghee, lard": { serving: 7, cup: 227, stick: 113 },
  oil: { serving: 10, cup: 216, splash: 8 },

  "bread, sourdough": { item: 30, slice: 30, piece: 30 },
  toast: { item: 26, slice: 26, piece: 26 },
  "french toast": { item: 65, slice: 65, piece: 65, serving: 130 },
  "banana bread, cornbread, scone, biscuit": { serving: 60, slice: 60 },
  "garlic bread": { slice: 43, piece: 43, serving: 60 },
  baguette: { item: 250, slice: 25, piece: 60, serving: 60 },
  bagel: { item: 100 },
  "naan, naan bread": { item: 90 },
  "pita, pita bread, english muffin, croissant": { item: 58 },
  "cinnamon roll, egg roll, spring roll, pastry": { serving: 80 },
  "roll, bun": { serving: 50 },
  "tortilla, roti, chapati": { item: 48 },
  "corn tortilla": { item: 25, serving: 50 },
  muffin: { item: 113 },
  pancake: { item: 45, serving: 135 },
  waffle: { serving: 75 },
  "cracker, saltine": { item: 3.5, serving: 20, cup: 60, handful: 20, bag: 30 },
  "rice cake, crispbread": { item: 9, serving: 18 },
  "rice, couscous, quinoa, bulgur, barley": { serving: 160, cup: 170, bowl: 240, plate: 280, scoop: 100 },
  "pasta, spaghetti, macaroni, noodle, penne": { serving: 200, cup: 140, bowl: 260, plate: 280 },
  "oatmeal, porridge, grits": { serving: 234, cup: 234, bowl: 260 },
  oat: { serving: 40, cup: 81, bowl: 50, scoop: 40, bag: 35 },
  "granola, muesli": { serving: 50, cup: 115, bowl: 70, handful: 30 },
  "cereal, ready to eat, corn flakes": { serving: 35, cup: 30, bowl: 42 },
  weetabix: { item: 18, serving: 36 },
  flour: { serving: 30, cup: 125 },

  "chicken, turkey, duck, beef, pork, lamb, veal": { serving: 130, cup: 140, slice: 28, piece: 110 },
  "chicken breast": { item: 172, serving: 140, cup: 140, slice: 28, piece: 120, fillet: 172 },
  "turkey breast": { serving: 110, cup: 140, slice: 28 },
  "thigh, drumstick": { item: 90, serving: 160 },
  wing: { item: 32, serving: 190 },
  nugget: { item: 16, serving: 96 },
  "tender, chicken strip, fish stick": { item: 32, serving: 128 },
  "steak, sirloin, ribeye": { item: 200, slice: 30 },
  "pork chop": { item: 150 },
  "lamb chop": { item: 70, serving: 140 },
  rib: { item: 40, serving: 200 },
  "patty, ground beef, ground turkey": { item: 85, serving: 113, cup: 140 },
  meatball: { item: 28, serving: 112 },
  bacon: { item: 9, slice: 9, serving: 24, cup: 80 },
  "sausage, bratwurst, frankfurter": { item: 55, slice: 10, serving: 85 },
  "ham, bologna, pastrami": { item: 28, slice: 28, serving: 56 },
  "salami, prosciutto, chorizo, jerky": { item: 10, slice: 10, serving: 30 },
  pepperoni: { item: 2, slice: 2, serving: 28 },
  "fish, salmon, cod, trout, haddock": { serving: 150, fillet: 160, piece: 140, can: 140, cup: 140 },
  "tilapia, mackerel": { serving: 130, fillet: 100 },
  "smoked salmon": { serving: 56, slice: 20, piece: 20 },
  tuna: { serving: 100, can: 140, cup: 154, bag: 74 },
  sardine: { item: 12, serving: 90, can: 92 },
  "shrimp, prawn, mussel": { item: 8, serving: 100, cup: 145 },
  "tofu, tempeh": { serving: 120, cup: 250, slice: 40, piece: 30 },
  "bean, lentil, chickpea": { serving: 130, cup: 175, can: 250, bowl: 260 },
  "baked bean, refried bean": { serving: 160, cup: 254, can: 415 },

  "apple, pear": { item: 180, slice: 18, cup: 125 },
  banana: { item: 118, slice: 8, cup: 150 },
  orange: { item: 131, slice: 16 },
  "peach, nectarine": { item: 150, slice: 18 },
  "kiwi, kiwifruit, plum, lemon, lime": { item: 68, slice: 8 },
  "clementine, tangerine, mandarin": { item: 76 },
  grapefruit: { item: 246 },
  mango: { item: 210, slice: 25, serving: 165 },
  avocado: { item: 150, slice: 15, serving: 70 },
  watermelon: { item: 4500, slice: 286, piece: 200, serving: 280, cup: 152 },
  "melon, cantaloupe, honeydew, pineapple": { item: 800, slice: 90, piece: 90, serving: 160, cup: 165 },
  "grape, cherry": { item: 5.5, serving: 120, cup: 150, handful: 70 },
  strawberry: { item: 13, serving: 110, cup: 150, handful: 75 },
  "berry, blueberry, raspberry, blackberry": { item: 2, serving: 75, cup: 140, handful: 50 },
  "raisin, dried cranberry": { item: 0.5, serving: 30, cup: 150, handful: 30, container: 43 },
  "date, prune, dried apricot, dried fig": { serving: 40, handful: 40 },
  potato: { item: 173, cup: 156, slice: 25 },
  "sweet potato": { item: 130, cup: 200 },
  "mashed potato, potato salad": { serving: 190, cup: 210, scoop: 110 },
  "fry, french fry": { item: 4, serving: 117, cup: 60, handful: 35, plate: 200, bag: 117 },
  "onion ring": { item: 15, serving: 100 },
  "hash brown": { item: 55, serving: 110 },
  tomato: { item: 123, slice: 20, serving: 90, can: 400 },
  "cherry tomato, mushroom, brussels sprout, asparagus": { item: 17, serving: 75 },
  "broccoli, cauliflower": { piece: 15, serving: 85, cup: 140 },
  carrot: { item: 61, stick: 7, slice: 3, serving: 75 },
  "baby carrot": { item: 10, serving: 85 },
  "cucumber, zucchini": { item: 220, slice: 7, serving: 80 },
  "onion, bell pepper": { item: 115, slice: 12, serving: 50 },
  celery: { item: 40, stick: 40 },
  garlic: { item: 3 },
  corn: { item: 100, serving: 85, cup: 150, can: 250 },
  "pea, green bean, edamame": { serving: 80, cup: 145 },
  "lettuce, spinach, kale, arugula, greens": { piece: 8, serving: 50, cup: 36, handful: 25, bowl: 90 },
  olive: { item: 4, serving: 25, cup: 135, handful: 35 },
  pickle: { item: 50, slice: 7, serving: 30 },

  "nut, almond, cashew, hazelnut": { item: 1.3, serving: 28, cup: 140, handful: 28, bag: 45, bowl: 90 },
  "peanut, pistachio": { item: 0.8, serving: 28, cup: 135, handful: 28, bag: 45, bowl: 90 },
  "walnut, pecan": { item: 3, serving: 28, cup: 110, handful: 28 },
  "seed, flaxseed": { serving: 14, cup: 160, handful: 25 },
  "peanut butter, almond butter, tahini, hazelnut spread": { serving: 32, cup: 256, scoop: 32 },
  "hummus, guacamole, dip, salsa": { serving: 45, cup: 245 },
  "mayonnaise, ketchup, catsup, soy sauce, relish, vinegar": { serving: 15, cup: 235, bag: 10 },
  "mustard, hot sauce": { serving: 6, cup: 245 },
  "dressing, vinaigrette, pesto, sauce": { serving: 30, cup: 245 },
  "marinara, marinara sauce, pasta sauce, tomato sauce": { serving: 125, cup: 255 },
  gravy: { serving: 60, cup: 235 },
  "honey, jam, jelly, marmalade, preserves": { serving: 20, cup: 330 },
  syrup: { serving: 40, cup: 315 },
  sugar: { item: 4.2, cup: 200, square: 4, bag: 4, spoonful: 6 },
  "powder, whey": { serving: 30, scoop: 30, cup: 100 },

  "chips, pretzel": { piece: 2, serving: 30, cup: 28, handful: 22, bag: 40, bowl: 55 },
  popcorn: { serving: 28, cup: 9, bag: 70, bowl: 35, handful: 6 },
  cookie: { item: 15, serving: 30 },
  brownie: { item: 56, square: 56 },
  "doughnut, donut": { item: 60 },
  "cake, cheesecake": { serving: 95, slice: 95, piece: 95 },
  "pie, quiche": { serving: 130, slice: 130, piece: 130 },
  "chocolate, candy": { serving: 35, square: 10, piece: 10, bar: 45, handful: 35, bag: 48 },
  bar: { serving: 42 },
  "ice cream, frozen yogurt, sorbet, sherbet": { serving: 110, cup: 135, scoop: 66, bowl: 160 },
  "pudding, custard, applesauce": { serving: 120, cup: 255, container: 110 },
  pizza: { item: 750, slice: 107, piece: 107, serving: 214 },
  "burger, hamburger, cheeseburger, sandwich, burrito, wrap": { serving: 190 },
  "hot dog, hotdog, taco": { serving: 95 },
  "dumpling, potsticker, sushi": { piece: 30, serving: 180 },
  "macaroni and cheese, fried rice": { serving: 240, cup: 190 },
  "spaghetti with meat sauce, spaghetti with meatballs": { serving: 400, bowl: 400, plate: 450, cup: 248 },
  "lasagna, casserole": { serving: 260, piece: 250, slice: 250, square: 250, cup: 240 },
  "ravioli, tortellini": { piece: 20, serving: 250 },
  "soup, stew, chili, chowder, broth, curry": { serving: 300, cup: 248, bowl: 350, can: 420 },
  salad: { serving: 120, bowl: 180 },
  coleslaw: { serving: 100, cup: 190 },

  "juice, lemonade, water": { serving: 248, cup: 245, bottle: 480, can: 355, container: 200 },
  "smoothie, shake, milkshake, latte": { serving: 350, cup: 245, glass: 300 },
  "coffee, tea, cocoa, hot chocolate": { serving: 240, cup: 237 },
  espresso: { serving: 30, shot: 30, cup: 237 },
  "cola, soda, ginger ale": { serving: 368, cup: 246, can: 368, bottle: 520 },
  "beer, cider": { serving: 356, cup: 237, can: 356, bottle: 356, glass: 356 },
  "wine, champagne": { serving: 147, cup: 235, glass: 147, bottle: 745 },
  "vodka, whiskey, gin, rum, spirits, liqueur": { serving: 42, cup: 222, glass: 56, bottle: 700 },
};

/** Portions for a food whose name has no entry above, keyed by USDA food group code. */
export const PORTIONS_BY_FOOD_GROUP: Record<string, TypicalPortions> = {
  "0100": { serving: 60, cup: 240 }, // Dairy and eggs
  "0200": { serving: 1, cup: 110 }, // Spices and herbs
  "0400": { serving: 14, cup: 220 }, // Fats and oils
  "0500": { serving: 130, cup: 140, slice: 28 }, // Poultry
  "0600": { serving: 120, cup: 245 }, // Soups and sauces
  "0700": { serving: 56, cup: 140, slice: 25 }, // Sausages and luncheon meats
  "0800": { serving: 40, cup: 40 }, // Breakfast cereals
  "0900": { serving: 120, cup: 160, slice: 20 }, // Fruits
  "1000": { serving: 130, cup: 140, slice: 28 }, // Pork
  "1100": { serving: 85, cup: 140, slice: 15 }, // Vegetables
  "1200": { serving: 28, cup: 135, handful: 28 }, // Nuts and seeds
  "1300": { serving: 140, cup: 140, slice: 28 }, // Beef
  "1400": { serving: 300, cup: 240, can: 355, bottle: 500 }, // Beverages
  "1500": { serving: 120, cup: 140, fillet: 150 }, // Fish and shellfish
  "1600": { serving: 120, cup: 180 }, // Legumes
  "1700": { serving: 130, cup: 140, slice: 28 }, // Lamb, veal and game
  "1800": { serving: 55, cup: 60, slice: 35 }, // Baked products
  "1900": { serving: 40, cup: 190 }, // Sweets
  "2000": { serving: 160, cup: 165 }, // Grains and pasta
  "2100": { serving: 180, cup: 200 }, // Fast foods
  "2200": { serving: 250, cup: 220 }, // Prepared dishes
  "2500": { serving: 30, cup: 45, handful: 28, bag: 40 }, // Snacks
  "3600": { serving: 280, cup: 190 }, // Restaurant dishes
};

export const DRY_PORTIONS_BY_FOOD_GROUP: Record<string, TypicalPortions> = {
  "0600": { serving: 45, bowl: 85, cup: 100 },
  "1400": { serving: 20, glass: 20, mug: 25, bottle: 35, can: 35, scoop: 30, cup: 110 },
  "2000": { serving: 65, bowl: 90, plate: 100, cup: 165 },
};
