import { expandSynonyms } from "../text/synonyms";
import { isStopWord, splitWords, stemWord } from "../text/tokenize";
import { createVocabulary, type Vocabulary } from "../text/vocabulary";

export interface NamedOwnFood {
  name: string;
  detail?: string | null;
}

interface OwnFoodIndex {
  foods: readonly NamedOwnFood[];
  /** Reused by the next index, so that a new or reordered food costs only its own text. */
  termsByText: Map<string, string[]>;
  vocabulary: Vocabulary;
  foodIndexesByTerm: Map<string, number[]>;
}

/** The list is the same from one keystroke to the next, so the latest index is kept. */
let cachedIndex: OwnFoodIndex | undefined;

/** Returns the terms of `text` and their synonyms, and adds their words to `vocabulary`. */
function addText(vocabulary: Vocabulary, text: string): string[] {
  const words = splitWords(text).filter(word => !isStopWord(word));
  const ownTerms = words.map(word => {
    const term = stemWord(word);
    if (term !== word) vocabulary.add(word, term);
    return term;
  });
  const terms = expandSynonyms(ownTerms).flat();
  terms.forEach(term => vocabulary.add(term, term));
  return terms;
}

function createIndex(foods: readonly NamedOwnFood[], previousIndex: OwnFoodIndex | undefined): OwnFoodIndex {
  const vocabulary = previousIndex?.vocabulary ?? createVocabulary();
  const termsByText = new Map<string, string[]>();
  const foodIndexesByTerm = new Map<string, number[]>();
  foods.forEach(({ name, detail }, foodIndex) => {
    const text = `${name} ${detail ?? ""}`;
    const terms = previousIndex?.termsByText.get(text) ?? addText(vocabulary, text);
    termsByText.set(text, terms);
    terms.forEach(term => {
      const foodIndexes = foodIndexesByTerm.get(term);
      if (foodIndexes) foodIndexes.push(foodIndex);
      else foodIndexesByTerm.set(term, [foodIndex]);
    });
  });
  return { foods: [...foods], termsByText, vocabulary, foodIndexesByTerm };
}

function hasSameTexts(foods: readonly NamedOwnFood[], otherFoods: readonly NamedOwnFood[]): boolean {
  return (
    foods.length === otherFoods.length &&
    foods.every((food, index) => {
      const otherFood = otherFoods[index];
      return food === otherFood || (food.name === otherFood?.name && food.detail === otherFood.detail);
    })
  );
}

export function getOwnFoodIndex(foods: readonly NamedOwnFood[]): OwnFoodIndex {
  if (!cachedIndex || !hasSameTexts(foods, cachedIndex.foods)) cachedIndex = createIndex(foods, cachedIndex);
  return cachedIndex;
}
