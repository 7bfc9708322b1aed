import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_TOTAL_POINTS, type MemberWeek } from "@/entities/group";
import { formatDate, t } from "@/shared/i18n";
import { type CalendarDate, getIsoWeekStart } from "@/shared/lib/calendarDate";
import { Figure, RowGroup, spacing, Text } from "@/shared/ui";

import type { MemberSummary } from "../model/useMemberSummaries";
import { Avatar } from "./Avatar";
import { ScoreBar } from "./ScoreBar";

function describeScoreParts({ hasPace, pacePoints, checkInPoints }: MemberWeek): string {
  if (hasPace) return t("partners.score.parts", { pacePoints, checkInPoints });
  return checkInPoints > 0 ? t("partners.score.checkInsOnly") : t("partners.score.noCheckIns");
}

/** Around Monday, the score of a member in another time zone belongs to a different ISO week than `currentDate`. */
function describeWeek(week: MemberWeek, currentDate: CalendarDate): string {
  const status = describeScoreParts(week);
  return getIsoWeekStart(week.localDate) === getIsoWeekStart(currentDate)
    ? status
    : t("partners.member.localDay", { status, weekday: formatDate(week.localDate, "weekday") });
}

export function Leaderboard({
  members,
  currentDate,
}: {
  members: MemberSummary[];
  currentDate: CalendarDate;
}): ReactNode {
  const rankedMembers = [...members].sort((first, second) => second.week.totalPoints - first.week.totalPoints);
  return (
    <RowGroup>
      {rankedMembers.map(({ membership, label, week, status }) => (
        <View key={membership.userId} accessible style={styles.row}>
          <Avatar name={membership.displayName} isCheckedIn={status !== "notCheckedIn"} />
          <View style={styles.content}>
            <View style={styles.line}>
              <Text weight="semibold" numberOfLines={2} style={styles.name}>
                {label}
              </Text>
              <Figure
                variant="heading"
                value={String(week.totalPoints)}
                unit={t("partners.score.outOf", { maxPoints: MAX_TOTAL_POINTS })}
              />
            </View>
            <ScoreBar week={week} />
            <Text variant="caption" color="secondaryText">
              {describeWeek(week, currentDate)}
            </Text>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  content: { flex: 1, gap: spacing.xs },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  name: { flex: 1, minWidth: 0 },
});
