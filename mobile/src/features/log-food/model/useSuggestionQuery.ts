import { useMemo } from "react";

import { createFoodEntryStore, createOwnFoodStore, type MealTarget, type SuggestionQuery } from "@/entities/food";
import { useAccountStore } from "@/shared/account";
import { useCurrentDate } from "@/shared/services";

/** The result keeps its identity until the log, the own foods or the target changes. */
export function useSuggestionQuery({ date, slot }: MealTarget): SuggestionQuery {
  const currentDate = useCurrentDate();
  const log = useAccountStore(createFoodEntryStore, state => state);
  const ownFoods = useAccountStore(createOwnFoodStore, state => state);
  return useMemo(() => ({ log, ownFoods, currentDate, date, slot }), [log, ownFoods, currentDate, date, slot]);
}
