import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { DocumentPicker } from "../services/documentPicker";

export const expoDocumentPicker: DocumentPicker = {
  pickDocument: async () => {
    // No type filter: Android providers report CSV files under many MIME types.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (asset === undefined) return null;
    const file = new File(asset.uri);
    return { uri: asset.uri, name: asset.name, byteCount: file.size, readText: () => file.text() };
  },
};
