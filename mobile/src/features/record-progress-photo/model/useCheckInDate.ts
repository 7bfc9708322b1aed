import { useEffect, useState } from "react";

import type { CalendarDate } from "@/shared/lib/calendarDate";
import { subscribeToForeground, useCurrentDate, useServices } from "@/shared/services";

interface CheckInDate {
  /** Never in the future. */
  date: CalendarDate;
  /** Whether the user chose `date`, on this screen or by requesting a past date. */
  isDateChosen: boolean;
  setDate: (date: CalendarDate) => void;
}

/** The default date changes on resume and not at midnight, so that poses taken one after another share a date. */
export function useCheckInDate(requestedDate: CalendarDate | undefined): CheckInDate {
  const services = useServices();
  const currentDate = useCurrentDate();
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const [defaultDate, setDefaultDate] = useState(currentDate);
  useEffect(() => subscribeToForeground(services, () => setDefaultDate(services.clock.getCurrentDate())), [services]);

  const date = selectedDate ?? requestedDate ?? defaultDate;
  return {
    date: date < currentDate ? date : currentDate,
    isDateChosen: selectedDate !== null || date < defaultDate,
    setDate: setSelectedDate,
  };
}
