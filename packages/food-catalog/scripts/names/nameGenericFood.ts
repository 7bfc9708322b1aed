import { extractTerms } from "../../src/text/tokenize";
import { type NamedSegments, STATE_SEGMENT } from "./segments";

const MAX_VARIETY_WORD_COUNT = 4;

/** First segments of two words that take a variety in front, as any single word does. */
const COMPOUND_HEAD =
  /^(ice cream|frozen yogurt|english muffins|danish pastry|(potato|tortilla) chips|egg rolls|pickle relish)$/i;

/** Parts of a plant or animal, which follow its name. */
const PART_SEGMENT =
  /^(.+ (meat|leaves)|leaves|leafy tips|stalks|root|skin|greens|tops|liver|tongue|eyes?|eggs|oil|bone marrow|nuggets)$/;

/** Two of these in a row list a sausage's ingredients and name no variety. */
const MEAT_SEGMENT = /^(beef|pork|chicken|turkey|veal)\b/;

/** Restores spoken word order: ["Rice", "brown", "cooked"] gives "brown rice" and ["cooked"]. */
export function nameGenericFood(segments: string[]): NamedSegments {
  const [head = "", variety, ...otherQualifiers] = segments;
  const [varietyName = "", ...varietyTail] = variety?.split(/ (?=(?:filled |made )?with(?:out)? )/) ?? [];
  const isVariety =
    variety !== undefined &&
    (!head.includes(" ") || COMPOUND_HEAD.test(head)) &&
    !(MEAT_SEGMENT.test(variety) && MEAT_SEGMENT.test(otherQualifiers[0] ?? "")) &&
    !STATE_SEGMENT.test(varietyName) &&
    varietyName.split(" ").length <= MAX_VARIETY_WORD_COUNT;
  if (!isVariety) return { name: head, qualifiers: segments.slice(1) };

  const qualifiers = [varietyTail.join(" "), ...otherQualifiers];
  if (PART_SEGMENT.test(varietyName)) return { name: `${head} ${varietyName}`, qualifiers };
  const [headTerm = ""] = extractTerms(head);
  const repeatsHead = extractTerms(varietyName).some(term => term.endsWith(headTerm));
  return { name: repeatsHead ? varietyName : `${varietyName} ${head.toLowerCase()}`, qualifiers };
}
