import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useDayMark } from "@/entities/food";
import { DaySummaryCard, useDayProgress } from "@/features/log-food";
import { t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";
import { Icon, spacing, Text, Touchable } from "@/shared/ui";

import type { SheetRequest } from "./FoodDaySheet";

interface DaySummaryProps {
  date: CalendarDate;
  onOpenSheet: (request: SheetRequest) => void;
}

/** The day's totals, and the reason when they are left out of averages. */
export const DaySummary = memo(function DaySummary({ date, onOpenSheet }: DaySummaryProps): ReactNode {
  const progress = useDayProgress(date);
  const isFuture = date > useCurrentDate();
  const isIncomplete = useDayMark(date)?.isComplete === false;
  return (
    <View style={styles.container}>
      <View>
        <DaySummaryCard progress={progress} emphasis="consumed" />
        {/* The button covers the card instead of wrapping it, so that screen readers still reach each figure. */}
        <Touchable
          aria-label={t("foodDay.openNutrients")}
          onPress={() => onOpenSheet({ kind: "dayNutrients", date })}
          style={styles.button}
        >
          <Icon name="chevron-forward" size={18} color="secondaryText" />
        </Touchable>
      </View>
      {(isFuture || isIncomplete) && (
        <Text variant="caption" color="secondaryText" align="center">
          {t(isFuture ? "foodDay.plannedNote" : "foodDay.completeness.incompleteNote")}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  button: { position: "absolute", inset: 0, alignItems: "flex-end", justifyContent: "flex-start", padding: spacing.md },
});
