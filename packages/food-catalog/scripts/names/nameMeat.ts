import type { NamedSegments } from "./segments";

const ANIMAL = /^(beef|pork|lamb|veal|chicken|turkey|duck|goose|bison|venison|elk|emu|ostrich|pheasant|quail)$/i;

/** Patterns of the segment that names a cut, most specific first. */
const CUT_PATTERNS = [
  /^(ham|bacon|corned beef|salt pork|cornish game hens|capons)\b/i,
  /skirt/,
  /\w (steaks?|chops?|roast|ribs|strips|filet|fillet)\b|\wribs$/i,
  /^(liver|hearts?|kidneys?|brains?|tongue|lungs|pancreas|spleen|tripe|thymus|sweetbread|gizzard|giblets|feet)\b/i,
  /^(ears|tail|jowl|stomach|testes|chitterlings|ground|skin|breast|thigh|drumstick|wing|neck|back|osso buco)\b/i,
  /^(\w+ )?fat( only)?$|backfat|belly|tenderloin|sirloin|brisket|shank$|rib ?eye|\w (round|loin)|striploin|rack/i,
  /\b(loin|leg|shoulder|rib|chuck|round|flank|plate|rump|blade|knuckle|shin|flap|strip|dark meat|light meat|nuggets)\b/i,
];

/** Names a cut as it is sold: ["Beef", "round", "top round", "steak", "broiled"] gives "Beef top round steak". */
export function nameMeat(segments: string[]): NamedSegments {
  const [animal = "", ...qualifiers] = segments.map(segment =>
    segment.replace(/ from whole$/, "").replace(/^chuck for stew$/, "stewing chuck"),
  );
  const cut = CUT_PATTERNS.map(pattern => qualifiers.find(segment => pattern.test(segment))).find(Boolean);
  if (!cut || !ANIMAL.test(animal)) return { name: animal, qualifiers };

  const form = qualifiers.find(segment => /^(steak|roast|chops?|cutlet|patty)$/.test(segment));
  const otherQualifiers = qualifiers.filter(segment => segment !== cut && segment !== form);
  const [standaloneName] = CUT_PATTERNS[0]?.exec(cut) ?? [];
  if (standaloneName) {
    const remainder = cut.slice(standaloneName.length).trim().replace("and water product", "with added water");
    return { name: standaloneName, qualifiers: [remainder, ...qualifiers.filter(segment => segment !== cut)] };
  }

  const shortCut = cut.replace(/(\/| or | - ).*| only$/, "");
  const baseName = cut.startsWith("ground") ? `Ground ${animal}` : `${animal} ${shortCut}`;
  return { name: form && !baseName.includes(form) ? `${baseName} ${form}` : baseName, qualifiers: otherQualifiers };
}
