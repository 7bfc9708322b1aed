import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "@/shared/i18n";
import { clamp } from "@/shared/lib/numbers";
import { formatWeight, formatWeightDifference, getWeightDifferenceFigure, type WeightUnit } from "@/shared/lib/units";
import { type ColorRole, radii, spacing, Text, useColors, WrapRow } from "@/shared/ui";

import type { MilestoneProgress } from "../model/milestones";

interface MilestoneBarProps {
  progress: MilestoneProgress;
  unit: WeightUnit;
  color?: ColorRole;
  textColor?: ColorRole;
}

function describeNextMilestone({ milestonesKg, reachedCount }: MilestoneProgress, unit: WeightUnit): string {
  const nextKg = milestonesKg[reachedCount];
  if (nextKg === undefined) return t("weight.milestones.allReached");
  const isGoal = reachedCount === milestonesKg.length - 1;
  return t(isGoal ? "weight.milestones.nextGoal" : "weight.milestones.next", { weight: formatWeight(nextKg, unit) });
}

/** A bar from the start weight to the goal, with one segment for each milestone. */
export function MilestoneBar({
  progress,
  unit,
  color = "trend",
  textColor = "secondaryText",
}: MilestoneBarProps): ReactNode {
  const backgroundColor = useColors()[color];
  const { goalType, completedKg, totalKg, milestonesKg } = progress;
  const fraction = completedKg / totalKg;
  const labels = [
    t(`weight.milestones.completed.${goalType}`, {
      completed: getWeightDifferenceFigure(completedKg, unit).value,
      total: formatWeightDifference(totalKg, unit),
    }),
    describeNextMilestone(progress, unit),
  ];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={labels.join(". ")}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.container}
    >
      <View style={styles.bar}>
        {milestonesKg.map((milestoneKg, index) => (
          <View key={milestoneKg} style={styles.segment}>
            <View style={[styles.track, { backgroundColor }]} />
            <View style={{ width: `${clamp(fraction * milestonesKg.length - index, 0, 1) * 100}%`, backgroundColor }} />
          </View>
        ))}
      </View>
      <WrapRow style={styles.labels}>
        {labels.map(label => (
          <Text key={label} variant="caption" weight="medium" color={textColor}>
            {label}
          </Text>
        ))}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  bar: { flexDirection: "row", gap: 2, height: 8, borderRadius: radii.pill, overflow: "hidden" },
  segment: { flex: 1, flexDirection: "row" },
  track: { ...StyleSheet.absoluteFill, opacity: 0.2 },
  labels: { justifyContent: "space-between", rowGap: 0 },
});
