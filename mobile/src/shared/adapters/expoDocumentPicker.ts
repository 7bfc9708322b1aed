import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";

import type { DocumentPicker } from "../services/documentPicker";

function readFileRange(file: File, offset: number, byteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

export const expoDocumentPicker: DocumentPicker = {
  pickDocument: async () => {
    // No type filter: Android providers report CSV files under many MIME types.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (asset === undefined) return null;
    const file = new File(asset.uri);
    return {
      uri: asset.uri,
      name: asset.name,
      byteCount: file.size,
      readBytes: async (offset, byteCount) => readFileRange(file, offset, byteCount),
    };
  },
};
