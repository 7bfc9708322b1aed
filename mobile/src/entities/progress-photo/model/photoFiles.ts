import type { PhotoStore } from "@/shared/services/photoStore";

/** Deletes every photo and thumbnail of an account, also those that no record refers to. */
export async function deleteAllPhotoFiles(photoStore: PhotoStore, userId: string): Promise<void> {
  for (const localPath of await photoStore.listPhotos(userId)) await photoStore.deletePhoto(userId, localPath);
}
