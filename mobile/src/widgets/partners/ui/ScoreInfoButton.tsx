import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_CHECK_IN_POINTS, MAX_PACE_POINTS, POINTS_PER_CHECK_IN } from "@/entities/group";
import { useUnits } from "@/entities/profile";
import { PACE_POINTS_PER_KG, type WeeklyScore } from "@/features/publish-shared-days";
import { t } from "@/shared/i18n";
import { formatRate, getSignedWeightFigure } from "@/shared/lib/units";
import { IconButton, NumberTile, SectionLabel, Sheet, spacing, Text, WrapRow } from "@/shared/ui";

function ScoreExplanation({ score: { pace } }: { score: WeeklyScore }): ReactNode {
  const unit = useUnits().weightUnit;
  return (
    <>
      <SectionLabel
        icon="analytics-outline"
        label={t("partners.score.explanation.paceTitle", { maxPoints: MAX_PACE_POINTS })}
      />
      <Text>{t("partners.score.explanation.paceDetail", { weight: formatRate(1 / PACE_POINTS_PER_KG, unit) })}</Text>
      {pace === null ? (
        <Text variant="detail" color="secondaryText">
          {t("partners.score.needsTrends")}
        </Text>
      ) : (
        <WrapRow>
          <NumberTile
            label={t("partners.score.explanation.trendChange")}
            {...getSignedWeightFigure(pace.trendChangeKg, unit, 2)}
          />
          <NumberTile
            label={t("partners.score.explanation.plannedChange")}
            {...getSignedWeightFigure(pace.plannedChangeKg, unit, 2)}
          />
        </WrapRow>
      )}
      <SectionLabel
        icon="checkmark-circle-outline"
        label={t("partners.score.explanation.checkInTitle", { maxPoints: MAX_CHECK_IN_POINTS })}
      />
      <Text>{t("partners.score.explanation.checkInDetail", { points: POINTS_PER_CHECK_IN })}</Text>
    </>
  );
}

export function ScoreInfoButton({ score }: { score: WeeklyScore }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const title = t("partners.score.explanation.title");
  return (
    <View style={styles.button}>
      <IconButton
        icon="information-circle-outline"
        color="secondaryText"
        label={title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} subtitle={t("partners.score.explanation.subtitle")} onClose={() => setIsOpen(false)}>
          <ScoreExplanation score={score} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ button: { margin: -spacing.sm } });
