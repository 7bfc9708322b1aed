import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { DailyIntake } from "@/entities/expenditure";
import { useFoodEntries } from "@/entities/food";
import { FoodIcon } from "@/entities/food/ui";
import { useUnits } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { RowGroup, SectionLabel, spacing, Text } from "@/shared/ui";

import { listTopFoods, type RankedNutrientKey, type TopFood } from "../model/topFoods";

/** The food's latest entry supplies its name and icon. */
function TopFoodRow({ foodKey, lastDate, useCount, share }: TopFood): ReactNode {
  const entry = useFoodEntries(lastDate).findLast(candidate => candidate.foodKey === foodKey);
  if (entry === undefined) return null;
  const frequency = t("insights.topFoods.useCount", { count: useCount });
  const percentage = t("common.percentage", { percentage: Math.round(share * 100) });
  return (
    <View accessible aria-label={`${entry.name}, ${frequency}, ${percentage}`} style={styles.row}>
      <FoodIcon food={entry} />
      <View style={styles.texts}>
        <Text weight="semibold">{entry.name}</Text>
        <Text variant="caption" color="secondaryText">
          {frequency}
        </Text>
      </View>
      <Text weight="bold">{percentage}</Text>
    </View>
  );
}

interface TopFoodListProps {
  days: readonly DailyIntake[];
  nutrientKey: RankedNutrientKey;
}

export function TopFoodList({ days, nutrientKey }: TopFoodListProps): ReactNode {
  const { energyUnit } = useUnits();
  const foods = listTopFoods(days, nutrientKey);
  if (foods.length === 0) return null;
  return (
    <>
      <SectionLabel label={t(`insights.topFoods.${nutrientKey === "kcal" ? energyUnit : nutrientKey}`)} />
      <RowGroup>
        {foods.map(food => (
          <TopFoodRow key={food.foodKey} {...food} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
