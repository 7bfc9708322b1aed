import { isUncooked, MAX_DRY_WATER_PERCENT } from "../cookedState";
import { FOOD_GROUPS } from "../foodGroups";
import type { UsdaFood } from "../readUsdaFoods";
import { hasBrand } from "./nameBrandedFood";

const POWDER_GROUPS = [FOOD_GROUPS.beverages, FOOD_GROUPS.dairyAndEggs];
const NAMED_FORM = /\b(mix|powder|dried|concentrate|condensed|sprouted|cubes|bouillon|flakes|prunes|raisins)\b/i;

/** Adds the form of a food to `name` where it changes the energy severalfold: "Tea powder" is not tea. */
export function addForm(name: string, food: UsdaFood): string {
  const { description, foodGroupCode, waterPercent } = food;
  const isDry = waterPercent < MAX_DRY_WATER_PERCENT;
  if (NAMED_FORM.test(name)) return name;
  if (isDry && POWDER_GROUPS.includes(foodGroupCode) && !/^butter\b/i.test(description)) return `${name} powder`;
  if (isUncooked(food) && /dry,? mix/.test(description)) return `${name} mix`;
  if (isDry && foodGroupCode === FOOD_GROUPS.soupsAndSauces && !isUncooked(food)) return `${name} mix`;
  if (/\b(prepared|diluted)\b/.test(description)) return name;
  if (/frozen concentrate|concentrated/.test(description)) return `${name} concentrate`;
  const lowerCaseName = hasBrand(description) ? name : name.toLowerCase();
  if (/, condensed/.test(description)) return `condensed ${lowerCaseName}`;
  if (/, sprouted/.test(description)) return `sprouted ${lowerCaseName}`;
  const isDried = /[ -](dried|dehydrated)\b/.test(description) && foodGroupCode !== FOOD_GROUPS.nuts;
  return isDried && !/\bwith\b.*dried/.test(description) ? `dried ${lowerCaseName}` : name;
}
