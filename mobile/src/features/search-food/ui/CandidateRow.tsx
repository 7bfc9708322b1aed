import type { ReactNode } from "react";

import {
  describeItem,
  type FoodItem,
  formatItemAmount,
  getKnownGrams,
  getShownNutrients,
  joinDetails,
} from "@/entities/food";
import { FoodLabel } from "@/entities/food/ui";
import { useUnits } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { formatSignedNumber } from "@/shared/lib/numbers";
import { type EnergyUnit, getDisplayedEnergy } from "@/shared/lib/units";
import { AddButton } from "@/shared/ui";

import type { FoodCandidate } from "../model/createCandidate";
import { ResultRow } from "./ResultRow";

interface CandidateRowProps extends FoodCandidate {
  /** The item to replace. The row then shows the difference in energy, and has no add button. */
  swappedItem?: FoodItem;
  /** Adds or swaps in `item` as shown. */
  onSelect: () => void;
  onChooseAmount: () => void;
}

function formatEnergyDifference(item: FoodItem, swappedItem: FoodItem, unit: EnergyUnit): string {
  const kcal = getShownNutrients(item, unit).kcal - getShownNutrients(swappedItem, unit).kcal;
  const difference = getDisplayedEnergy(kcal, unit);
  return difference === 0 ? t("foodSearch.swap.sameCalories") : formatSignedNumber(difference);
}

export function CandidateRow({ item, useCount, swappedItem, onSelect, onChooseAmount }: CandidateRowProps): ReactNode {
  const units = useUnits();
  const editedMark = item.userEdited && t("food.edited");
  const food = joinDetails([describeItem(item, units), editedMark], ", ");
  const keepsAmount = swappedItem !== undefined && !item.isWeightUnknown && item.grams === getKnownGrams(swappedItem);
  const rowProps = {
    items: [item],
    name: <FoodLabel item={item} />,
    amount: keepsAmount ? "" : formatItemAmount(item, units.foodUnit),
    details: joinDetails([editedMark, item.detail, useCount > 0 && t("foodSearch.useCount", { count: useCount })]),
  };

  if (swappedItem) {
    const difference = formatEnergyDifference(item, swappedItem, units.energyUnit);
    const label = joinDetails([t("foodSearch.swap.swapTo", { food }), difference], ", ");
    return <ResultRow {...rowProps} difference={difference} accessibilityLabel={label} onPress={onSelect} />;
  }
  return (
    <ResultRow
      {...rowProps}
      accessibilityLabel={food}
      accessibilityHint={t("foodSearch.chooseAmountHint")}
      onPress={onChooseAmount}
      trailing={<AddButton label={t("foodSearch.addFood", { food })} onPress={onSelect} />}
    />
  );
}
