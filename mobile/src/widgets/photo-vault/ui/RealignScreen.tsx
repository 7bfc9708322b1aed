import type { ReactNode } from "react";

import { usePosePhotos } from "@/entities/progress-photo";
import { RealignEditor, useRealignment } from "@/features/record-progress-photo";
import { DEFAULT_ALIGNMENT } from "@/shared/lib/photoAlignment";

import { type PhotoKey, StoredPhotoGate } from "./StoredPhotoGate";

export function RealignScreen(photoKey: PhotoKey): ReactNode {
  const storedPhoto = usePosePhotos(photoKey.pose).find(photo => photo.date === photoKey.date);
  const realignment = useRealignment(storedPhoto ?? DEFAULT_ALIGNMENT);
  return <StoredPhotoGate {...photoKey}>{photo => <RealignEditor photo={photo} {...realignment} />}</StoredPhotoGate>;
}
