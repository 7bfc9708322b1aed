import { type ReactNode, useMemo, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import {
  copyLoggedItem,
  findUsualMeal,
  type Food,
  type FoodEntry,
  formatItemAmount,
  joinDetails,
  listRelogSuggestions,
  type MealTarget,
  type RecentFood,
  type SuggestionQuery,
} from "@/entities/food";
import { useUnits } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { Chip, Icon, MAX_FIXED_FONT_SCALE, spacing, Text, Touchable, useDoubleTapFilter } from "@/shared/ui";

import { useFoodLog } from "../model/useFoodLog";
import { useSuggestionQuery } from "../model/useSuggestionQuery";
import { MAX_DOCK_FONT_SCALE } from "./DockButton";
import { SlotChips } from "./SlotChips";

const CHIP_COUNT = 8;
const MEAL_CHIP_WIDTH = 160;

/** Adds the detail where two suggestions share a name, as raw and cooked rice do. */
function formatChipLabel({ name, detail }: Food, suggestions: readonly RecentFood[]): string {
  const isAmbiguous = suggestions.filter(({ lastEntry }) => lastEntry.name === name).length > 1;
  return joinDetails([name, isAmbiguous && detail]);
}

interface UsualMealChipProps {
  query: SuggestionQuery;
  onPress: (entries: FoodEntry[]) => void;
}

/** Offered for a meal that is empty on mounting. It stays after a tap, because its removal would move the other chips. */
function UsualMealChip({ query, onPress }: UsualMealChipProps): ReactNode {
  const { log, date, slot } = query;
  const { fontScale } = useWindowDimensions();
  const [wasMealEmpty] = useState(() => log.getPartition(date).every(entry => entry.slot !== slot));
  const usualMeal = wasMealEmpty ? findUsualMeal(query) : [];
  if (usualMeal.length === 0) return null;
  return (
    <Chip
      icon="repeat"
      label={t("foodLog.relog.usualMeal", { slot: t(`food.slotsInSentence.${slot}`) })}
      detail={usualMeal.map(entry => entry.name).join(", ")}
      onPress={() => onPress(usualMeal)}
      maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      style={{ maxWidth: MEAL_CHIP_WIDTH * Math.min(fontScale, MAX_FIXED_FONT_SCALE) }}
    />
  );
}

/** Logs the usual meal or a recent food with one tap. Logging one never moves a chip. */
export function RelogChips({ date, slot: initialSlot }: MealTarget): ReactNode {
  const [slot, setSlot] = useState(initialSlot);
  const [isSlotPickerOpen, setIsSlotPickerOpen] = useState(false);
  const { foodUnit } = useUnits();
  const { logItemsWithUndo } = useFoodLog();
  const runSingleTap = useDoubleTapFilter();
  const query = useSuggestionQuery({ date, slot });
  const suggestions = useMemo(() => listRelogSuggestions(query).slice(0, CHIP_COUNT), [query]);
  if (suggestions.length === 0) return null;

  function relogEntries(entries: FoodEntry[]): void {
    const chipKey = entries.map(entry => entry.foodKey).join();
    runSingleTap(chipKey, () => logItemsWithUndo(entries.map(copyLoggedItem), { date, slot }));
  }

  return (
    <>
      {isSlotPickerOpen && <SlotChips slot={slot} onChange={setSlot} />}
      <View style={styles.row}>
        <Touchable
          aria-label={t("foodLog.relog.changeMeal")}
          aria-valuetext={t(`food.slots.${slot}`)}
          aria-expanded={isSlotPickerOpen}
          onPress={() => setIsSlotPickerOpen(!isSlotPickerOpen)}
        >
          <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_DOCK_FONT_SCALE}>
            {t("foodLog.relog.title")}
          </Text>
          <View style={styles.slotRow}>
            <Text variant="caption" weight="semibold" color="accentText" maxFontSizeMultiplier={MAX_DOCK_FONT_SCALE}>
              {t(`food.slots.${slot}`)}
            </Text>
            <Icon name={isSlotPickerOpen ? "chevron-down" : "chevron-up"} size={12} color="accentText" />
          </View>
        </Touchable>
        <ScrollView
          key={slot}
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={styles.chips}
        >
          <UsualMealChip query={query} onPress={relogEntries} />
          {suggestions.map(({ lastEntry }) => (
            <Chip
              key={lastEntry.foodKey}
              icon="add"
              label={formatChipLabel(lastEntry, suggestions)}
              accessibilityLabel={t("foodLog.relog.logFood", {
                name: formatChipLabel(lastEntry, suggestions),
                amount: formatItemAmount(lastEntry, foodUnit),
              })}
              onPress={() => relogEntries([lastEntry])}
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              style={styles.foodChip}
            />
          ))}
        </ScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the edge of the screen.
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, marginRight: -spacing.lg },
  slotRow: { flexDirection: "row", alignItems: "center", gap: 2 },
  // The padding keeps the chips' shadows inside the scroll view, and the margin cancels its height.
  scrollView: { marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingRight: spacing.lg, paddingVertical: spacing.xs },
  foodChip: { maxWidth: 260 },
});
