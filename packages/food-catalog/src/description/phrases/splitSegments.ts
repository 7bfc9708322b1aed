import type { Link, Token } from "../types";

/** The tokens between two runs of separators. */
export interface Segment {
  link: Link;
  listDepth: number;
  tokens: Token[];
}

/** Of consecutive separators, the one that is latest in this list decides the link. */
const LINK_PRECEDENCE: Link[] = ["filler", "comma", "and", "or", "clause", "eaten", "correction", "with", "contents"];

function combineLinks(first: Link, second: Link): Link {
  // A negation reaches only the words directly after it: "no time for lunch, an apple".
  if (!LINK_PRECEDENCE.includes(first) || !LINK_PRECEDENCE.includes(second)) return second;
  // So does a preposition: "pizza with friends and a beer".
  if ((first === "with" || first === "contents") && second !== "with") return second;
  return LINK_PRECEDENCE.indexOf(first) > LINK_PRECEDENCE.indexOf(second) ? first : second;
}

function calculateListDepth(previousDepth: number, separatorText: string): number {
  if (separatorText === ".") return 0;
  if (separatorText === ")") return Math.max(0, previousDepth - 1);
  return separatorText === ":" || separatorText === "(" ? previousDepth + 1 : previousDepth;
}

/** The colon of "rice, snack: an apple" starts a sentence, not a list of what is in the rice. */
function replaceHeadingColons(tokens: Token[]): Token[] {
  let followsFood = false;
  return tokens.map(token => {
    if (token.text === ":" && !followsFood) return { type: "separator", text: ".", link: "clause" };
    if (token.type !== "separator" || token.link === "with" || token.link === "contents") followsFood = true;
    else if (token.text === "," || token.text === ".") followsFood = false;
    return token;
  });
}

/** In a list, a descriptor and a unit are an unknown food, not an amount: "protein square and nuts". */
function markUnitAsFood(segment: Segment): Segment {
  const [first, second, ...others] = segment.tokens;
  const isListed = segment.link === "clause" || segment.link === "and";
  const isFood = isListed && first?.type === "descriptor" && second?.type === "unit" && others.length === 0;
  return isFood ? { ...segment, tokens: [first, { type: "word", text: second.text }] } : segment;
}

export function splitSegments(tokens: Token[]): Segment[] {
  let segment: Segment = { link: "clause", listDepth: 0, tokens: [] };
  const segments = [segment];
  for (const token of replaceHeadingColons(tokens)) {
    if (token.type !== "separator") {
      segment.tokens.push(token);
      continue;
    }
    const link = segment.tokens.length === 0 ? combineLinks(segment.link, token.link) : token.link;
    segment = { link, listDepth: calculateListDepth(segment.listDepth, token.text), tokens: [] };
    segments.push(segment);
  }
  return segments.filter(({ tokens }) => tokens.length > 0).map(markUnitAsFood);
}
