const STOP_WORDS = new Set("a an and de for from in n of on or some the to with".split(" "));

const IRREGULAR_SINGULARS = new Map([
  ["chilies", "chili"],
  ["chillies", "chilli"],
  ["halves", "half"],
  ["leaves", "leaf"],
  ["loaves", "loaf"],
  ["quiches", "quiche"],
]);

/** Splits `text` into lower-case words without accents, apostrophes or ASCII punctuation. */
export function splitWords(text: string): string[] {
  return text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, "")
    .replace(/ø/g, "o")
    .replace(/\bm ?(&|and) ?m\b/g, "m&ms")
    .replace(/ ?percent\b| %/g, "%")
    .split(/[\s!-$&-/:-@[-`{-~–—“”]+/)
    .filter(word => word !== "");
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** Returns the term that the singular and the plural of `word` share: "cookie" and "cookies" give "cooky". */
export function stemWord(word: string): string {
  if (word.length <= 3 || !(word.endsWith("s") || word.endsWith("ie"))) return word;
  return (
    IRREGULAR_SINGULARS.get(word) ??
    word
      .replace(/(..)ies?$/, "$1y")
      .replace(/(ch|sh|ss|x|..o)es$/, "$1")
      .replace(/([^s])s$/, "$1")
  );
}

/** Returns the distinct terms of `text`, in order. */
export function extractTerms(text: string): string[] {
  const words = splitWords(text).filter(word => !isStopWord(word));
  return [...new Set(words.map(stemWord))];
}

/** Returns a key that is equal for names that differ only in case, plurals, punctuation or stop words. */
export function getNameKey(name: string): string {
  return extractTerms(name).join(" ");
}
