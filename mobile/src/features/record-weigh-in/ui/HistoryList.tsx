import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { View } from "react-native";

import { useUnits } from "@/entities/profile";
import { calculateLinePoint, type WeighIn } from "@/entities/weight";
import { t } from "@/shared/i18n";
import { getIsoWeekStart } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";
import { createStyleSheetHook, radii, spacing, Text } from "@/shared/ui";

import { describeWeek } from "../model/describeWeek";
import { useDeleteWeighIn } from "../model/useDeleteWeighIn";
import { HistoryColumns, MAX_CELL_FONT_SCALE } from "./HistoryColumns";
import { HistoryRow } from "./HistoryRow";
import { WeekHeader } from "./WeekHeader";

function isSameWeek(weighIn: WeighIn, other: WeighIn | undefined): boolean {
  return other !== undefined && getIsoWeekStart(other.date) === getIsoWeekStart(weighIn.date);
}

function ColumnLabel({ name }: { name: "swipeHint" | "trend" | "weight" }): ReactNode {
  return (
    <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
      {t(`weight.history.${name}`)}
    </Text>
  );
}

/** `weighIns` is oldest first. The list shows them newest first, in one card for each ISO week. */
export function HistoryList({ weighIns }: { weighIns: readonly WeighIn[] }): ReactNode {
  const styles = useStyleSheet();
  const unit = useUnits().weightUnit;
  const currentDate = useCurrentDate();
  const deleteWeighIn = useDeleteWeighIn();
  const rows = useMemo(() => [...weighIns].reverse(), [weighIns]);

  function renderRow({ item: weighIn, index }: ListRenderItemInfo<WeighIn>): ReactElement {
    const isFirstRow = !isSameWeek(weighIn, rows[index - 1]);
    const isLastRow = !isSameWeek(weighIn, rows[index + 1]);
    return (
      <View>
        {isFirstRow && <WeekHeader {...describeWeek(weighIns, weighIn.date, { unit, currentDate })} />}
        <View style={[styles.row, isFirstRow && styles.firstRow, isLastRow ? styles.lastRow : styles.dividedRow]}>
          <HistoryRow
            // The key resets the swipe offset when the list recycles this row.
            key={weighIn.date}
            weighIn={weighIn}
            trendKg={calculateLinePoint(weighIns, weighIn.date)?.weightKg}
            currentDate={currentDate}
            unit={unit}
            onEdit={() => router.navigate({ pathname: "/weigh-in", params: { date: weighIn.date } })}
            onDelete={() => deleteWeighIn(weighIn)}
          />
        </View>
      </View>
    );
  }

  return (
    <>
      <View style={styles.columnLabels}>
        <HistoryColumns
          unit={unit}
          day={<ColumnLabel name="swipeHint" />}
          trend={<ColumnLabel name="trend" />}
          weight={<ColumnLabel name="weight" />}
        />
      </View>
      <FlashList
        data={rows}
        keyExtractor={weighIn => weighIn.date}
        renderItem={renderRow}
        // With the default, a restored first row is inserted above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  columnLabels: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.raised,
  },
  row: { overflow: "hidden" },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  dividedRow: { borderBottomWidth: 1, borderBottomColor: colors.raised },
}));
