import type { ReactNode } from "react";

import { type ProgressPhoto, useGetPhotoSource } from "@/entities/progress-photo";
import { t } from "@/shared/i18n";
import { EmptyState } from "@/shared/ui";
import { PhotoViewport } from "@/shared/ui/photo";

import { type ComparisonSelection, getComparedPair, replaceComparedPhoto } from "../model/comparedPair";
import { ComparisonSummary } from "./ComparisonSummary";
import { PhotoSelector } from "./PhotoSelector";
import { WipeSlider } from "./WipeSlider";

interface PhotoComparisonProps {
  /** The photos of one pose, oldest first. */
  photos: ProgressPhoto[];
  selection: ComparisonSelection | undefined;
  onChangeSelection: (selection: ComparisonSelection) => void;
  /** Offered when there are fewer than two photos. */
  emptyAction: ReactNode;
}

/** Starts with the first and the latest photo. */
export function PhotoComparison({
  photos,
  selection = { activeSide: "before" },
  onChangeSelection,
  emptyAction,
}: PhotoComparisonProps): ReactNode {
  const getPhotoSource = useGetPhotoSource();
  const { activeSide } = selection;

  const pair = getComparedPair(photos, selection);
  if (pair === null) {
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

  const selectPhoto = (photo: ProgressPhoto): void => {
    const nextPair = replaceComparedPhoto(pair, activeSide, photo);
    onChangeSelection({ pair: nextPair, activeSide: nextPair.before.id === photo.id ? "before" : "after" });
  };

  return (
    <>
      <PhotoViewport>
        {frameWidth => (
          <WipeSlider before={getPhotoSource(pair.before)} after={getPhotoSource(pair.after)} frameWidth={frameWidth} />
        )}
      </PhotoViewport>
      <ComparisonSummary
        pair={pair}
        activeSide={activeSide}
        onSelectSide={side => onChangeSelection({ ...selection, activeSide: side })}
      />
      <PhotoSelector photos={photos} selectedPhoto={pair[activeSide]} onSelect={selectPhoto} />
    </>
  );
}
