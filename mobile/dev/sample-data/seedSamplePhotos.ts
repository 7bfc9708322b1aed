import { Platform } from "react-native";

import { createProgressPhotoStore, getThumbnailPath, POSES, type ProgressPhoto } from "@/entities/progress-photo";
import { createWeighInStore, selectAllWeighIns } from "@/entities/weight";
import type { AccountStores } from "@/shared/account";
import { DEFAULT_ALIGNMENT, FRAME_ASPECT_RATIO } from "@/shared/lib/photoAlignment";
import type { Services } from "@/shared/services";

import { drawSamplePhoto } from "./drawSamplePhoto";

const WEIGH_INS_PER_PHOTO = 8;

/** Seeds an account without photos with silhouettes whose width follows its weigh-ins. Requires a browser's canvas. */
export async function seedSamplePhotos(stores: AccountStores, { clock, photoStore }: Services): Promise<void> {
  const photoState = stores.getStore(createProgressPhotoStore).getState();
  if (Platform.OS !== "web" || photoState.listPartitionNames().length > 0) return;

  const weighIns = selectAllWeighIns(stores.getStore(createWeighInStore).getState()).filter(
    ({ date }, index) => index % WEIGH_INS_PER_PHOTO === 0 && date < clock.getCurrentDate(),
  );
  const photos = weighIns.flatMap(({ date }, index) =>
    POSES.map(async (pose): Promise<ProgressPhoto> => {
      const id = `sample-${date}-${pose}`;
      const localPath = `${id}.jpg`;
      const uri = drawSamplePhoto(pose, 1 - index / weighIns.length);
      await photoStore.putPhoto(stores.userId, localPath, uri);
      await photoStore.putPhoto(stores.userId, getThumbnailPath(localPath), uri);
      return { id, date, pose, localPath, aspectRatio: FRAME_ASPECT_RATIO, ...DEFAULT_ALIGNMENT };
    }),
  );
  photoState.saveItems(await Promise.all(photos));
}
