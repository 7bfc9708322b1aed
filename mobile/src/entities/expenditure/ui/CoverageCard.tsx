import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsSubscriber, useIsSubscriptionPending, useRunWhenUnlocked } from "@/entities/subscription";
import { t } from "@/shared/i18n";
import { Card, Notice, ProgressBar, spacing, Text, WrapRow } from "@/shared/ui";

import { type DataCounts, type DataCoverage, hasRequiredCounts, REQUIRED_COUNTS } from "../model/dataCoverage";

function RequirementBar({ name, counts }: { name: keyof DataCounts; counts: DataCounts }): ReactNode {
  const total = REQUIRED_COUNTS[name];
  const label = t(`insights.coverage.${name}`);
  const value = t("insights.fraction", { part: Math.min(counts[name], total), total });
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.group}>
      <WrapRow style={styles.labels}>
        <Text variant="detail">{label}</Text>
        <Text variant="detail" weight="semibold">
          {value}
        </Text>
      </WrapRow>
      <ProgressBar fraction={counts[name] / total} color="trend" height={6} />
    </View>
  );
}

/** Shows what a current estimate still needs: a subscription, or more data. */
export function CoverageCard({ coverage: { status, recentCounts } }: { coverage: DataCoverage }): ReactNode {
  const isSubscriber = useIsSubscriber();
  const runWhenUnlocked = useRunWhenUnlocked();
  const isSubscriptionPending = useIsSubscriptionPending();
  if (isSubscriptionPending) return <Notice icon="time-outline" message={t("paywall.status.checking")} />;
  if (!isSubscriber) {
    const action = { label: t("food.actions.seePlans"), onPress: () => runWhenUnlocked("foodLog", () => undefined) };
    return <Notice icon="lock-closed-outline" message={t("insights.locked")} action={action} />;
  }
  if (status === "current") return null;
  const isSpanMissing =
    recentCounts.weighIns >= REQUIRED_COUNTS.weighIns && recentCounts.loggedDays >= REQUIRED_COUNTS.loggedDays;
  return (
    <Card>
      <View style={styles.group}>
        <Text role="heading" weight="semibold">
          {t(`insights.coverage.${status}.title`)}
        </Text>
        <Text variant="detail" color="secondaryText">
          {t(`insights.coverage.${status}.message`)}
        </Text>
      </View>
      {!hasRequiredCounts(recentCounts) && (
        <>
          <RequirementBar name="loggedDays" counts={recentCounts} />
          <RequirementBar name={isSpanMissing ? "spanDays" : "weighIns"} counts={recentCounts} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  labels: { justifyContent: "space-between", rowGap: 0 },
});
