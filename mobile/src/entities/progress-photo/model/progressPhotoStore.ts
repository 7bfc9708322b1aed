import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import * as z from "zod";

import type { CalendarDate } from "@/shared/lib/calendarDate";
import {
  type CollectionState,
  type CollectionStore,
  createCollectionStore,
  listAllItems,
  memoizeSelector,
  type RecordStorage,
} from "@/shared/storage";

export const POSES = ["front", "side", "back"] as const;

const progressPhotoSchema = z.object({
  id: z.string(),
  date: calendarDateSchema,
  pose: z.enum(POSES),
  /** Relative to the account's photo directory, whose absolute path changes with app updates. */
  localPath: z.string(),
  offsetX: z.number(),
  offsetY: z.number(),
  scale: z.number(),
  rotationDeg: z.number(),
});
export type ProgressPhoto = z.infer<typeof progressPhotoSchema>;

function getMonth(date: CalendarDate): string {
  return date.slice(0, 7);
}

export function createProgressPhotoStore(storage: RecordStorage): CollectionStore<ProgressPhoto> {
  return createCollectionStore(storage, {
    name: "progressPhotos",
    itemSchema: progressPhotoSchema,
    getPartitionName: photo => getMonth(photo.date),
    getItemKey: photo => `${photo.date}_${photo.pose}`,
  });
}

/** Returns every photo, oldest first. */
export const selectAllPhotos = memoizeSelector(listAllItems<ProgressPhoto>);

export function selectHasPhoto(state: CollectionState<ProgressPhoto>, date: CalendarDate): boolean {
  return state.getPartition(getMonth(date)).some(photo => photo.date === date);
}
