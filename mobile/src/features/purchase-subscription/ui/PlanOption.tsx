import type { ReactNode } from "react";
import { View } from "react-native";

import { t } from "@/shared/i18n";
import type { Offer } from "@/shared/services/billing";
import { createStyleSheetHook, getSurfaceFill, Icon, radii, spacing, Text, Touchable } from "@/shared/ui";

import { describeMonthlyPrice, formatPeriodPrice } from "../model/offerPricing";

interface PlanOptionProps {
  offer: Offer;
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanOption({ offer, savingPercent, isSelected, isDisabled, onPress }: PlanOptionProps): ReactNode {
  const styles = useStyleSheet();
  const planName = t(`paywall.plans.${offer.plan}`);
  const monthlyPrice = describeMonthlyPrice(offer);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${planName}, ${formatPeriodPrice(offer)}`}
      accessibilityHint={monthlyPrice}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size={24}
        color={isSelected ? "accentText" : "secondaryText"}
      />
      <View style={styles.plan}>
        <View style={styles.nameRow}>
          <Text weight="semibold">{planName}</Text>
          {savingPercent > 0 && (
            <View style={styles.badge}>
              <Text variant="caption" weight="bold" color="onAccent">
                {t("paywall.saving", { percent: savingPercent })}
              </Text>
            </View>
          )}
        </View>
        <Text variant="caption" color="secondaryText">
          {monthlyPrice}
        </Text>
      </View>
      <View style={styles.price}>
        <Text weight="bold" align="right">
          {offer.displayPrice}
        </Text>
        <Text variant="caption" color="secondaryText" align="right">
          {t(`paywall.periods.${offer.plan}`)}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.surface,
    ...getSurfaceFill(colors),
  },
  selectedOption: { borderColor: colors.accent },
  plan: { flex: 1 },
  nameRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  price: { maxWidth: "50%" },
}));
