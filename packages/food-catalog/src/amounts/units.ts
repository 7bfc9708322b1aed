/** Maps each unit to its other spellings. Plurals in "s" and "es" are implied. */
const UNIT_ALIASES = {
  mg: ["milligram"],
  g: ["gr", "gm", "grm", "gram", "gramme"],
  kg: ["kilo", "kilogram"],
  oz: ["ounce"],
  lb: ["pound"],
  ml: ["milliliter", "millilitre"],
  cl: [],
  dl: [],
  l: ["liter", "litre"],
  "fl oz": ["floz", "fluid ounce", "fluid oz", "fl ounce"],
  tsp: ["teaspoon", "teaspoonful", "tea spoon", "tspn"],
  tbsp: ["tbs", "tbl", "tblsp", "tbls", "tb", "tablespoon", "tablespoonful", "table spoon", "tbspn"],
  cup: ["cupful", "cp"],
  pint: ["pt"],
  quart: ["qt"],
  gallon: ["gal"],
  shot: ["jigger"],
  glass: ["tumbler", "flute"],
  mug: [],
  ladle: [],
  "serving spoon": [],
  ramekin: ["dipping cup"],
  spoonful: ["spoon", "spoonfull", "spoon full", "capful", "squirt", "squeeze", "smear", "scrape", "schmear", "pump"],
  dollop: ["blob"],
  splash: ["sip", "glug", "swig", "gulp", "drop"],
  drizzle: [],
  sprinkle: ["sprinkling"],
  pinch: ["dash", "sprig"],
  pat: ["dab"],
  knob: [],
  bowl: ["bowlful"],
  plate: ["plateful", "basket"],
  handful: ["fistful", "handfull", "hand full", "palmful"],
  scoop: [],
  can: ["tin"],
  bottle: ["btl"],
  container: ["pot", "tub", "carton", "jar", "box", "punnet"],
  bag: ["packet", "pack", "package", "pouch", "sachet", "envelope", "pk", "pkt", "pkg"],
  "sharing bag": ["share bag", "family bag", "party bag"],
  serving: ["portion", "helping", "serv", "svg", "srvg", "order", "stack", "drink"],
  bucket: [],
  bunch: [],
  side: [],
  bite: ["mouthful", "forkful"],
  piece: ["pc", "ct", "count", "ear", "stalk", "spear", "floret", "clove", "leaf", "leaves", "sheet"],
  link: [],
  patty: ["pattie"],
  half: ["halves"],
  slice: ["rasher", "strip", "wedge", "triangle", "sliver", "segment"],
  fillet: ["filet"],
  square: ["cube"],
  chunk: ["hunk"],
  stick: [],
  bar: [],
  tube: ["sleeve"],
  rack: [],
  row: [],
  ring: [],
  loaf: ["loaves"],
  pitcher: ["jug", "carafe", "growler"],
  footlong: [],
  head: [],
  block: [],
  whole: ["entire", "wheel"],
} as const;

export type Unit = keyof typeof UNIT_ALIASES;
export type PortionSize = "mini" | "small" | "medium" | "large" | "jumbo";

export interface FoodAmount {
  quantity: number;
  /** Null for a count of whole items, as in "2 eggs". */
  unit: Unit | null;
  size?: PortionSize;
  /** True for a vague quantity, as in "a few" or "2-3". */
  isApproximate?: boolean;
}

export type UnitTable = Partial<Record<Unit, number>>;

export const OUNCE_GRAMS = 28.3495;
export const GRAMS_BY_MASS_UNIT: UnitTable = { mg: 0.001, g: 1, kg: 1000, oz: OUNCE_GRAMS, lb: 453.592 };

export const CUP_ML = 236.6;

/** Standard measures; the non-metric ones are US customary. */
export const ML_BY_VOLUME_UNIT: UnitTable = {
  ml: 1,
  cl: 10,
  dl: 100,
  l: 1000,
  "fl oz": CUP_ML / 8,
  tsp: CUP_ML / 48,
  tbsp: CUP_ML / 16,
  cup: CUP_ML,
  pint: CUP_ML * 2,
  quart: CUP_ML * 4,
  gallon: CUP_ML * 16,
  shot: 44,
};

const MEASURED_VOLUME_UNITS: Unit[] = ["ml", "cl", "dl", "l", "fl oz"];

const UNITS_BY_SPELLING = new Map(
  (Object.keys(UNIT_ALIASES) as Unit[]).flatMap(unit =>
    [unit, ...UNIT_ALIASES[unit]]
      .flatMap(spelling => [spelling, /(ss|sh|ch|x)$/.test(spelling) ? `${spelling}es` : `${spelling}s`])
      // The singular is a quantity: "half a cup".
      .filter(spelling => spelling !== "half")
      .map((spelling): [string, Unit] => [spelling, unit]),
  ),
);

/** Abbreviations and words that are a unit only after a quantity: "2 finger Kit Kat" and "a dish of", but not "fish fingers". */
const COUNTED_UNIT_PATTERNS: [Unit, RegExp][] = [
  ["piece", /^((finger|kernel|pce)s?|bones)$/],
  ["tbsp", /^(tb[a-z]+|tab[a-z]*sp[a-z]*)$/],
  ["tsp", /^(tps|teas?p[ons]*)$/],
  ["oz", /^0z$/],
  ["scoop", /^scps?$/],
  ["bag", /^(pck[gt]?|pkge)s?$/],
  ["container", /^(cont|ctn)s?$/],
  ["slice", /^(slc?s?|rounds|coins|sections?)$/],
  ["bite", /^(taste|lick)s?$/],
  ["bowl", /^dish(es)?$/],
  ["plate", /^platters?$/],
  ["serving", /^trays?$/],
];

export function findUnit(spelling: string): Unit | null {
  return UNITS_BY_SPELLING.get(spelling.toLowerCase()) ?? null;
}

/** Like `findUnit`, for the word directly after a quantity. */
export function findCountedUnit(spelling: string): Unit | null {
  return findUnit(spelling) ?? COUNTED_UNIT_PATTERNS.find(([, pattern]) => pattern.test(spelling))?.[0] ?? null;
}

export function isUnitPrefix(text: string): boolean {
  const prefix = text.toLowerCase();
  return [...UNITS_BY_SPELLING.keys()].some(spelling => spelling.startsWith(prefix));
}

/** True for an amount that is read from a scale or a package, as opposed to a household measure or a count. */
export function isMeasuredAmount({ unit }: FoodAmount): boolean {
  return unit !== null && (unit in GRAMS_BY_MASS_UNIT || MEASURED_VOLUME_UNITS.includes(unit));
}

/** True for a mass or a standard volume, such as a cup. */
export function isStandardAmount({ unit }: FoodAmount): boolean {
  return unit !== null && (unit in GRAMS_BY_MASS_UNIT || unit in ML_BY_VOLUME_UNIT);
}
