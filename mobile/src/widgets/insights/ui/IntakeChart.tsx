import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Path } from "react-native-svg";

import { useUnits } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { addDays } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";
import { useColors } from "@/shared/ui";

import { describeDay } from "../model/describeDay";
import { type ChartColumn, createIntakePaths } from "../model/intakeChart";
import { useOpenDay } from "../model/useOpenDay";
import { DateAxis, WeekdayAxis } from "./AxisLabels";
import { useCardContentWidth } from "./useCardContentWidth";

const CHART_HEIGHT = 112;
const MAX_WEEKDAY_LABEL_COUNT = 14;
const MAX_WIDE_BAR_COUNT = 30;
/** A longer movement is a scroll. */
const MAX_TAP_DISTANCE = 6;

function ColumnButtons({ columns }: { columns: readonly ChartColumn[] }): ReactNode {
  const pressedStyle = { backgroundColor: useColors().surface, opacity: 0.4 };
  const { energyUnit } = useUnits();
  const openDay = useOpenDay();
  return (
    <View style={styles.overlay}>
      {columns.map(({ date, day }) =>
        day ? (
          <Pressable
            key={date}
            role="button"
            aria-label={describeDay(day, energyUnit)}
            onPress={() => openDay(date)}
            style={({ pressed }) => [styles.column, pressed && pressedStyle]}
          />
        ) : (
          <View key={date} style={styles.column} />
        ),
      )}
    </View>
  );
}

/** Replaces the buttons of columns that are too many to render one by one. */
function ColumnTapArea({ columns, width }: { columns: readonly ChartColumn[]; width: number }): ReactNode {
  const openDay = useOpenDay();
  const gesture = Gesture.Tap()
    .withTestId("intake-chart-tap")
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x }) => {
      const column = columns[Math.floor((x / width) * columns.length)];
      if (column) openDay(column.date);
    });
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={t("insights.intake.chartLabel")} style={styles.overlay} />
    </GestureDetector>
  );
}

/** `columns` end yesterday. A tap on one opens its day. */
export function IntakeChart({ columns }: { columns: readonly ChartColumn[] }): ReactNode {
  const colors = useColors();
  const currentDate = useCurrentDate();
  const width = useCardContentWidth();
  const paths = createIntakePaths(columns, width, CHART_HEIGHT);
  const hasWideBars = columns.length <= MAX_WIDE_BAR_COUNT;
  const partialStyle = hasWideBars
    ? { stroke: colors.secondaryText, strokeDasharray: [3, 3] }
    : { fill: colors.secondaryText, fillOpacity: 0.45 };
  return (
    <View>
      <View>
        <Svg width={width} height={CHART_HEIGHT} fill="none">
          <Path d={paths.within} fill={colors.text} fillOpacity={0.88} />
          <Path d={paths.over} fill={colors.error} />
          <Path d={paths.partial} {...partialStyle} />
          <Path d={paths.target} stroke={colors.secondaryText} strokeWidth={1.5} strokeDasharray={[4, 4]} />
        </Svg>
        {hasWideBars ? <ColumnButtons columns={columns} /> : <ColumnTapArea columns={columns} width={width} />}
      </View>
      {columns.length <= MAX_WEEKDAY_LABEL_COUNT ? (
        <WeekdayAxis dates={columns.map(column => column.date)} />
      ) : (
        <DateAxis startDate={addDays(currentDate, -columns.length)} endDate={addDays(currentDate, -1)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, flexDirection: "row" },
  column: { flex: 1 },
});
