import { resolvePortion } from "../amounts/resolvePortion";
import { type FoodAmount, isMeasuredAmount } from "../amounts/units";
import { findWholeGrams } from "../amounts/wholeFoods";
import { createNounList } from "../text/wordList";
import type { FoodCatalog } from "../types";
import type { Entry } from "./items/applyStatedNutrients";
import { collectResult } from "./items/collectResult";
import { createItem } from "./items/createItem";
import { hasCategory, isCatalogFood, isKindOf } from "./names";
import { readPhrases } from "./phrases/readPhrases";
import { refineFood } from "./phrases/refineFood";
import { readRecipeText } from "./readRecipeText";
import type { DescriptionOptions, OwnFood, ParseContext, ParsedDescription, Phrase } from "./types";

/** The share of a can's stated weight that is left without its liquid. */
const DRAINED_RATIO = 0.6;
/** Foods besides vegetables that a recipe counts in wholes, whereas a meal counts their servings. */
const WHOLE_INGREDIENTS = createNounList("chicken, duck, pork tenderloin, crust");

/** A step of the method repeats foods that the list already has. */
const INSTRUCTION_PATTERN =
  /^[\W\d]*(add|bake|boil|bring|brown|chop|combine|cook|cover|drain|fry|heat|meanwhile|melt|mix|place|pour|preheat|put|season|serve|simmer|stir|tip|whisk)\b.*(\b(the|until|minutes|mins)\b|\.$)/i;
const CANNED_PATTERN = /\b(cans?|tins?|canned|tinned)\b/i;
/** "Roast" is a state in "roast beef", and a cut in "chuck roast". */
const STATE_PATTERN =
  /\b(raw|dry|dried|uncooked|cooked|boiled|roasted|roast (beef|pork|lamb|ham|chicken|turkey|potatoes)|grilled|fried|baked|steamed|leftover)\b/i;
const SOLD_COOKED_PATTERN = /\b((?<!green )beans|chickpeas|eyed peas)\b/i;
/** Beans that are bought by the pound or the bag, or are soaked, are dry. */
const DRY_BEANS_PATTERN = /^(?!.*\b(fresh|frozen)\b).*(lbs?|pounds?|bags?|soaked|sorted|picked over)\b/i;
const DRAINED_PATTERN = /(?<!not )\b(drained|rinsed)\b/i;
const DRAINED_WEIGHT_PATTERN = /\b(\d[\d.]{0,5}) ?(g|oz) drained(\)| weight)/i;
const COOKED_FOOD_PATTERN =
  /\b(cooked|boiled|roast(ed)?|baked|braised|grilled|broiled|browned|fried|steamed|simmered|pasta$|noodles$)\b/i;

/**
 * Removes the imperial half of "450g/1lb" and cooking steps, which follow the measuring. Moves a fat content before its
 * food, and renames ingredients that are dishes outside a recipe.
 */
const LINE_REWRITE_RULES: [pattern: RegExp, replacement: string][] = [
  [/(\d *(?:k?g|ml|l|litres?)) *\/(?: *[\d¼½¾][\d¼½¾./ ]*(?:fl\.? ?oz|oz|lbs?|pints?|cups?)\b)+/i, "$1"],
  [/(?:\b(?:extra[ -])?lean )?\b((?:minced|ground) \w+|\w+ mince)\W+(\d+% fat)\)?/i, "$2 $1"],
  [/\b((cooked|boiled|prepared) (according|as directed|per|until|(to )?al dente)|to be [a-z]+ed)\b\D*$/i, ""],
  [/\b(beef )?stew(ing)? meat\b|\bbeef (chuck )?roast\b/i, "stewing beef"],
  [/(\d) vanilla (bean|pod)s?\b/i, "$1 tsp vanilla extract"],
  [/\b((packet|envelope|sachet)s?\b.* (soup|gravy)|(box|package|pkg)e?s?\b.* stuffing)$/i, "$& mix"],
  [/\bchipotles?(?= *(,|$))/i, "chipotle pepper"],
  [/\bhamburger(?= *(,|$))/i, "ground beef"],
  [/(?<!(breaded|frozen|fried|crispy) )\bchicken tenders\b/i, "chicken tenderloins"],
];

function getFoodText(head: Phrase["head"]): string {
  return head !== null && isCatalogFood(head.food) ? `${head.food.name} ${head.food.detail}` : "";
}

/** True for canned legumes whose figures include the liquid, which cooked ones match better once it is drained. */
function includesCanLiquid({ head }: Phrase): boolean {
  const foodText = getFoodText(head);
  return head?.category === "legume" && CANNED_PATTERN.test(foodText) && !DRAINED_PATTERN.test(foodText);
}

/** Returns the word that selects the form in which a recipe measures the food, if the default form differs. */
function findStateWord({ head }: Phrase, line: string): string | null {
  if (head === null || !isCatalogFood(head.food)) return null;
  if (CANNED_PATTERN.test(line)) return "canned";
  const isCookedByDefault = [head.food.name, head.food.detail].some(text => COOKED_FOOD_PATTERN.test(text));
  const isSoldCooked = SOLD_COOKED_PATTERN.test(head.food.name) && !DRY_BEANS_PATTERN.test(line);
  if (STATE_PATTERN.test(line) || !isCookedByDefault || isSoldCooked) return null;
  return hasCategory(head, ["grain", "cereal", "mainDish"]) ? "dry" : "raw";
}

function interpretAmount({ amount, head }: Phrase, line: string): FoodAmount | null {
  if (amount === null) return /\bto taste\b/i.test(line) ? { quantity: 1, unit: "pinch" } : null;
  const wholeAmount: FoodAmount = { ...amount, unit: "whole" };
  const isBoughtWhole = head !== null && (head.category === "vegetable" || isKindOf(head, WHOLE_INGREDIENTS));
  if (amount.unit === null && isBoughtWhole && findWholeGrams(wholeAmount, head.food)) return wholeAmount;

  const foodText = getFoodText(head);
  const isDrained =
    DRAINED_PATTERN.test(`${foodText} ${line}`) ||
    (head?.category === "legume" && /\b(cooked|boiled)\b/i.test(foodText));
  const isDrainedWeight = Number(DRAINED_WEIGHT_PATTERN.exec(line)?.[1]) === amount.quantity;
  const isCanWeight = isMeasuredAmount(amount) && !isDrainedWeight && /\b(can|tin)s?\b/i.test(line);
  return isDrained && isCanWeight
    ? { ...amount, quantity: amount.quantity * DRAINED_RATIO, isApproximate: true }
    : amount;
}

function createEntry(typedPhrase: Phrase, line: string, context: ParseContext): Entry {
  const stateWord = findStateWord(typedPhrase, line);
  const modifiers: Phrase["modifiers"] = stateWord ? [{ type: "descriptor", text: stateWord }] : [];
  const statePhrase = refineFood({ ...typedPhrase, modifiers: [...modifiers, ...typedPhrase.modifiers] }, context);
  const phrase = DRAINED_PATTERN.test(line) && includesCanLiquid(statePhrase) ? typedPhrase : statePhrase;
  if (phrase.head === null) return { phrase, item: null };

  const amount = interpretAmount(phrase, line);
  return {
    phrase,
    item: createItem(phrase, phrase.head, { ...resolvePortion(amount, phrase.head.food, context), amount }),
  };
}

/** After a line's first food, only "and pepper" or a food with its own amount is another ingredient. */
function readLine(typedLine: string, context: ParseContext): Entry[] {
  const line = LINE_REWRITE_RULES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    typedLine,
  );
  const phrases = readPhrases(line, context).filter(
    ({ head, link, amount }, index) =>
      index === 0 || (head !== null && (link === "and" || link === "comma" || amount !== null)),
  );
  return phrases.map(phrase => createEntry(phrase, phrases.length === 1 ? line : phrase.text, context));
}

/** Reads a recipe's ingredients, one on each line. Amounts are of the raw food, and are never corrected. */
export function parseIngredientList<Food extends OwnFood = never>(
  catalog: FoodCatalog,
  text: string,
  options: DescriptionOptions<Food> = {},
): ParsedDescription<Food> {
  const { ingredientLines } = readRecipeText(text);
  const instructionLines = ingredientLines.filter(line => INSTRUCTION_PATTERN.test(line));
  const entries = ingredientLines
    .filter(line => !instructionLines.includes(line))
    .flatMap(line => readLine(line, { ...options, catalog }));
  const result = collectResult(entries) as ParsedDescription<Food>;
  return { ...result, unmatchedPhrases: [...result.unmatchedPhrases, ...instructionLines] };
}
