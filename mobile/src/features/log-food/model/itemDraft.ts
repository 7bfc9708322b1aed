import {
  calculateNutrient,
  findMillilitre,
  type FoodItem,
  isMeasuringUnit,
  mapNutrients,
  NUTRIENT_KEYS,
  type NutrientKey,
  OUNCE,
  overwriteNutrient,
  type Portion,
} from "@/entities/food";
import { formatDecimalInput, parseDecimalInput } from "@/shared/lib/numbers";

import { getAmountError, getNutrientError } from "./inputErrors";

/** An item that is being edited, with the text of its fields. */
export interface ItemDraft {
  /** Reflects the last valid text of each field. */
  item: FoodItem;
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
  return serving === null ? formatDecimalInput(grams) : formatDecimalInput(grams / serving.grams, 2);
}

export function createItemDraft(item: FoodItem): ItemDraft {
  const { grams, portions } = item;
  const millilitre = findMillilitre(item);
  const serving = item.serving ?? millilitre;
  const units = [...(millilitre ? [millilitre] : [null, OUNCE]), ...portions, serving];
  return {
    item: { ...item, serving },
    units: [...new Map(units.map(unit => [unit?.label, unit])).values()],
    quantityText: grams === null ? "" : formatQuantity(grams, serving),
    typedNutrients: {},
    fixedKeys: [],
  };
}

function setAmount(draft: ItemDraft, grams: number, serving: Portion | null): ItemDraft {
  const item = { ...draft.item, grams, serving };
  const errors = getDraftErrors(draft);
  const fixedKeys = NUTRIENT_KEYS.filter(key => errors[key] !== null || draft.fixedKeys.includes(key));
  let nextDraft: ItemDraft = {
    ...draft,
    item,
    quantityText: formatQuantity(grams, serving),
    typedNutrients: {},
    fixedKeys,
  };
  for (const key of fixedKeys) nextDraft = setNutrientText(nextDraft, key, getNutrientText(draft, key));
  return nextDraft;
}

export function setQuantityText(draft: ItemDraft, quantityText: string): ItemDraft {
  const { serving } = draft.item;
  const quantity = parseDecimalInput(quantityText);
  if (quantity === null || getAmountError(quantityText, serving?.grams) !== null) return { ...draft, quantityText };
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

export function setNutrientText(draft: ItemDraft, key: NutrientKey, text: string): ItemDraft {
  const total = parseDecimalInput(text);
  const isValid = total !== null && getNutrientError(key, text, draft.item.grams) === null;
  const item = isValid ? overwriteNutrient(draft.item, key, total) : draft.item;
  return { ...draft, item, typedNutrients: { ...draft.typedNutrients, [key]: text } };
}

export function getNutrientText({ item, typedNutrients }: ItemDraft, key: NutrientKey): string {
  return typedNutrients[key] ?? formatDecimalInput(calculateNutrient(item, key), key === "kcal" ? 0 : 1);
}

export function getDraftErrors({
  item,
  quantityText,
  typedNutrients,
}: ItemDraft): Record<NutrientKey | "amount", string | null> {
  return {
    amount: item.grams === null ? null : getAmountError(quantityText, item.serving?.grams),
    ...mapNutrients(key => {
      const text = typedNutrients[key];
      return text === undefined ? null : getNutrientError(key, text, item.grams);
    }),
  };
}

export function isDraftValid(draft: ItemDraft): boolean {
  return Object.values(getDraftErrors(draft)).every(error => error === null);
}
