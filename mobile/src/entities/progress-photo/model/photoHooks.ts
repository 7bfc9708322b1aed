import { useCallback, useEffect, useMemo } from "react";

import { useAccountStore, useAccountStores } from "@/shared/account";
import type { AlignedImageSource } from "@/shared/lib/photoAlignment";
import { useServices } from "@/shared/services";
import { listAllItems } from "@/shared/storage";

import { getThumbnailPath } from "./photoFiles";
import { createProgressPhotoStore, type Pose, type ProgressPhoto } from "./progressPhotoStore";

const PRELOAD_BATCH_MONTH_COUNT = 3;
const PRELOAD_INTERVAL_MS = 16;

/** Limits the native calls to one for each record. */
const verifiedPhotos = new WeakSet<ProgressPhoto>();

/** Returns a function that tells whether a record's file exists. A system backup can restore records without files. */
export function useHasPhotoFile(): (photo: ProgressPhoto | null) => boolean {
  const { photoStore } = useServices();
  const { userId } = useAccountStores();
  return useCallback(
    photo => {
      if (photo === null) return false;
      if (!verifiedPhotos.has(photo) && photoStore.hasPhoto(userId, photo.localPath)) verifiedPhotos.add(photo);
      return verifiedPhotos.has(photo);
    },
    [photoStore, userId],
  );
}

/** Reads the records and checks their files, one batch a frame, so that a later `usePosePhotos` finds both cached. */
export function usePreloadPhotos(): void {
  const photoState = useAccountStore(createProgressPhotoStore, state => state);
  const hasFile = useHasPhotoFile();
  useEffect(() => {
    const pendingMonths = [...photoState.listPartitionNames()];
    const intervalId = setInterval(() => {
      pendingMonths.splice(0, PRELOAD_BATCH_MONTH_COUNT).flatMap(photoState.getPartition).forEach(hasFile);
      if (pendingMonths.length === 0) clearInterval(intervalId);
    }, PRELOAD_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [photoState, hasFile]);
}

/** Returns the photos of `pose` that have a file, oldest first. */
export function usePosePhotos(pose: Pose): ProgressPhoto[] {
  const photoState = useAccountStore(createProgressPhotoStore, state => state);
  const hasFile = useHasPhotoFile();
  return useMemo(
    () => listAllItems(photoState).filter(photo => photo.pose === pose && hasFile(photo)),
    [photoState, pose, hasFile],
  );
}

/** Returns the records that have no file. */
export function useMissingPhotos(): ProgressPhoto[] {
  const photoState = useAccountStore(createProgressPhotoStore, state => state);
  const hasFile = useHasPhotoFile();
  return useMemo(() => listAllItems(photoState).filter(photo => !hasFile(photo)), [photoState, hasFile]);
}

/** Returns a function that resolves a photo's record to its image. */
export function useGetPhotoSource(size: "full" | "thumbnail" = "full"): (photo: ProgressPhoto) => AlignedImageSource {
  const { photoStore } = useServices();
  const { userId } = useAccountStores();
  return ({ localPath, aspectRatio, offsetX, offsetY, scale, rotationDeg }) => ({
    uri: photoStore.getPhotoUri(userId, size === "full" ? localPath : getThumbnailPath(localPath)),
    aspectRatio,
    alignment: { offsetX, offsetY, scale, rotationDeg },
  });
}
