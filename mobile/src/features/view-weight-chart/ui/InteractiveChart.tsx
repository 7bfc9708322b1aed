import { type ReactNode, useMemo, useState } from "react";
import { type AccessibilityActionEvent, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import type { Plan } from "@/entities/profile";
import type { WeightProgress } from "@/entities/weight";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { clamp } from "@/shared/lib/numbers";
import type { WeightUnit } from "@/shared/lib/units";
import { spacing } from "@/shared/ui";

import type { ChartSeries } from "../model/buildChartSeries";
import { findNearestSample, getCurrentSample } from "../model/chartSamples";
import { createChartScale } from "../model/createChartScale";
import { describeChart, describeSample, formatSpokenSample } from "../model/describeChart";
import { ChartAxes, LABEL_HEIGHT, MAX_LABEL_SCALE } from "./ChartAxes";
import { ChartCursor } from "./ChartCursor";
import { ChartDots } from "./ChartDots";
import { ChartGoal } from "./ChartGoal";
import { ChartLines } from "./ChartLines";
import { ChartReadout } from "./ChartReadout";

const WEIGHT_LABEL_WIDTHS = { kg: 28, lb: 28, st: 52 };
/** A shorter horizontal movement is left to the scroll view. */
const DRAG_THRESHOLD = 6;
const LONG_PRESS_DURATION_MS = 200;

interface InteractiveChartProps {
  series: ChartSeries;
  plans: readonly Plan[];
  unit: WeightUnit;
  progress: WeightProgress;
}

/** Spans the screen between the gutters. A tap, a drag or a screen reader's adjust action selects a sample. */
export function InteractiveChart({ series, plans, unit, progress }: InteractiveChartProps): ReactNode {
  const windowSize = useWindowDimensions();
  const [labelScale, setLabelScale] = useState(clamp(windowSize.fontScale, 1, MAX_LABEL_SCALE));
  const plotWidth = windowSize.width - 2 * spacing.lg - WEIGHT_LABEL_WIDTHS[unit] * labelScale;
  const plotHeight = clamp(Math.round(windowSize.height * 0.32), 180, 360);
  const scale = useMemo(
    () => createChartScale(series, unit, plotWidth, plotHeight),
    [series, unit, plotWidth, plotHeight],
  );

  const { samples } = series;
  const [selectedDate, setSelectedDate] = useState<CalendarDate>();
  const selectedSample = samples.find(sample => sample.date === selectedDate);
  const cursorSample = selectedSample ?? samples.at(-1);
  // A reading that is dated tomorrow after a change of time zone is not part of `progress` yet.
  const isCurrentWeightShown = selectedSample === undefined && series.endDate === progress.date;
  const description = cursorSample
    ? describeSample(isCurrentWeightShown ? getCurrentSample(progress) : cursorSample, {
        plans,
        currentDate: progress.date,
      })
    : null;

  function selectNearestSample({ x }: { x: number }): void {
    setSelectedDate(findNearestSample(samples, scale.getDayIndex(x))?.date);
  }

  function selectAdjacentSample({ nativeEvent }: AccessibilityActionEvent): void {
    const index =
      samples.findIndex(sample => sample === cursorSample) + (nativeEvent.actionName === "increment" ? 1 : -1);
    setSelectedDate((samples[index] ?? cursorSample)?.date);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .withTestId("chart-drag")
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectNearestSample),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectNearestSample),
    Gesture.LongPress().runOnJS(true).minDuration(LONG_PRESS_DURATION_MS).onStart(selectNearestSample),
  );

  return (
    <View>
      <ChartReadout
        description={description}
        unit={unit}
        onClear={selectedSample && (() => setSelectedDate(undefined))}
      />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          // On iOS, role="slider" does not set the adjustable trait.
          accessibilityRole="adjustable"
          aria-label={describeChart(series, unit)}
          aria-valuetext={description ? formatSpokenSample(description, unit) : undefined}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={selectAdjacentSample}
          style={{ height: plotHeight + LABEL_HEIGHT * labelScale }}
        >
          <ChartAxes series={series} scale={scale} labelScale={labelScale} onMeasureLabelScale={setLabelScale} />
          <ChartGoal series={series} scale={scale} />
          <ChartDots series={series} scale={scale} />
          <ChartLines series={series} scale={scale} />
          {cursorSample && (
            <ChartCursor sample={cursorSample} scale={scale} isSelected={selectedSample !== undefined} />
          )}
        </View>
      </GestureDetector>
    </View>
  );
}
