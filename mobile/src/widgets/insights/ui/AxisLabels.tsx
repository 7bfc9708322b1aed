import type { ReactNode } from "react";
import { StyleSheet, type TextProps, View } from "react-native";

import { formatDate, t } from "@/shared/i18n";
import { addDays, type CalendarDate, countDaysBetween } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";
import { spacing, Text } from "@/shared/ui";

const MAX_FONT_SCALE = 1.3;
/** Beyond this span, the labels name months and years instead of days. */
const MAX_DAY_LABEL_SPAN_DAYS = 180;

export function AxisLabel(props: TextProps): ReactNode {
  return <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}

/** Labels the start, the middle and the end of a chart. */
export function DateAxis({ startDate, endDate }: { startDate: CalendarDate; endDate: CalendarDate }): ReactNode {
  const currentDate = useCurrentDate();
  const spanDays = countDaysBetween(startDate, endDate);
  const style = spanDays > MAX_DAY_LABEL_SPAN_DAYS ? "shortMonthYear" : "shortDayMonth";
  return (
    <View aria-hidden style={styles.axis}>
      {[startDate, addDays(startDate, Math.round(spanDays / 2)), endDate].map(date => (
        <AxisLabel key={date}>{date === currentDate ? t("common.today") : formatDate(date, style)}</AxisLabel>
      ))}
    </View>
  );
}

export function WeekdayAxis({ dates }: { dates: readonly CalendarDate[] }): ReactNode {
  return (
    <View aria-hidden style={styles.axis}>
      {dates.map(date => (
        <AxisLabel key={date} style={styles.weekday}>
          {formatDate(date, "weekdayInitial")}
        </AxisLabel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: "row", justifyContent: "space-between", marginTop: spacing.xs },
  weekday: { flex: 1, textAlign: "center" },
});
