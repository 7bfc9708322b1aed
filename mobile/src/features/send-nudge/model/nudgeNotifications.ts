import { t } from "@/shared/i18n";
import type { Services } from "@/shared/services";

import { describeNudges, type ReceivedNudge } from "./receivedNudges";

const NOTIFICATION_ID_PREFIX = "nudge/";

export async function presentNudgeNotifications({ notifications }: Services, nudges: ReceivedNudge[]): Promise<void> {
  for (const nudge of nudges) {
    await notifications.presentNotification({
      id: NOTIFICATION_ID_PREFIX + nudge.fromUserId,
      channel: "nudges",
      title: describeNudges([nudge]),
      body: t("partners.nudge.prompt"),
      route: "/partners",
    });
  }
}

export async function dismissNudgeNotifications({ notifications }: Services): Promise<void> {
  for (const id of await notifications.listPresentedIds()) {
    if (id.startsWith(NOTIFICATION_ID_PREFIX)) await notifications.dismissNotification(id);
  }
}
