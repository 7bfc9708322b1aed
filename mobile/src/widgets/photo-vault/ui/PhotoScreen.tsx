import type { ReactNode } from "react";

import { PhotoViewer } from "./PhotoViewer";
import { type PhotoKey, StoredPhotoGate } from "./StoredPhotoGate";

export function PhotoScreen(photoKey: PhotoKey): ReactNode {
  return <StoredPhotoGate {...photoKey}>{photo => <PhotoViewer photo={photo} />}</StoredPhotoGate>;
}
