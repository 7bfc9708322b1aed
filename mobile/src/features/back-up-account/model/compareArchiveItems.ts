import {
  createProgressPhotoStore,
  PHOTO_COLLECTION_NAME,
  type ProgressPhoto,
  selectPhoto,
  selectPhotosById,
} from "@/entities/progress-photo";
import type { CollectionState } from "@/shared/storage";

import type { BackupJob, BackupStore } from "./backupJob";
import type { Archive } from "./openArchive";

export interface ItemVersions {
  archivedItem: unknown;
  storedItem: unknown;
}

interface ItemBatch {
  allItems: unknown[];
  /** The items of which this phone has no version. */
  missingItems: unknown[];
  /** Items have no edit time, so either version can be the newer one. */
  changedItems: ItemVersions[];
}

interface StoredItemIndex {
  addItems(items: readonly unknown[]): void;
  compareItems(archivedItems: unknown[]): ItemBatch;
}

/** An item that the app filled in, such as a health sample, does not count as a version of the user's own item. */
function createStoredItemIndex({ definition, peekPartition }: CollectionState<unknown>): StoredItemIndex {
  const { getItemKey, getPartitionName, mergeRules } = definition;
  const isAppFilled = mergeRules?.isAppFilled ?? (() => false);
  const partitionNamesById = new Map<string, string>();

  function getItemId(item: unknown): string {
    return mergeRules?.isKeyGlobal ? getItemKey(item) : `${getPartitionName(item)}/${getItemKey(item)}`;
  }

  function isMissing({ archivedItem, storedItem }: ItemVersions): boolean {
    return storedItem === undefined || (isAppFilled(storedItem) && !isAppFilled(archivedItem));
  }

  function isChanged({ archivedItem, storedItem }: ItemVersions): boolean {
    if (isAppFilled(archivedItem)) return false;
    return JSON.stringify(archivedItem) !== JSON.stringify(storedItem);
  }

  return {
    addItems: items => items.forEach(item => partitionNamesById.set(getItemId(item), getPartitionName(item))),
    compareItems: allItems => {
      const partitionNames = new Set(allItems.flatMap(item => partitionNamesById.get(getItemId(item)) ?? []));
      const storedItemsById = new Map([...partitionNames].flatMap(peekPartition).map(item => [getItemId(item), item]));
      const pairs = allItems.map(item => ({ archivedItem: item, storedItem: storedItemsById.get(getItemId(item)) }));
      return {
        allItems,
        missingItems: pairs.filter(isMissing).map(pair => pair.archivedItem),
        changedItems: pairs.filter(pair => !isMissing(pair) && isChanged(pair)),
      };
    },
  };
}

/** A photo keeps its id when its date or pose is corrected. A record without a file does not count as a version. */
function isPhotoMissing({ stores, services }: BackupJob, { id, date, pose }: ProgressPhoto): boolean {
  const state = stores.getStore(createProgressPhotoStore).getState();
  const storedPhoto = selectPhotosById(state).get(id) ?? selectPhoto(state, date, pose);
  return storedPhoto === null || !services.photoStore.hasPhoto(stores.userId, storedPhoto.localPath);
}

/** Passes the archive's items of `store` to `handleBatch`, compared with those on this phone. */
export async function compareArchiveItems(
  job: BackupJob,
  archive: Archive,
  store: BackupStore,
  handleBatch: (batch: ItemBatch) => Promise<void>,
): Promise<void> {
  const { state } = store;
  if ("value" in state) {
    return archive.readItems(store, allItems =>
      handleBatch({ allItems, missingItems: state.isStored ? [] : allItems, changedItems: [] }),
    );
  }
  if (store.name === PHOTO_COLLECTION_NAME) {
    return archive.readItems(store, allItems => {
      const missingItems = allItems.filter(item => isPhotoMissing(job, item as ProgressPhoto));
      return handleBatch({ allItems, missingItems, changedItems: [] });
    });
  }

  const index = createStoredItemIndex(state);
  // Sync can download an item while the archive is being read.
  const unsubscribe = state.subscribeBeforeWrite(change => index.addItems(change.savedItems));
  try {
    for (const partitionName of state.listPartitionNames()) {
      index.addItems(state.peekPartition(partitionName));
      await job.reportProgress();
    }
    await archive.readItems(store, items => handleBatch(index.compareItems(items)));
  } finally {
    unsubscribe();
  }
}
