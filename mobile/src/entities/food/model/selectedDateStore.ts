import { useCallback } from "react";
import { useStore } from "zustand";
import { createStore, type StoreApi } from "zustand/vanilla";

import { useAccountStores } from "@/shared/account";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { useCurrentDate, useServices } from "@/shared/services";

import { getLastLoggableDate } from "./mealTarget";
import { useLongAbsenceListener } from "./useLongAbsenceListener";

interface DateSelection {
  date: CalendarDate;
  /** The current date at the time of selection. */
  selectedOn: CalendarDate;
}

/** Null follows the current date. */
function createSelectedDateStore(): StoreApi<DateSelection | null> {
  return createStore<DateSelection | null>(() => null);
}

/**
 * Returns the date that Food day shows. A selection of another date than the current one is not persisted. It lasts
 * through midnight, and expires when the app resumes on a later date after a long absence.
 */
export function useSelectedFoodDate(): [CalendarDate, (date: CalendarDate) => void] {
  const { clock } = useServices();
  const currentDate = useCurrentDate();
  const store = useAccountStores().getStore(createSelectedDateStore);
  const selection = useStore(store);

  useLongAbsenceListener(() => {
    if (selection?.selectedOn !== clock.getCurrentDate()) store.setState(null);
  });

  const selectDate = useCallback(
    (requestedDate: CalendarDate): void => {
      const lastDate = getLastLoggableDate(currentDate);
      const date = requestedDate < lastDate ? requestedDate : lastDate;
      store.setState(date === currentDate ? null : { date, selectedOn: currentDate });
    },
    [store, currentDate],
  );

  return [selection?.date ?? currentDate, selectDate];
}
