import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useSelectedFoodDate } from "@/entities/food";
import { useServices } from "@/shared/services";

/** Opens the Food tab at today, because the tab can still show a date that the user browsed earlier. */
export function MealReminderRedirect(): null {
  const { clock } = useServices();
  const [, selectDate] = useSelectedFoodDate();
  const openCurrentDate = useEffectEvent(() => {
    selectDate(clock.getCurrentDate());
    router.dismissTo("/food");
  });
  useEffect(() => openCurrentDate(), []);
  return null;
}
