import { router } from "expo-router";

import type { AccountTask } from "@/shared/account";
import { t } from "@/shared/i18n";
import { showToast } from "@/shared/ui";

import { describeNudges } from "./receivedNudges";
import { subscribeToNewNudges } from "./subscribeToNewNudges";

export const startNudgeListener: AccountTask = (stores, services) =>
  subscribeToNewNudges(stores, services, nudges =>
    showToast({
      message: describeNudges(nudges),
      icon: "hand-left-outline",
      action: { label: t("partners.nudge.checkIn"), onPress: () => router.navigate("/weigh-in") },
    }),
  );
