import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Rect } from "react-native-svg";

import { t } from "@/shared/i18n";
import { spacing, Text, useColors, WrapRow } from "@/shared/ui";

import type { ChartSeries } from "../model/buildChartSeries";
import { LINE_STYLES, type LineStyle, MAINTAIN_RANGE_OPACITY } from "./lineStyles";

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.item}>
      <Svg width={12} height={12} aria-hidden>
        {children}
      </Svg>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
    </View>
  );
}

function LineLegendItem({ name }: { name: keyof typeof LINE_STYLES }): ReactNode {
  const { color, width, dashPattern }: LineStyle = LINE_STYLES[name];
  return (
    <LegendItem label={t(`weight.legend.${name}`)}>
      <Line
        x1={0}
        x2={12}
        y1={6}
        y2={6}
        stroke={useColors()[color]}
        strokeWidth={width}
        strokeDasharray={dashPattern}
      />
    </LegendItem>
  );
}

export function ChartLegend({ series }: { series: ChartSeries }): ReactNode {
  const colors = useColors();
  const isDaily = series.resolution === "day";
  const hasPlanLine = series.planLines.some(points => points[0]?.date !== points.at(-1)?.date);
  return (
    <WrapRow style={styles.legend}>
      {series.dots.length > 0 && (
        <LegendItem label={t(`weight.legend.${series.resolution}`)}>
          <Circle cx={7} cy={6} r={4} fill={isDaily ? colors.secondaryText : colors.trend} />
        </LegendItem>
      )}
      {isDaily && series.trendLines.length > 0 && <LineLegendItem name="trend" />}
      {series.samples.some(({ smoothed }) => smoothed?.kind === "estimate") && <LineLegendItem name="estimate" />}
      {hasPlanLine && <LineLegendItem name="plan" />}
      {series.currentPlan.goalType === "maintain" && (
        <LegendItem label={t("weight.legend.maintainRange")}>
          <Rect width={12} height={12} rx={2} fill={colors.success} opacity={2 * MAINTAIN_RANGE_OPACITY} />
        </LegendItem>
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: "center", columnGap: spacing.md, rowGap: spacing.xs },
  item: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
