import { extractTerms } from "../../src/text/tokenize";
import { FOOD_GROUPS, MEAT_GROUPS } from "../foodGroups";
import type { UsdaFood } from "../readUsdaFoods";
import { addForm } from "./addForm";
import { hasBrand, nameBrandedFood } from "./nameBrandedFood";
import { nameGenericFood } from "./nameGenericFood";
import { nameMeat } from "./nameMeat";
import { applyRules, NAME_RULES, WORDING_RULES } from "./rewriteRules";
import { BOILERPLATE_SEGMENT, type NamedSegments } from "./segments";

const PROPER_ADJECTIVE =
  /\b(american|atlantic|pacific|alaska|chinese|japanese|italian|french|swiss|english|greek|mexican|new zealand)\b/g;

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function nameFood({ description, foodGroupCode }: UsdaFood): NamedSegments {
  const segments = applyRules(description, [...WORDING_RULES, ...NAME_RULES])
    .split(",")
    .map(segment => segment.trim())
    .filter(segment => !BOILERPLATE_SEGMENT.test(segment));
  if (hasBrand(segments.join(" "))) return nameBrandedFood(segments);

  const isMeat = MEAT_GROUPS.includes(foodGroupCode) || /^(beef|chicken|turkey)$/i.test(segments[0] ?? "");
  const { name, qualifiers } = isMeat ? nameMeat(segments) : nameGenericFood(segments);
  const defaultState = isMeat ? "fresh" : foodGroupCode === FOOD_GROUPS.fruits ? "raw" : null;
  return {
    name: name.toLowerCase().replace(PROPER_ADJECTIVE, words => words.split(" ").map(capitalizeText).join(" ")),
    qualifiers: qualifiers.filter(segment => segment !== defaultState),
  };
}

/**
 * Splits USDA's description into the name that people say, which `curatedName` replaces, and the qualifiers that the
 * name does not already state.
 */
export function createDisplayName(food: UsdaFood, curatedName?: string): NamedSegments {
  const { name: baseName, qualifiers } = nameFood(food);
  const name = curatedName ?? addForm(baseName, food);
  const nameTerms = extractTerms(name);
  const parentheticals = food.description.match(/\([^()]*\)/g) ?? [];
  return {
    name: capitalizeText(name),
    qualifiers: [...new Set([...qualifiers, ...parentheticals])].filter(segment =>
      extractTerms(segment).some(term => !nameTerms.includes(term)),
    ),
  };
}

export function formatDetail(qualifiers: string[]): string {
  return capitalizeText(qualifiers.join(", ").replace(/[()]/g, ""));
}
