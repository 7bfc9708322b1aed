import { createWordList } from "../../text/wordList";
import type { Token } from "../types";
import { findWordRole } from "../words/grammarWords";

const PREPOSITIONS = createWordList("from, at, during");
/** Nouns that end the name of a venue or an occasion. */
const SOURCE_NOUNS = createWordList(`place, shop, store, restaurant, joint, kitchen, truck, van, cart, stand, stall,
  house, steakhouse, market, buffet, counter, station, aisle, section, court, factory, farm, garden, party, night, break,
  sale, game, fair, festival, tasting, class, cookout, potluck, picnic, tuesday,
  salad bar, sushi bar, juice bar, wine bar, fish fry, frozen meal, frozen dinner, ready meal, meal kit, salad kit`);
/** The same, but only after "the" or "at a", because they also end the names of foods: "from a chocolate bar". */
const AMBIGUOUS_SOURCE_NOUNS = createWordList("bar, bowl, jar, tin, basket, takeaway, takeout, bbq, barbecue, man");
const MAX_SOURCE_WORD_COUNT = 6;

/** Returns how many of `words`, of which the first is a preposition, name a source. */
function countSourceWords(words: string[]): number {
  const isDefinite = /^(\w+ the|at an?) /.test(words.join(" "));
  for (const [index, word] of [...words.entries()].slice(1)) {
    const isNoun = SOURCE_NOUNS.has(word) || (isDefinite && AMBIGUOUS_SOURCE_NOUNS.has(word));
    if (isNoun || SOURCE_NOUNS.has(`${words[index - 1]} ${word}`)) return index + 1;
    if (/\d/.test(word) || !["ignored", "descriptor", undefined].includes(findWordRole(word))) break;
  }
  return 0;
}

/** Marks the words for where a food came from as fillers: "from the salad bar", "at a pizza party". */
export function markSources(tokens: Token[]): Token[] {
  const words = tokens.map(({ text }) => text);
  let sourceEndIndex = 0;
  return tokens.map((token, index) => {
    if (index < sourceEndIndex) return { type: "separator", text: token.text, link: "filler" };
    if (PREPOSITIONS.has(token.text))
      sourceEndIndex = index + countSourceWords(words.slice(index, index + MAX_SOURCE_WORD_COUNT));
    return token;
  });
}
