import { useStore } from "zustand";
import { createStore, type StoreApi } from "zustand/vanilla";

import { useAccountStores } from "@/shared/account";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";

interface DateSelection {
  date: CalendarDate;
  /** The current date at the time of selection. */
  selectedOn: CalendarDate;
}

function createSelectedDateStore(): StoreApi<DateSelection | null> {
  return createStore<DateSelection | null>(() => null);
}

/** Returns the date that Food day shows. A selection is not persisted, and expires when the current date changes. */
export function useSelectedFoodDate(): [CalendarDate, (date: CalendarDate) => void] {
  const currentDate = useCurrentDate();
  const store = useAccountStores().getStore(createSelectedDateStore);
  const selection = useStore(store);

  function selectDate(date: CalendarDate): void {
    store.setState({ date: date < currentDate ? date : currentDate, selectedOn: currentDate });
  }

  return [selection?.selectedOn === currentDate ? selection.date : currentDate, selectDate];
}
