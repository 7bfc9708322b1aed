import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { formatRemainingKcal, getLastLoggableDate, joinDetails, useDayMark } from "@/entities/food";
import { useDayProgress } from "@/features/log-food";
import { formatDate, t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { formatEnergy } from "@/shared/lib/units";
import { createStyleSheetHook, Icon, radii, Text, Touchable } from "@/shared/ui";

import { DayRing } from "./DayRing";

/** The fixed header and its seven columns have no room for larger text. */
export const MAX_FONT_SCALE = 1.3;

export interface DaySelectionProps {
  selectedDate: CalendarDate;
  currentDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

interface DayCellProps extends Omit<DaySelectionProps, "selectedDate"> {
  date: CalendarDate;
  isSelected: boolean;
  hasWeekday?: boolean;
}

/** A day of the week strip or the month sheet, with its energy as a ring against that day's target. */
export const DayCell = memo(function DayCell({
  date,
  isSelected,
  hasWeekday = false,
  currentDate,
  onSelect,
}: DayCellProps): ReactNode {
  const styles = useStyleSheet();
  const { totals, targets, remainingKcal, isOverTarget, hasEntries, energyUnit } = useDayProgress(date);
  const isIncomplete = useDayMark(date)?.isComplete === false;
  const isPlanned = hasEntries && date > currentDate;
  const isCurrentDate = date === currentDate;
  const withinTargetColor = isPlanned || isIncomplete ? "secondaryText" : "text";
  const unselectedColor = isCurrentDate ? "accentText" : "text";
  const labelParts = [
    formatDate(date, "weekdayDayMonth"),
    hasEntries ? formatEnergy(totals.kcal, energyUnit) : t("foodDay.nothingLogged"),
    isOverTarget && formatRemainingKcal(remainingKcal, energyUnit),
    isPlanned && t("foodDay.planned"),
    isIncomplete && t("foodDay.completeness.incomplete"),
  ];
  return (
    <Touchable
      aria-label={joinDetails(labelParts, ", ")}
      aria-selected={isSelected}
      disabled={date > getLastLoggableDate(currentDate)}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      {hasWeekday && (
        <Text
          variant="caption"
          weight={isCurrentDate ? "bold" : "regular"}
          color={isCurrentDate ? "accentText" : "secondaryText"}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatDate(date, "weekdayInitial")}
        </Text>
      )}
      <View>
        <DayRing
          fraction={totals.kcal / targets.kcal}
          color={isOverTarget ? "error" : withinTargetColor}
          isFilled={isSelected}
        >
          <Text
            variant="detail"
            weight="semibold"
            color={isSelected ? "page" : unselectedColor}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatDate(date, "day")}
          </Text>
        </DayRing>
        {isOverTarget && (
          <View style={styles.overTargetMark}>
            <Icon name="arrow-up" size={10} color="page" />
          </View>
        )}
      </View>
    </Touchable>
  );
});

const useStyleSheet = createStyleSheetHook(colors => ({
  cell: { alignSelf: "stretch", alignItems: "center", minWidth: 0 },
  overTargetMark: {
    position: "absolute",
    top: -2,
    right: -3,
    width: 14,
    height: 14,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.error,
  },
}));
