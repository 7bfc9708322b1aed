import type { FileSharing, TemporaryFiles } from "@/shared/services/files";

const fileNamesByUri = new Map<string, string>();

function createFileUri(fileName: string, parts: BlobPart[]): string {
  const uri = URL.createObjectURL(new Blob(parts));
  fileNamesByUri.set(uri, fileName);
  return uri;
}

/** Temporary files are object URLs, so none outlives the page. */
export const browserTemporaryFiles: TemporaryFiles = {
  deleteFile: uri => URL.revokeObjectURL(uri),
  deleteLeftoverFiles: () => undefined,
};

/** Downloads a file where a phone opens the share sheet. */
export const browserFileSharing: FileSharing = {
  writeTextFile: (fileName, text) => createFileUri(fileName, [text]),
  createBinaryFile: fileName => {
    const parts: BlobPart[] = [];
    return {
      appendBase64: chunk => parts.push(Uint8Array.from(atob(chunk), character => character.charCodeAt(0))),
      appendBytes: chunk => parts.push(chunk.slice()),
      getUri: () => createFileUri(fileName, parts),
    };
  },
  shareFile: async uri => {
    Object.assign(document.createElement("a"), { href: uri, download: fileNamesByUri.get(uri) }).click();
  },
};
