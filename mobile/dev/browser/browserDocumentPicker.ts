import { getDocumentAsync } from "expo-document-picker";

import type { DocumentPicker } from "@/shared/services/documentPicker";

export const browserDocumentPicker: DocumentPicker = {
  pickDocument: async () => {
    const { file, uri } = (await getDocumentAsync()).assets?.[0] ?? {};
    return file && uri ? { uri, name: file.name, byteCount: file.size, readText: () => file.text() } : null;
  },
};
