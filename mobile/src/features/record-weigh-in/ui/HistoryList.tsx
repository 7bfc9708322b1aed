import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { View } from "react-native";

import { useWeightUnit } from "@/entities/profile";
import type { WeighIn } from "@/entities/weight";
import { formatDayLabel } from "@/shared/i18n";
import { formatDate } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";
import { createStyleSheetHook, radii, SectionLabel, spacing } from "@/shared/ui";

import { useDeleteWeighIn } from "../model/useDeleteWeighIn";
import { HistoryRow } from "./HistoryRow";

/** `weighIns` is oldest first. The list shows them newest first, in one card for each month. */
export function HistoryList({ weighIns }: { weighIns: readonly WeighIn[] }): ReactNode {
  const styles = useStyleSheet();
  const unit = useWeightUnit();
  const currentDate = useCurrentDate();
  const deleteWeighIn = useDeleteWeighIn();
  const rows = useMemo(() => [...weighIns].reverse(), [weighIns]);

  function renderRow({ item: weighIn, index }: ListRenderItemInfo<WeighIn>): ReactElement {
    const month = weighIn.date.slice(0, 7);
    const isFirstRow = !rows[index - 1]?.date.startsWith(month);
    const isLastRow = !rows[index + 1]?.date.startsWith(month);
    return (
      <View style={isFirstRow && styles.section}>
        {isFirstRow && <SectionLabel label={formatDate(weighIn.date, "MMMM yyyy")} />}
        <View style={[styles.row, isFirstRow && styles.firstRow, isLastRow ? styles.lastRow : styles.dividedRow]}>
          <HistoryRow
            // The key resets the swipe offset when the list recycles this row.
            key={weighIn.date}
            weighIn={weighIn}
            previousWeighIn={rows[index + 1]}
            dayLabel={formatDayLabel(weighIn.date, currentDate)}
            unit={unit}
            onEdit={() => router.navigate({ pathname: "/weigh-in", params: { date: weighIn.date } })}
            onDelete={() => deleteWeighIn(weighIn)}
          />
        </View>
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={weighIn => weighIn.date}
      renderItem={renderRow}
      // With the default, a restored first row is inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  section: { gap: spacing.sm, paddingTop: spacing.md },
  row: { overflow: "hidden" },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  dividedRow: { borderBottomWidth: 1, borderBottomColor: colors.raised },
}));
