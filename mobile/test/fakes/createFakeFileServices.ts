/**
 * Returns `images`, `temporaryFiles`, `fileSharing` and `photoStore` over one in-memory disk.
 * A write fails as on a full disk once `temporaryFiles.remainingWriteCount` is 0.
 */
export function createFakeFileServices() {
  const temporaryFiles = {
    /** Maps each URI to its contents. */
    files: new Map<string, string>(),
    deletedUris: [],
    remainingWriteCount: Infinity,
    deleteFile: uri => {
      temporaryFiles.deletedUris.push(uri);
      temporaryFiles.files.delete(uri);
    },
    deleteLeftoverFiles: () => temporaryFiles.files.clear(),
  };

  function writeFile(files, uri, contents) {
    if (temporaryFiles.remainingWriteCount === 0) throw new Error("ENOSPC (No space left on device)");
    temporaryFiles.remainingWriteCount -= 1;
    files.set(uri, contents);
    return uri;
  }

  const images = {
    /** Null cancels the picker. */
    pickedImage: { uri: "file:///cache/picked.jpg", captureDate: null },
    encodeCalls: [],
    pickImage: async () => {
      if (images.pickedImage) writeFile(temporaryFiles.files, images.pickedImage.uri, "original");
      return images.pickedImage;
    },
    encodeJpeg: async (sourceUri, options) => {
      images.encodeCalls.push({ sourceUri, ...options });
      const base64 = btoa(`\xff\xd8\xff\xe0 JPEG of ${options.maxSidePx} px`);
      return {
        uri: writeFile(temporaryFiles.files, `file:///cache/encoded-${images.encodeCalls.length}.jpg`, base64),
        width: options.maxSidePx * 0.75,
        height: options.maxSidePx,
        base64: options.includeBase64 ? base64 : undefined,
      };
    },
  };

  const fileSharing = {
    sharedFiles: [],
    writeTextFile: (fileName, text) => writeFile(temporaryFiles.files, `file:///cache/${fileName}`, text),
    createBinaryFile: fileName => {
      const uri = fileSharing.writeTextFile(fileName, "");
      const appendText = text => void writeFile(temporaryFiles.files, uri, temporaryFiles.files.get(uri) + text);
      return {
        appendBase64: chunk => appendText(atob(chunk)),
        appendBytes: chunk => appendText(Buffer.from(chunk).toString("latin1")),
        getUri: () => uri,
      };
    },
    shareFile: async (uri, mimeType) => {
      fileSharing.sharedFiles.push({
        fileName: uri.split("/").at(-1),
        mimeType,
        contents: temporaryFiles.files.get(uri),
      });
    },
  };

  const getPhotoUri = (userId, localPath) => `file:///documents/${userId}/${localPath}`;
  const photoFiles = new Map<string, string>();
  const photoStore = {
    getPhotoUri,
    putPhoto: async (userId, localPath, sourceUri) => {
      writeFile(photoFiles, getPhotoUri(userId, localPath), temporaryFiles.files.get(sourceUri) ?? sourceUri);
    },
    getPhoto: async (userId, localPath) => {
      if (!photoFiles.has(getPhotoUri(userId, localPath))) throw new Error(`File ${localPath} does not exist`);
      return photoFiles.get(getPhotoUri(userId, localPath));
    },
    getPhotoBytes: async (userId, localPath) => Buffer.from(await photoStore.getPhoto(userId, localPath), "latin1"),
    hasPhoto: (userId, localPath) => photoFiles.has(getPhotoUri(userId, localPath)),
    listPhotos: async userId => {
      const prefix = getPhotoUri(userId, "");
      return [...photoFiles.keys()].filter(uri => uri.startsWith(prefix)).map(uri => uri.slice(prefix.length));
    },
    deletePhoto: async (userId, localPath) => void photoFiles.delete(getPhotoUri(userId, localPath)),
  };

  return { fileSharing, images, photoStore, temporaryFiles };
}
