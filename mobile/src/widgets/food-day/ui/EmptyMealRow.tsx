import { type ReactNode, useMemo } from "react";
import { View } from "react-native";

import {
  copyLoggedItem,
  createFoodEntryStore,
  findPreviousMeal,
  type MealTarget,
  sumShownNutrients,
} from "@/entities/food";
import { formatKcal, joinDetails, useFoodLog } from "@/features/log-food";
import { useAccountStore } from "@/shared/account";
import { formatDayLabel, t } from "@/shared/i18n";
import { addDays } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";
import { Icon, Text, Touchable } from "@/shared/ui";

import { mealRowStyles } from "./mealRowStyles";

/** Offers to repeat the slot from the last day that had it, or else to add its first food. */
export function EmptyMealRow({ date, slot, onAdd }: MealTarget & { onAdd: () => void }): ReactNode {
  const currentDate = useCurrentDate();
  const log = useAccountStore(createFoodEntryStore, state => state);
  const { logItemsWithUndo } = useFoodLog();
  const previousMeal = useMemo(() => findPreviousMeal(log, { date, slot }), [log, date, slot]);
  const previousDate = previousMeal[0]?.date;
  const slotName = t(`food.slotsInSentence.${slot}`);

  if (previousDate === undefined) {
    return (
      <Touchable aria-label={t("food.day.addFirstFood", { slot: slotName })} onPress={onAdd} style={mealRowStyles.row}>
        <Icon name="search" color="secondaryText" />
        <Text color="secondaryText" style={mealRowStyles.label}>
          {t("food.day.addFood")}
        </Text>
      </Touchable>
    );
  }

  const title =
    previousDate === addDays(currentDate, -1)
      ? t("food.day.repeatYesterday", { slot: slotName })
      : t("food.day.repeatFromDay", { slot: slotName, day: formatDayLabel(previousDate, currentDate) });
  const details = joinDetails([
    formatKcal(sumShownNutrients(previousMeal).kcal),
    previousMeal.map(entry => entry.name).join(", "),
  ]);
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={details}
      onPress={() => logItemsWithUndo(previousMeal.map(copyLoggedItem), { date, slot })}
      style={mealRowStyles.row}
    >
      <Icon name="repeat" color="accentText" />
      <View style={mealRowStyles.label}>
        <Text weight="medium" color="accentText">
          {title}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {details}
        </Text>
      </View>
    </Touchable>
  );
}
