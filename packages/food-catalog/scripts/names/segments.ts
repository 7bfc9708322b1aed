/** A food's name and the remaining comma-separated segments of its USDA description. */
export interface NamedSegments {
  name: string;
  qualifiers: string[];
}

function createSegmentPattern(alternatives: string[]): RegExp {
  return new RegExp(`^(${alternatives.join("|")})$`, "i");
}

/** Uninformative segments. */
export const BOILERPLATE_SEGMENT = createSegmentPattern([
  "all (grades|classes|types|areas|styles|(commercial )?varieties)",
  "broilers?( or fryers)?|domestic(ated)?|imported",
  "mature seeds|mixed species|year round average|common|fluid|regular pack|salad or cooking|composite|total edible",
  "standard(-| snack-)type|unspecified|commercial|as purchased|sulfured|single strength|includes .*|tabletop|",
]);

/** Segments that are shown only when two foods would otherwise look the same. */
export const MINOR_SEGMENT = createSegmentPattern([
  "(USDA )?(choice|select|prime)|.* fat trim|lip[ -]o(n|ff)|from whole( bird)?|Aust\\. marble score.*",
  "(un)?enriched|(un)?bleached|(un|not )?fortified( with .*)?|with(out)? (added )?(vitamin|calcium|nutrient|ca prop).*",
  "ready-to-(eat|serve|heat)|unprepared|store-bought|single brand|regular|fresh|cultured|original seasoning|shelf stable",
  "made with (calcium sulfate|nigari|(un)?enriched).*|.*principal uses?.*|\\d+ grams protein.*",
  "(from )?retail (parts|cuts)|\\(.*\\)",
]);

/** Segments that describe a food's state or processing, and so do not move in front of its name. */
export const STATE_SEGMENT = new RegExp(
  [
    "\\d|^(with|without|no|not|in|from|made|for|and|or|all|any|low|lower|reduced|high|higher|less|contains|flavors|filled)\\b",
    "\\b(raw|dry|fresh|frozen|plain|regular|liquid|powder|instant|homemade|free|nonfat|light|lite|diet|mix|style)\\b",
    "\\b(un|pre-?)?(cook|cann|dri|sprout|boil|bak|roast|toast|fri|smok|salt|sweeten|prepar|bottl|dehydrat|enrich|heat)ed\\b",
    "^(whole|single|double|triple|large|ground|crude|flesh|fruit|bulb|pods|ripe|industrial|household|imitation)$",
    "^(chilled|brewed|peeled|microwaved|sliced|steamed|stewed|breaded|refrigerated|blanched|glazed|shelled)$",
    "seeds|ready-to|store-bought|restaurant|fast food|school lunch|commodity|Native|Navajo|Apache|Hopi|Bannock|Indians",
  ].join("|"),
  "i",
);
