import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import { useState } from "react";

import type { CalendarDate } from "@/shared/lib/calendarDate";
import { useClockValue, useCurrentDate } from "@/shared/services";

import { MEAL_SLOTS, type MealSlot } from "./foodSchemas";

/** The meal that a food is logged to. */
export interface MealTarget {
  date: CalendarDate;
  slot: MealSlot;
}

/** Returns the slot of `timeMs` in the phone's time zone. */
export function getMealSlot(timeMs: number): MealSlot {
  const hour = new Date(timeMs).getHours();
  if (hour >= 4 && hour < 11) return "breakfast";
  if (hour >= 11 && hour < 15) return "lunch";
  if (hour >= 17 && hour < 22) return "dinner";
  return "snack";
}

export function useCurrentMealSlot(): MealSlot {
  return useClockValue(clock => getMealSlot(clock.getTimeMs()));
}

/**
 * Holds the meal that a screen or sheet logs to. `requested` may be unchecked route parameters: a missing, invalid or
 * future date is the current date, and a missing or invalid slot is the slot at the time of mounting.
 */
export function useMealTarget(requested: { date?: unknown; slot?: unknown }): [MealTarget, (slot: MealSlot) => void] {
  const currentDate = useCurrentDate();
  const currentSlot = useCurrentMealSlot();
  const [slot, setSlot] = useState(MEAL_SLOTS.find(mealSlot => mealSlot === requested.slot) ?? currentSlot);
  const { data: date = currentDate } = calendarDateSchema.safeParse(requested.date);
  return [{ date: date < currentDate ? date : currentDate, slot }, setSlot];
}
