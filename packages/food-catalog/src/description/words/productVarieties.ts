import { createNounList, createWordList } from "../../text/wordList";

const SWEET_FLAVORS = `chocolate, dark chocolate, milk chocolate, white chocolate, chocolate chip, cookie dough,
  oreo, fudge, birthday cake, macadamia`;

/** Products, and the names or categories that say which variety it is when they follow the product's name. */
export const PRODUCT_VARIETIES = (
  [
    [
      "bar, cookie, wafer, breakfast biscuit",
      `${SWEET_FLAVORS}, peanut butter, oats, oatmeal, brownie, cookie, smores`,
    ],
    ["shake, milkshake, powder, ice cream, pudding, cupcake, muffin, doughnut, pastry, pie, creamer", SWEET_FLAVORS],
    [
      "chips, crisps, puffs, popcorn, mix, cheese crackers, wheat thins",
      "cheddar, white cheddar, nacho cheese, ranch, jalapeno, dill pickle",
    ],
    ["soda, sparkling water, sports drink, energy drink, iced tea, kombucha", "orange, peach, mango, grapefruit"],
    ["yogurt", "peach"],
    ["granola", "oats"],
    ["cheese wedge", "swiss, cheddar"],
    ["pizza", "cheese"],
    ["mixed vegetables, roasted vegetables, steamed vegetables, sauteed vegetables", "vegetable"],
    ["fruit salad, mixed berries", "fruit"],
    ["mixed nuts, trail mix", "nut, raisins"],
    [
      "pocket, frozen meal, frozen dinner, kids meal, happy meal, baby food",
      "meat, poultry, fish, cheese, cheddar, grain, cereal, vegetable, mainDish, pizza, gravy, turnover",
    ],
    ["baby food", "fruit"],
  ] as const
).map(([products, varieties]) => ({ products: createNounList(products), varieties: createWordList(varieties) }));

/** Names that continue a variety but start none: "oats and honey", "dark chocolate nuts and sea salt". */
export const VARIETY_ENDINGS = createWordList("honey, chocolate, nuts, sour cream, onion");
