import { isDryForm } from "../../amounts/findTypicalPortions";
import { GRAMS_BY_MASS_UNIT, ML_BY_VOLUME_UNIT } from "../../amounts/units";
import { createNounList } from "../../text/wordList";
import { findName, isCatalogFood, isDrink } from "../names";
import type { ParseContext, Phrase } from "../types";

/** Prepared foods, the largest mass that is more likely of their dry form, and the name of that form. */
const DRY_FORMS = (
  [
    ["oatmeal, porridge", 69, "oats"],
    ["pasta", 60, "dry pasta"],
    ["protein shake, meal replacement shake", 100, "protein powder"],
    ["hot chocolate, chocolate drink, mocha, cappuccino, latte", 40, "hot chocolate mix"],
  ] as const
).map(([nouns, maxGrams, catalogName]) => ({ nouns: createNounList(nouns), maxGrams, catalogName }));

const HOT_CEREALS = createNounList("oatmeal, oats, grits, cream of wheat");
const MAX_DRY_CEREAL_ML = 80;

/** Selects the dry form of a food whose stated mass is too small for a prepared portion: "25 g hot chocolate". */
export function selectDryForm(phrase: Phrase, context: ParseContext): Phrase {
  const { head, amount } = phrase;
  const gramsPerUnit = (amount?.unit && GRAMS_BY_MASS_UNIT[amount.unit]) ?? Infinity;
  if (!head?.category || amount === null || /\b(cooked|boiled|prepared|dry|dried|raw|uncooked)\b/.test(phrase.text))
    return phrase;
  const volumeMl = ((amount.unit && ML_BY_VOLUME_UNIT[amount.unit]) ?? Infinity) * amount.quantity;
  if (HOT_CEREALS.has(head.text) && volumeMl <= MAX_DRY_CEREAL_ML && isCatalogFood(head.food) && !isDryForm(head.food))
    return { ...phrase, modifiers: [{ type: "descriptor", text: "dry" }, ...phrase.modifiers] };
  const form = DRY_FORMS.find(
    ({ nouns, maxGrams }) => gramsPerUnit * amount.quantity <= maxGrams && nouns.has(head.food.name),
  );
  // Ounces of a drink are fluid ounces.
  if (isDrink(head) && amount.unit !== "g") return phrase;
  const dryName = form && findName(context, form.catalogName);
  return dryName ? { ...phrase, head: dryName } : phrase;
}
