import { useAccountStore, useAccountStores } from "@/shared/account";
import type { AlignedImageSource } from "@/shared/lib/photoAlignment";
import { useServices } from "@/shared/services";

import { getThumbnailPath } from "./photoFiles";
import { createProgressPhotoStore, type Pose, type ProgressPhoto, selectPosePhotos } from "./progressPhotoStore";

/** Returns the photos of `pose`, oldest first. */
export function usePosePhotos(pose: Pose): ProgressPhoto[] {
  return useAccountStore(createProgressPhotoStore, state => selectPosePhotos(state, pose));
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
