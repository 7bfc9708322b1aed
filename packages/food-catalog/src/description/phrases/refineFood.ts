import { isDryForm } from "../../amounts/findTypicalPortions";
import { findChainFood } from "../../text/findChainFood";
import { DIET_TERM, normalizeDietWords } from "../../text/normalizeDietWords";
import { extractTerms, getNameKey } from "../../text/tokenize";
import type { CatalogFood } from "../../types";
import { createName, findName, getHeadNoun, hasIngredient, isBrand, isCatalogFood, isDish } from "../names";
import type { NameToken, ParseContext, Phrase, WordToken } from "../types";
import { ANIMALS } from "../words/foodNouns";
import { isGrammarWord } from "../words/grammarWords";
import { getTypedName, isArticle, listUnusedWords } from "./phrase";

/** Each modifier costs one search of the catalog. */
const MAX_SEARCHED_MODIFIER_COUNT = 4;
const UNPREPARED_WORD_PATTERN =
  /\b(raw|dry|dried|dehydrated|uncooked|unprepared|unheated|condensed|concentrate|dough|powder)\b/;
/** Modifiers that change a food's calories severalfold. */
const DECISIVE_WORD_PATTERN = /^(raw|dry|dried|uncooked|diet|zero|sugar free|light|lite|non alcoholic|alcohol free)$/;
const CONCENTRATE_PATTERN = /\b(condensed|concentrate|dough|mix|unprepared)\b(?!.*\b(prepared|made|baked))/i;
const MIN_DRIED_FRUIT_KCAL_PER_100G = 200;
const PRESERVED_PATTERN = /\b(canned|tinned|syrup|sweetened|dried|dehydrated)\b/i;

function isUnprepared(food: CatalogFood): boolean {
  return food.isUncooked || isDryForm(food) || CONCENTRATE_PATTERN.test(food.detail);
}

/** True when `food` is a variety of `head`: a search for "unsweetened water" also finds coconut water, which is not. */
function isVarietyOf(head: NameToken, food: CatalogFood, text: string): boolean {
  const headNouns = [getHeadNoun(head.text), getHeadNoun(head.food.name)];
  const hasSameNoun = headNouns.includes(getHeadNoun(food.name));
  const knownTerms = extractTerms(`${text} ${head.food.name}`);
  const hasOtherName = extractTerms(food.name).some(
    term => !knownTerms.includes(term) && !isGrammarWord(term) && !term.endsWith("%"),
  );
  return food.category === head.category && (hasSameNoun || ANIMALS.has(head.text)) && !hasOtherName;
}

/** True when `food` is in a form that `text` does not ask for: "red raspberries" are not in syrup. */
export function hasUnrequestedForm(food: CatalogFood, text: string): boolean {
  const isDiet = /\bdiet\b/i.test(food.detail) && !normalizeDietWords(text).includes(DIET_TERM);
  const isPreserved = food.category === "fruit" && PRESERVED_PATTERN.test(food.detail) && !PRESERVED_PATTERN.test(text);
  const isVegan = food.name.startsWith("Vegan") && !/\b(vegan|dairy|plant)\b/.test(text);
  return isDiet || isVegan || isPreserved || (isUnprepared(food) && !UNPREPARED_WORD_PATTERN.test(text));
}

function searchVariety({ catalog, region }: ParseContext, head: NameToken, text: string): NameToken | null {
  const match = catalog.matchFood(text, { region });
  if (match === null || match.unmatchedWords.length > 0 || !isVarietyOf(head, match.food, text)) return null;
  if (hasUnrequestedForm(match.food, text)) return null;
  const hasOtherDensity =
    UNPREPARED_WORD_PATTERN.test(text) || (head.category === "vegetable" && match.food.name.startsWith("Cooked"));
  if (hasOtherDensity) return createName(text, match.food);
  // A variety is served like the common food, whose portions are the more realistic.
  const { portions, countPortion } = isCatalogFood(head.food) && match.food.recipe === null ? head.food : match.food;
  return createName(text, { ...match.food, portions, countPortion });
}

function isSearchable(modifier: NameToken | WordToken): boolean {
  return modifier.type === "word" ? !modifier.isUnsearchable : modifier.text !== "extra";
}

/** An alias has no varieties of its own, so "dry black lentils" are found as dry lentils. */
function findVariety(context: ParseContext, head: NameToken, modifierText: string): NameToken | null {
  const text = `${modifierText} ${head.text}`;
  const variety = findName(context, text) ?? searchVariety(context, head, text);
  if (variety !== null || !DECISIVE_WORD_PATTERN.test(modifierText)) return variety;
  const plainText = `${modifierText} ${head.food.name.toLowerCase()}`;
  const plainVariety = isBrand(head) ? (findName(context, plainText) ?? searchVariety(context, head, plainText)) : null;
  const isFreshFruit = head.category === "fruit" && head.food.per100g.kcal < MIN_DRIED_FRUIT_KCAL_PER_100G;
  const driedFruit = modifierText === "dried" && isFreshFruit ? findName(context, "dried fruit") : null;
  return plainVariety ?? (driedFruit && { ...driedFruit, typedText: text });
}

/** Identifies a food whose last word is no known name, by searching for one that has every word. */
function searchUnknownFood(phrase: Phrase, context: ParseContext): Phrase {
  const { head, modifiers, amount, text } = phrase;
  const name = getTypedName(phrase);
  const endsWithUnknownWord = modifiers.some(({ type, text }) => type === "word" && name.endsWith(text));
  const isLikelyFood = head !== null || (amount !== null && !(isArticle(amount) && /^an?\b/.test(text)));
  const match =
    endsWithUnknownWord && modifiers.every(isSearchable) && head?.category !== null
      ? context.catalog.matchFood(name, context)
      : null;
  if (match === null || match.unmatchedWords.length > 0 || isUnprepared(match.food)) return phrase;
  // A lone word may be any English word, unless it starts a product's name, as "Raisinets" does.
  const startsProductName = match.food.recipe === null && getNameKey(match.food.name).startsWith(getNameKey(name));
  if (!isLikelyFood && !startsProductName) return phrase;
  return { ...phrase, head: createName(name, match.food), modifiers: [], warning: `Closest match for “${name}”.` };
}

/** An unknown item on a chain's menu is likeliest the dish that the chain is known for. */
function selectChainDish(phrase: Phrase, context: ParseContext): Phrase {
  const isUnknown = phrase.head === null && listUnusedWords(phrase).length > 0;
  const company = isUnknown && phrase.modifiers.find(({ type }) => type === "company");
  const head = company ? findName(context, findChainFood(company.text)) : null;
  return head && isDish(head) ? { ...phrase, head, warning: `Closest match for “${phrase.text}”.` } : phrase;
}

/**
 * Replaces the food of `phrase` by the variety that accounts for the most modifiers: "rice" and "dry" give dry rice.
 * The modifiers that the food does not account for remain.
 */
export function refineFood(typedPhrase: Phrase, context: ParseContext): Phrase {
  const phrase = selectChainDish(searchUnknownFood(typedPhrase, context), context);
  const { head: typedHead, modifiers } = phrase;
  if (typedHead === null || typedHead.category === null || modifiers.length === 0) return phrase;

  // An ingredient changes the food more than a preparation does.
  const searchedModifiers = ["name", "descriptor", "word"]
    .flatMap(type => modifiers.filter(modifier => modifier.type === type && isSearchable(modifier)))
    .slice(0, MAX_SEARCHED_MODIFIER_COUNT);
  const allModifiers = modifiers.filter(modifier => searchedModifiers.includes(modifier));
  const groups = [...(allModifiers.length > 1 ? [allModifiers] : []), ...searchedModifiers.map(modifier => [modifier])];

  let head = typedHead;
  let unusedModifiers = modifiers;
  for (const group of groups) {
    const variety = findVariety(context, head, group.map(({ text }) => text).join(" "));
    if (variety === null) continue;
    head = variety;
    unusedModifiers = unusedModifiers.filter(modifier => !group.includes(modifier));
    if (group === allModifiers) break;
  }

  return {
    ...phrase,
    head: { ...head, typedText: head.typedText ?? typedHead.typedText },
    modifiers: unusedModifiers.filter(modifier => modifier.type !== "name" || !hasIngredient(head, modifier)),
  };
}
