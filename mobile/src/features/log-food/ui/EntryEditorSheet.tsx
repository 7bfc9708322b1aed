import { type ReactNode, useState } from "react";

import { type FoodEntry, type FoodItem, isSameMeal, joinDetails, type MealTarget } from "@/entities/food";
import { EditorRow, FoodEditorSheet } from "@/features/edit-food-item";
import { FoodPickerSheet } from "@/features/search-food";
import { formatDayLabel, t } from "@/shared/i18n";
import { useCurrentDate } from "@/shared/services";
import { Notice } from "@/shared/ui";

import { createEditedEntry } from "../model/logChanges";
import { useFoodLog } from "../model/useFoodLog";
import { CopyEntriesSheet } from "./CopyEntriesSheet";
import { EditedTotals } from "./EditedTotals";
import { MoveFields } from "./MoveFields";

/** The food editor for a logged entry, which can also be moved or copied to another slot or date. */
export function EntryEditorSheet({ entry, onClose }: { entry: FoodEntry; onClose: () => void }): ReactNode {
  const currentDate = useCurrentDate();
  const { updateEntriesWithUndo, deleteEntriesWithUndo } = useFoodLog();
  const [target, setTarget] = useState<MealTarget>({ date: entry.date, slot: entry.slot });
  const [isMoveExpanded, setIsMoveExpanded] = useState(false);
  const [isCopyOpen, setIsCopyOpen] = useState(false);

  function deleteEntry(): void {
    if (deleteEntriesWithUndo([entry])) onClose();
  }

  function renderRows(item: FoodItem): ReactNode {
    return (
      <>
        <EditorRow
          label={joinDetails([t(`food.slots.${target.slot}`), formatDayLabel(target.date, currentDate)])}
          isExpanded={isMoveExpanded}
          onPress={() => setIsMoveExpanded(!isMoveExpanded)}
        />
        {isMoveExpanded && <MoveFields target={target} onChange={setTarget} />}
        <EditorRow label={t("foodLog.copy.action")} onPress={() => setIsCopyOpen(true)} />
        {entry.note ? <Notice icon="chatbubble-outline" message={entry.note} /> : null}
        {isCopyOpen && (
          <CopyEntriesSheet
            name={entry.name}
            entries={[createEditedEntry({ entry, item }, target)]}
            slot={target.slot}
            onClose={() => setIsCopyOpen(false)}
          />
        )}
      </>
    );
  }

  return (
    <FoodEditorSheet
      item={entry}
      slot={target.slot}
      PickerSheet={FoodPickerSheet}
      hasOtherChanges={!isSameMeal(entry, target)}
      onSave={item => updateEntriesWithUndo([{ entry, item }], target)}
      onDelete={deleteEntry}
      onClose={onClose}
      renderFooter={item => <EditedTotals edits={[{ entry, item }]} target={target} />}
      renderRows={renderRows}
    />
  );
}
