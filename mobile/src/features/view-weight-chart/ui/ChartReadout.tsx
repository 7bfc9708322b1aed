import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "@/shared/i18n";
import { formatCompactWeight, getWeightFigure, type WeightUnit } from "@/shared/lib/units";
import { Figure, Icon, spacing, Text, Touchable } from "@/shared/ui";

import type { SampleDescription } from "../model/describeChart";
import { MAX_LABEL_SCALE } from "./ChartAxes";

interface ChartReadoutProps {
  /** Null when the range has no reading. */
  description: SampleDescription | null;
  unit: WeightUnit;
  /** Set while a sample is selected. */
  onClear?: () => void;
}

/** Its labels scale like those of the axes: a line that wrapped during a drag would move the chart. */
export function ChartReadout({ description, unit, onClear }: ChartReadoutProps): ReactNode {
  const figure = description?.weightKg ? getWeightFigure(description.weightKg, unit) : { value: "–", unit };
  return (
    <View style={styles.readout}>
      <Text variant="detail" color="secondaryText" maxFontSizeMultiplier={MAX_LABEL_SCALE} style={styles.title}>
        {description?.title ?? t("weight.chart.emptyRange")}
      </Text>
      <View style={styles.values}>
        <Figure {...figure} unitColor="text" />
        <View style={unit === "st" && styles.detailRow}>
          {description?.details.map(({ label, weightKg }) => (
            <Text
              key={label}
              variant="detail"
              color="secondaryText"
              align="right"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {label}{" "}
              <Text variant="detail" weight="bold" maxFontSizeMultiplier={MAX_LABEL_SCALE} style={styles.detailValue}>
                {formatCompactWeight(weightKg, unit)}
              </Text>
            </Text>
          ))}
        </View>
      </View>
      {onClear && (
        <Touchable aria-label={t("weight.readout.clear")} onPress={onClear} style={styles.clearButton}>
          <Icon name="close-circle" color="secondaryText" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the whole touch target of the clear button inside this view.
  readout: { marginTop: -spacing.md, paddingTop: spacing.md },
  title: { paddingRight: spacing.xl },
  values: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  // Weights in stone are too wide to fit beside the figure. A constant height keeps the chart still during a drag.
  detailRow: {
    width: "100%",
    minHeight: 20,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.md,
    marginBottom: spacing.xs,
  },
  detailValue: { fontVariant: ["tabular-nums"] },
  clearButton: { position: "absolute", top: 0, right: 0, alignItems: "flex-end" },
});
