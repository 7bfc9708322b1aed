import type { ReactNode } from "react";

import { type FoodEntry, getShownNutrients } from "@/entities/food";
import { describeItem, FoodLabel, formatItemAmount, joinDetails } from "@/features/log-food";
import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import { SwipeToDelete, Text, Touchable } from "@/shared/ui";

import { mealRowStyles } from "./mealRowStyles";

interface EntryRowProps {
  entry: FoodEntry;
  onPress: () => void;
  /** Absent while the log is read-only. */
  onDelete?: () => void;
}

export function EntryRow({ entry, onPress, onDelete }: EntryRowProps): ReactNode {
  const details = joinDetails([formatItemAmount(entry), entry.detail, entry.userEdited && t("food.edited")]);
  const row = (
    <Touchable
      aria-label={describeItem(entry)}
      accessibilityHint={t("food.day.editHint")}
      onPress={onPress}
      style={mealRowStyles.row}
    >
      <FoodLabel item={entry} details={details} />
      <Text weight="bold" style={mealRowStyles.kcal}>
        {formatNumber(getShownNutrients(entry).kcal)}
      </Text>
    </Touchable>
  );
  if (onDelete === undefined) return row;
  return <SwipeToDelete onDelete={onDelete}>{row}</SwipeToDelete>;
}
