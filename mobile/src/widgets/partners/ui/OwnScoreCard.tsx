import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_CHECK_IN_POINTS, MAX_PACE_POINTS, MAX_TOTAL_POINTS } from "@/entities/group";
import type { WeeklyScore } from "@/features/publish-shared-days";
import { t } from "@/shared/i18n";
import { Card, type ColorRole, Figure, radii, spacing, Text, useColors, WrapRow } from "@/shared/ui";

import { ScoreBar } from "./ScoreBar";
import { ScoreInfoButton } from "./ScoreInfoButton";
import { WeekTicks } from "./WeekTicks";

interface ScorePartProps {
  label: string;
  color: ColorRole;
  points: number | null;
  maxPoints: number;
}

function ScorePart({ label, color, points, maxPoints }: ScorePartProps): ReactNode {
  return (
    <View accessible style={styles.part}>
      <View style={[styles.swatch, { backgroundColor: useColors()[color] }]} />
      <Text variant="detail" color="secondaryText">
        {label}
      </Text>
      <Figure variant="detail" value={String(points ?? "–")} unit={t("partners.score.outOf", { maxPoints })} />
    </View>
  );
}

export function OwnScoreCard({ score }: { score: WeeklyScore }): ReactNode {
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.total}>
          <Figure
            value={String(score.totalPoints)}
            unit={t("partners.score.unit", { maxPoints: MAX_TOTAL_POINTS })}
            unitColor="text"
          />
        </View>
        <ScoreInfoButton score={score} />
      </View>
      <ScoreBar week={score} />
      <WrapRow style={styles.parts}>
        <ScorePart
          label={t("partners.score.pace")}
          color="protein"
          points={score.pace && score.pacePoints}
          maxPoints={MAX_PACE_POINTS}
        />
        <ScorePart
          label={t("partners.score.checkIns")}
          color="success"
          points={score.checkInPoints}
          maxPoints={MAX_CHECK_IN_POINTS}
        />
      </WrapRow>
      <WrapRow style={styles.parts}>
        <WeekTicks name={t("partners.member.you")} week={score} />
        {score.isCheckedInToday && (
          <Text variant="detail" color="success">
            {t("partners.member.checkedIn")}
          </Text>
        )}
      </WrapRow>
      {score.pace === null && (
        <Text variant="detail" color="secondaryText">
          {score.checkInPoints === 0 ? t("partners.score.startsWithCheckIn") : t("partners.score.needsTrends")}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "flex-start" },
  total: { flex: 1, marginVertical: -spacing.xs },
  parts: { alignItems: "center", justifyContent: "space-between" },
  part: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, alignItems: "center", gap: 6 },
  swatch: { width: 8, height: 8, borderRadius: radii.pill },
});
