function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Words that can be removed from inside a phrase without changing its food or amount. */
export const IGNORED_WORDS = createWordSet(`
  about approx approximately around roughly maybe perhaps almost nearly exactly just only like
  the my our his her their your this that these those mom's mum's grandma's
  very really super nice lovely delicious tasty yummy hearty refreshing simple quick healthy classic usual
  juicy creamy crunchy crisp fluffy savory flavorful warm chilled ripe fresh freshly organic
  homemade home-made leftover leftovers store-bought assorted additional single lightly finely thinly
`);

/** Words that introduce an accompaniment or an ingredient of the previous food. */
export const ACCOMPANIMENT_WORDS = createWordSet("with w/ in on over from of containing using");

/** Matches the words between two foods when they negate the second. */
export const NEGATION_PATTERN =
  /(^| )(no|without|w\/o|sans|minus|hold|except( for)?|instead of|skip(ped|ping)?|(not|never|didn'?t|don't)( (have|had|eat|ate|get|add))?)( any| added)?$/;

/** Words of a sentence that name no food and end the name before them. */
export const STOP_WORDS = createWordSet(`
  i i'm i've i'd i'll we we're we've he she they you me us them myself it it's its there someone everyone everything
  and or nor but so then also too plus as at by for to into up out off down along alongside together both all each
  after afterwards before during while when because since until later earlier now again still which what such
  no not without w/o sans minus hold except instead never skip skipped skipping didn't didnt don't wasn't any add
  am is are was were be been being have has had having do did will would could go went going came get got getting
  eat ate eaten eating drank drinking enjoy enjoyed enjoying grab grabbed grabbing ordered bought brought picked
  make made making took consumed finished finishing started starting kicked ended shared tried treated treating
  snacked snacking munched munching sipped sipping savored savoring indulged indulging opted decided chose washed
  served paired accompanied followed complemented topped filled drizzled sprinkled garnished covered dipped added
  adding put poured include includes included including consists consisted consisting featuring featured contains
  weigh weighs weighed weighing weight total totaling think guess probably felt feeling keep kept stay
  breakfast brunch lunch lunchtime dinner supper snack snacks dessert meal meals starter appetizer treat food
  today today's tonight yesterday morning noon afternoon evening night day last late early first time hour hours
  monday tuesday wednesday thursday friday saturday sunday weekend
  home work office desk school gym workout run walk restaurant cafe cafeteria party game movie tv bed
  friend friends family wife husband partner kids mom mum dad colleague
  side top portion serving plate bowl glass good great hungry thirsty hydrated more please thanks
`);

/** Words that describe how a food was prepared. On their own they belong to the previous food: "2 eggs, fried". */
export const PREPARATION_WORDS = createWordSet(`
  raw dry dried uncooked cooked baked boiled broiled braised fried pan-fried stir-fried deep-fried grilled poached
  barbecued roast roasted sauteed scrambled seared smoked steamed stewed toasted mashed melted microwaved
  chopped cubed crumbled diced grated peeled shredded sliced drained canned frozen bottled brewed prepared
  plain whole mixed regular light extra hot cold iced spicy crispy seasoned salted unsalted sweetened unsweetened
  stuffed loaded glazed marinated sweet skin skinless boneless lean spread
  sugar-free gluten-free dairy-free fat-free low-fat vegan
`);

const FILLED_DISHES = "sandwich|toastie|wrap|omelet(te)?|smoothie|burrito|bagel|croissant|pizza|pie|quiche|hot pocket";
const FILLINGS = "bean|ham|bacon|eggs?|cheese|tomato|turkey|chicken|tuna|sausage|spinach|mushroom|peanut butter|banana";

/** Names that contain a word which would otherwise separate or negate foods. */
export const COMPOUND_NAME_PATTERN = new RegExp(
  `\\b(${[
    "mac(aroni)? and cheese",
    "half and half",
    "fish and chips",
    "pork and beans",
    "(sweet|hot) and sour",
    "(salt and vinegar|(sour cream|cheese) and onion)(?= (potato )?(chips|crisps))",
    "cookies and cream",
    "oil and vinegar",
    "chili with(out)? beans",
    "corn on cob",
    "cream of \\w+",
    "(tuna|sardines) in (water|oil)",
    "(breakfast|dinner|snack) (rolls?|burritos?|sandwich|cereal|sausages?|bars?|mix)",
    "(7|seven) up",
    "sunny side up",
    "over easy",
    "top (sirloin|round|loin)",
    "(chocolate|yogurt|cream|creme|jelly|fruit|cheese) (covered|dipped|filled)(?! (with|in)\\b)",
    "home fries",
    "honey bunches of oats",
    "fruit snacks?",
    `(${FILLINGS}) and (${FILLINGS}|jelly|jam|honey|mayo|avocado|onion|pickle|lettuce|pineapple) (${FILLED_DISHES})(e?s)?`,
  ].join("|")})\\b`,
  "g",
);

/** Rewrites that are applied in order to the lowercase description. */
export const REWRITE_RULES: [RegExp, string][] = [
  [/[‘’]/g, "'"],
  [/s' /g, "s "],
  [/\bpb ?& ?j( sandwich)?\b|\bpbj\b/g, "peanut butter and jelly sandwich"],
  [/ ?& ?| '?n'? /g, " and "],
  [/\b(oz|lbs?|tbsp|tsp|fl|approx)\./g, "$1"],
  // Times of day and list markers are not amounts.
  [/\b\d\d?(:\d\d)? ?(am|pm|o'clock)\b|\b\d\d?:\d\d\b|\bat \d\d?(?=,| i | we |$)/g, ","],
  [/^ *([-*•]|\d+[.)]) /gm, ""],
  // The fat is counted as a food of its own, so the food must not also match its fried form.
  [/\b((stir|pan)[- ])?(fried|cooked|sauteed|roasted|tossed) (in|with)\b/g, "with"],
  // One piece of omelet is the amount that one egg makes.
  [/\b(\d|one|two|three|four|five)[- ]egg (?=omelet)/g, "$1 piece "],
  [/\b(sugar|gluten|dairy|fat) free\b/g, "$1-free"],
  [/\b(no (added sugar|sugar added))\b/g, "unsweetened"],
  [/\bno[- ]fat\b/g, "nonfat"],
  [/\bsalt and pepper\b/g, "salt and black pepper"],
  [/\b(baked )?beans on toast\b/g, "baked beans on toast"],
  [/\bbuttered (toast|bread|rolls?|noodles|corn|popcorn)\b(?! \(?\d)/g, "$1 with butter"],
  [/\b(i|we) drink\b/g, "i drank"],
  [/\b(smoothie|shake|omelet(?:te)?|sandwich|wrap) ?[:(]/g, "$1 with "],
  [/\b([\d.]+ ?[a-z]+)\)? (each|apiece)\b/g, "each $1"],
  [/\b((?:bag|pack|packet|handful)s? of) chips\b/g, "$1 potato chips"],
  [/\bwith (the )?skin (taken off|removed)\b/g, "without skin"],
  [/\brather than\b/g, "instead of"],
];
