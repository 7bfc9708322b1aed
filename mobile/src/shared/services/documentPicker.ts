export interface PickedDocument {
  /** A temporary copy, which the caller deletes. */
  uri: string;
  name: string;
  byteCount: number;
  readText(): Promise<string>;
}

export interface DocumentPicker {
  /** Resolves to null on cancellation. */
  pickDocument(): Promise<PickedDocument | null>;
}
