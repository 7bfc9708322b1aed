import { createWordList } from "../../text/wordList";
import type { Token } from "../types";
import { findWordRole } from "../words/grammarWords";

const PREPOSITIONS = createWordList("from, at, during");
const DETERMINERS = createWordList("the, a, an, my, our, his, her, their, that, this");
/** Nouns that end the name of a venue or an occasion. */
const SOURCE_NOUNS = createWordList(`place, shop, store, restaurant, joint, truck, van, cart, stand, stall, house,
  market, buffet, counter, station, aisle, section, court, factory, farm, garden, party, night, break, sale, game, fair,
  festival, tasting, class, tuesday, friday`);
/** The same, but only after a determiner, because they also end the names of foods. */
const AMBIGUOUS_SOURCE_NOUNS = createWordList("takeaway, takeout, bbq, barbecue, steakhouse, cookout, potluck, picnic");
const SOURCE_NAMES = createWordList(`salad bar, wine bar, juice bar, sushi bar, coffee bar, cocktail bar, sports bar,
  hot bar, taco bar, noodle bar, oyster bar, sandwich bar, fruit bowl, candy bowl, cookie jar, candy jar, biscuit tin,
  bread basket, fish fry, frozen meal, frozen dinner, ready meal, meal kit`);
const MAX_SOURCE_WORD_COUNT = 5;

/** Returns how many of `words`, which follow a preposition, name a source. */
function countSourceWords(words: string[]): number {
  const hasDeterminer = DETERMINERS.has(words[0] ?? "");
  for (const [index, word] of words.entries()) {
    const isNoun = SOURCE_NOUNS.has(word) || (hasDeterminer && AMBIGUOUS_SOURCE_NOUNS.has(word));
    if (isNoun || SOURCE_NAMES.has(`${words[index - 1]} ${word}`)) return index + 1;
    if (/\d/.test(word) || !["ignored", "descriptor", undefined].includes(findWordRole(word))) break;
  }
  return 0;
}

/** Marks the words for where a food came from as fillers: "from the salad bar", "at a pizza party". */
export function markSources(tokens: Token[]): Token[] {
  const words = tokens.map(({ text }) => text);
  let sourceEndIndex = 0;
  return tokens.map((token, index) => {
    if (PREPOSITIONS.has(words[index - 1] ?? ""))
      sourceEndIndex = index + countSourceWords(words.slice(index, index + MAX_SOURCE_WORD_COUNT));
    return index < sourceEndIndex ? { type: "separator", text: token.text, link: "filler" } : token;
  });
}
