import { type ReactNode, useState } from "react";

import type { FoodEntry } from "@/entities/food";
import { t } from "@/shared/i18n";
import { DateChip, Notice, SectionLabel } from "@/shared/ui";

import { useFoodLog } from "../../model/useFoodLog";
import { FoodEditorSheet } from "../FoodEditorSheet";
import { SlotChips } from "../SlotChips";

/** The food editor for a logged entry, which can also move to another slot or date. */
export function EntryEditorSheet({ entry, onClose }: { entry: FoodEntry; onClose: () => void }): ReactNode {
  const { updateEntryWithUndo, deleteEntryWithUndo } = useFoodLog();
  const [date, setDate] = useState(entry.date);
  const [slot, setSlot] = useState(entry.slot);

  function deleteEntry(): void {
    if (deleteEntryWithUndo(entry)) onClose();
  }

  return (
    <FoodEditorSheet
      item={entry}
      slot={slot}
      hasOtherChanges={date !== entry.date || slot !== entry.slot}
      onSave={item => updateEntryWithUndo(entry, item, { date, slot })}
      onDelete={deleteEntry}
      onClose={onClose}
    >
      {entry.note ? <Notice icon="chatbubble-outline" message={entry.note} /> : null}
      <SectionLabel
        label={t("food.editor.mealAndDay")}
        trailing={<DateChip title={t("food.editor.day")} date={date} onChange={setDate} />}
      />
      <SlotChips slot={slot} onChange={setSlot} />
    </FoodEditorSheet>
  );
}
