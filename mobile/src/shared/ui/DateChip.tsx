import { type ReactNode, useState } from "react";

import { formatDayLabel } from "../i18n";
import { type CalendarDate, toCalendarDate, toLocalInstant } from "../lib/calendarDate";
import { useCurrentDate, useServices } from "../services";
import { Chip } from "./Chip";

interface DateChipProps {
  /** Names the date for screen readers and in the picker. */
  title: string;
  date: CalendarDate;
  /** Replaces the default text of the date. */
  label?: string;
  /** Defaults to the current date. */
  maximumDate?: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** Shows a date, and opens the system picker. */
export function DateChip({ title, date, label: customLabel, maximumDate, onChange }: DateChipProps): ReactNode {
  const { DateTimePicker } = useServices();
  const currentDate = useCurrentDate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = customLabel ?? formatDayLabel(date, currentDate);
  return (
    <>
      <Chip
        icon="calendar-outline"
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={title}
          value={toLocalInstant(date)}
          maximumDate={toLocalInstant(maximumDate ?? currentDate, "23:59")}
          onSelect={value => onChange(toCalendarDate(value))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
