import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import * as z from "zod";

import { type CalendarDate, getMonthKey } from "@/shared/lib/calendarDate";
import { FRAME_ASPECT_RATIO } from "@/shared/lib/photoAlignment";
import {
  type CollectionState,
  type CollectionStore,
  createCollectionStore,
  listAllItems,
  memoizeSelector,
  type RecordStorage,
} from "@/shared/storage";

export const PHOTO_COLLECTION_NAME = "progressPhotos";

export const POSES = ["front", "side", "back"] as const;
export type Pose = (typeof POSES)[number];

const progressPhotoSchema = z.object({
  id: z.string(),
  date: calendarDateSchema,
  pose: z.enum(POSES),
  /** Relative to the account's photo directory, whose absolute path changes with app updates. */
  localPath: z.string(),
  /** The image's width divided by its height. */
  aspectRatio: z.number().positive().default(FRAME_ASPECT_RATIO),
  offsetX: z.number(),
  offsetY: z.number(),
  scale: z.number(),
  rotationDeg: z.number(),
});
export type ProgressPhoto = z.infer<typeof progressPhotoSchema>;

export function createProgressPhotoStore(storage: RecordStorage): CollectionStore<ProgressPhoto> {
  return createCollectionStore(storage, {
    name: PHOTO_COLLECTION_NAME,
    itemSchema: progressPhotoSchema,
    getPartitionName: photo => getMonthKey(photo.date),
    getItemKey: photo => `${photo.date}_${photo.pose}`,
  });
}

/** Returns a function that tells whether the partition of `date` has lost records to a failed read. */
export function createUnreadablePartitionCheck(storage: RecordStorage): (date: CalendarDate) => boolean {
  return date => storage.hasUndecodedData(`${PHOTO_COLLECTION_NAME}/${getMonthKey(date)}`);
}

export const selectPhotosById = memoizeSelector(
  (state: CollectionState<ProgressPhoto>) => new Map(listAllItems(state).map(photo => [photo.id, photo])),
);

export function selectPhoto(
  state: CollectionState<ProgressPhoto>,
  date: CalendarDate,
  pose: Pose,
): ProgressPhoto | null {
  return state.getPartition(getMonthKey(date)).find(photo => photo.date === date && photo.pose === pose) ?? null;
}

export function selectHasPhoto(state: CollectionState<ProgressPhoto>, date: CalendarDate): boolean {
  return state.getPartition(getMonthKey(date)).some(photo => photo.date === date);
}

/**
 * Returns the alignment reference of a photo: the last other one of its `pose` up to its `date`, else the next one.
 * It reads only the months between the two. An unsaved photo has no `id`.
 */
export function selectReferencePhoto(
  state: CollectionState<ProgressPhoto>,
  { id, date, pose }: { id?: string; date: CalendarDate; pose: Pose },
  hasFile: (photo: ProgressPhoto) => boolean,
): ProgressPhoto | null {
  function listCandidates(month: string): ProgressPhoto[] {
    return state.getPartition(month).filter(photo => photo.pose === pose && photo.id !== id);
  }

  const months = state.listPartitionNames();
  for (const month of months.filter(name => name <= getMonthKey(date)).reverse()) {
    const earlierPhoto = listCandidates(month).findLast(photo => photo.date <= date && hasFile(photo));
    if (earlierPhoto) return earlierPhoto;
  }
  for (const month of months.filter(name => name >= getMonthKey(date))) {
    const laterPhoto = listCandidates(month).find(hasFile);
    if (laterPhoto) return laterPhoto;
  }
  return null;
}
