import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { calculateTargets } from "@/entities/targets";
import { formatArrival, MAINTAIN_MARGIN_KG } from "@/entities/weight";
import { calculatePlanDuration, type GoalAnswers } from "@/features/edit-goal";
import { formatDate, t } from "@/shared/i18n";
import { addDays, type CalendarDate } from "@/shared/lib/calendarDate";
import { formatRate, formatWeight, formatWeightDifference } from "@/shared/lib/units";
import { useCurrentDate } from "@/shared/services";
import { Card, spacing, Text } from "@/shared/ui";

import { ProjectionChart } from "./ProjectionChart";

function describeProjection(
  answers: GoalAnswers,
  currentDate: CalendarDate,
): Record<"title" | "detail" | "endLabel", string> {
  const { weightUnit } = answers.units;
  if (answers.goalType === "maintain") {
    return {
      title: t("weight.plan.maintain", { weight: formatWeight(answers.goalWeightKg, weightUnit) }),
      detail: t("onboarding.projection.maintainDetail", {
        margin: formatWeightDifference(MAINTAIN_MARGIN_KG, weightUnit),
      }),
      endLabel: t("onboarding.projection.maintainEnd"),
    };
  }
  const { dayCount, weekCount } = calculatePlanDuration(answers);
  const date = addDays(currentDate, dayCount);
  const rate = formatRate(calculateTargets(answers).effectiveRatePerWeekKg, weightUnit);
  return {
    title: formatArrival({ kind: "date", date }, currentDate),
    detail: t("onboarding.projection.detail", { count: weekCount, rate }),
    endLabel: formatDate(date, "shortDate"),
  };
}

/** The plan's line from today's weight to the goal, with the date on which it arrives. */
export function ProjectionCard({ answers }: { answers: GoalAnswers }): ReactNode {
  const { title, detail, endLabel } = describeProjection(answers, useCurrentDate());
  const { weightUnit } = answers.units;
  return (
    <Card style={styles.card}>
      <View accessible>
        <Text variant="title">{title}</Text>
        <Text variant="detail" color="secondaryText">
          {detail}
        </Text>
      </View>
      <ProjectionChart goalType={answers.goalType} />
      <View style={styles.endpoints}>
        <View accessible style={styles.endpoint}>
          <Text weight="semibold">{formatWeight(answers.startWeightKg, weightUnit)}</Text>
          <Text variant="caption" color="secondaryText">
            {t("common.today")}
          </Text>
        </View>
        <View accessible style={styles.endpoint}>
          <Text weight="semibold" color="trend" align="right">
            {formatWeight(answers.goalWeightKg, weightUnit)}
          </Text>
          <Text variant="caption" color="secondaryText" align="right">
            {endLabel}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  endpoints: { flexDirection: "row", gap: spacing.sm },
  endpoint: { flexGrow: 1, flexShrink: 1 },
});
