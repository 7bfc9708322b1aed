import { addMonths } from "date-fns/addMonths";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { getLastLoggableDate } from "@/entities/food";
import { formatDate, t } from "@/shared/i18n";
import { getMonthKey, toCalendarDate, toLocalInstant } from "@/shared/lib/calendarDate";
import { Button, IconButton, Sheet, spacing, Text } from "@/shared/ui";

import type { DaySelectionProps } from "./DayCell";
import { MonthGrid } from "./MonthGrid";

/** Selects a day from a month that shows each day's progress. */
export function MonthSheet({ onClose, ...selection }: DaySelectionProps & { onClose: () => void }): ReactNode {
  const { selectedDate, currentDate, onSelect } = selection;
  const [monthStart, setMonthStart] = useState(`${getMonthKey(selectedDate)}-01`);
  const getMonthStart = (monthOffset: number): string =>
    toCalendarDate(addMonths(toLocalInstant(monthStart), monthOffset));

  return (
    <Sheet title={t("foodDay.chooseDay")} onClose={onClose}>
      <View style={styles.calendar}>
        <View style={styles.titleRow}>
          <IconButton
            icon="chevron-back"
            color="accentText"
            label={t("foodDay.previousMonth")}
            onPress={() => setMonthStart(getMonthStart(-1))}
          />
          <Text role="heading" variant="heading" align="center" style={styles.title}>
            {formatDate(monthStart, "monthYear")}
          </Text>
          <IconButton
            icon="chevron-forward"
            color="accentText"
            label={t("foodDay.nextMonth")}
            isDisabled={getMonthStart(1) > getLastLoggableDate(currentDate)}
            onPress={() => setMonthStart(getMonthStart(1))}
          />
        </View>
        <MonthGrid {...selection} month={getMonthKey(monthStart)} />
      </View>
      <Button variant="secondary" label={t("foodDay.showToday")} onPress={() => onSelect(currentDate)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { marginHorizontal: -spacing.md },
  titleRow: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
});
