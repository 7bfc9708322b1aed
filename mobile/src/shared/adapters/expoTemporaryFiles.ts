import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileSharing, TemporaryFiles } from "../services/files";

const EXPORT_DIRECTORY_NAME = "Exports";
const TEMPORARY_DIRECTORY_NAMES = [
  "Camera",
  "DocumentPicker",
  "ImageManipulator",
  "ImagePicker",
  EXPORT_DIRECTORY_NAME,
];
/** On iOS, expo-image-picker can write to the root of the cache directory. */
const IMAGE_FILE_PATTERN = /\.(avif|bmp|gif|heic|heif|jpe?g|png|tiff|webp)$/i;

function isTemporaryEntry(entry: Directory | File): boolean {
  return entry instanceof Directory
    ? TEMPORARY_DIRECTORY_NAMES.includes(entry.name)
    : IMAGE_FILE_PATTERN.test(entry.name);
}

function createExportFile(fileName: string): File {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export const expoTemporaryFiles: TemporaryFiles = {
  deleteFile: uri => {
    try {
      new File(uri).delete();
    } catch {
      // The file is already deleted, or deleteLeftoverFiles removes it at the next start.
    }
  },
  deleteLeftoverFiles: () => {
    for (const entry of Paths.cache.list().filter(isTemporaryEntry)) entry.delete();
  },
};

export const expoFileSharing: FileSharing = {
  writeTextFile: (fileName, text) => {
    const file = createExportFile(fileName);
    file.write(text);
    return file.uri;
  },
  createBinaryFile: fileName => {
    const file = createExportFile(fileName);
    return {
      appendBase64: chunk => file.write(chunk, { encoding: "base64", append: true }),
      appendBytes: chunk => file.write(chunk, { append: true }),
      getUri: () => file.uri,
    };
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
