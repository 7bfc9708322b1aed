import { useAccountStore } from "@/shared/account";
import { formatDayLabel, t } from "@/shared/i18n";
import { type CalendarDate, toCalendarDate } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";

import { createOutboxStore } from "./outboxStore";
import { createSyncRunStore, type SyncProgress, type SyncRunState } from "./syncRunStore";
import { createSyncStateStore, type SyncState } from "./syncStateStore";

export type SyncStatus =
  SyncRunState["status"] | SyncProgress["phase"] | "off" | "paused" | "deletedRemotely" | "deletionPending";

interface SyncSummary {
  status: SyncStatus;
  progress: SyncProgress | null;
  isOn: boolean;
  isDeleting: boolean;
  hasCloudCopy: boolean;
  hasSkippedRecords: boolean;
  lastSyncLabel: string | null;
  /** Zero while sync is off. */
  pendingCount: number;
}

function getStatus({ mode, replica, isDeletedRemotely }: SyncState, { status, progress }: SyncRunState): SyncStatus {
  if (isDeletedRemotely) return "deletedRemotely";
  if (mode === "off") return replica === null ? "off" : "paused";
  if (mode === "deleting") return status === "running" ? "deleting" : "deletionPending";
  return progress?.phase ?? status;
}

function formatSyncTime(timeMs: number, currentDate: CalendarDate): string {
  return t("sync.lastSyncTime", {
    day: formatDayLabel(toCalendarDate(timeMs), currentDate),
    time: new Date(timeMs).toLocaleTimeString(undefined, { hour: "numeric", minute: "2-digit" }),
  });
}

export function useSyncSummary(): SyncSummary {
  const currentDate = useCurrentDate();
  const syncState = useAccountStore(createSyncStateStore, state => state.value);
  const runState = useAccountStore(createSyncRunStore, state => state);
  const { mode, replica } = syncState;
  const isOn = mode === "on";
  const pendingCount = useAccountStore(createOutboxStore, outbox => (isOn ? outbox.getChanges().size : 0));
  return {
    status: getStatus(syncState, runState),
    progress: runState.progress,
    isOn,
    isDeleting: mode === "deleting",
    hasCloudCopy: replica !== null && mode !== "deleting",
    hasSkippedRecords: isOn && replica !== null && replica.skippedInVersion !== null,
    lastSyncLabel: replica?.lastSyncedAt ? formatSyncTime(replica.lastSyncedAt, currentDate) : null,
    pendingCount,
  };
}
