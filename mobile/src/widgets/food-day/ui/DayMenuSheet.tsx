import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { useFoodEntries } from "@/entities/food";
import { useUnits } from "@/entities/profile";
import { CopyEntriesSheet, formatEntrySummary, useFoodAccess } from "@/features/log-food";
import { formatDate, t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";
import { ListRow, RowGroup, Sheet } from "@/shared/ui";

import { DayCompletenessChips } from "./DayCompletenessChips";
import { DayNutrientsSheet } from "./DayNutrientsSheet";

/** Lists what can be done with a whole day. The selected action's sheet replaces the list. */
export function DayMenuSheet({ date, onClose }: { date: CalendarDate; onClose: () => void }): ReactNode {
  const currentDate = useCurrentDate();
  const entries = useFoodEntries(date);
  const { energyUnit } = useUnits();
  const { runWhenEditable } = useFoodAccess();
  const [actionName, setActionName] = useState<"copy" | "nutrients" | null>(null);
  const dayName = formatDate(date, "weekdayDayMonth");
  const hasEntries = entries.length > 0;

  function openOwnFoods(): void {
    onClose();
    router.navigate("/your-foods");
  }

  if (actionName === "copy") return <CopyEntriesSheet name={dayName} entries={entries} onClose={onClose} />;
  if (actionName === "nutrients") return <DayNutrientsSheet date={date} onClose={onClose} />;
  return (
    <Sheet
      title={dayName}
      subtitle={hasEntries ? formatEntrySummary(entries, energyUnit) : t("foodDay.nothingLogged")}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow
          icon="nutrition-outline"
          title={t("foodDay.menu.nutrients")}
          onPress={() => setActionName("nutrients")}
        />
        {hasEntries && (
          <ListRow
            icon="copy-outline"
            title={t("foodDay.menu.copy")}
            onPress={() => runWhenEditable(() => setActionName("copy"))}
          />
        )}
        <ListRow icon="book-outline" title={t("ownFoods.title")} onPress={openOwnFoods} />
      </RowGroup>
      {hasEntries && date <= currentDate && <DayCompletenessChips date={date} />}
    </Sheet>
  );
}
