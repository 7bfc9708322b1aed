import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import { useEffect, useState } from "react";

import type { CalendarDate } from "@/shared/lib/calendarDate";
import { subscribeToForeground, useClockValue, useServices } from "@/shared/services";
import type { Clock } from "@/shared/services/system";

import { MEAL_SLOTS, type MealSlot } from "./foodSchemas";

/** The meal that a food is logged to. */
export interface MealTarget {
  date: CalendarDate;
  slot: MealSlot;
}

export function isSameMeal(first: MealTarget, second: MealTarget): boolean {
  return first.date === second.date && first.slot === second.slot;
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

/** May hold unchecked route parameters. */
export interface RequestedMealTarget {
  date?: unknown;
  slot?: unknown;
}

type MealTargetState = [target: MealTarget, setSlot: (slot: MealSlot) => void];

/** A missing, invalid or future value in `requested` means the current date or slot. */
function resolveMealTarget(clock: Clock, requested: RequestedMealTarget = {}): MealTarget {
  const currentDate = clock.getCurrentDate();
  const { data: date = currentDate } = calendarDateSchema.safeParse(requested.date);
  const slot = MEAL_SLOTS.find(mealSlot => mealSlot === requested.slot) ?? getMealSlot(clock.getTimeMs());
  return { date: date < currentDate ? date : currentDate, slot };
}

/** Holds the meal that a screen logs to. It is resolved on mount, so a meal begun before midnight keeps its date. */
export function useMealTarget(requested: RequestedMealTarget): MealTargetState {
  const { clock } = useServices();
  const [target, setTarget] = useState(() => resolveMealTarget(clock, requested));
  return [target, slot => setTarget({ ...target, slot })];
}

/** Like `useMealTarget`, but a sheet that was left open changes to the current meal on resuming on a later date. */
export function useSheetMealTarget(requested: RequestedMealTarget): MealTargetState {
  const services = useServices();
  const [target, setTarget] = useState(() => resolveMealTarget(services.clock, requested));

  useEffect(() => {
    let activeDate = services.clock.getCurrentDate();
    return subscribeToForeground(services, () => {
      const currentTarget = resolveMealTarget(services.clock);
      if (currentTarget.date !== activeDate) setTarget(currentTarget);
      activeDate = currentTarget.date;
    });
  }, [services]);

  return [target, slot => setTarget({ ...target, slot })];
}
