import { router } from "expo-router";

import { useSelectedFoodDate } from "@/entities/food";
import type { CalendarDate } from "@/shared/lib/calendarDate";

export function useOpenDay(): (date: CalendarDate) => void {
  const [, selectDate] = useSelectedFoodDate();
  return date => {
    selectDate(date);
    router.dismissTo("/food");
  };
}
