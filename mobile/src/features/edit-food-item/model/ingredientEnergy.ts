import { calculateNutrients, type Ingredient } from "@/entities/food";
import { t } from "@/shared/i18n";
import { formatSignedNumber, roundTo, sumBy } from "@/shared/lib/numbers";
import { convertToKcal, type EnergyUnit, getDisplayedEnergy } from "@/shared/lib/units";

/** Rounds each ingredient's energy by the largest remainder method, so that the rows add up to the rounded total. */
export function apportionEnergy(ingredients: readonly Ingredient[], energyUnit: EnergyUnit): number[] {
  const rows = ingredients.map(ingredient => {
    const { kcal } = calculateNutrients(ingredient);
    const energy = getDisplayedEnergy(kcal, energyUnit);
    return { kcal, energy, remainder: kcal - convertToKcal(energy, energyUnit) };
  });
  const totalEnergy = getDisplayedEnergy(
    roundTo(
      sumBy(rows, row => row.kcal),
      4,
    ),
    energyUnit,
  );
  const difference = totalEnergy - sumBy(rows, row => row.energy);
  const step = Math.sign(difference);
  const adjustedRows = [...rows]
    .sort((first, second) => step * (second.remainder - first.remainder))
    .slice(0, Math.abs(difference));
  return rows.map(row => (adjustedRows.includes(row) ? row.energy + step : row.energy));
}

/** Returns "was white rice, −10", or undefined for an ingredient that was not swapped in. */
export function formatSwapNote(ingredient: Ingredient, energyUnit: EnergyUnit): string | undefined {
  const { replaced } = ingredient;
  if (replaced === undefined) return undefined;
  const difference =
    getDisplayedEnergy(calculateNutrients(ingredient).kcal, energyUnit) - getDisplayedEnergy(replaced.kcal, energyUnit);
  const note = t("foodEditor.replaced", { name: replaced.name.toLowerCase() });
  return difference === 0 ? note : `${note}, ${formatSignedNumber(difference)}`;
}
