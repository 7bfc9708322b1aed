import type { ReactNode } from "react";

import { describeItem, type FoodEntry, formatItemAmount, getShownNutrients, joinDetails } from "@/entities/food";
import { FoodIcon, FoodLabel } from "@/entities/food/ui";
import { useUnits } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { getEnergyFigure } from "@/shared/lib/units";
import { SplitRow, SwipeToDelete, Text, Touchable } from "@/shared/ui";

import { mealRowStyles, ROW_ICON_SIZE } from "./mealRowStyles";

interface EntryRowProps {
  entry: FoodEntry;
  onPress: () => void;
  /** Absent while the log is read-only. */
  onDelete?: () => void;
}

export function EntryRow({ entry, onPress, onDelete }: EntryRowProps): ReactNode {
  const units = useUnits();
  const details = joinDetails([
    formatItemAmount(entry, units.foodUnit),
    entry.userEdited && t("food.edited"),
    entry.recipe ? t("foodDay.ingredientCount", { count: entry.recipe.ingredients.length }) : entry.detail,
  ]);
  const energy = (
    <Text weight="bold" style={mealRowStyles.energy}>
      {getEnergyFigure(getShownNutrients(entry, units.energyUnit).kcal, units.energyUnit).value}
    </Text>
  );
  const row = (
    <Touchable
      aria-label={describeItem(entry, units)}
      accessibilityHint={t(onDelete ? "foodDay.editHint" : "foodDay.nutrientsHint")}
      onPress={onPress}
      style={mealRowStyles.row}
    >
      <FoodIcon food={entry} size={ROW_ICON_SIZE} />
      <SplitRow value={energy}>
        <FoodLabel item={entry} details={details} weight="semibold" />
      </SplitRow>
    </Touchable>
  );
  if (onDelete === undefined) return row;
  return <SwipeToDelete onDelete={onDelete}>{row}</SwipeToDelete>;
}
