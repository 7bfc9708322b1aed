import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import {
  copyLoggedItem,
  createFoodEntryStore,
  createOwnFoodStore,
  type Food,
  listRelogSuggestions,
  type MealTarget,
  type RecentFood,
  useCurrentMealSlot,
} from "@/entities/food";
import { useAccountStore } from "@/shared/account";
import { t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";
import { Chip, SectionLabel, spacing, Text, Touchable, WrapRow } from "@/shared/ui";

import { formatItemAmount, joinDetails } from "../../model/formatFood";
import { useFoodLog } from "../../model/useFoodLog";
import { SlotChips } from "../SlotChips";

const CHIP_COUNT = 6;

/** Adds the detail where two suggestions share a name, as raw and cooked rice do. */
function formatChipLabel({ name, detail }: Food, suggestions: readonly RecentFood[]): string {
  const isAmbiguous = suggestions.filter(({ lastEntry }) => lastEntry.name === name).length > 1;
  return joinDetails([name, isAmbiguous && detail]);
}

function MealRelogChips({ date, slot: initialSlot }: MealTarget): ReactNode {
  const [slot, setSlot] = useState(initialSlot);
  const [isSlotPickerOpen, setIsSlotPickerOpen] = useState(false);
  const currentDate = useCurrentDate();
  const log = useAccountStore(createFoodEntryStore, state => state);
  const ownFoods = useAccountStore(createOwnFoodStore, state => state);
  const { logItemsWithUndo } = useFoodLog();
  const suggestions = useMemo(
    () => listRelogSuggestions({ log, ownFoods, currentDate, slot }).slice(0, CHIP_COUNT),
    [log, ownFoods, currentDate, slot],
  );
  if (suggestions.length === 0) return null;

  const changeButton = (
    <Touchable
      aria-label={t("food.relog.changeMeal")}
      aria-expanded={isSlotPickerOpen}
      onPress={() => setIsSlotPickerOpen(!isSlotPickerOpen)}
      style={styles.changeButton}
    >
      <Text variant="detail" weight="semibold" color="accentText">
        {t("food.relog.change")}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.section}>
      <SectionLabel
        icon="time-outline"
        label={t("food.relog.title", { slot: t(`food.slots.${slot}`) })}
        trailing={changeButton}
      />
      {isSlotPickerOpen && <SlotChips slot={slot} onChange={setSlot} />}
      <WrapRow>
        {suggestions.map(({ lastEntry }) => (
          <Chip
            key={lastEntry.foodKey}
            icon="add"
            label={formatChipLabel(lastEntry, suggestions)}
            accessibilityLabel={t("food.relog.logFood", {
              name: formatChipLabel(lastEntry, suggestions),
              amount: formatItemAmount(lastEntry),
            })}
            onPress={() => logItemsWithUndo([copyLoggedItem(lastEntry)], { date, slot })}
          />
        ))}
      </WrapRow>
    </View>
  );
}

/** Logs a recent food to `date` with one tap. A changed slot resets when the date or the current slot changes. */
export function RelogChips({ date }: { date: CalendarDate }): ReactNode {
  const slot = useCurrentMealSlot();
  return <MealRelogChips key={`${date}_${slot}`} date={date} slot={slot} />;
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  changeButton: { marginVertical: -spacing.md },
});
