import { getDocumentAsync } from "expo-document-picker";

import type { DocumentPicker } from "@/shared/services/documentPicker";

export const browserDocumentPicker: DocumentPicker = {
  pickDocument: async () => {
    const { file, uri } = (await getDocumentAsync()).assets?.[0] ?? {};
    if (!file || !uri) return null;
    return {
      uri,
      name: file.name,
      byteCount: file.size,
      readBytes: async (offset, byteCount) =>
        new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
    };
  },
};
