import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { type Pose, POSE_OPTIONS, usePosePhotos } from "@/entities/progress-photo";
import { type ComparisonSelection, getComparedPair, PhotoComparison } from "@/features/compare-photos";
import { VaultGate } from "@/features/unlock-vault";
import { t } from "@/shared/i18n";
import { IconButton, Screen, ScreenHeader, SegmentedPicker } from "@/shared/ui";

import { TakePhotosButton } from "./TakePhotosButton";

export function CompareScreen({ initialPose }: { initialPose: Pose }): ReactNode {
  const [pose, setPose] = useState(initialPose);
  const [selectionsByPose, setSelectionsByPose] = useState<Partial<Record<Pose, ComparisonSelection>>>({});
  const photos = usePosePhotos(pose);
  const pair = getComparedPair(photos, selectionsByPose[pose]);
  const title = t("photos.compare.title");
  const shareButton = pair && (
    <IconButton
      icon="share-outline"
      label={t("photos.share.comparison")}
      onPress={() =>
        router.navigate(`/vault/share?pose=${pose}&date=${pair.after.date}&beforeDate=${pair.before.date}`)
      }
    />
  );
  return (
    <VaultGate header={<ScreenHeader title={title} />}>
      <Screen header={<ScreenHeader title={title} trailing={shareButton} />}>
        <SegmentedPicker options={POSE_OPTIONS} value={pose} onChange={setPose} />
        <PhotoComparison
          key={pose}
          photos={photos}
          selection={selectionsByPose[pose]}
          onChangeSelection={selection => setSelectionsByPose({ ...selectionsByPose, [pose]: selection })}
          emptyAction={<TakePhotosButton />}
        />
      </Screen>
    </VaultGate>
  );
}
