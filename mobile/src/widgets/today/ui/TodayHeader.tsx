import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { calculateStreak, createWeighInStore, selectRecentWeighIns } from "@/entities/weight";
import { useAccountStore } from "@/shared/account";
import { t } from "@/shared/i18n";
import { formatDate } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";
import { createStyleSheetHook, Icon, IconButton, radii, spacing, TabHeader, Text } from "@/shared/ui";

function StreakBadge({ dayCount }: { dayCount: number }): ReactNode {
  const styles = useStyleSheet();
  const streak = t("today.streak", { count: dayCount });
  return (
    <View accessible aria-label={t("today.streakLabel", { streak })} style={styles.badge}>
      <Icon name="flame" size={16} color="accentText" />
      <Text variant="detail" weight="medium">
        {streak}
      </Text>
    </View>
  );
}

export function TodayHeader(): ReactNode {
  const styles = useStyleSheet();
  const currentDate = useCurrentDate();
  const streakDayCount = calculateStreak(useAccountStore(createWeighInStore, selectRecentWeighIns), currentDate);
  return (
    <TabHeader
      title={t("common.tabs.today")}
      overline={formatDate(currentDate, "EEEE d MMMM")}
      trailing={
        <>
          {streakDayCount > 0 && <StreakBadge dayCount={streakDayCount} />}
          <View style={styles.settingsButton}>
            <IconButton
              icon="settings-outline"
              label={t("today.settings")}
              onPress={() => router.navigate("/settings")}
            />
          </View>
        </>
      }
    />
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 32,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  // Aligns the icon, instead of its touch target, with the gutter.
  settingsButton: { marginRight: -spacing.sm },
}));
