import { NUTRIENT_KEYS, type NutrientKey } from "@steadyplate/contracts/nutrients";

import {
  applyFoodCorrection,
  calculateNutrients,
  countServings,
  findMillilitre,
  findServing,
  type Food,
  type FoodItem,
  getCatalogFoodId,
  getKnownGrams,
  GRAM,
  type Ingredient,
  isMeasuringUnit,
  OUNCE,
  overwriteNutrient,
  type Portion,
  resizeItem,
  setItemIngredients,
} from "@/entities/food";
import { formatDecimalInput, parseDecimalInput } from "@/shared/lib/numbers";
import type { FoodUnit, Units } from "@/shared/lib/units";

import { getAmountError, getNutrientError, getServingCountError } from "./inputErrors";
import { formatNutrientInput, mapNutrientFields, parseNutrientInput } from "./nutrientFields";

/** An item that is being edited, with the text of its fields. */
export interface ItemDraft {
  /** Reflects the last valid text of each field. */
  item: FoodItem;
  preferredUnits: Units;
  /** The selectable units. Null is grams. */
  units: (Portion | null)[];
  /** A quantity of `item.serving`, or of grams when that is null. */
  quantityText: string;
  /** The nutrients typed since the amount last changed. */
  typedNutrients: Partial<Record<NutrientKey, string>>;
  /** Nutrients whose typed total was refused. They keep that total, unscaled, while the user corrects the amount. */
  fixedKeys: NutrientKey[];
}

function formatQuantity(grams: number, serving: Portion | null): string {
  return serving === null ? formatDecimalInput(grams) : formatDecimalInput(countServings(grams, serving), 2);
}

/** Returns the units that the item always has, the default one first. */
function listBaseUnits(item: FoodItem, foodUnit: FoodUnit): (Portion | null)[] {
  if (item.isWeightUnknown) return item.portions;
  const millilitre = findMillilitre(item);
  if (millilitre) return [millilitre];
  return foodUnit === "oz" ? [OUNCE, GRAM] : [null, OUNCE];
}

export function createItemDraft(item: FoodItem, preferredUnits: Units): ItemDraft {
  const baseUnits = listBaseUnits(item, preferredUnits.foodUnit);
  const serving = item.serving ?? baseUnits[0] ?? null;
  const units = [serving, ...baseUnits, ...item.portions];
  const labels = units.map(unit => (unit ?? GRAM).label);
  return {
    item: { ...item, serving },
    preferredUnits,
    units: units.filter((unit, index) => labels.indexOf((unit ?? GRAM).label) === index),
    quantityText: item.grams === null ? "" : formatQuantity(item.grams, serving),
    typedNutrients: {},
    fixedKeys: [],
  };
}

function setAmount(draft: ItemDraft, grams: number, serving: Portion | null): ItemDraft {
  const errors = getDraftErrors(draft);
  const fixedKeys = NUTRIENT_KEYS.filter(key => errors[key] !== null || draft.fixedKeys.includes(key));
  // A catalog food's values are known, so it stops being a guess when the user sets its weight.
  const isChecked = grams !== draft.item.grams && getCatalogFoodId(draft.item) !== undefined;
  let nextDraft: ItemDraft = {
    ...draft,
    item: { ...resizeItem(draft.item, { grams, serving }), roughGuess: draft.item.roughGuess && !isChecked },
    quantityText: formatQuantity(grams, serving),
    typedNutrients: {},
    fixedKeys,
  };
  for (const key of fixedKeys) nextDraft = setNutrientText(nextDraft, key, getNutrientText(draft, key));
  return nextDraft;
}

function getQuantityError({ item, preferredUnits }: ItemDraft, quantityText: string): string | null {
  const unitGrams = item.serving?.grams ?? 1;
  if (item.grams === null) return null;
  return item.isWeightUnknown
    ? getServingCountError(quantityText, unitGrams)
    : getAmountError(quantityText, unitGrams, preferredUnits.foodUnit);
}

export function setQuantityText(draft: ItemDraft, quantityText: string): ItemDraft {
  const { serving } = draft.item;
  const quantity = parseDecimalInput(quantityText);
  if (quantity === null || getQuantityError(draft, quantityText) !== null) return { ...draft, quantityText };
  return { ...setAmount(draft, quantity * (serving?.grams ?? 1), serving), quantityText };
}

/** A measuring unit converts the current amount. A counted serving starts at one. */
export function selectUnit(draft: ItemDraft, unit: Portion | null): ItemDraft {
  const { grams, serving } = draft.item;
  if (grams === null || unit?.label === serving?.label) return draft;
  return setAmount(draft, unit === null || isMeasuringUnit(unit) ? grams : unit.grams, unit);
}

export function multiplyAmount(draft: ItemDraft, factor: number): ItemDraft {
  const { grams, serving } = draft.item;
  return grams === null ? draft : setAmount({ ...draft, fixedKeys: [] }, grams * factor, serving);
}

/** A total weight over the limit becomes the error of the amount field. */
export function setIngredients(draft: ItemDraft, ingredients: Ingredient[]): ItemDraft {
  return createItemDraft(setItemIngredients(draft.item, ingredients), draft.preferredUnits);
}

/** An amount that equals the food's serving follows a corrected serving size, in whichever unit it is shown. */
export function correctFood({ item, preferredUnits }: ItemDraft, food: Food): ItemDraft {
  const previousServing = findServing(item);
  const serving = previousServing?.grams === item.grams ? previousServing : item.serving;
  return createItemDraft(applyFoodCorrection({ ...item, serving }, food), preferredUnits);
}

export function setNutrientText(draft: ItemDraft, key: NutrientKey, text: string): ItemDraft {
  const { item, preferredUnits, typedNutrients } = draft;
  const isValid = getNutrientError(key, text, getKnownGrams(item), preferredUnits) === null;
  return {
    ...draft,
    item: isValid ? overwriteNutrient(item, key, parseNutrientInput(key, text, preferredUnits.energyUnit)) : item,
    typedNutrients: { ...typedNutrients, [key]: text },
  };
}

export function getNutrientText({ item, preferredUnits, typedNutrients }: ItemDraft, key: NutrientKey): string {
  const total = calculateNutrients(item)[key];
  const maxFractionDigits = key === "kcal" || key === "sodiumMg" ? 0 : 1;
  return typedNutrients[key] ?? formatNutrientInput(key, total, preferredUnits.energyUnit, maxFractionDigits);
}

export function getDraftErrors(draft: ItemDraft): Record<NutrientKey | "amount", string | null> {
  return {
    amount: getQuantityError(draft, draft.quantityText),
    ...mapNutrientFields(key => {
      const text = draft.typedNutrients[key];
      return text === undefined ? null : getNutrientError(key, text, getKnownGrams(draft.item), draft.preferredUnits);
    }),
  };
}

export function isDraftValid(draft: ItemDraft): boolean {
  return Object.values(getDraftErrors(draft)).every(error => error === null);
}
