import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { type DatedExpenditure, roundEstimate } from "@/entities/expenditure";
import { useUnits } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { formatEnergy, getEnergyFigure } from "@/shared/lib/units";
import { useColors } from "@/shared/ui";

import { createExpenditureGeometry } from "../model/expenditureChart";
import { AxisLabel, DateAxis } from "./AxisLabels";
import { useCardContentWidth } from "./useCardContentWidth";

const CHART_HEIGHT = 104;
const LABEL_WIDTH = 64;
const LABEL_HEIGHT = 32;
const DOT_RADIUS = 4.5;

interface ExpenditureChartProps {
  estimates: readonly DatedExpenditure[];
  formulaKcal: number;
}

/** The estimate and its range on each morning, beside the formula's current figure. */
export function ExpenditureChart({ estimates, formulaKcal }: ExpenditureChartProps): ReactNode {
  const colors = useColors();
  const { energyUnit } = useUnits();
  const width = useCardContentWidth() - LABEL_WIDTH;
  const [first, last] = [estimates[0], estimates.at(-1)];
  if (first === undefined || last === undefined) return null;

  const geometry = createExpenditureGeometry(estimates, formulaKcal, { width, height: CHART_HEIGHT });
  const description = t("insights.expenditure.chartLabel", {
    start: formatEnergy(roundEstimate(first.kcal), energyUnit),
    end: formatEnergy(roundEstimate(last.kcal), energyUnit),
    formula: formatEnergy(formulaKcal, energyUnit),
  });
  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <Svg width={width + DOT_RADIUS} height={CHART_HEIGHT} fill="none">
        <Path d={geometry.rangePath} fill={colors.trend} fillOpacity={0.16} />
        <Path d={`M0 ${geometry.formulaY}H${width}`} stroke={colors.secondaryText} strokeDasharray={[4, 4]} />
        <Path d={geometry.linePath} stroke={colors.trend} strokeWidth={2.5} strokeLinejoin="round" />
        <Circle cx={width} cy={geometry.lastY} r={DOT_RADIUS} fill={colors.trend} />
      </Svg>
      <AxisLabel style={[styles.formulaLabel, { top: geometry.formulaY - LABEL_HEIGHT / 2 }]}>
        {`${t("insights.expenditure.formula")}\n${getEnergyFigure(formulaKcal, energyUnit).value}`}
      </AxisLabel>
      <DateAxis startDate={first.date} endDate={last.date} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingRight: LABEL_WIDTH - DOT_RADIUS },
  formulaLabel: { position: "absolute", right: 0, textAlign: "right" },
});
