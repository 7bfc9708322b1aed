import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { type FoodEntry, type MealTarget, sumShownNutrients, useFoodEntries } from "@/entities/food";
import { useTargets } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { DateChip, Notice, spacing, Text, WrapRow } from "@/shared/ui";

import { formatKcal, formatRemainingKcal } from "../../model/formatFood";
import { useFoodLog } from "../../model/useFoodLog";
import { FoodEditorSheet } from "../FoodEditorSheet";
import { SlotChips } from "../SlotChips";

/** The totals that the meal and the day will have once `editedEntry` is saved. */
function TotalsPreview({ editedEntry }: { editedEntry: FoodEntry }): ReactNode {
  const { id, date, slot } = editedEntry;
  const entries = [...useFoodEntries(date).filter(entry => entry.id !== id), editedEntry];
  const mealKcal = sumShownNutrients(entries.filter(entry => entry.slot === slot)).kcal;
  const remainingKcal = useTargets(date).kcal - sumShownNutrients(entries).kcal;
  return (
    <View accessible style={styles.totals}>
      <Text variant="detail" weight="semibold">
        {t("food.editor.mealTotal", { slot: t(`food.slots.${slot}`), kcal: formatKcal(mealKcal) })}
      </Text>
      <Text variant="detail" color={remainingKcal < 0 ? "error" : "secondaryText"}>
        {t("food.editor.dayTotal", { remaining: formatRemainingKcal(remainingKcal) })}
      </Text>
    </View>
  );
}

/** The food editor for a logged entry, which can also move to another slot or date. */
export function EntryEditorSheet({ entry, onClose }: { entry: FoodEntry; onClose: () => void }): ReactNode {
  const { updateEntryWithUndo, deleteEntryWithUndo } = useFoodLog();
  const [target, setTarget] = useState<MealTarget>({ date: entry.date, slot: entry.slot });

  function deleteEntry(): void {
    if (deleteEntryWithUndo(entry)) onClose();
  }

  return (
    <FoodEditorSheet
      item={entry}
      slot={target.slot}
      hasOtherChanges={target.date !== entry.date || target.slot !== entry.slot}
      onSave={item => updateEntryWithUndo(entry, item, target)}
      onDelete={deleteEntry}
      onClose={onClose}
      renderFooter={item => (
        <>
          {entry.note ? <Notice icon="chatbubble-outline" message={entry.note} /> : null}
          <WrapRow style={styles.row}>
            <TotalsPreview editedEntry={{ ...entry, ...item, ...target }} />
            <DateChip
              title={t("food.editor.day")}
              date={target.date}
              onChange={date => setTarget({ ...target, date })}
            />
          </WrapRow>
          <SlotChips slot={target.slot} onChange={slot => setTarget({ ...target, slot })} />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", justifyContent: "space-between", marginTop: spacing.xs },
  totals: { flexShrink: 1 },
});
