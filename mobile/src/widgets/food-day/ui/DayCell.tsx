import type { ReactNode } from "react";
import { View } from "react-native";

import { formatKcal, formatRemainingKcal, joinDetails, useDayProgress } from "@/features/log-food";
import { t } from "@/shared/i18n";
import { type CalendarDate, formatDate } from "@/shared/lib/calendarDate";
import { createStyleSheetHook, Icon, ProgressBar, radii, spacing, Text, Touchable } from "@/shared/ui";

/** The fixed header and its seven columns have no room for larger text. */
export const MAX_FONT_SCALE = 1.3;

export interface DaySelectionProps {
  selectedDate: CalendarDate;
  currentDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

interface DayCellProps extends DaySelectionProps {
  date: CalendarDate;
  hasWeekday?: boolean;
}

/** A day of the week strip or the month sheet, with its calories against that day's target. */
export function DayCell({ date, hasWeekday = false, selectedDate, currentDate, onSelect }: DayCellProps): ReactNode {
  const styles = useStyleSheet();
  const { totals, targets, remainingKcal, isOverTarget, hasEntries } = useDayProgress(date);
  const isCurrentDate = date === currentDate;
  const labelParts = [
    formatDate(date, "EEEE d MMMM"),
    hasEntries ? formatKcal(totals.kcal) : t("food.day.nothingLogged"),
    isOverTarget && formatRemainingKcal(remainingKcal),
  ];
  return (
    <Touchable
      aria-label={joinDetails(labelParts, ", ")}
      aria-selected={date === selectedDate}
      disabled={date > currentDate}
      onPress={() => onSelect(date)}
      style={[styles.cell, date === selectedDate && styles.selectedCell]}
    >
      {hasWeekday && (
        <Text
          variant="caption"
          color={isCurrentDate ? "accentText" : "secondaryText"}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatDate(date, "EEE")}
        </Text>
      )}
      <Text
        weight="semibold"
        color={isCurrentDate && !hasWeekday ? "accentText" : "text"}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDate(date, "d")}
      </Text>
      <View style={styles.progress}>
        <ProgressBar fraction={totals.kcal / targets.kcal} color={isOverTarget ? "error" : "text"} height={3} />
        {isOverTarget && (
          <View style={styles.overTargetMark}>
            <Icon name="caret-up" size={12} color="error" />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  cell: {
    alignSelf: "stretch",
    alignItems: "center",
    minWidth: 0,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: "transparent",
  },
  selectedCell: { borderColor: colors.accent },
  progress: { width: 24, marginTop: spacing.xs, marginBottom: 3 },
  overTargetMark: { position: "absolute", top: -8, alignSelf: "center" },
}));
