import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatDate } from "@/shared/i18n";
import { addDays, listIsoWeekDates } from "@/shared/lib/calendarDate";
import { spacing, Text } from "@/shared/ui";

import { DayCell, type DaySelectionProps, MAX_FONT_SCALE } from "./DayCell";

/** Every month gets as many rows as the longest needs, so that the sheet's controls keep their positions. */
const WEEK_COUNT = 6;

/** The days of `month` (`YYYY-MM`), in weeks from Monday. */
export function MonthGrid({ month, selectedDate, ...cellProps }: DaySelectionProps & { month: string }): ReactNode {
  const weeks = Array.from({ length: WEEK_COUNT }, (_, index) => listIsoWeekDates(addDays(`${month}-01`, index * 7)));
  return (
    <View>
      <View aria-hidden style={styles.weekdays}>
        {listIsoWeekDates(cellProps.currentDate).map(date => (
          <Text
            key={date}
            variant="caption"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.column}
          >
            {formatDate(date, "shortWeekday")}
          </Text>
        ))}
      </View>
      {weeks.map(dates => (
        <View key={dates[0]} style={styles.week}>
          {dates.map(date => (
            <View key={date} style={styles.column}>
              {date.startsWith(month) && <DayCell {...cellProps} date={date} isSelected={date === selectedDate} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: "row", paddingVertical: spacing.xs },
  week: { flexDirection: "row", alignItems: "center", height: 48 },
  column: { flex: 1 },
});
