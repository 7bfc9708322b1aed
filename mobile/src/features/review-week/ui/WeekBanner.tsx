import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { joinDetails } from "@/entities/food";
import { usePlans, useUnits } from "@/entities/profile";
import { summarizeMilestones, type WeightProgress } from "@/entities/weight";
import { MilestoneBar } from "@/entities/weight/ui";
import { t } from "@/shared/i18n";
import { getSignedWeightFigure, getWeightChangeFigure } from "@/shared/lib/units";
import { Card, Figure, Icon, spacing, Text, useColors, WrapRow } from "@/shared/ui";

import { formatWeekDates } from "../model/formatWeek";
import type { WeekFigures } from "../model/weekFigures";

const POSITIVE_APPEARANCE = {
  icon: "checkmark-circle-outline",
  background: "positiveBanner",
  text: "onDark",
  accent: "positiveBannerAccent",
  detail: "positiveBannerAccent",
} as const;
const NEUTRAL_APPEARANCE = {
  icon: "calendar-outline",
  background: "surface",
  text: "text",
  accent: "trend",
  detail: "secondaryText",
} as const;

interface WeekBannerProps {
  week: WeekFigures;
  progress: WeightProgress;
  /** Removes the status, its colour and the milestones, so that the banner never rewards under-eating. */
  hasCaution: boolean;
}

export function WeekBanner({ week, progress: { status, estimate }, hasCaution }: WeekBannerProps): ReactNode {
  const colors = useColors();
  const unit = useUnits().weightUnit;
  const milestones = summarizeMilestones(usePlans(), estimate.weightKg, unit);
  const isPositive = !hasCaution && (status === "onPace" || status === "goalReached");
  const { icon, background, text, accent, detail } = isPositive ? POSITIVE_APPEARANCE : NEUTRAL_APPEARANCE;
  const { weightChange, plannedChangeKg } = week;
  const change = weightChange && getWeightChangeFigure(weightChange.startKg, weightChange.endKg, unit);
  const plannedChange =
    plannedChangeKg !== 0 && t("review.planned", { change: getSignedWeightFigure(plannedChangeKg, unit).value });
  return (
    <Card testID="week-banner" style={{ backgroundColor: colors[background] }}>
      <View style={styles.summary}>
        <WrapRow style={styles.titleRow}>
          <Icon name={icon} color={accent} />
          <Text role="heading" weight="semibold" color={accent} style={styles.title}>
            {formatWeekDates(week)}
          </Text>
          {!hasCaution && (
            <Text variant="detail" color={detail}>
              {t(`weight.status.${status}`)}
            </Text>
          )}
        </WrapRow>
        {change ? (
          <Figure value={change.value} unit={joinDetails([change.unit, plannedChange])} color={text} unitColor={text} />
        ) : (
          <Text color={text}>{t("review.noChange")}</Text>
        )}
      </View>
      {milestones && !hasCaution && (
        <MilestoneBar progress={milestones} unit={unit} color={accent} textColor={detail} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  titleRow: { alignItems: "center", rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1 },
});
