import { addMonths } from "date-fns/addMonths";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar } from "react-native-calendars";

import { t } from "@/shared/i18n";
import { formatDate, listIsoWeekDates, toCalendarDate, toLocalInstant } from "@/shared/lib/calendarDate";
import { Button, IconButton, Sheet, spacing, Text } from "@/shared/ui";

import { DayCell, type DaySelectionProps, MAX_FONT_SCALE } from "./DayCell";

const MONDAY_INDEX = 1;
const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 2 };

/** The library's header does not follow a change of theme, and its arrows have no labels. */
function EmptyHeader(): null {
  return null;
}

/** Selects any past day from a month that shows each day's progress. */
export function MonthSheet({ onClose, ...selection }: DaySelectionProps & { onClose: () => void }): ReactNode {
  const { selectedDate, currentDate, onSelect } = selection;
  const [monthStart, setMonthStart] = useState(formatDate(selectedDate, "yyyy-MM-01"));
  const getMonthStart = (monthOffset: number): string =>
    toCalendarDate(addMonths(toLocalInstant(monthStart), monthOffset));

  return (
    <Sheet title={t("food.day.chooseDay")} onClose={onClose}>
      <View style={styles.calendar}>
        <View style={styles.row}>
          <IconButton
            icon="chevron-back"
            color="accentText"
            label={t("food.day.previousMonth")}
            onPress={() => setMonthStart(getMonthStart(-1))}
          />
          <Text role="heading" variant="heading" align="center" style={styles.column}>
            {formatDate(monthStart, "MMMM yyyy")}
          </Text>
          <IconButton
            icon="chevron-forward"
            color="accentText"
            label={t("food.day.nextMonth")}
            isDisabled={getMonthStart(1) > currentDate}
            onPress={() => setMonthStart(getMonthStart(1))}
          />
        </View>
        <View aria-hidden style={styles.row}>
          {listIsoWeekDates(currentDate).map(date => (
            <Text
              key={date}
              variant="caption"
              color="secondaryText"
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.column}
            >
              {formatDate(date, "EEE")}
            </Text>
          ))}
        </View>
        <Calendar
          key={monthStart}
          current={monthStart}
          firstDay={MONDAY_INDEX}
          hideExtraDays
          customHeader={EmptyHeader}
          dayComponent={({ date }) => date && <DayCell {...selection} date={date.dateString} />}
          theme={CALENDAR_THEME}
          style={styles.days}
        />
      </View>
      <Button variant="secondary" label={t("food.day.showToday")} onPress={() => onSelect(currentDate)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: spacing.xs, marginHorizontal: -spacing.md },
  row: { flexDirection: "row", alignItems: "center" },
  column: { flex: 1 },
  // Six weeks high, so that the arrows keep their position from month to month.
  days: { minHeight: 6 * 48, paddingLeft: 0, paddingRight: 0 },
});
