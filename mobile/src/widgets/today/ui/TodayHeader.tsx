import { router } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";

import { useIsSubscriber } from "@/entities/subscription";
import { createWeighInStore, selectStreak } from "@/entities/weight";
import { useAccountStore } from "@/shared/account";
import { formatDate, t } from "@/shared/i18n";
import { useCurrentDate } from "@/shared/services";
import {
  createStyleSheetHook,
  getSurfaceFill,
  Icon,
  IconButton,
  MAX_FIXED_FONT_SCALE,
  radii,
  spacing,
  TabHeader,
  Text,
} from "@/shared/ui";

function StreakBadge(): ReactNode {
  const styles = useStyleSheet();
  const weighInState = useAccountStore(createWeighInStore, state => state);
  const currentDate = useCurrentDate();
  const isSubscriber = useIsSubscriber();
  const { period, count } = useMemo(
    () => selectStreak(weighInState, currentDate, isSubscriber),
    [weighInState, currentDate, isSubscriber],
  );
  if (count === 0) return null;
  const streak = t(`today.streak.${period}`, { count });
  return (
    <View accessible aria-label={t("today.streakLabel", { streak })} style={styles.badge}>
      <Icon name="flame" size={16} color="accentText" />
      <Text variant="detail" weight="medium" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {streak}
      </Text>
    </View>
  );
}

export function TodayHeader(): ReactNode {
  const styles = useStyleSheet();
  const currentDate = useCurrentDate();
  return (
    <TabHeader
      title={t("common.tabs.today")}
      overline={formatDate(currentDate, "weekdayDayMonth")}
      trailing={
        <>
          <StreakBadge />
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
    ...getSurfaceFill(colors),
  },
  // Aligns the icon, instead of its touch target, with the gutter.
  settingsButton: { marginRight: -spacing.sm },
}));
