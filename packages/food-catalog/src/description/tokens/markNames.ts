import type { FoodCategory } from "@steadyplate/contracts/foodCategories";

import { findAmounts } from "../../amounts/findAmounts";
import { findUnit, type FoodAmount, GRAMS_BY_MASS_UNIT, isStandardAmount, type Unit } from "../../amounts/units";
import { isStopWord, stemWord } from "../../text/tokenize";
import { createNounList, createWordList } from "../../text/wordList";
import { findName, hasCategory, isKindOf, isPlural, isSide, isSpiritMeasure } from "../names";
import type { NameToken, ParseContext, Token, WordToken } from "../types";
import { CONTEXT_SENSES } from "../words/contextSenses";
import { COMPOUND_HEADS, WEIGHED_MEATS } from "../words/foodNouns";
import { ADJECTIVE_PATTERN, findWordRole, VERB_OR_ABSTRACT_PATTERN } from "../words/grammarWords";
import { listUnclassifiedWords, replaceSpans } from "./replaceSpans";

const MAX_NAME_WORD_COUNT = 7;
const MAX_OVERLAP_WORD_COUNT = 3;
const CONTEXT_TOKEN_COUNT = 4;
const CUT_UNITS: (Unit | null)[] = ["stick", "slice", "square"];
const WEDGE_CATEGORIES: FoodCategory[] = ["bread", "dairy", "dessert", "egg", "pizza", "salad"];
const WEDGE_NOUNS = createNounList("pie, quesadilla, quiche, sandwich");

const OFTEN_OMITTED_FOODS = createWordList(`cheese, meat, bacon, egg, mayo, ketchup, mustard, onion, pickle, tomato,
  lettuce, avocado, rice, sugar, honey, jam, syrup, lemon, milk, cream, butter, salt, ice, gravy, bean, crouton`);

/** Names whose second word starts no other name: "peanut butter toast" has no "butter toast". */
const INDIVISIBLE_NAMES = createWordList(`peanut butter, almond butter, cashew butter, nut butter,
  cream cheese, cottage cheese, sour cream, ice cream, sweet potato, egg white, goats cheese, goat cheese, blue cheese,
  string cheese, grilled cheese, mac and cheese, chick pea, hot chocolate, fried rice`);

/** Returns the tokens for a word or phrase that names no food, or null when `text` has no such role. */
function readGrammar(text: string, previousToken: Token | undefined): Token[] | null {
  const role = findWordRole(text);
  if (role === undefined) return null;
  if (role === "ignored") return [];
  // Elsewhere a company may stand for its food: "had a Subway".
  if (role === "company")
    return [{ type: /^(from|at|to|in)$/.test(previousToken?.text ?? "") ? "descriptor" : role, text }];
  return [role === "descriptor" ? { type: "descriptor", text } : { type: "separator", text, link: role }];
}

function addTypedText(name: NameToken, tokens: Token[]): NameToken {
  const typedWords = tokens.flatMap(token => (token.type === "word" && token.typedText) || []);
  return typedWords.length === 0 ? name : { ...name, typedText: [...new Set(typedWords)].join(" ") };
}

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
function startsWithOmittedFood(context: ParseContext, [firstWord = "", ...otherWords]: string[]): boolean {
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
  if (!/^\S+ (with |slices?$|(and|on) \S+$)/.test(name.text)) return false;
  // A compound that the catalog lacks counts too: "leek pie with mash".
  const ingredients = COMPOUND_HEADS.has(firstWord) && !/slices?$/.test(name.text) ? previousWords.slice(-1) : [];
  return [...overlappingTexts, ...ingredients.filter(word => word && !findWordRole(word))].some(text =>
    findName(context, text),
  );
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

    // The catalog's lookup ignores stop words, which at an edge or before an article separate two foods.
    const edgeWords = [words[startIndex] ?? "", words[endIndex - 1] ?? ""];
    const name =
      edgeWords.some(isStopWord) || / (and|with) (an?|some) | (or|for|from) /.test(text)
        ? null
        : findLongName(context, text);
    if (name === null || measuresFirstFood(context, text, amountsByEndIndex.get(startIndex))) return null;
    if (endsWithUnit(context, name)) return null;
    if (splitsPreviousName(context, words.slice(Math.max(0, startIndex - MAX_OVERLAP_WORD_COUNT), startIndex), name))
      return null;

    if (isPairInList(context, name, words[startIndex - 1], words[endIndex])) return null;

    const isNegated = findWordRole(words[startIndex - 1] ?? "") === "negation";
    if (isNegated && !INDIVISIBLE_NAMES.has(text) && startsWithOmittedFood(context, words.slice(startIndex, endIndex)))
      return null;
    return [addTypedText(name, tokens.slice(startIndex, endIndex))];
  });
}

function findNameInContext(context: ParseContext, tokens: Token[], index: number): NameToken | null {
  const text = tokens[index]?.text ?? "";
  const nearbyTokens = tokens.slice(Math.max(0, index - CONTEXT_TOKEN_COUNT), index + CONTEXT_TOKEN_COUNT + 1);
  const sense = CONTEXT_SENSES.find(
    ({ words, contextWords }) =>
      words.has(text) && nearbyTokens.some(token => token.text.split(" ").some(contextWords.has)),
  );
  const name = sense && findName({ ...context, region: sense.region }, sense.catalogName);
  return name ?? findName(context, text);
}

/** An English ending shows that a word names no food, so that no list needs to have it. */
function readUnknownWord(token: WordToken, previousToken: Token | undefined): Token[] {
  // The spelling correction may have split one typed word in two.
  if (token.typedText && previousToken?.type === "word" && previousToken.typedText === token.typedText) return [];
  const text = token.typedText ?? token.text;
  if (ADJECTIVE_PATTERN.test(text)) return [];
  return [VERB_OR_ABSTRACT_PATTERN.test(text) ? { type: "separator", text, link: "filler" } : { ...token, text }];
}

/** True when `name`, which is also a unit, is that unit: "lemon wedges", but not "chicken wedges" or "no cheese wedges". */
function isPieceOfAdjacentFood(name: NameToken, tokens: Token[], index: number, context: ParseContext): boolean {
  const isFood = (token?: Token): boolean =>
    token?.type === "name" || (token?.type === "word" && !findWordRole(token.text));
  const previous = tokens[index - 1];
  if (!isSide(name)) return isFood(previous) || isFood(tokens[index + 1]);

  const food = previous?.type === "word" ? findName(context, previous.text) : previous;
  if (food?.type === "name" && hasCategory(food, ["fruit", "vegetable"])) return !isPlural(food.text);
  if (findWordRole(tokens[index - 2]?.text ?? "") === "negation") return false;
  if (food?.type !== "name" || food.category === null) return isFood(previous);
  return hasCategory(food, WEDGE_CATEGORIES) || isKindOf(food, WEDGE_NOUNS);
}

/** Classifies each remaining word as grammar, a unit or a food. An unknown word keeps the type `word`. */
export function markSingleWords(tokens: Token[], context: ParseContext): Token[] {
  return tokens.flatMap((token, index): Token[] => {
    if (token.type !== "word") return [token];
    const { text } = token;
    const unit = findUnit(text);
    const grammarTokens = unit === null ? readGrammar(text, tokens[index - 1]) : null;
    if (grammarTokens !== null) return grammarTokens;
    if (!/[^ -/:-@]/.test(text)) return [];

    const name = findNameInContext(context, tokens, index);
    if (
      unit !== null &&
      (name === null || isPieceOfAdjacentFood(name, tokens, index, context)) &&
      !COMPOUND_HEADS.has(unit)
    )
      return [{ type: "unit", text, unit }];
    return name ? [addTypedText(name, [token])] : readUnknownWord(token, tokens[index - 1]);
  });
}
