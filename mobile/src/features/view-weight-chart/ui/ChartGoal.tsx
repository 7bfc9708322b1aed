import { memo, type ReactNode } from "react";
import { type TextStyle, View } from "react-native";

import { MAINTAIN_MARGIN_KG } from "@/entities/weight";
import { t } from "@/shared/i18n";
import { roundTo } from "@/shared/lib/numbers";
import { convertFromKg, formatWeight } from "@/shared/lib/units";
import { createStyleSheetHook, Text } from "@/shared/ui";

import type { ChartSeries } from "../model/buildChartSeries";
import type { ChartScale } from "../model/createChartScale";
import { MAX_LABEL_SCALE } from "./ChartAxes";
import { MAINTAIN_RANGE_OPACITY } from "./lineStyles";

const LABEL_ALIGNMENTS = ["left", "center", "right"] as const;
const MIN_LABEL_DISTANCE = 24;

/** Returns the first third of the plot in which no reading is near the goal line. */
function getLabelAlignment({ dots }: ChartSeries, scale: ChartScale, goalY: number): TextStyle["textAlign"] {
  const occupiedIndexes = dots
    .filter(dot => Math.abs(scale.getY(dot.weightKg) - goalY) < MIN_LABEL_DISTANCE)
    .map(dot => Math.floor((scale.getX(dot.date) / scale.width) * LABEL_ALIGNMENTS.length));
  return LABEL_ALIGNMENTS.find((_, index) => !occupiedIndexes.includes(index)) ?? "left";
}

/** Draws the range of a maintain plan, or the line of another goal when the axis includes it. */
export const ChartGoal = memo(function ChartGoal({
  series,
  scale,
}: {
  series: ChartSeries;
  scale: ChartScale;
}): ReactNode {
  const styles = useStyleSheet();
  const { goalType, goalWeightKg, startDate } = series.currentPlan;

  if (goalType === "maintain") {
    const top = scale.getY(goalWeightKg + MAINTAIN_MARGIN_KG);
    const left = Math.max(scale.getX(startDate), 0);
    const height = scale.getY(goalWeightKg - MAINTAIN_MARGIN_KG) - top;
    return <View style={[styles.range, { top, left, height, width: Math.max(scale.width - left, 0) }]} />;
  }

  const goalWeight = roundTo(convertFromKg(goalWeightKg, scale.axis.unit), 2);
  if (goalWeight < scale.axis.minimum || goalWeight > scale.axis.maximum) return null;
  const top = scale.getY(goalWeightKg);
  return (
    <View style={[styles.line, { top, width: scale.width }]}>
      <Text
        variant="caption"
        weight="medium"
        color="success"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={[
          styles.label,
          top > scale.height / 2 ? styles.labelAbove : styles.labelBelow,
          { textAlign: getLabelAlignment(series, scale, top) },
        ]}
      >
        {t("weight.chart.goal", { weight: formatWeight(goalWeightKg, scale.unit) })}
      </Text>
    </View>
  );
});

const useStyleSheet = createStyleSheetHook(colors => ({
  range: { position: "absolute", backgroundColor: colors.success, opacity: MAINTAIN_RANGE_OPACITY },
  line: { position: "absolute", height: 1, marginTop: -0.5, backgroundColor: colors.success },
  label: { position: "absolute", left: 0, right: 0 },
  labelAbove: { bottom: 3 },
  labelBelow: { top: 3 },
}));
