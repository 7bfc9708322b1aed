import { findAmounts } from "../../amounts/findAmounts";
import { findUnit, type FoodAmount, GRAMS_BY_MASS_UNIT, isStandardAmount, type Unit } from "../../amounts/units";
import { isStopWord, stemWord } from "../../text/tokenize";
import { createWordList } from "../../text/wordList";
import { findName, hasCategory, isPlural, isSpiritMeasure } from "../names";
import type { NameToken, ParseContext, Token } from "../types";
import { COMPOUND_HEADS, WEIGHED_MEATS } from "../words/foodNouns";
import { findWordRole } from "../words/grammarWords";
import { addTypedText, readGrammar } from "./createTokens";
import { listUnclassifiedWords, replaceSpans } from "./replaceSpans";

const MAX_NAME_WORD_COUNT = 7;
const MAX_OVERLAP_WORD_COUNT = 3;
const CUT_UNITS: (Unit | null)[] = ["stick", "slice", "square"];
const FOOD_BOUNDARY_PATTERN = / (and|with) (an?|some) | (or|for|from) /;
/** Matches a name whose first word is a whole food: "chicken with rice", "pie and mash", "cake slice". */
const OPEN_NAME_PATTERN = /^\S+ (with |slices?$|(and|on) \S+$)/;

const OFTEN_OMITTED_FOODS = createWordList(`cheese, meat, bacon, egg, mayo, ketchup, mustard, onion, pickle, tomato,
  lettuce, avocado, rice, sugar, honey, jam, syrup, lemon, milk, cream, butter, salt, ice, gravy, bean, crouton`);

/** Names whose second word starts no other name: "peanut butter toast" has no "butter toast". */
const INDIVISIBLE_NAMES = createWordList(`peanut butter, almond butter, cashew butter, nut butter,
  cream cheese, cottage cheese, sour cream, ice cream, sweet potato, egg white, goats cheese, goat cheese, blue cheese,
  string cheese, grilled cheese, mac and cheese, chick pea, hot chocolate, fried rice`);

/** True when `amount` belongs to the first of two foods that also form a dish: "2 eggs on toast", "8 oz steak and chips". */
function measuresFirstFood(context: ParseContext, text: string, amount: FoodAmount | undefined): boolean {
  const [firstText = "", secondText] = text.split(/ (?:and|with|on) /);
  if (amount === undefined || secondText === undefined || COMPOUND_HEADS.has(secondText)) return false;
  if (amount.unit !== null && amount.unit in GRAMS_BY_MASS_UNIT && WEIGHED_MEATS.has(firstText))
    return !secondText.includes(" ");
  const firstName = findName(context, firstText);
  if (firstName === null || amount.unit !== null) return firstName !== null && isSpiritMeasure(firstName, amount);
  return amount.quantity > 1 && isPlural(firstText) && !hasCategory(firstName, ["legume", "vegetable"]);
}

/** True for "cheese fries" after "no": a negation covers one food. */
function startsWithNegatedFood(context: ParseContext, text: string, previousWord = ""): boolean {
  if (findWordRole(previousWord) !== "negation" || INDIVISIBLE_NAMES.has(text)) return false;
  const [firstWord = "", ...otherWords] = text.split(" ");
  const isOmittable = OFTEN_OMITTED_FOODS.has(stemWord(firstWord)) && otherWords[0] !== "on";
  const otherName = isOmittable ? findName(context, otherWords.join(" ")) : null;
  return otherName !== null && otherName.category !== "condiment";
}

/** True when the first word of `name` ends the name before it: "jerk chicken with rice", "carrot cake slice". */
function splitsPreviousName(context: ParseContext, previousWords: string[], name: NameToken): boolean {
  const [firstWord = ""] = name.text.split(" ");
  const overlappingTexts = previousWords
    .map((_, index) => [...previousWords.slice(index), firstWord])
    .filter(words => !words.includes("") && !isStopWord(words[0] ?? ""))
    .map(words => words.join(" "));
  if (overlappingTexts.some(INDIVISIBLE_NAMES.has)) return true;
  return OPEN_NAME_PATTERN.test(name.text) && overlappingTexts.some(text => findName(context, text));
}

/** True for an alias that only adds a unit to its food's name, whose count is of that unit: "10 carrot sticks". */
function endsWithUnit(context: ParseContext, { text, food }: NameToken): boolean {
  const [, foodText = "", lastWord = ""] = /^(.+) (\w+)$/.exec(text) ?? [];
  return (
    CUT_UNITS.includes(findUnit(lastWord)) &&
    findName(context, foodText)?.food.name === food.name &&
    !food.name.includes(stemWord(lastWord))
  );
}

/** "Chicken rice" and "pancakes syrup" are names, except in a longer list: "chicken rice broccoli". */
function isPairInList(context: ParseContext, name: NameToken, previousWord = "", nextWord = ""): boolean {
  const [firstWord = "", secondWord = "", ...otherWords] = name.text.split(" ");
  const isPair = /^\w+ (and|with) \w+$/.test(name.food.name) || (isPlural(firstWord) && name.category !== "dairy");
  const isOtherFood = (word: string): boolean =>
    word !== "" && !findWordRole(word) && (findName(context, word)?.food ?? name.food) !== name.food;
  if (!isPair || otherWords.length > 0 || ![firstWord, secondWord].every(isOtherFood)) return false;
  return nextWord === "and" || [previousWord, nextWord].some(isOtherFood);
}

/** Also finds a word that was typed as two: "corn bread". */
function findLongName(context: ParseContext, text: string): NameToken | null {
  // The catalog's lookup ignores stop words, which at an edge or before an article separate two foods.
  const words = text.split(" ");
  if (isStopWord(words[0] ?? "") || isStopWord(words.at(-1) ?? "") || FOOD_BOUNDARY_PATTERN.test(text)) return null;
  return findName(context, text) ?? (/^\w{3,} \w{3,}$/.test(text) ? findName(context, text.replace(" ", "")) : null);
}

/** Marks names and fixed phrases of several words. They take precedence over a count or size in them: "big mac". */
export function markLongNames(tokens: Token[], context: ParseContext): Token[] {
  const words = listUnclassifiedWords(tokens);
  const amountsByEndIndex = new Map<number, FoodAmount>();
  const isMeasureWord = words.map(() => false);
  for (const { amount, startIndex, endIndex } of findAmounts(words)) {
    // "200 g of chicken and rice" is the weight of the dish.
    if (words[endIndex - 1] !== "of" || amount.unit !== "g") amountsByEndIndex.set(endIndex, amount);
    if (isStandardAmount(amount) || words[endIndex - 1] === "of") isMeasureWord.fill(true, startIndex, endIndex);
  }

  return replaceSpans(tokens, MAX_NAME_WORD_COUNT, (text, startIndex, endIndex) => {
    if (endIndex - startIndex === 1 || isMeasureWord.slice(startIndex, endIndex).includes(true)) return null;
    const grammarTokens = readGrammar(text, tokens[startIndex - 1]);
    if (grammarTokens !== null) return grammarTokens;

    const name = findLongName(context, text);
    if (name === null) return null;
    const previousWords = words.slice(Math.max(0, startIndex - MAX_OVERLAP_WORD_COUNT), startIndex);
    const isMisread =
      measuresFirstFood(context, text, amountsByEndIndex.get(startIndex)) ||
      endsWithUnit(context, name) ||
      splitsPreviousName(context, previousWords, name) ||
      isPairInList(context, name, previousWords.at(-1), words[endIndex]) ||
      startsWithNegatedFood(context, text, previousWords.at(-1));
    return isMisread ? null : [addTypedText(name, tokens.slice(startIndex, endIndex))];
  });
}
