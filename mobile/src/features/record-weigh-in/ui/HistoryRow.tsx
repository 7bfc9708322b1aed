import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { WeighIn } from "@/entities/weight";
import { formatDate, formatDayLabel, t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { formatCompactWeight, formatWeight, type WeightUnit } from "@/shared/lib/units";
import { spacing, SwipeToDelete, Text, Touchable } from "@/shared/ui";

import { HistoryColumns, MAX_CELL_FONT_SCALE } from "./HistoryColumns";

interface HistoryRowProps {
  weighIn: WeighIn;
  trendKg: number | undefined;
  currentDate: CalendarDate;
  unit: WeightUnit;
  onEdit: () => void;
  onDelete: () => void;
}

/** The week's header gives the month and year. */
function formatDayOfWeek(date: CalendarDate, currentDate: CalendarDate): string {
  return date === currentDate ? t("common.today") : `${formatDate(date, "shortWeekday")} ${formatDate(date, "day")}`;
}

/** The editor that a tap opens has the button that replaces the swipe. */
export function HistoryRow({ weighIn, trendKg, currentDate, unit, onEdit, onDelete }: HistoryRowProps): ReactNode {
  const weight = formatWeight(weighIn.weightKg, unit);
  const hasTrend = trendKg !== undefined;
  return (
    <SwipeToDelete onDelete={onDelete}>
      <Touchable
        aria-label={`${formatDayLabel(weighIn.date, currentDate)}, ${weight}`}
        aria-valuetext={hasTrend ? t("weight.history.trendValue", { weight: formatWeight(trendKg, unit) }) : undefined}
        accessibilityHint={t("weight.history.editHint")}
        accessibilityActions={[{ name: "delete", label: t("weight.pad.deleteWeighIn") }]}
        onAccessibilityAction={onDelete}
        onPress={onEdit}
        style={styles.row}
      >
        <HistoryColumns
          unit={unit}
          day={
            <>
              <Text maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>{formatDayOfWeek(weighIn.date, currentDate)}</Text>
              {weighIn.source !== "manual" && (
                <Text variant="caption" color="secondaryText">
                  {t(`weight.history.source.${weighIn.source}`)}
                </Text>
              )}
            </>
          }
          trend={
            <Text
              variant="detail"
              color={hasTrend ? "trend" : "secondaryText"}
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
              style={styles.number}
            >
              {hasTrend ? formatCompactWeight(trendKg, unit) : "–"}
            </Text>
          }
          weight={
            <Text weight="semibold" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} style={styles.number}>
              {weight}
            </Text>
          }
        />
      </Touchable>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  number: { fontVariant: ["tabular-nums"] },
});
