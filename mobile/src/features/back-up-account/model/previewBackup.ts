import type { Plan, Profile } from "@/entities/profile";
import { PHOTO_COLLECTION_NAME, type ProgressPhoto } from "@/entities/progress-photo";
import {
  GOAL_STORE_NAMES,
  type GoalHistory,
  type GoalSource,
  hasGoalConflict,
  readGoalHistory,
  type Targets,
} from "@/entities/targets";
import { sumBy } from "@/shared/lib/numbers";
import { ArchiveError } from "@/shared/lib/zip/ArchiveError";
import type { ZipFile } from "@/shared/lib/zip/readZipDirectory";

import { getPhotoEntryName, type Manifest } from "./backupFormat";
import { type BackupJob, listBackupStores } from "./backupJob";
import { compareArchiveItems } from "./compareArchiveItems";
import { openArchive } from "./openArchive";

interface BackupGoal extends GoalHistory {
  profiles: Profile[];
}

interface StoreCounts {
  storeName: string;
  missingCount: number;
  keptCount: number;
  /** The part of `keptCount` that differs from this phone's version. */
  changedCount: number;
}

export interface BackupPreview {
  file: ZipFile;
  manifest: Manifest;
  storeCounts: StoreCounts[];
  /** The backup's goal, if the user must choose between it and this phone's. */
  conflictingGoal: BackupGoal | null;
}

export interface RestoreChoices {
  goalSource: GoalSource;
  replacesChangedItems: boolean;
}

export function countMissingItems(storeCounts: StoreCounts[]): number {
  return sumBy(storeCounts, counts => counts.missingCount);
}

export function countChangedItems(storeCounts: StoreCounts[]): number {
  return sumBy(storeCounts, counts => counts.changedCount);
}

export function countRestoredItems({ storeCounts }: BackupPreview, replacesChangedItems: boolean): number {
  return countMissingItems(storeCounts) + (replacesChangedItems ? countChangedItems(storeCounts) : 0);
}

function findConflictingGoal(job: BackupJob, itemsByStoreName: Record<string, unknown[]>): BackupGoal | null {
  const goal = {
    profiles: itemsByStoreName.profile as Profile[],
    plans: itemsByStoreName.plans as Plan[],
    targets: itemsByStoreName.targets as Targets[],
  };
  return hasGoalConflict(readGoalHistory(job.stores), goal) ? goal : null;
}

/** Validates every item and photo, and writes nothing. Rejects with an ArchiveError for a file that cannot be restored. */
export async function previewBackup(job: BackupJob, file: ZipFile): Promise<BackupPreview> {
  const archive = await openArchive(job, file, { isVerified: false });
  const goalItems = Object.fromEntries<unknown[]>(GOAL_STORE_NAMES.map(storeName => [storeName, []]));
  const storeCounts: StoreCounts[] = [];

  for (const store of listBackupStores(job)) {
    const counts = { storeName: store.name, missingCount: 0, keptCount: 0, changedCount: 0 };
    storeCounts.push(counts);
    await compareArchiveItems(job, archive, store, async ({ allItems, missingItems, changedItems }) => {
      counts.changedCount += changedItems.length;
      counts.missingCount += missingItems.length;
      counts.keptCount += allItems.length - missingItems.length;
      goalItems[store.name]?.push(...allItems);
      if (store.name !== PHOTO_COLLECTION_NAME) return;
      for (const photo of allItems as ProgressPhoto[]) await archive.readEntry(getPhotoEntryName(photo));
    });
  }

  const faults = job.stores.faultStore.getState().listFaults();
  if (faults.some(fault => fault.status === "newer")) {
    throw new ArchiveError("newerStoredData", "Stored records of a newer version would count as missing");
  }

  const conflictingGoal = findConflictingGoal(job, goalItems);
  return {
    file,
    manifest: archive.manifest,
    storeCounts: storeCounts.filter(
      ({ storeName }) => conflictingGoal === null || !GOAL_STORE_NAMES.includes(storeName),
    ),
    conflictingGoal,
  };
}
