import { router } from "expo-router";
import type { ReactNode } from "react";

import { canStartCheckIn, formatNextFreeDate, useCheckInHistory } from "@/entities/subscription";
import { t } from "@/shared/i18n";
import { listIsoWeekDates } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";
import { Notice } from "@/shared/ui";

/** Shown once this week's free check-in is used. */
export function CheckInLimitNotice(): ReactNode {
  const history = useCheckInHistory();
  const currentDate = useCurrentDate();
  if (canStartCheckIn(history, currentDate)) return null;

  const date = listIsoWeekDates(currentDate).findLast(history.hasWeighIn);
  const correctAction = {
    label: t("paywall.checkInLimit.correct"),
    onPress: () => router.replace({ pathname: "/weigh-in", params: { date } }),
  };
  return (
    <Notice
      icon="calendar-outline"
      message={t("paywall.checkInLimit.nextFree", { date: formatNextFreeDate(currentDate) })}
      action={date === undefined ? undefined : correctAction}
    />
  );
}
