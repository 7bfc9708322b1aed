import { type ReactNode, useEffect, useState } from "react";

import { t } from "@/shared/i18n";
import { subscribeToForeground, useServices } from "@/shared/services";
import type { NotificationPermission } from "@/shared/services/notifications";
import { Notice } from "@/shared/ui";

export function NudgePermissionNotice(): ReactNode {
  const services = useServices();
  const { crashReporter, externalLinks, notifications } = services;
  const [permission, setPermission] = useState<NotificationPermission | null>(null);
  useEffect(() => {
    function readPermission(): void {
      services.notifications.getPermission().then(setPermission, services.crashReporter.reportError);
    }
    readPermission();
    return subscribeToForeground(services, readPermission);
  }, [services]);

  if (permission === null || permission === "granted") return null;
  const action =
    permission === "denied"
      ? { label: t("common.openSettings"), onPress: () => externalLinks.openAppSettings() }
      : {
          label: t("partners.nudge.allowNotifications"),
          onPress: () => notifications.requestPermission().then(setPermission, crashReporter.reportError),
        };
  return <Notice icon="notifications-off-outline" message={t("partners.nudge.notificationsOff")} action={action} />;
}
