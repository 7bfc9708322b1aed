import { getFeatureLockReason, type LockReason, useIsSubscriber, useRunWhenUnlocked } from "@/entities/subscription";
import { useAccountStore, useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { showToast, useRunSave } from "@/shared/ui";

import {
  createPermissionStore,
  createReminderSettingsStore,
  type Reminder,
  REMINDER_KINDS,
  type ReminderKind,
  type ReminderSettings,
} from "./reminderStores";
import { requestReminderPermission } from "./requestReminderPermission";

interface RemindersModel {
  settings: ReminderSettings;
  /** Excludes meal reminders while the food log is locked. */
  activeKinds: ReminderKind[];
  isSubscriber: boolean;
  isPermissionMissing: boolean;
  setEnabled: (kind: ReminderKind, isEnabled: boolean) => void;
  setTime: (kind: ReminderKind, time: string) => void;
  openSystemSettings: () => void;
  /** Null where reminders are punctual without a further permission. */
  openExactAlarmSettings: (() => void) | null;
}

export function useReminders(): RemindersModel {
  const services = useServices();
  const { crashReporter, externalLinks, notifications } = services;
  const stores = useAccountStores();
  const settings = useAccountStore(createReminderSettingsStore, state => state.value);
  const permission = useAccountStore(createPermissionStore, state => state.permission);
  const isRequesting = useAccountStore(createPermissionStore, state => state.isRequesting);
  const isSubscriber = useIsSubscriber();
  const runWhenUnlocked = useRunWhenUnlocked();
  const runSave = useRunSave();

  function getLockReason(kind: ReminderKind): LockReason | null {
    return kind === "morning" ? null : getFeatureLockReason(isSubscriber, "foodLog");
  }

  function updateReminder(kind: ReminderKind, change: Partial<Reminder>): boolean {
    const { value, setValue } = stores.getStore(createReminderSettingsStore).getState();
    return runSave(() => setValue({ ...value, [kind]: { ...value[kind], ...change } }));
  }

  function enableReminder(kind: ReminderKind): void {
    if (updateReminder(kind, { isEnabled: true })) requestReminderPermission(stores, services);
  }

  function showFailure(error: unknown): void {
    crashReporter.reportError(error);
    showToast({ message: t("common.unexpectedError"), isError: true });
  }

  const activeKinds = REMINDER_KINDS.filter(kind => settings[kind].isEnabled && getLockReason(kind) === null);
  // Android stays "undetermined" after a first refusal.
  const isPromptRefused = permission === "undetermined" && activeKinds.length > 0 && !isRequesting;

  return {
    settings,
    activeKinds,
    isSubscriber,
    isPermissionMissing: permission === "denied" || isPromptRefused,
    setEnabled: (kind, isEnabled) => {
      if (isEnabled) runWhenUnlocked(getLockReason(kind), () => enableReminder(kind));
      else updateReminder(kind, { isEnabled });
    },
    setTime: (kind, time) => void updateReminder(kind, { time }),
    openSystemSettings: () => void externalLinks.openAppSettings(),
    openExactAlarmSettings: notifications.needsExactAlarmPermission
      ? () => void notifications.openExactAlarmSettings().catch(showFailure)
      : null,
  };
}
