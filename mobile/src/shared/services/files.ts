import type { RefObject } from "react";

import type { CalendarDate } from "../lib/calendarDate";

export interface PickedImage {
  uri: string;
  /** The date in the image's metadata, if it has one. */
  captureDate: CalendarDate | null;
}

export interface JpegOptions {
  /** A smaller image is not enlarged. */
  maxSidePx: number;
  /** From 0 to 1. */
  quality: number;
  includeBase64?: boolean;
}

export interface JpegImage {
  uri: string;
  width: number;
  height: number;
  base64?: string;
}

/** Each returned `uri` is a temporary file, which the caller deletes. */
export interface Images {
  /** Opens the system's photo picker. Resolves to null on cancellation. */
  pickImage(): Promise<PickedImage | null>;
  /** Re-encodes the pixels of `sourceUri`, which drops all metadata, including the location. */
  encodeJpeg(sourceUri: string, options: JpegOptions): Promise<JpegImage>;
}

export interface ViewCapture {
  /** Returns a mounted view at the screen's pixel density, as base64. */
  captureJpeg(viewRef: RefObject<unknown>): Promise<string>;
}

export interface TemporaryFiles {
  /** Never throws: a file that remains is removed by `deleteLeftoverFiles` at the next start. */
  deleteFile(uri: string): void;
  /** Deletes what the camera, the pickers, `Images` and `FileSharing` have written. */
  deleteLeftoverFiles(): void;
}

export interface BinaryFileWriter {
  appendBase64(chunk: string): void;
  appendBytes(chunk: Uint8Array): void;
  /** Returns the URI of what has been appended. */
  getUri(): string;
}

/** Writes temporary files, replacing any with the same `fileName`. A write throws when the disk is full. */
export interface FileSharing {
  /** Returns the URI of the UTF-8 file. */
  writeTextFile(fileName: string, text: string): string;
  createBinaryFile(fileName: string): BinaryFileWriter;
  /** Resolves when the share sheet closes. On Android, the receiving app can read the file after that. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}
