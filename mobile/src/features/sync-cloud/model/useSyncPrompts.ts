import { router } from "expo-router";
import { useState } from "react";
import * as z from "zod";

import { usePlans } from "@/entities/profile";
import { createSyncStateStore } from "@/entities/sync";
import { useAccountStore, useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { addDays } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";
import { createValueStore, type RecordStorage, type ValueStore } from "@/shared/storage";
import { type Prompt, useRunSave } from "@/shared/ui";

import { setSyncMode } from "./syncActions";

const OFFER_DAY_COUNT = 7;

export function createSyncOfferDismissedStore(storage: RecordStorage): ValueStore<boolean> {
  return createValueStore(storage, { key: "cloudSync/offerDismissed", schema: z.boolean(), defaultValue: false });
}

function openSyncScreen(): void {
  router.navigate("/cloud-sync");
}

function useTurnOnAction(): Prompt["action"] {
  const stores = useAccountStores();
  const runSave = useRunSave();
  return {
    label: t("sync.enable"),
    onPress: () => {
      if (runSave(() => setSyncMode(stores, "on"))) openSyncScreen();
    },
  };
}

/** Due in the week that follows the day of onboarding, until the user dismisses it or has turned sync on. */
export function useSyncOfferPrompt(): Prompt | null {
  const { mode, replica, hasSyncedBefore } = useAccountStore(createSyncStateStore, state => state.value);
  const { value: isDismissed, setValue: setIsDismissed } = useAccountStore(
    createSyncOfferDismissedStore,
    state => state,
  );
  const currentDate = useCurrentDate();
  const onboardingDate = usePlans()[0]?.startDate ?? currentDate;
  const action = useTurnOnAction();
  const runSave = useRunSave();

  const isFirstWeek = currentDate > onboardingDate && currentDate <= addDays(onboardingDate, OFFER_DAY_COUNT);
  const hasUsedSync = mode !== "off" || replica !== null || hasSyncedBefore;
  if (!isFirstWeek || isDismissed || hasUsedSync) return null;
  return {
    title: t("sync.offer.title"),
    message: t("sync.offer.message"),
    action,
    dismissAction: { label: t("sync.keepOff"), onPress: () => runSave(() => setIsDismissed(true)) },
  };
}

/** Due while sync cannot continue without the user. */
export function useSyncBlockedPrompt(): Prompt | null {
  const stores = useAccountStores();
  const { mode, replica, isStateLost } = useAccountStore(createSyncStateStore, state => state.value);
  const [isChoicePostponed, setIsChoicePostponed] = useState(false);
  const turnOnAction = useTurnOnAction();
  const runSave = useRunSave();

  if (isStateLost) {
    return {
      title: t("sync.status.stateLost.title"),
      message: t("sync.status.stateLost.message"),
      action: turnOnAction,
      dismissAction: { label: t("sync.keepOff"), onPress: () => runSave(() => setSyncMode(stores, "off")) },
    };
  }
  if (mode !== "on" || replica?.setupStatus !== "conflict" || isChoicePostponed) return null;
  return {
    title: t("sync.status.goalConflict.title"),
    message: t("sync.status.goalConflict.message"),
    action: { label: t("sync.goalConflict.choose"), onPress: openSyncScreen },
    dismissAction: { label: t("sync.goalConflict.postpone"), onPress: () => setIsChoicePostponed(true) },
  };
}
