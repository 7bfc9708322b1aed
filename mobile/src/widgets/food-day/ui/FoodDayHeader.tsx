import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useCurrentMealSlot } from "@/entities/food";
import { useFoodAccess } from "@/features/log-food";
import { t } from "@/shared/i18n";
import { type CalendarDate, formatDate } from "@/shared/lib/calendarDate";
import { useCurrentDate, useServices } from "@/shared/services";
import { Icon, IconButton, spacing, Text, Touchable } from "@/shared/ui";

import { MAX_FONT_SCALE } from "./DayCell";
import { MonthSheet } from "./MonthSheet";
import { WeekStrip } from "./WeekStrip";

interface FoodDayHeaderProps {
  date: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

export function FoodDayHeader({ date, onSelectDate }: FoodDayHeaderProps): ReactNode {
  const { haptics } = useServices();
  const currentDate = useCurrentDate();
  const slot = useCurrentMealSlot();
  const { openScanner } = useFoodAccess();
  const [isMonthOpen, setIsMonthOpen] = useState(false);
  const month = formatDate(date, "MMMM yyyy");

  function selectDate(nextDate: CalendarDate): void {
    haptics.playSelection();
    setIsMonthOpen(false);
    onSelectDate(nextDate);
  }

  const selection = { selectedDate: date, currentDate, onSelect: selectDate };
  return (
    <View>
      <View style={styles.titleRow}>
        <View style={styles.side}>
          {date !== currentDate && (
            <Touchable aria-label={t("food.day.goToToday")} onPress={() => selectDate(currentDate)}>
              <Text
                variant="detail"
                weight="semibold"
                color="accentText"
                align="center"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {t("common.today")}
              </Text>
            </Touchable>
          )}
        </View>
        <Touchable
          aria-label={t("food.day.openCalendar", { month })}
          onPress={() => setIsMonthOpen(true)}
          style={styles.monthButton}
        >
          <Text variant="heading" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.month}>
            {month}
          </Text>
          <Icon name="chevron-down" size={18} />
        </Touchable>
        <View style={styles.side}>
          <IconButton
            icon="camera-outline"
            label={t("food.actions.scanMeal")}
            onPress={() => openScanner("mealScan", { date, slot })}
          />
        </View>
      </View>
      <WeekStrip {...selection} />
      {isMonthOpen && <MonthSheet {...selection} onClose={() => setIsMonthOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  side: { minWidth: 56 },
  monthButton: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  month: { flexShrink: 1 },
});
