import type { RewriteRule } from "./rewriteRule";

/** The wording of food databases and diet surveys, which diaries copy. */
export const DATABASE_NAME_RULES: RewriteRule[] = [
  // "1 oz whole milk mozzarella"
  [/\b(whole|(part skim)|skim) milk (?=mozzarella|ricotta)/, "$2 "],
  // "80/20 ground beef"
  [/\b([7-9][05]|93)\/\d\d? (lean )?(?=ground)/, "$1% lean "],
  // "1 cup milk, 1% fat"
  [/\b(cottage cheese|(?:greek )?yogh?urt|milk),? ([1-5]%|whole)( (milk ?)?fat)?END/, "$2 $1"],
  // "1 cup peaches, canned, heavy syrup pack"
  [/\bcanned,? (water|juice|(heavy |light )?syrup) pack\b/, "canned in $1"],
  // "2 slices bread - rye"
  [/\b(bread|toast)(?:,|:| -) ryeEND/, "rye $1"],
  // "salad excluding cheese, bacon and ham"
  [/\b(?:exclud(?:ing|ed|es)|avoiding) ([a-z]+)(?:, ([a-z]+))?,? (?:and|or)\b/, "excluding $1 or $2 or"],
  // "fish sticks, patties, or nuggets"
  [/, ([a-z]+(?: [a-z]+)?), or /, " or $1 or "],
  // "chicken thigh, meat and skin"
  [/\bmeat and skin\b/, "skin on"],
  // "iced tea presweetened with low calorie sweetener"
  [/\b(pre ?)?sweetened with (an? )?(low calorie|artificial) sweetener/, "unsweetened"],
];
