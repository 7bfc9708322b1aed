import { memo, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import {
  copyLoggedItem,
  createFoodEntryStore,
  type FoodEntry,
  type MealTarget,
  sumShownNutrients,
} from "@/entities/food";
import { MacroLine } from "@/entities/food/ui";
import { useUnits } from "@/entities/profile";
import { useFoodLog } from "@/features/log-food";
import { useAccountStore } from "@/shared/account";
import { t } from "@/shared/i18n";
import { formatEnergy } from "@/shared/lib/units";
import { AddButton, DoubleTapGuard, IconButton, RowGroup, spacing, Text, WrapRow } from "@/shared/ui";

import { EmptyMealRows } from "./EmptyMealRows";
import { EntryRow } from "./EntryRow";
import type { SheetRequest } from "./FoodDaySheet";

interface MealSectionProps extends MealTarget {
  isReadOnly: boolean;
  onOpenSheet: (request: SheetRequest) => void;
}

interface MealHeaderProps extends Pick<MealSectionProps, "slot" | "isReadOnly"> {
  entries: readonly FoodEntry[];
  onAdd: () => void;
  onOpenMenu: () => void;
}

function MealHeader({ slot, entries, isReadOnly, onAdd, onOpenMenu }: MealHeaderProps): ReactNode {
  const { energyUnit } = useUnits();
  const totals = sumShownNutrients(entries, energyUnit);
  const hasEntries = entries.length > 0;
  return (
    <View style={styles.header}>
      <WrapRow style={styles.totals}>
        <Text role="heading" variant="caption" weight="semibold" color="secondaryText">
          <Text variant="caption" weight="semibold" color="secondaryText" style={styles.slotName}>
            {t(`food.slots.${slot}`)}
          </Text>
          {hasEntries && ` · ${formatEnergy(totals.kcal, energyUnit)}`}
        </Text>
        {hasEntries && <MacroLine nutrients={totals} variant="caption" />}
      </WrapRow>
      {!isReadOnly && (
        <View style={styles.buttons}>
          {hasEntries && (
            <IconButton
              icon="ellipsis-horizontal"
              color="secondaryText"
              label={t("foodDay.menu.mealOptions", { slot: t(`food.slots.${slot}`) })}
              onPress={onOpenMenu}
            />
          )}
          <AddButton label={t("foodLog.addToSlot", { slot: t(`food.slotsInSentence.${slot}`) })} onPress={onAdd} />
        </View>
      )}
    </View>
  );
}

/** Renders again only when its own entries change. */
export const MealSection = memo(function MealSection({
  date,
  slot,
  isReadOnly,
  onOpenSheet,
}: MealSectionProps): ReactNode {
  const entries = useAccountStore(
    createFoodEntryStore,
    useShallow(log => log.getPartition(date).filter(entry => entry.slot === slot)),
  );
  const { logItemsWithUndo, deleteEntriesWithUndo } = useFoodLog();
  const [suggestionTapCount, setSuggestionTapCount] = useState(0);
  if (entries.length === 0 && isReadOnly) return null;

  const openSearch = (): void => onOpenSheet({ kind: "search", meal: { date, slot } });
  const openMenu = (): void => onOpenSheet({ kind: "mealMenu", meal: { date, slot } });

  function logSuggestion(suggestedEntries: FoodEntry[]): void {
    logItemsWithUndo(suggestedEntries.map(copyLoggedItem), { date, slot });
    setSuggestionTapCount(suggestionTapCount + 1);
  }

  return (
    <View>
      <MealHeader slot={slot} entries={entries} isReadOnly={isReadOnly} onAdd={openSearch} onOpenMenu={openMenu} />
      {entries.length === 0 ? (
        <EmptyMealRows date={date} slot={slot} onRelog={logSuggestion} onSearch={openSearch} />
      ) : (
        <RowGroup>
          {entries.map(entry => (
            <EntryRow
              key={entry.id}
              entry={entry}
              onPress={() => onOpenSheet({ kind: isReadOnly ? "entryDetails" : "entryEditor", entry })}
              onDelete={isReadOnly ? undefined : () => deleteEntriesWithUndo([entry])}
            />
          ))}
        </RowGroup>
      )}
      {suggestionTapCount > 0 && <DoubleTapGuard key={suggestionTapCount} />}
    </View>
  );
});

const styles = StyleSheet.create({
  // The buttons' touch areas overlap the rows above and below, so the header is stacked over them.
  header: { zIndex: 1, flexDirection: "row", alignItems: "center", minHeight: 36 },
  totals: { flex: 1, alignItems: "center", justifyContent: "space-between", rowGap: 0, paddingVertical: spacing.xs },
  slotName: { textTransform: "uppercase", letterSpacing: 0.6 },
  buttons: { flexDirection: "row", marginVertical: -spacing.xs },
});
