import type { ReactNode } from "react";

import { RealignEditor } from "@/features/record-progress-photo";

import { type PhotoKey, StoredPhotoGate } from "./StoredPhotoGate";

export function RealignScreen(photoKey: PhotoKey): ReactNode {
  return <StoredPhotoGate {...photoKey}>{photo => <RealignEditor key={photo.id} photo={photo} />}</StoredPhotoGate>;
}
