import { MAX_SCANS_PER_DAY } from "@steadyplate/contracts/mealAnalysis";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { LockReason } from "@/entities/subscription";
import { t } from "@/shared/i18n";
import { Icon, spacing, Text } from "@/shared/ui";

import { CheckInLimitNotice } from "./CheckInLimitNotice";
import { PaywallArtwork } from "./PaywallArtwork";

const BENEFITS = [
  { reason: "mealScan", icon: "camera-outline" },
  { reason: "foodLog", icon: "restaurant-outline" },
  { reason: "barcode", icon: "barcode-outline" },
  { reason: "checkInLimit", icon: "analytics-outline" },
] as const;

/** On a shorter window, with larger text or beside a notice, the artwork would push the plans out of view. */
const MIN_WINDOW_HEIGHT_FOR_ARTWORK = 760;

export function PaywallIntro({ lockReason }: { lockReason: LockReason | null }): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const isCheckInLimit = lockReason === "checkInLimit";
  const reasonKey = lockReason ?? "none";
  return (
    <View style={styles.container}>
      {!isCheckInLimit && height / fontScale >= MIN_WINDOW_HEIGHT_FOR_ARTWORK && <PaywallArtwork />}
      <View style={styles.titles}>
        <Text role="heading" variant="title" align="center">
          {t(`paywall.reasons.${reasonKey}.title`)}
        </Text>
        <Text color="secondaryText" align="center">
          {t(`paywall.reasons.${reasonKey}.message`)}
        </Text>
      </View>
      {isCheckInLimit && <CheckInLimitNotice />}
      <View style={styles.benefits}>
        {BENEFITS.map(({ reason, icon }) => (
          <View key={reason} style={styles.benefit}>
            <Icon name={icon} size={18} color="accentText" />
            <Text variant="detail" weight={reason === lockReason ? "bold" : "regular"} style={styles.benefitText}>
              {t(`paywall.benefits.${reason}`, { maxScanCount: MAX_SCANS_PER_DAY })}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, marginBottom: spacing.sm },
  titles: { gap: spacing.xs },
  benefits: { alignSelf: "center", maxWidth: "100%", gap: spacing.sm },
  benefit: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  benefitText: { flexShrink: 1 },
});
