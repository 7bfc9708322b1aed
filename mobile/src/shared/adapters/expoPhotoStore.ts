import { Directory, File, Paths } from "expo-file-system";

import type { PhotoStore } from "../services/photoStore";

/** The system can purge the cache directory, so photos are kept in the document directory. */
function getPhotoDirectory(userId: string): Directory {
  return new Directory(Paths.document, "progress-photos", userId);
}

function getPhotoFile(userId: string, localPath: string): File {
  return new File(getPhotoDirectory(userId), localPath);
}

export const expoPhotoStore: PhotoStore = {
  putPhoto: async (userId, localPath, sourceUri) => {
    getPhotoDirectory(userId).create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(getPhotoFile(userId, localPath));
  },
  getPhoto: (userId, localPath) => getPhotoFile(userId, localPath).base64(),
  getPhotoBytes: (userId, localPath) => getPhotoFile(userId, localPath).bytes(),
  getPhotoUri: (userId, localPath) => getPhotoFile(userId, localPath).uri,
  hasPhoto: (userId, localPath) => getPhotoFile(userId, localPath).exists,
  listPhotos: async userId => {
    const directory = getPhotoDirectory(userId);
    return directory.exists ? directory.list().map(file => file.name) : [];
  },
  deletePhoto: async (userId, localPath) => {
    const file = getPhotoFile(userId, localPath);
    if (file.exists) file.delete();
  },
};
