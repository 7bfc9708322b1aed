import { findUnit, isStandardAmount } from "../../amounts/units";

/** A line in the form that food diaries use: "1 can (12 fl oz)" and "Soda, Cherry". */
export interface DiaryLine {
  measure: string;
  name: string;
  /** The text of the parentheses that start `name`, or "". */
  maker: string;
  /** True when `measure` has more than a quantity, a size and a common unit. */
  hasNote: boolean;
  /** A capital letter or a maker after an amount starts a copied name. A typed list of foods rarely has one there. */
  isCapitalized: boolean;
  /** True when `measure` is in a form that apps print and people rarely type: "0.33 cup", "3 ounces", "1 Buns". */
  isExported: boolean;
}

const MAX_LINE_LENGTH = 200;
const LEADING_QUANTITY_PATTERN = /^(\.?[\d¼-¾]|half |quarter )/;
const AMOUNT_WORD_PATTERN = /^([^a-z]*\d[^%]*|[¼-¾]|fl|fluid|of|small|medium|large|(slice|piece|serving)s?)$/;
/** Matches a word, or parentheses that hold no brand. */
const WORD_PATTERN = /\((?:[^A-Z)]|[^)\d]*\d)[^)]*\)|\S+/g;
/** Before a capital letter, these show that it starts a later food of a list: "2 eggs, Coke". */
const OPEN_LIST_PATTERN = /([,:;+&-]|\b(with|w\/?|on|in|at|from|an?|some)|\bof [a-z].*) *$/;
const EXPORTED_AMOUNT_PATTERN = /^(0\.|\d+\.\d\d|1 [A-Z][a-z]+[^su]s,|\S+ (ounce|gram|tablespoon|teaspoon|piece)s? )/;

/** Any other size or unit may start a name: "Big Mac", "Pot Roast". */
function isAmountWord(word: string): boolean {
  const text = word.toLowerCase().replace(/[.,]$/, "");
  return (
    AMOUNT_WORD_PATTERN.test(text) || (text !== "pound" && isStandardAmount({ quantity: 1, unit: findUnit(text) }))
  );
}

/** Returns the parts of `line`, or null when it does not start with a quantity. */
export function splitDiaryLine(line: string): DiaryLine | null {
  if (line.length > MAX_LINE_LENGTH || !LEADING_QUANTITY_PATTERN.test(line)) return null;
  const otherWords = [...line.matchAll(WORD_PATTERN)].filter(([word]) => !isAmountWord(word));
  const capitalizedWord = otherWords.find(({ index }) => /^(\d+% )?\(?[A-Z].*[a-z]/.test(line.slice(index)));
  const nameIndex = (capitalizedWord ?? otherWords[0])?.index;
  if (!nameIndex || OPEN_LIST_PATTERN.test(line.slice(0, nameIndex))) return null;
  // A second bare number starts the name: "1 100 Calorie Pack".
  const measure = line.slice(0, nameIndex).replace(/ \d+ $/, " ");
  const hasNote = nameIndex !== otherWords[0]?.index || /[a-z].*\d|[,(]/i.test(measure);
  const name = line.slice(measure.length);
  const maker = /^\((.+?)\) /.exec(name)?.[1] ?? "";
  return {
    measure,
    name,
    maker,
    hasNote,
    isCapitalized: capitalizedWord !== undefined || maker !== "",
    isExported: EXPORTED_AMOUNT_PATTERN.test(line),
  };
}
