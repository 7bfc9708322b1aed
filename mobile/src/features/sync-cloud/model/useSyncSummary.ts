import { createSyncStateStore, type SyncState } from "@/entities/sync";
import { useAccountStore } from "@/shared/account";
import { formatDayLabel, formatTime, t } from "@/shared/i18n";
import { type CalendarDate, toCalendarDate } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";

import { createOutboxStore } from "./outboxStore";
import { createSyncRunStore, type SyncProgress, type SyncRunState } from "./syncRunStore";

export type SyncStatus =
  | SyncRunState["status"]
  | SyncProgress["phase"]
  | "off"
  | "paused"
  | "deletedRemotely"
  | "deletionPending"
  | "stateLost"
  | "goalConflict"
  | "updateRequired";

interface SyncSummary {
  status: SyncStatus;
  progress: SyncProgress | null;
  isOn: boolean;
  isDeleting: boolean;
  hasCloudCopy: boolean;
  hasGoalConflict: boolean;
  /** Whether another phone has yet to finish its first upload. */
  isCopyIncomplete: boolean;
  lastSyncLabel: string | null;
  pendingCount: number;
}

function getStatus(
  { mode, replica, isDeletedRemotely, isStateLost }: SyncState,
  { status, progress }: SyncRunState,
): SyncStatus {
  if (isDeletedRemotely) return "deletedRemotely";
  if (isStateLost) return "stateLost";
  if (mode === "off") return replica === null ? "off" : "paused";
  if (mode === "deleting") return status === "running" ? "deleting" : "deletionPending";
  if (status === "succeeded" && replica?.setupStatus === "conflict") return "goalConflict";
  if (status === "succeeded" && replica?.skippedInVersion) return "updateRequired";
  return progress?.phase ?? status;
}

function formatSyncTime(timeMs: number, currentDate: CalendarDate): string {
  return t("sync.lastSyncTime", {
    day: formatDayLabel(toCalendarDate(timeMs), currentDate),
    time: formatTime(timeMs),
  });
}

/** Zero while sync is off. */
export function usePendingSyncChangeCount(): number {
  const isOn = useAccountStore(createSyncStateStore, state => state.value.mode === "on");
  return useAccountStore(createOutboxStore, outbox => (isOn ? outbox.getChanges().size : 0));
}

export function useSyncSummary(): SyncSummary {
  const currentDate = useCurrentDate();
  const syncState = useAccountStore(createSyncStateStore, state => state.value);
  const runState = useAccountStore(createSyncRunStore, state => state);
  const { mode, replica } = syncState;
  const isOn = mode === "on";
  const pendingCount = usePendingSyncChangeCount();
  return {
    status: getStatus(syncState, runState),
    progress: runState.progress,
    isOn,
    isDeleting: mode === "deleting",
    hasCloudCopy: replica !== null && mode !== "deleting",
    hasGoalConflict: isOn && replica?.setupStatus === "conflict",
    isCopyIncomplete: isOn && replica !== null && replica.isHistoryUploaded && replica.isCopyIncomplete,
    lastSyncLabel: replica?.lastSyncedAt ? formatSyncTime(replica.lastSyncedAt, currentDate) : null,
    pendingCount,
  };
}
