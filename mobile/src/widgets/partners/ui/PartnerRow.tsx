import type { SharedWeightDocument } from "@steadyplate/contracts/groups";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { MAX_TOTAL_POINTS } from "@/entities/group";
import { useUnits } from "@/entities/profile";
import { NudgeButton } from "@/features/send-nudge";
import { formatDate, t } from "@/shared/i18n";
import { type CalendarDate, getYear } from "@/shared/lib/calendarDate";
import { formatWeight } from "@/shared/lib/units";
import { Figure, spacing, Text } from "@/shared/ui";

import type { MemberSummary } from "../model/useMemberSummaries";
import { Avatar } from "./Avatar";
import { WeekTicks } from "./WeekTicks";

const MIN_NAME_WIDTH = 96;

function SharedWeight({ weight, localDate }: { weight: SharedWeightDocument; localDate: CalendarDate }): ReactNode {
  const dateStyle = getYear(weight.date) === getYear(localDate) ? "shortDayMonth" : "shortDate";
  return (
    <View accessible>
      <Text weight="semibold" align="right">
        {formatWeight(weight.weightKg, useUnits().weightUnit)}
      </Text>
      <Text variant="caption" color="secondaryText" align="right">
        {weight.date === localDate ? t("common.today") : formatDate(weight.date, dateStyle)}
      </Text>
    </View>
  );
}

export function PartnerRow({ member, currentDate }: { member: MemberSummary; currentDate: CalendarDate }): ReactNode {
  const { membership, label, week, weight } = member;
  const { fontScale } = useWindowDimensions();
  const isDue = member.status === "notCheckedIn";
  const status = t(`partners.member.${member.status}`);
  return (
    <View role="listitem" aria-label={label} style={styles.row}>
      <Avatar name={membership.displayName} isCheckedIn={!isDue} />
      <View style={styles.content}>
        <View style={styles.line}>
          <View accessible style={[styles.identity, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
            <Text weight="semibold" numberOfLines={2}>
              {label}
            </Text>
            <Text variant="detail" color={isDue ? "secondaryText" : "success"}>
              {week.localDate === currentDate
                ? status
                : t("partners.member.localDay", { status, weekday: formatDate(week.localDate, "weekday") })}
            </Text>
          </View>
          {weight && <SharedWeight weight={weight} localDate={week.localDate} />}
          {isDue && <NudgeButton partner={membership} partnerDate={week.localDate} />}
        </View>
        <View style={[styles.line, styles.weekLine]}>
          <WeekTicks name={label} week={week} />
          <View style={styles.points}>
            <Figure
              variant="detail"
              value={String(week.totalPoints)}
              unit={t("partners.score.outOf", { maxPoints: MAX_TOTAL_POINTS })}
            />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  content: { flex: 1, gap: spacing.sm },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  identity: { flexGrow: 1, flexShrink: 1 },
  points: { minWidth: 60, alignItems: "flex-end" },
  weekLine: { justifyContent: "space-between", columnGap: spacing.xs },
});
