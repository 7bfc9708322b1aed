import { type ReactNode, useMemo } from "react";
import { View } from "react-native";

import {
  findLeftovers,
  findPreviousMeal,
  type FoodEntry,
  formatItemAmount,
  joinDetails,
  type MealTarget,
  sumShownNutrients,
} from "@/entities/food";
import { FoodIcon } from "@/entities/food/ui";
import { useUnits } from "@/entities/profile";
import { useSuggestionQuery } from "@/features/log-food";
import { formatDayLabel, t } from "@/shared/i18n";
import { addDays, type CalendarDate } from "@/shared/lib/calendarDate";
import { formatEnergy } from "@/shared/lib/units";
import { Icon, RowGroup, Text, Touchable } from "@/shared/ui";

import { mealRowStyles, ROW_ICON_SIZE } from "./mealRowStyles";

interface SuggestionRowProps {
  icon: ReactNode;
  title: string;
  details?: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

function SuggestionRow({ icon, title, details, accessibilityLabel = title, onPress }: SuggestionRowProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} accessibilityHint={details} onPress={onPress} style={mealRowStyles.row}>
      <View style={mealRowStyles.icon}>{icon}</View>
      <View style={mealRowStyles.label}>
        <Text color="secondaryText">{title}</Text>
        {details !== undefined && (
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {details}
          </Text>
        )}
      </View>
      {details !== undefined && <Icon name="add" color="accentText" />}
    </Touchable>
  );
}

function formatRepeatTitle({ date, slot }: MealTarget, currentDate: CalendarDate): string {
  const slotName = t(`food.slotsInSentence.${slot}`);
  if (date === currentDate) return t("foodDay.repeatToday", { slot: slotName });
  if (date === addDays(currentDate, -1)) return t("foodDay.repeatYesterday", { slot: slotName });
  return t("foodDay.repeatFromDay", { slot: slotName, day: formatDayLabel(date, currentDate) });
}

interface EmptyMealRowsProps extends MealTarget {
  onRelog: (entries: FoodEntry[]) => void;
  onSearch: () => void;
}

/** Offers a recipe's leftovers and the slot's previous meal, or else to search for the first food. */
export function EmptyMealRows({ date, slot, onRelog, onSearch }: EmptyMealRowsProps): ReactNode {
  const { energyUnit, foodUnit } = useUnits();
  const query = useSuggestionQuery({ date, slot });
  const leftovers = useMemo(() => findLeftovers(query), [query]);
  const previousMeal = useMemo(() => findPreviousMeal(query), [query]);
  // A previous meal of only the leftovers' recipe would duplicate their row.
  const previousEntry = previousMeal.find(entry => entry.foodKey !== leftovers?.foodKey);
  const slotName = t(`food.slotsInSentence.${slot}`);
  const formatEnergyTotal = (entries: FoodEntry[]): string =>
    formatEnergy(sumShownNutrients(entries, energyUnit).kcal, energyUnit);

  return (
    <RowGroup>
      {leftovers && (
        <SuggestionRow
          icon={<FoodIcon food={leftovers} size={ROW_ICON_SIZE} />}
          title={leftovers.name}
          details={joinDetails([
            t("foodDay.leftovers"),
            formatItemAmount(leftovers, foodUnit),
            formatEnergyTotal([leftovers]),
          ])}
          accessibilityLabel={t("foodDay.addLeftovers", { name: leftovers.name, slot: slotName })}
          onPress={() => onRelog([leftovers])}
        />
      )}
      {previousEntry && (
        <SuggestionRow
          icon={<Icon name="repeat" color="secondaryText" />}
          title={formatRepeatTitle(previousEntry, query.currentDate)}
          details={joinDetails([formatEnergyTotal(previousMeal), previousMeal.map(entry => entry.name).join(", ")])}
          onPress={() => onRelog(previousMeal)}
        />
      )}
      {!leftovers && !previousEntry && (
        <SuggestionRow
          icon={<Icon name="search" color="secondaryText" />}
          title={t("foodDay.addFood")}
          accessibilityLabel={t("foodDay.addFirstFood", { slot: slotName })}
          onPress={onSearch}
        />
      )}
    </RowGroup>
  );
}
