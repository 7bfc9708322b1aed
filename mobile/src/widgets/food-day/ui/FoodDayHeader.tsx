import { memo, type ReactNode, useCallback, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { InsightsButton } from "@/entities/expenditure/ui";
import { useCurrentMealSlot } from "@/entities/food";
import { useFoodAccess } from "@/features/log-food";
import { formatDate, t } from "@/shared/i18n";
import { type CalendarDate, getYear } from "@/shared/lib/calendarDate";
import { useCurrentDate, useServices } from "@/shared/services";
import { Icon, IconButton, spacing, Text, Touchable } from "@/shared/ui";

import { MAX_FONT_SCALE } from "./DayCell";
import type { SheetRequest } from "./FoodDaySheet";
import { MonthSheet } from "./MonthSheet";
import { WeekStrip } from "./WeekStrip";

/** In a narrower window, the month needs a smaller font to fit beside four buttons. */
const MIN_REGULAR_WIDTH = 360;

interface FoodDayHeaderProps {
  date: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
  onOpenSheet: (request: SheetRequest) => void;
}

export const FoodDayHeader = memo(function FoodDayHeader({
  date,
  onSelectDate,
  onOpenSheet,
}: FoodDayHeaderProps): ReactNode {
  const { haptics } = useServices();
  const currentDate = useCurrentDate();
  const slot = useCurrentMealSlot();
  const { openScanner } = useFoodAccess();
  const [isMonthOpen, setIsMonthOpen] = useState(false);
  const monthVariant = useWindowDimensions().width < MIN_REGULAR_WIDTH ? "body" : "subtitle";

  const selectDate = useCallback(
    (nextDate: CalendarDate): void => {
      haptics.playSelection();
      setIsMonthOpen(false);
      onSelectDate(nextDate);
    },
    [haptics, onSelectDate],
  );

  const selection = { selectedDate: date, currentDate, onSelect: selectDate };
  return (
    <View>
      <View style={styles.titleRow}>
        <Touchable
          aria-label={t("foodDay.openCalendar", { month: formatDate(date, "monthYear") })}
          onPress={() => setIsMonthOpen(true)}
          style={styles.monthButton}
        >
          <Text
            variant={monthVariant}
            weight="bold"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.month}
          >
            {formatDate(date, getYear(date) === getYear(currentDate) ? "month" : "shortMonthYear")}
          </Text>
          <Icon name="chevron-down" size={18} />
        </Touchable>
        {date !== currentDate && (
          <Touchable aria-label={t("foodDay.goToToday")} onPress={() => selectDate(currentDate)} style={styles.today}>
            <Text variant="detail" weight="semibold" color="accentText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t("common.today")}
            </Text>
          </Touchable>
        )}
        <InsightsButton />
        <IconButton
          icon="camera-outline"
          label={t("food.actions.scanMeal")}
          onPress={() => openScanner("mealScan", { date, slot })}
        />
        <IconButton
          icon="ellipsis-horizontal"
          label={t("foodDay.menu.dayOptions")}
          onPress={() => onOpenSheet({ kind: "dayMenu", date })}
        />
      </View>
      <WeekStrip {...selection} />
      {isMonthOpen && <MonthSheet {...selection} onClose={() => setIsMonthOpen(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  titleRow: { flexDirection: "row", alignItems: "center", paddingLeft: spacing.lg, paddingRight: spacing.sm },
  monthButton: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: spacing.xs, marginRight: "auto" },
  month: { flexShrink: 1 },
  today: { paddingHorizontal: spacing.sm },
});
