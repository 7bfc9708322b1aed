import { type ReactNode, useState } from "react";

import { type Pose, POSE_OPTIONS, usePosePhotos } from "@/entities/progress-photo";
import { PhotoComparison } from "@/features/compare-photos";
import { VaultGate } from "@/features/unlock-vault";
import { t } from "@/shared/i18n";
import { Screen, ScreenHeader, SegmentedPicker } from "@/shared/ui";

import { TakePhotosButton } from "./TakePhotosButton";

export function CompareScreen({ initialPose }: { initialPose: Pose }): ReactNode {
  const [pose, setPose] = useState(initialPose);
  const photos = usePosePhotos(pose);
  const header = <ScreenHeader title={t("photos.compare.title")} />;
  return (
    <VaultGate header={header}>
      <Screen header={header}>
        <SegmentedPicker options={POSE_OPTIONS} value={pose} onChange={setPose} />
        <PhotoComparison key={pose} photos={photos} emptyAction={<TakePhotosButton />} />
      </Screen>
    </VaultGate>
  );
}
