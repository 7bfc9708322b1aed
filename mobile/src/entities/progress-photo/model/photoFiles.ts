import type { AccountStores } from "@/shared/account";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import type { AlignedImageSource } from "@/shared/lib/photoAlignment";
import type { Services } from "@/shared/services";
import type { PhotoStore } from "@/shared/services/photoStore";

import { createPendingFileStore, PENDING_FILE_PARTITION_NAME, type PendingFile } from "./pendingFileStore";
import {
  createProgressPhotoStore,
  createUnreadablePartitionCheck,
  type Pose,
  POSES,
  type ProgressPhoto,
  selectPhoto,
} from "./progressPhotoStore";

const THUMBNAIL_OPTIONS = { maxSidePx: 480, quality: 0.75 };

export function getThumbnailPath(localPath: string): string {
  return `thumbnail-${localPath}`;
}

async function deletePhotoFiles(photoStore: PhotoStore, userId: string, localPath: string): Promise<void> {
  await photoStore.deletePhoto(userId, localPath);
  await photoStore.deletePhoto(userId, getThumbnailPath(localPath));
}

async function putPhotoFiles(services: Services, userId: string, localPath: string, sourceUri: string): Promise<void> {
  const { images, photoStore, temporaryFiles } = services;
  const thumbnail = await images.encodeJpeg(sourceUri, THUMBNAIL_OPTIONS);
  try {
    await photoStore.putPhoto(userId, localPath, sourceUri);
    await photoStore.putPhoto(userId, getThumbnailPath(localPath), thumbnail.uri);
  } finally {
    temporaryFiles.deleteFile(thumbnail.uri);
  }
}

function hasRecord(stores: AccountStores, { date, localPath }: PendingFile): boolean {
  const photoState = stores.getStore(createProgressPhotoStore).getState();
  return POSES.some(pose => selectPhoto(photoState, date, pose)?.localPath === localPath);
}

/** Deletes each of `files` that has no record, and then removes `files` from the log. */
async function resolvePendingFiles(stores: AccountStores, photoStore: PhotoStore, files: PendingFile[]): Promise<void> {
  for (const file of files) {
    if (!hasRecord(stores, file)) await deletePhotoFiles(photoStore, stores.userId, file.localPath);
  }
  stores.getStore(createPendingFileStore).getState().deleteItems(files);
}

/** Deletes the files that interrupted saves left without a record. It must not run during a save. */
export function deleteOrphanedPhotoFiles(stores: AccountStores, photoStore: PhotoStore): Promise<void> {
  const isPartitionUnreadable = stores.getStore(createUnreadablePartitionCheck);
  const pendingFiles = stores.getStore(createPendingFileStore).getState().getPartition(PENDING_FILE_PARTITION_NAME);
  // An unreadable partition may hold the file's record. hasRecord comes first, because its read is what detects one.
  const resolvableFiles = pendingFiles.filter(file => hasRecord(stores, file) || !isPartitionUnreadable(file.date));
  return resolvePendingFiles(stores, photoStore, resolvableFiles);
}

/**
 * Stores a copy of the image at `uri`, in place of any photo with the same `date` and `pose`.
 * The record is written after the files, so a failure leaves no new record or file, and keeps the earlier photo.
 */
export async function saveProgressPhoto(
  stores: AccountStores,
  services: Services,
  { id, date, pose, uri, aspectRatio, alignment }: AlignedImageSource & { id?: string; date: CalendarDate; pose: Pose },
): Promise<void> {
  const { crashReporter, idGenerator, photoStore } = services;
  const store = stores.getStore(createProgressPhotoStore);
  const replacedPhoto = selectPhoto(store.getState(), date, pose);
  const fileId = idGenerator.createId();
  const localPath = `${fileId}.jpg`;
  const pendingFiles = replacedPhoto === null ? [{ date, localPath }] : [{ date, localPath }, replacedPhoto];
  stores.getStore(createPendingFileStore).getState().saveItems(pendingFiles);
  try {
    await putPhotoFiles(services, stores.userId, localPath, uri);
    store.getState().saveItems([{ ...alignment, id: id ?? fileId, date, pose, localPath, aspectRatio }]);
  } finally {
    await resolvePendingFiles(stores, photoStore, pendingFiles).catch(crashReporter.reportError);
  }
}

/** Deletes the records last, so that a failure never leaves a file that the user cannot see and delete again. */
export async function deleteProgressPhotos(
  stores: AccountStores,
  photoStore: PhotoStore,
  photos: ProgressPhoto[],
): Promise<void> {
  for (const photo of photos) await deletePhotoFiles(photoStore, stores.userId, photo.localPath);
  stores.getStore(createProgressPhotoStore).getState().deleteItems(photos);
}

/** Deletes every photo and thumbnail of an account, also those that no record refers to. */
export async function deleteAllPhotoFiles(photoStore: PhotoStore, userId: string): Promise<void> {
  for (const localPath of await photoStore.listPhotos(userId)) await photoStore.deletePhoto(userId, localPath);
}
