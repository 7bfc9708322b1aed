import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import { useState } from "react";

import { addDays, type CalendarDate } from "@/shared/lib/calendarDate";
import { unsavedInputCounter } from "@/shared/lib/unsavedInput";
import { useClockValue, useServices } from "@/shared/services";
import type { Clock } from "@/shared/services/system";

import { MEAL_SLOTS, type MealSlot } from "./foodSchemas";
import { useLongAbsenceListener } from "./useLongAbsenceListener";

export const MAX_DAYS_AHEAD = 7;

/** The meal that a food is logged to. */
export interface MealTarget {
  date: CalendarDate;
  slot: MealSlot;
}

export function isSameMeal(first: MealTarget, second: MealTarget): boolean {
  return first.date === second.date && first.slot === second.slot;
}

export function getLastLoggableDate(currentDate: CalendarDate): CalendarDate {
  return addDays(currentDate, MAX_DAYS_AHEAD);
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

/** A missing, invalid or out-of-range value in `requested` means the current date or slot. */
function resolveMealTarget(clock: Clock, requested: RequestedMealTarget = {}): MealTarget {
  const currentDate = clock.getCurrentDate();
  const { data: date = currentDate } = calendarDateSchema.safeParse(requested.date);
  const slot = MEAL_SLOTS.find(mealSlot => mealSlot === requested.slot) ?? getMealSlot(clock.getTimeMs());
  return { date: date <= getLastLoggableDate(currentDate) ? date : currentDate, slot };
}

/** Holds the meal that a screen logs to. It is resolved on mount, so a meal begun before midnight keeps its date. */
export function useMealTarget(requested: RequestedMealTarget): MealTargetState {
  const { clock } = useServices();
  const [target, setTarget] = useState(() => resolveMealTarget(clock, requested));
  return [target, slot => setTarget({ ...target, slot })];
}

/**
 * Like `useMealTarget`, but a sheet that was left open overnight changes to the current meal, unless it was opened for
 * another date than the current one or holds unsaved input.
 */
export function useSheetMealTarget(requested: RequestedMealTarget): MealTargetState {
  const { clock } = useServices();
  const [target, setTarget] = useState(() => resolveMealTarget(clock, requested));
  const [isDateChosen] = useState(() => target.date !== clock.getCurrentDate());

  useLongAbsenceListener(() => {
    const currentTarget = resolveMealTarget(clock);
    const hasUnsavedInput = unsavedInputCounter.getState() > 0;
    if (currentTarget.date !== target.date && !isDateChosen && !hasUnsavedInput) setTarget(currentTarget);
  });

  return [target, slot => setTarget({ ...target, slot })];
}
