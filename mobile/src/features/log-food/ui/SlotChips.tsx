import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { MEAL_SLOTS, type MealSlot } from "@/entities/food";
import { t } from "@/shared/i18n";
import { Chip, spacing, WrapRow } from "@/shared/ui";

/** At the default text size. A narrower window shows two rows of two. */
const MIN_SINGLE_ROW_WIDTH = 290;

export function SlotChips({ slot, onChange }: { slot: MealSlot; onChange: (slot: MealSlot) => void }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < MIN_SINGLE_ROW_WIDTH ? "40%" : "auto";
  return (
    <WrapRow role="radiogroup" aria-label={t("food.meal")}>
      {MEAL_SLOTS.map(mealSlot => (
        <Chip
          key={mealSlot}
          label={t(`food.slots.${mealSlot}`)}
          isSelected={mealSlot === slot}
          onPress={() => onChange(mealSlot)}
          style={[styles.chip, { flexBasis }]}
        />
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, paddingHorizontal: spacing.sm } });
