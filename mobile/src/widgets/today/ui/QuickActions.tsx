import { router } from "expo-router";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import {
  getCheckInLockReason,
  getFeatureLockReason,
  useCheckInHistory,
  useIsSubscriptionPending,
  useRunWhenUnlocked,
} from "@/entities/subscription";
import { useWeighInAccess } from "@/features/record-weigh-in";
import { t } from "@/shared/i18n";
import { useCurrentDate } from "@/shared/services";
import {
  createStyleSheetHook,
  getSurfaceFill,
  Icon,
  type IconName,
  radii,
  spacing,
  Text,
  Touchable,
  WrapRow,
} from "@/shared/ui";

interface ActionButtonProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  isPrimary?: boolean;
  isLocked: boolean;
  onPress: () => void;
}

function ActionButton({
  icon,
  label,
  accessibilityLabel = label,
  isPrimary,
  isLocked,
  onPress,
}: ActionButtonProps): ReactNode {
  const styles = useStyleSheet();
  const flexBasis = 80 * useWindowDimensions().fontScale;
  const isLockShown = !useIsSubscriptionPending() && isLocked;
  const color = isPrimary ? "onAccent" : "text";
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint={isLockShown ? t("today.actions.lockedHint") : undefined}
      onPress={() => onPress()}
      style={[styles.button, { flexBasis }, isPrimary && styles.primaryButton]}
    >
      <Icon name={icon} size={24} color={color} />
      <Text variant="detail" weight="semibold" color={color} align="center">
        {label}
      </Text>
      {isLockShown && (
        <View style={styles.lock}>
          <Icon name="lock-closed" size={12} color="secondaryText" />
        </View>
      )}
    </Touchable>
  );
}

/** The accent marks the next action: the weigh-in until it is done, then the meal scan. */
export function QuickActions(): ReactNode {
  const currentDate = useCurrentDate();
  const history = useCheckInHistory();
  const runWhenUnlocked = useRunWhenUnlocked();
  const { lockReason: weighInLockReason, openPad } = useWeighInAccess();
  const photosLockReason = getCheckInLockReason(history, currentDate);
  const scanLockReason = getFeatureLockReason(history.isSubscriber, "mealScan");
  const isWeighInDue = weighInLockReason === null && !history.hasWeighIn(currentDate);
  return (
    <WrapRow>
      <ActionButton
        icon="scale-outline"
        label={t("weight.weighIn")}
        isPrimary={isWeighInDue}
        isLocked={weighInLockReason !== null}
        onPress={openPad}
      />
      <ActionButton
        icon="body-outline"
        label={t("today.actions.photos")}
        accessibilityLabel={t("today.actions.photosLabel")}
        isLocked={photosLockReason !== null}
        onPress={() => runWhenUnlocked(photosLockReason, () => router.navigate("/check-in"))}
      />
      <ActionButton
        icon="camera-outline"
        label={t("today.actions.scanMeal")}
        isPrimary={!isWeighInDue && scanLockReason === null}
        isLocked={scanLockReason !== null}
        onPress={() => runWhenUnlocked(scanLockReason, () => router.navigate("/scan-meal"))}
      />
    </WrapRow>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  button: {
    flexGrow: 1,
    alignItems: "center",
    gap: 2,
    minHeight: 72,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    ...getSurfaceFill(colors),
  },
  primaryButton: { backgroundColor: colors.accent },
  lock: { position: "absolute", top: spacing.sm, right: spacing.sm },
}));
