import { router } from "expo-router";
import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { ListRow } from "@/shared/ui";

import { useReminders } from "../model/useReminders";

export function RemindersRow(): ReactNode {
  const { activeKinds, isPermissionMissing } = useReminders();
  const count = activeKinds.length;
  return (
    <ListRow
      icon="notifications-outline"
      title={t("reminders.title")}
      detail={count > 0 && isPermissionMissing ? t("reminders.summary.blocked") : undefined}
      value={count > 0 ? t("reminders.summary.on", { count }) : t("reminders.summary.off")}
      onPress={() => router.navigate("/reminders")}
    />
  );
}
