const INGREDIENTS_HEADING_PATTERN = /^\W*ingredients\W*$/i;
/** Starts a section that follows the ingredients. */
const END_HEADING_PATTERN =
  /^\W*((method|instructions|directions|preparation|steps|(recipe )?notes|nutrition( facts)?)\W*$|method:|step 1\b)/i;
const SUBHEADING_PATTERN = /^\W*(ingredients|for the)\b[^:]*$|^\W*to (serve|garnish|finish)\W*$|:\s*$/i;
const METADATA_PATTERN =
  /^\W*(serves|servings|makes|yield|(prep|preparation|cook|cooking|total)( time\b|(?=\W+\d)))\b/i;
/** A range, such as "Serves 4-6", is left for the user to decide. */
const PORTION_COUNT_PATTERN = /\b(?:serves|servings)(?::\s*| +)(\d+)\b(?! *(?:-|–|to|or) *\d)/i;
/** A yield with another unit, such as "Makes 500 ml", is not a portion count. */
const YIELD_COUNT_PATTERN = /^\W*(?:makes|yields?):? *(\d+)(?: (?:servings|portions))? *$/im;
/** The labels of a recipe card's scaling and unit buttons: "1x 2x 3x", "US Customary - Metric". */
const BUTTON_LABELS_PATTERN = /^(?:(?:[\d½./]+ ?x|us customary|metric)[ |–-]*)+$/i;
const MAX_TITLE_LENGTH = 60;

interface RecipeText {
  title: string | null;
  portionCount: number | null;
  ingredientLines: string[];
}

/** The header ends at the heading "Ingredients", or else at a line of metadata that follows only a title. */
function countHeaderLines(lines: readonly string[]): number {
  const headingIndex = lines.findIndex(line => INGREDIENTS_HEADING_PATTERN.test(line));
  if (headingIndex >= 0) return headingIndex;
  const [firstLine = "", secondLine = ""] = lines;
  return !/\d/.test(firstLine) && METADATA_PATTERN.test(secondLine) ? 1 : 0;
}

function isContentLine(line: string): boolean {
  return ![SUBHEADING_PATTERN, METADATA_PATTERN, BUTTON_LABELS_PATTERN].some(pattern => pattern.test(line));
}

/** Separates the ingredients of a copied recipe from its title, metadata, headings and method. */
export function readRecipeText(text: string): RecipeText {
  const lines = text.split("\n").flatMap(line => line.trim() || []);
  const headerLineCount = countHeaderLines(lines);
  const endIndex = lines.findIndex((line, index) => index > headerLineCount && END_HEADING_PATTERN.test(line));
  const [firstLine = ""] = lines;
  const hasTitle = headerLineCount > 0 && isContentLine(firstLine) && firstLine.length <= MAX_TITLE_LENGTH;
  return {
    title: hasTitle ? firstLine : null,
    portionCount: Number((PORTION_COUNT_PATTERN.exec(text) ?? YIELD_COUNT_PATTERN.exec(text))?.[1]) || null,
    ingredientLines: lines.slice(headerLineCount, endIndex < 0 ? undefined : endIndex).filter(isContentLine),
  };
}
