import type { ReactNode } from "react";

import type { FoodEntry, MealTarget } from "@/entities/food";
import { FoodDetailsSheet } from "@/features/edit-food-item";
import { EntryEditorSheet, LogFoodSheet, ReadOnlyNotice } from "@/features/log-food";
import type { CalendarDate } from "@/shared/lib/calendarDate";

import { DayMenuSheet } from "./DayMenuSheet";
import { DayNutrientsSheet } from "./DayNutrientsSheet";
import { MealMenuSheet } from "./MealMenuSheet";

/** Each request holds its own date, so that an open sheet keeps it when the screen changes day at midnight. */
export type SheetRequest =
  | { kind: "search" | "mealMenu"; meal: MealTarget }
  | { kind: "dayMenu" | "dayNutrients"; date: CalendarDate }
  | { kind: "entryEditor" | "entryDetails"; entry: FoodEntry };

export function FoodDaySheet({ request, onClose }: { request: SheetRequest; onClose: () => void }): ReactNode {
  switch (request.kind) {
    case "search":
      return <LogFoodSheet {...request.meal} onClose={onClose} />;
    case "mealMenu":
      return <MealMenuSheet meal={request.meal} onClose={onClose} />;
    case "dayMenu":
      return <DayMenuSheet date={request.date} onClose={onClose} />;
    case "dayNutrients":
      return <DayNutrientsSheet date={request.date} onClose={onClose} />;
    case "entryDetails":
      return (
        <FoodDetailsSheet item={request.entry} onClose={onClose}>
          <ReadOnlyNotice />
        </FoodDetailsSheet>
      );
    case "entryEditor":
      return <EntryEditorSheet key={request.entry.id} entry={request.entry} onClose={onClose} />;
  }
}
