import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { ListRow } from "@/shared/ui";

import { useReminders } from "../model/useReminders";
import { ReminderRow } from "./ReminderRow";

/** The morning reminder alone, for a row group outside the Reminders screen. */
export function MorningReminderRow({ title }: { title: string }): ReactNode {
  const { settings, isPermissionMissing, setEnabled, setTime, openSystemSettings } = useReminders();
  return (
    <>
      <ReminderRow
        kind="morning"
        title={title}
        {...settings.morning}
        onToggle={isEnabled => setEnabled("morning", isEnabled)}
        onChangeTime={time => setTime("morning", time)}
      />
      {settings.morning.isEnabled && isPermissionMissing && (
        <ListRow
          icon="notifications-off-outline"
          title={t("common.openSettings")}
          detail={t("reminders.denied")}
          onPress={openSystemSettings}
        />
      )}
    </>
  );
}
