/** USDA's food group codes. */
export const FOOD_GROUPS = {
  babyFoods: "0300",
  poultry: "0500",
  sausages: "0700",
  cereals: "0800",
  fruits: "0900",
  pork: "1000",
  beef: "1300",
  seafood: "1500",
  legumes: "1600",
  lambVealAndGame: "1700",
  grains: "2000",
  nativeFoods: "3500",
};

export const MEAT_GROUPS = [FOOD_GROUPS.poultry, FOOD_GROUPS.pork, FOOD_GROUPS.beef, FOOD_GROUPS.lambVealAndGame];
