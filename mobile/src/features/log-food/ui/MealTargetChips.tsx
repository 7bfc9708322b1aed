import type { ReactNode } from "react";

import type { MealSlot, MealTarget } from "@/entities/food";
import { formatDayLabel } from "@/shared/i18n";
import { useCurrentDate } from "@/shared/services";
import { SectionLabel } from "@/shared/ui";

import { SlotChips } from "./SlotChips";

interface MealTargetChipsProps {
  target: MealTarget;
  onSlotChange: (slot: MealSlot) => void;
}

/** The slot that a form logs to, under its date when that is not the current one. */
export function MealTargetChips({ target, onSlotChange }: MealTargetChipsProps): ReactNode {
  const currentDate = useCurrentDate();
  return (
    <>
      {target.date !== currentDate && (
        <SectionLabel icon="calendar-outline" label={formatDayLabel(target.date, currentDate)} />
      )}
      <SlotChips slot={target.slot} onChange={onSlotChange} />
    </>
  );
}
