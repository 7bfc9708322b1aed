import type { ReactNode } from "react";
import { View } from "react-native";

import {
  countPortions,
  createDefaultItem,
  type FoodItem,
  formatItemAmount,
  joinDetails,
  sumShownNutrients,
} from "@/entities/food";
import { FoodIcon } from "@/entities/food/ui";
import { useUnits } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { type FoodUnit, formatEnergy, getEnergyFigure } from "@/shared/lib/units";
import { createStyleSheetHook, Figure, radii, spacing, SplitRow, SwipeToDelete, Text, Touchable } from "@/shared/ui";

import type { OwnFoodRow } from "../model/ownFoodRows";

interface OwnFoodListItemProps {
  row: OwnFoodRow;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
  onDelete: () => void;
}

function listRowItems(row: OwnFoodRow): FoodItem[] {
  return row.kind === "meal" ? row.meal.items : [createDefaultItem(row.food)];
}

function formatRowDetails(row: OwnFoodRow, foodUnit: FoodUnit): string {
  if (row.kind === "meal") return joinDetails([t("ownFoods.savedMeal"), row.detail]);
  const count = countPortions(row.food);
  const amount =
    count === null || count === 1
      ? formatItemAmount(createDefaultItem(row.food), foodUnit)
      : t("ownFoods.portionOf", { portionCount: count });
  return joinDetails([row.detail, amount]);
}

export function OwnFoodListItem({ row, isFirst, isLast, onPress, onDelete }: OwnFoodListItemProps): ReactNode {
  const styles = useStyleSheet();
  const { foodUnit, energyUnit } = useUnits();
  const items = listRowItems(row);
  const { kcal } = sumShownNutrients(items, energyUnit);
  const details = formatRowDetails(row, foodUnit);
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast ? styles.lastRow : styles.dividedRow]}>
      {/* The key resets the swipe offset when the list recycles this row. */}
      <SwipeToDelete key={row.key} onDelete={onDelete}>
        <Touchable
          aria-label={joinDetails([row.name, details, formatEnergy(kcal, energyUnit)], ", ")}
          onPress={() => onPress()}
          style={styles.content}
        >
          {items[0] && <FoodIcon food={items[0]} />}
          <SplitRow value={<Figure variant="body" {...getEnergyFigure(kcal, energyUnit)} />}>
            <View style={styles.texts}>
              <Text weight="semibold">{row.name}</Text>
              <Text variant="caption" color="secondaryText" numberOfLines={2}>
                {details}
              </Text>
            </View>
          </SplitRow>
        </Touchable>
      </SwipeToDelete>
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  row: { overflow: "hidden" },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  dividedRow: { borderBottomWidth: 1, borderBottomColor: colors.raised },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
}));
