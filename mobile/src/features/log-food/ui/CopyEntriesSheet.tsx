import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { type FoodEntry, MAX_DAYS_AHEAD, type MealSlot } from "@/entities/food";
import { useUnits } from "@/entities/profile";
import { formatDayLabel, t } from "@/shared/i18n";
import { addDays, type CalendarDate } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";
import { Button, Chip, DateChip, SectionLabel, Sheet, useSheetSubmit, WrapRow } from "@/shared/ui";

import { formatDates, formatEntrySummary } from "../model/formatLog";
import { useFoodLog } from "../model/useFoodLog";
import { SlotChips } from "./SlotChips";

const MIN_CHIP_WIDTH = 86;

interface CopyEntriesSheetProps {
  /** Names `entries` in the title. */
  name: string;
  entries: readonly FoodEntry[];
  /** The initial slot of the copies. Without it, each copy keeps its slot. */
  slot?: MealSlot;
  onClose: () => void;
}

/** Returns yesterday, the current date and each future date that can be logged. */
function listNearbyDates(currentDate: CalendarDate): CalendarDate[] {
  return Array.from({ length: MAX_DAYS_AHEAD + 2 }, (_, index) => addDays(currentDate, index - 1));
}

/** Copies a food, a meal or a day to any number of dates in one change. */
export function CopyEntriesSheet({ name, entries, slot: initialSlot, onClose }: CopyEntriesSheetProps): ReactNode {
  const currentDate = useCurrentDate();
  const { energyUnit } = useUnits();
  const { fontScale } = useWindowDimensions();
  const { copyEntriesWithUndo } = useFoodLog();
  const [selectedDates, setSelectedDates] = useState<CalendarDate[]>([]);
  const [slot, setSlot] = useState(initialSlot);
  const submitCopy = useSheetSubmit((dates: CalendarDate[]) => copyEntriesWithUndo(entries, dates, slot), onClose);
  const shownDates = [...new Set([...listNearbyDates(currentDate), ...selectedDates])];

  function setDateSelected(date: CalendarDate, isSelected: boolean): void {
    setSelectedDates(dates => [...dates.filter(otherDate => otherDate !== date), ...(isSelected ? [date] : [])]);
  }

  return (
    <Sheet
      title={t("foodLog.copy.title", { name })}
      subtitle={formatEntrySummary(entries, energyUnit)}
      onClose={onClose}
    >
      <WrapRow>
        {shownDates.map(date => (
          <Chip
            key={date}
            selectionRole="checkbox"
            label={formatDayLabel(date, currentDate)}
            isSelected={selectedDates.includes(date)}
            onPress={() => setDateSelected(date, !selectedDates.includes(date))}
            style={[styles.chip, { flexBasis: MIN_CHIP_WIDTH * fontScale }]}
          />
        ))}
      </WrapRow>
      <DateChip
        title={t("foodLog.day")}
        label={t("foodLog.copy.earlierDay")}
        date={addDays(currentDate, -2)}
        onChange={date => setDateSelected(date, true)}
      />
      {slot && <SectionLabel label={t("food.meal")} />}
      {slot && <SlotChips slot={slot} onChange={setSlot} />}
      <Button
        label={
          selectedDates.length === 0
            ? t("foodLog.copy.chooseDays")
            : t("foodLog.copy.submit", { days: formatDates(selectedDates, currentDate) })
        }
        isDisabled={selectedDates.length === 0}
        onPress={() => submitCopy(selectedDates)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, paddingHorizontal: 0 } });
