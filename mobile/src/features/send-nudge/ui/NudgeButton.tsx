import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import type { Membership } from "@/shared/services/partnerDatabase";
import { createStyleSheetHook, Icon, radii, spacing, Text, Touchable, useColors } from "@/shared/ui";

import { useSendNudge } from "../model/useSendNudge";

export function NudgeButton({ partner, partnerDate }: { partner: Membership; partnerDate: CalendarDate }): ReactNode {
  const styles = useStyleSheet();
  const colors = useColors();
  const { isSent, isSending, sendNudge } = useSendNudge(partner, partnerDate);
  if (isSent) {
    return (
      <View style={styles.content}>
        <Icon name="checkmark" size={16} color="secondaryText" />
        <Text variant="detail" color="secondaryText">
          {t("partners.nudge.sent")}
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t("partners.nudge.sendTo", { name: partner.displayName })}
      aria-busy={isSending}
      disabled={isSending}
      onPress={sendNudge}
    >
      <View style={[styles.content, styles.pill]}>
        {isSending ? (
          <ActivityIndicator color={colors.accentText} />
        ) : (
          <Icon name="hand-left-outline" size={16} color="accentText" />
        )}
        <Text variant="detail" weight="semibold">
          {t("partners.nudge.send")}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  content: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
}));
