import { createProgressPhotoStore, saveProgressPhoto } from "@/entities/progress-photo";
import { DEFAULT_ALIGNMENT } from "@/shared/lib/photoAlignment";
import { listAllItems } from "@/shared/storage";

import { openStores } from "./createTestAccount";

/** Stores a photo, with its files, on each of `dates`. */
export async function saveTestPhotos({ services, stores }, dates: string[], { pose = "front", alignment } = {}) {
  for (const date of dates) {
    await saveProgressPhoto(stores, services, {
      date,
      pose,
      uri: `${pose}-${date}`,
      aspectRatio: 0.75,
      alignment: { ...DEFAULT_ALIGNMENT, ...alignment },
    });
  }
}

/** Returns the persisted records, ordered by date and then by the name of the pose. */
export function readStoredPhotos(services) {
  return listAllItems(openStores(services).getStore(createProgressPhotoStore).getState());
}
