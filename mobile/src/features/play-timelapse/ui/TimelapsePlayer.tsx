import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { type ProgressPhoto, useGetPhotoSource } from "@/entities/progress-photo";
import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import { IconButton, ProgressBar, spacing, Text } from "@/shared/ui";
import { AlignedImage, PhotoCaption, PhotoViewport } from "@/shared/ui/photo";

interface TimelapsePlayerProps {
  photos: ProgressPhoto[];
  photosPerSecond: number;
  formatCaption: (photo: ProgressPhoto) => string;
}

/** Plays `photos` once, and stops on the last. */
export function TimelapsePlayer({ photos, photosPerSecond, formatCaption }: TimelapsePlayerProps): ReactNode {
  const getPhotoSource = useGetPhotoSource();
  const [photoIndex, setPhotoIndex] = useState(0);
  const [isPaused, setIsPaused] = useState(true);
  const isAtEnd = photoIndex >= photos.length - 1;
  const isPlaying = !isPaused && !isAtEnd;
  const currentPhoto = photos[photoIndex];

  useEffect(() => {
    if (!isPlaying) return undefined;
    const timeoutId = setTimeout(() => setPhotoIndex(photoIndex + 1), 1000 / photosPerSecond);
    return () => clearTimeout(timeoutId);
  }, [isPlaying, photoIndex, photosPerSecond]);

  function togglePlayback(): void {
    if (isAtEnd) setPhotoIndex(0);
    setIsPaused(isPlaying);
  }

  return (
    <>
      <PhotoViewport>
        {frameWidth => (
          <>
            {/* The next photo loads while it is invisible, so that no blank frame appears between two photos. */}
            {photos.slice(photoIndex, photoIndex + 2).map(photo => (
              <AlignedImage
                key={photo.id}
                source={getPhotoSource(photo)}
                frameWidth={frameWidth}
                style={[styles.photo, photo !== currentPhoto && styles.preloaded]}
              />
            ))}
            {currentPhoto && <PhotoCaption edge="bottom" text={formatCaption(currentPhoto)} />}
          </>
        )}
      </PhotoViewport>
      <View style={styles.controls}>
        <IconButton
          isFilled
          icon={isPlaying ? "pause" : "play"}
          color="accentText"
          label={t(isPlaying ? "photos.timelapse.pause" : "photos.timelapse.play")}
          onPress={togglePlayback}
        />
        <View style={styles.progress}>
          <Text variant="detail" color="secondaryText">
            {t("photos.timelapse.summary", {
              photoCount: formatNumber(photos.length),
              seconds: formatNumber(photos.length / photosPerSecond, 1),
            })}
          </Text>
          <ProgressBar fraction={photoIndex / (photos.length - 1)} height={4} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { position: "absolute" },
  preloaded: { opacity: 0 },
  controls: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  progress: { flex: 1, gap: spacing.xs },
});
