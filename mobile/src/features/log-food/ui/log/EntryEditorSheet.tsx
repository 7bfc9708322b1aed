import { type ReactNode, useState } from "react";

import { type FoodEntry, isSameMeal, type MealTarget } from "@/entities/food";
import { Notice } from "@/shared/ui";

import { useFoodLog } from "../../model/useFoodLog";
import { FoodEditorSheet } from "../FoodEditorSheet";
import { MoveFields } from "./MoveFields";

/** The food editor for a logged entry, which can also move to another slot or date. */
export function EntryEditorSheet({ entry, onClose }: { entry: FoodEntry; onClose: () => void }): ReactNode {
  const { updateEntriesWithUndo, deleteEntriesWithUndo } = useFoodLog();
  const [target, setTarget] = useState<MealTarget>({ date: entry.date, slot: entry.slot });

  function deleteEntry(): void {
    if (deleteEntriesWithUndo([entry])) onClose();
  }

  return (
    <FoodEditorSheet
      item={entry}
      slot={target.slot}
      hasOtherChanges={!isSameMeal(entry, target)}
      onSave={item => updateEntriesWithUndo([{ entry, item }], target)}
      onDelete={deleteEntry}
      onClose={onClose}
      renderFooter={item => (
        <>
          {entry.note ? <Notice icon="chatbubble-outline" message={entry.note} /> : null}
          <MoveFields edits={[{ entry, item }]} target={target} onChange={setTarget} />
        </>
      )}
    />
  );
}
