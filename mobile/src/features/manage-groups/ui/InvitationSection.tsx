import { MAX_MEMBER_COUNTS } from "@steadyplate/contracts/groups";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Group } from "@/entities/group";
import { formatDate, formatDateTime, t } from "@/shared/i18n";
import { toCalendarDate } from "@/shared/lib/calendarDate";
import { useClockValue, useServices } from "@/shared/services";
import { Button, Card, createStyleSheetHook, Notice, radii, SectionLabel, showToast, spacing, Text } from "@/shared/ui";

import { useDeleteCreateRequest } from "../model/useCreateRequestId";
import { useRenewCode } from "../model/useGroupActions";
import { useOwnMembership } from "../model/useOwnMembership";

interface ValidCodeProps {
  code: string;
  expiresAt: number;
  variant: "primary" | "secondary";
}

function ValidCode({ code, expiresAt, variant }: ValidCodeProps): ReactNode {
  const styles = useStyleSheet();
  const { crashReporter, textSharing } = useServices();

  async function shareCode(): Promise<void> {
    try {
      await textSharing.shareText(
        t("partners.invitation.message", { code, date: formatDate(toCalendarDate(expiresAt), "dayMonth") }),
      );
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ message: t("common.unexpectedError"), isError: true });
    }
  }

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t("partners.invitation.spokenCode", { symbols: [...code].join(" ") })}
        style={styles.symbols}
      >
        {[...code].map((symbol, index) => (
          <View key={index} style={styles.symbol}>
            <Text variant="title">{symbol}</Text>
          </View>
        ))}
      </View>
      <Text variant="detail" color="secondaryText" align="center">
        {t("partners.invitation.expiry", { time: formatDateTime(expiresAt, "shortWeekdayDayMonth") })}
      </Text>
      <Button variant={variant} icon="share-outline" label={t("partners.invitation.share")} onPress={shareCode} />
    </>
  );
}

export function InvitationSection({ group }: { group: Group }): ReactNode {
  const styles = useStyleSheet();
  const isOwner = useOwnMembership(group).membership?.role === "owner";
  const expiresAt = group.codeExpiresAt ?? 0;
  const validCode = useClockValue(clock => expiresAt > clock.getTimeMs()) ? group.code : null;
  const renewal = useRenewCode(group.id, validCode);
  useDeleteCreateRequest(group.kind);
  const memberCount = group.memberIds.length;
  const mainVariant = memberCount === 1 ? "primary" : "secondary";

  if (memberCount >= MAX_MEMBER_COUNTS[group.kind]) {
    return (
      group.kind === "group" && (
        <Notice icon="people-outline" message={t("partners.invitation.full", { memberCount })} />
      )
    );
  }
  return (
    <>
      <SectionLabel label={t("partners.invitation.title")} icon="key-outline" />
      <Card>
        {validCode === null ? (
          <View accessible>
            <Text weight="semibold">{t("partners.invitation.expired")}</Text>
            <Text variant="detail" color="secondaryText">
              {isOwner ? t("partners.invitation.expiredForOwner") : t("partners.invitation.expiredForMember")}
            </Text>
          </View>
        ) : (
          <ValidCode code={validCode} expiresAt={expiresAt} variant={mainVariant} />
        )}
        {isOwner && (
          <Button
            variant={validCode === null ? mainVariant : "link"}
            label={t("partners.invitation.renew")}
            isLoading={renewal.isPending}
            onPress={renewal.runAction}
            style={validCode !== null && styles.renewLink}
          />
        )}
      </Card>
    </>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  symbols: { flexDirection: "row", gap: spacing.sm },
  symbol: {
    flex: 1,
    alignItems: "center",
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
  },
  renewLink: { marginVertical: -spacing.sm },
}));
