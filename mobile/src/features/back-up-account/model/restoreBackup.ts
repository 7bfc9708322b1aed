import { createProfileStore } from "@/entities/profile";
import {
  createProgressPhotoStore,
  PHOTO_COLLECTION_NAME,
  type ProgressPhoto,
  saveProgressPhoto,
  selectPhotosById,
} from "@/entities/progress-photo";
import {
  GOAL_STORE_NAMES,
  type GoalSource,
  readGoalHistory,
  reconcileTargets,
  resolveGoalConflict,
} from "@/entities/targets";

import { getPhotoEntryName } from "./backupFormat";
import { type BackupJob, type BackupStore, listBackupStores } from "./backupJob";
import { compareArchiveItems, type ItemVersions } from "./compareArchiveItems";
import { type Archive, openArchive } from "./openArchive";
import type { BackupPreview, RestoreChoices } from "./previewBackup";

/** The photo gets a new file name, so no path from the archive reaches the file system. */
async function restorePhoto({ stores, services }: BackupJob, archive: Archive, photo: ProgressPhoto): Promise<void> {
  const file = services.fileSharing.createBinaryFile(`${services.idGenerator.createId()}.jpg`);
  try {
    await archive.readEntry(getPhotoEntryName(photo), file.appendBytes);
    // A record that has only lost its file keeps this phone's date, pose and alignment.
    const record = selectPhotosById(stores.getStore(createProgressPhotoStore).getState()).get(photo.id) ?? photo;
    await saveProgressPhoto(stores, services, { ...record, alignment: record, uri: file.getUri() });
  } finally {
    services.temporaryFiles.deleteFile(file.getUri());
  }
}

async function restoreItems(job: BackupJob, archive: Archive, store: BackupStore, items: unknown[]): Promise<void> {
  const { name, state } = store;
  if (name === PHOTO_COLLECTION_NAME) {
    for (const photo of items as ProgressPhoto[]) await restorePhoto(job, archive, photo);
  } else if ("value" in state) {
    items.forEach(value => state.setValue(value));
  } else if (items.length > 0) {
    state.changeItems({ savedItems: items, deletedItems: [], isRestore: true });
  }
}

/** The user chose these versions, so sync treats them as edits and not as restored copies. */
function replaceItems({ state }: BackupStore, changedItems: ItemVersions[]): void {
  if ("value" in state || changedItems.length === 0) return;
  const { getPartitionName } = state.definition;
  const movedItems = changedItems.filter(
    ({ archivedItem, storedItem }) => getPartitionName(archivedItem) !== getPartitionName(storedItem),
  );
  state.changeItems({
    savedItems: changedItems.map(({ archivedItem }) => archivedItem),
    deletedItems: movedItems.map(({ storedItem }) => storedItem),
  });
}

function saveChosenGoal({ stores }: BackupJob, { conflictingGoal }: BackupPreview, goalSource: GoalSource): void {
  if (conflictingGoal === null) return;
  const phoneGoal = readGoalHistory(stores);
  if (goalSource === "phone") return resolveGoalConflict(stores, phoneGoal, conflictingGoal);
  stores.runTransaction(() => {
    stores.getStore(createProfileStore).getState().saveItems(conflictingGoal.profiles);
    resolveGoalConflict(stores, conflictingGoal, phoneGoal);
  });
}

/** Merges a previewed backup into the account. After an interruption, a second call adds what is still missing. */
export async function restoreBackup(job: BackupJob, preview: BackupPreview, choices: RestoreChoices): Promise<void> {
  const archive = await openArchive(job, preview.file, { isVerified: true });
  saveChosenGoal(job, preview, choices.goalSource);
  for (const store of listBackupStores(job)) {
    if (preview.conflictingGoal !== null && GOAL_STORE_NAMES.includes(store.name)) continue;
    await compareArchiveItems(job, archive, store, async ({ missingItems, changedItems }) => {
      if (choices.replacesChangedItems) replaceItems(store, changedItems);
      await restoreItems(job, archive, store, missingItems);
    });
  }
  reconcileTargets(job.stores, job.services.clock.getCurrentDate());
}
