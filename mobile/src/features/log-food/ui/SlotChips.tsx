import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MEAL_SLOTS, type MealSlot } from "@/entities/food";
import { t } from "@/shared/i18n";
import { Chip, spacing, WrapRow } from "@/shared/ui";

export function SlotChips({ slot, onChange }: { slot: MealSlot; onChange: (slot: MealSlot) => void }): ReactNode {
  return (
    <WrapRow role="radiogroup" aria-label={t("food.meal")}>
      {MEAL_SLOTS.map(mealSlot => (
        <Chip
          key={mealSlot}
          label={t(`food.slots.${mealSlot}`)}
          isSelected={mealSlot === slot}
          onPress={() => onChange(mealSlot)}
          style={styles.chip}
        />
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, paddingHorizontal: spacing.sm } });
