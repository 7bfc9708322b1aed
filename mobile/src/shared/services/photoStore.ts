/** JPEG files in a private directory for each account. `localPath` is relative to that directory. */
export interface PhotoStore {
  /** Copies `sourceUri`. Rejects when the disk is full, and can then leave a partial file. */
  putPhoto(userId: string, localPath: string, sourceUri: string): Promise<void>;
  /** Returns the contents as base64. */
  getPhoto(userId: string, localPath: string): Promise<string>;
  getPhotoBytes(userId: string, localPath: string): Promise<Uint8Array<ArrayBuffer>>;
  /** The result is for display and must not be stored, because it changes with app updates. */
  getPhotoUri(userId: string, localPath: string): string;
  hasPhoto(userId: string, localPath: string): boolean;
  /** Returns the `localPath` of every file. */
  listPhotos(userId: string): Promise<string[]>;
  /** Does nothing when the file does not exist. */
  deletePhoto(userId: string, localPath: string): Promise<void>;
}
