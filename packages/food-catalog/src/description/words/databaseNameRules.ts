/** Rewrite rules for the wording of food databases and diet surveys, which diaries copy. */
export const DATABASE_NAME_RULES: [pattern: RegExp, replacement: string][] = [
  [/\b(alcoholic beverages?|crustaceans|mollusks|game meat|cereals ready to eat) ?,/, ""],
  [/\b(whole|(part skim)|skim) milk (?=mozzarella|ricotta)/, "$2 "],
  [/\b(yogurt|ricotta|mozzarella)((?:, (?:greek|plain))*), whole milk\b/, "$1$2, whole"],
  [/\b(cottage cheese|(?:greek )?yogh?urt|milk),? ([1-5]%|whole)( (milk ?)?fat)?END/, "$2 $1"],
  [/\bcanned,? (water|juice|(heavy |light )?syrup) pack\b/, "canned in $1"],
  [/\b(bread|toast)(?:,|:| -) ryeEND/, "rye $1"],
  [/\b(?:exclud(?:ing|ed|es)|avoiding) ([a-z]+)(?:, ([a-z]+))?,? (?:and|or)\b/, "excluding $1 or $2 or"],
  [/, ([a-z]+(?: [a-z]+)?), or /, " or $1 or "],
  [/\bmeat and skin\b/, "skin on"],
  [/\bblue or roquefort\b/, "blue"],
  [/\b(fortified with|with added) vitamins? [a-e]( and (vitamin )?[a-e])?\b/, ""],
  [/\b((?:tortilla |potato |corn )?chips) with (nacho cheese|cheese|ranch|barbecue) flavor\b/, "$2 $1"],
];
