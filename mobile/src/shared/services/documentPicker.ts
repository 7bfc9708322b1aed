export interface PickedDocument {
  /** A temporary copy, which the caller deletes. */
  uri: string;
  name: string;
  byteCount: number;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Resolves to null on cancellation. */
  pickDocument(): Promise<PickedDocument | null>;
}
