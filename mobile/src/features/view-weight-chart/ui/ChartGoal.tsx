import type { ReactNode } from "react";
import { View } from "react-native";

import { MAINTAIN_MARGIN_KG } from "@/entities/weight";
import { t } from "@/shared/i18n";
import { roundTo } from "@/shared/lib/numbers";
import { convertFromKg, formatWeight } from "@/shared/lib/weightUnits";
import { createStyleSheetHook, Text } from "@/shared/ui";

import type { ChartSeries } from "../model/buildChartSeries";
import type { ChartScale } from "../model/createChartScale";
import { MAX_LABEL_SCALE } from "./ChartAxes";
import { MAINTAIN_RANGE_OPACITY } from "./lineStyles";

/** Draws the range of a maintain plan, or the line of another goal when the axis includes it. */
export function ChartGoal({ series, scale }: { series: ChartSeries; scale: ChartScale }): ReactNode {
  const styles = useStyleSheet();
  const { goalType, goalWeightKg, startDate } = series.currentPlan;

  if (goalType === "maintain") {
    const top = scale.getY(goalWeightKg + MAINTAIN_MARGIN_KG);
    const left = Math.max(scale.getX(startDate), 0);
    const height = scale.getY(goalWeightKg - MAINTAIN_MARGIN_KG) - top;
    return <View style={[styles.range, { top, left, height, width: Math.max(scale.width - left, 0) }]} />;
  }

  const goalWeight = roundTo(convertFromKg(goalWeightKg, scale.unit), 2);
  if (goalWeight < scale.axis.minimum || goalWeight > scale.axis.maximum) return null;
  const top = scale.getY(goalWeightKg);
  return (
    <View style={[styles.line, { top, width: scale.width }]}>
      <Text
        variant="caption"
        weight="medium"
        color="success"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={top > scale.height / 2 ? styles.labelAbove : styles.labelBelow}
      >
        {t("weight.chart.goal", { weight: formatWeight(goalWeightKg, scale.unit) })}
      </Text>
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  range: { position: "absolute", backgroundColor: colors.success, opacity: MAINTAIN_RANGE_OPACITY },
  line: { position: "absolute", height: 1, marginTop: -0.5, backgroundColor: colors.success },
  labelAbove: { position: "absolute", bottom: 3 },
  labelBelow: { position: "absolute", top: 3 },
}));
