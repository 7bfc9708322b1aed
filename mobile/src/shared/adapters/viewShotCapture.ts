import { captureRef } from "react-native-view-shot";

import type { ViewCapture } from "../services/files";

/** Requests base64, because the library's temporary file can be on Android's external storage. */
export const viewShotCapture: ViewCapture = {
  captureJpeg: viewRef => captureRef(viewRef, { format: "jpg", quality: 0.92, result: "base64" }),
};
