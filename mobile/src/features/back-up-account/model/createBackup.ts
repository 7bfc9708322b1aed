import { createProgressPhotoStore, PHOTO_COLLECTION_NAME, type ProgressPhoto } from "@/entities/progress-photo";
import { getVersion, listAllItems, parseFaultKey } from "@/shared/storage";

import {
  APP_ID,
  ARCHIVE_VERSION,
  getPhotoEntryName,
  getStoreEntryName,
  type Manifest,
  MANIFEST_ENTRY_NAME,
} from "./backupFormat";
import { type BackupJob, type BackupStore, listBackupStores } from "./backupJob";
import { createZipWriter, type ZipWriter } from "./createZipWriter";

export interface BackupFile {
  uri: string;
  fileName: string;
  byteCount: number;
  /** False when an unreadable record or a missing photo file was left out. */
  isComplete: boolean;
}

function createManifest(job: BackupJob): Manifest {
  return {
    app: APP_ID,
    archiveVersion: ARCHIVE_VERSION,
    userId: job.stores.userId,
    date: job.services.clock.getCurrentDate(),
    storeVersions: Object.fromEntries(listBackupStores(job).map(({ name, format }) => [name, getVersion(format)])),
  };
}

/** Returns one function for each partition, so that only one partition is in memory at a time. */
function listItemReaders({ name, state }: BackupStore, photos: ProgressPhoto[]): (() => readonly unknown[])[] {
  if (name === PHOTO_COLLECTION_NAME) return [() => photos];
  if ("value" in state) return state.isStored ? [() => [state.value]] : [];
  return state.listPartitionNames().map(partitionName => () => state.peekPartition(partitionName));
}

async function writeEntries(job: BackupJob, zip: ZipWriter, photos: ProgressPhoto[]): Promise<void> {
  const jsonEntries = [
    { entryName: MANIFEST_ENTRY_NAME, itemReaders: [() => [createManifest(job)]] },
    ...listBackupStores(job).map(store => ({
      entryName: getStoreEntryName(store.name),
      itemReaders: listItemReaders(store, photos),
    })),
  ];
  const totalCount = jsonEntries.flatMap(entry => entry.itemReaders).length + photos.length;
  let doneCount = 0;

  for (const { entryName, itemReaders } of jsonEntries) {
    const entry = zip.openJsonLinesEntry(entryName);
    for (const readItems of itemReaders) {
      entry.writeItems(readItems());
      await job.reportProgress(++doneCount / totalCount);
    }
    entry.closeEntry();
  }
  for (const photo of photos) {
    const bytes = await job.services.photoStore.getPhotoBytes(job.stores.userId, photo.localPath);
    zip.addUncompressedEntry(getPhotoEntryName(photo), bytes);
    await job.reportProgress(++doneCount / totalCount);
  }
}

function hasUndecodedRecords(job: BackupJob): boolean {
  const storeNames = listBackupStores(job).map(store => store.name);
  const faults = job.stores.faultStore.getState().listFaults();
  return faults.some(
    fault => fault.status !== "restored" && !fault.isDismissed && storeNames.includes(parseFaultKey(fault).storeName),
  );
}

/** Writes the archive to a temporary file, which is deleted after a failure or a cancellation. */
export async function createBackup(job: BackupJob, { includePhotos }: { includePhotos: boolean }): Promise<BackupFile> {
  const { clock, fileSharing, photoStore, temporaryFiles } = job.services;
  const photos = includePhotos ? listAllItems(job.stores.getStore(createProgressPhotoStore).getState()) : [];
  const storedPaths = new Set(await photoStore.listPhotos(job.stores.userId));
  const storedPhotos = photos.filter(photo => storedPaths.has(photo.localPath));

  const fileName = `${APP_ID}-backup-${clock.getCurrentDate()}.zip`;
  const file = fileSharing.createBinaryFile(fileName);
  try {
    const zip = createZipWriter(file);
    await writeEntries(job, zip, storedPhotos);
    const byteCount = zip.closeArchive();
    const isComplete = storedPhotos.length === photos.length && !hasUndecodedRecords(job);
    return { uri: file.getUri(), fileName, byteCount, isComplete };
  } catch (error) {
    temporaryFiles.deleteFile(file.getUri());
    throw error;
  }
}
