import { useEffect, useState } from "react";

import type { CalendarDate } from "@/shared/lib/calendarDate";
import { subscribeToForeground, useCurrentDate, useServices } from "@/shared/services";

/**
 * Returns the check-in's date, which is never in the future, and its setter. The default changes on resume and not at
 * midnight, so that poses taken one after another share a date.
 */
export function useCheckInDate(requestedDate: CalendarDate | undefined): [CalendarDate, (date: CalendarDate) => void] {
  const services = useServices();
  const currentDate = useCurrentDate();
  const [selectedDate, setSelectedDate] = useState(requestedDate);
  const [defaultDate, setDefaultDate] = useState(currentDate);
  useEffect(() => subscribeToForeground(services, () => setDefaultDate(services.clock.getCurrentDate())), [services]);

  const date = selectedDate ?? defaultDate;
  return [date < currentDate ? date : currentDate, setSelectedDate];
}
