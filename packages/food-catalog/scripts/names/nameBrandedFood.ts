import { nameGenericFood } from "./nameGenericFood";
import type { NamedSegments } from "./segments";

const ACRONYMS = /^(USDA|BBQ|KFC|TLC|DHA|ARA|BLT|VPP|UV-treated|NFS|T\.G\.I\.?|V8|US|USA|II|M&M'S)$/i;

const COMPANY = new RegExp(
  `^(${[
    "KELLOGG(?:'S)?|GENERAL MILLS|POST|QUAKER(?: OATS)?|MALT-O-MEAL|KASHI|RALSTON|KEEBLER|MURRAY|SUNSHINE|AUSTIN",
    "CAMPBELL'S(?: Red and White(?: - Microwaveable Bowls)?| CHUNKY(?: Soups| Microwavable Bowls)?| Soup on the Go)?",
    "MARS$|NESTLE|HERSHEY(?:'S)?|NABISCO|KRAFT|PEPPERIDGE FARM|PILLSBURY|MOTHER'S|GIRL SCOUTS",
    "ARCHWAY(?: Home Style)?|PREGO(?: Pasta)?|PACE|SWANSON|OSCAR MAYER|HORMEL|LOUIS RICH|GEORGE WESTON BAKERIES",
    "McDONALD'S|BURGER KING|WENDY'S|KFC|POPEYES|SUBWAY|TACO BELL|DOMINO'S|PIZZA HUT|PAPA JOHN'S|LITTLE CAESARS",
    "DENNY'S|APPLEBEE'S|CRACKER BARREL|T\\.G\\.I\\.? FRIDAY'S|OLIVE GARDEN|CARRABBA'S ITALIAN GRILL|ON THE BORDER",
    "CHICK-FIL-A|ARBY'S|DIGIORNO|MORNINGSTAR FARMS|WORTHINGTON|LOMA LINDA|GARDENBURGER|SILK|Vitasoy USA|MORI-NU",
    "The COCA-COLA company|PEPSICO(?: QUAKER)?|OCEAN SPRAY|BREYERS|UDI'S|VAN'S|SUPPER BAKES MEAL KITS|SMART SOUP",
    "UNILEVER|CASCADIAN FARM|PROGRESSO|KLONDIKE|NATURE'S PATH|HEALTH VALLEY|BARBARA'S|ABBOTT|FRITOLAY|GLUTINO|HEINZ|JIMMY DEAN|MOM'S BEST",
    "CYTOSPORT|BANQUET|HUNGRY MAN|MOTTS|MISSION FOODS|CONTINENTAL MILLS|FARLEY CANDY",
  ].join("|")})(?: |$)`,
  "i",
);

/** What can remain of a segment without its company. */
const EMPTY_SEGMENT = /^(|foods|bakery|ready-to-eat)$/i;

const PRODUCT_NOUN =
  /\b(cookies?|crackers?|bars?|soup|sauce|waffles?|pancakes?|bread|rolls?|instant oatmeal|pizza|pastries|(?<!to-)drink|chips|bites|snack mix|wafers?|soymilk|grahams|pops|sticks|eclair|wafflers|crisps)$/i;

function isBrandWord(word: string): boolean {
  return /[A-Z]{3}/.test(word) && !/USDA|BBQ|DHA|VPP|NFS/.test(word);
}

/** USDA writes brand names in capitals. */
export function hasBrand(description: string): boolean {
  return description.split(" ").some(isBrandWord);
}

function convertToTitleCase(text: string): string {
  return text.replace(/\S*[A-Z]{2}\S*|\S+'S\b/g, word =>
    ACRONYMS.test(word)
      ? word
      : word.toLowerCase().replace(/(^mc|^|[-/])([a-z])/g, (_, before: string, letter: string) => {
          return (before === "mc" ? "Mc" : before) + letter.toUpperCase();
        }),
  );
}

function nameProduct(segments: string[], startsWithFood: boolean): NamedSegments {
  if (startsWithFood) {
    // As in "Yogurt, Greek, strawberry, DANNON OIKOS".
    const { name, qualifiers } = nameGenericFood(segments.filter(segment => !hasBrand(segment)));
    return { name, qualifiers: [...segments.filter(hasBrand), ...qualifiers] };
  }
  // In "SANDIES, Pecan Shortbread Cookies" the product line precedes the product.
  const nounIndex = segments.findIndex(segment => PRODUCT_NOUN.test(segment) && !segment.startsWith("with"));
  const nameIndex = Math.max(nounIndex, 0);
  return { name: segments[nameIndex] ?? "", qualifiers: segments.toSpliced(nameIndex, 1) };
}

/** Names a product without its company, which becomes the first qualifier: "Big Mac" and "McDonald's". */
export function nameBrandedFood(segments: string[]): NamedSegments {
  const company = segments.map(segment => COMPANY.exec(segment)?.[1]).findLast(Boolean) ?? "";
  const productSegments = segments
    .map(segment => segment.replace(COMPANY, ""))
    .filter(segment => !EMPTY_SEGMENT.test(segment));
  const { name, qualifiers } = nameProduct(productSegments, !hasBrand(segments[0] ?? ""));
  return { name: convertToTitleCase(name || company), qualifiers: [company, ...qualifiers].map(convertToTitleCase) };
}
