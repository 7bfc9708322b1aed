import { type ReactNode, useState } from "react";

import { type ProgressPhoto, useGetPhotoSource } from "@/entities/progress-photo";
import { t } from "@/shared/i18n";
import { EmptyState } from "@/shared/ui";
import { PhotoViewport } from "@/shared/ui/photo";

import { type ComparedPair, replaceComparedPhoto, type Side } from "../model/comparedPair";
import { ComparisonSummary } from "./ComparisonSummary";
import { PhotoSelector } from "./PhotoSelector";
import { WipeSlider } from "./WipeSlider";

interface PhotoComparisonProps {
  /** The photos of one pose, oldest first. */
  photos: ProgressPhoto[];
  /** Offered when there are fewer than two photos. */
  emptyAction: ReactNode;
}

/** Starts with the first and the latest photo. */
export function PhotoComparison({ photos, emptyAction }: PhotoComparisonProps): ReactNode {
  const getPhotoSource = useGetPhotoSource();
  const [selectedPair, setSelectedPair] = useState<ComparedPair | null>(null);
  const [activeSide, setActiveSide] = useState<Side>("before");

  const [firstPhoto, ...laterPhotos] = photos;
  const latestPhoto = laterPhotos.at(-1);
  if (firstPhoto === undefined || latestPhoto === undefined) {
    return (
      <EmptyState
        icon="swap-horizontal"
        title={t("photos.compare.emptyTitle")}
        message={t("photos.compare.emptyMessage")}
      >
        {emptyAction}
      </EmptyState>
    );
  }
  const pair = selectedPair ?? { before: firstPhoto, after: latestPhoto };

  function selectPhoto(photo: ProgressPhoto): void {
    const nextPair = replaceComparedPhoto(pair, activeSide, photo);
    setSelectedPair(nextPair);
    setActiveSide(nextPair.before.id === photo.id ? "before" : "after");
  }

  return (
    <>
      <PhotoViewport>
        {frameWidth => (
          <WipeSlider before={getPhotoSource(pair.before)} after={getPhotoSource(pair.after)} frameWidth={frameWidth} />
        )}
      </PhotoViewport>
      <ComparisonSummary pair={pair} activeSide={activeSide} onSelectSide={setActiveSide} />
      <PhotoSelector photos={photos} selectedPhoto={pair[activeSide]} onSelect={selectPhoto} />
    </>
  );
}
