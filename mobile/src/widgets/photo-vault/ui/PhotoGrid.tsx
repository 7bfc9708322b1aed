import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { formatPose, type ProgressPhoto, useGetPhotoSource } from "@/entities/progress-photo";
import { formatDayLabel, t } from "@/shared/i18n";
import { useCurrentDate } from "@/shared/services";
import { radii, spacing, Text, Touchable } from "@/shared/ui";
import { AlignedImage } from "@/shared/ui/photo";

import { usePhotoCaptions } from "../model/usePhotoCaptions";
import { MissingPhotosCard } from "./MissingPhotosCard";

const COLUMN_COUNT = 3;
const CELL_PADDING = spacing.xs;
const LIST_PADDING = spacing.lg - CELL_PADDING;

/** Shows `photos`, which is oldest first, with the newest at the top. */
export function PhotoGrid({ photos }: { photos: ProgressPhoto[] }): ReactNode {
  const currentDate = useCurrentDate();
  const getThumbnailSource = useGetPhotoSource("thumbnail");
  const { formatCaption, formatPhotoWeight } = usePhotoCaptions();
  const newestFirstPhotos = useMemo(() => [...photos].reverse(), [photos]);
  const frameWidth = (useWindowDimensions().width - 2 * LIST_PADDING) / COLUMN_COUNT - 2 * CELL_PADDING;

  return (
    <FlashList
      data={newestFirstPhotos}
      numColumns={COLUMN_COUNT}
      keyExtractor={photo => photo.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={MissingPhotosCard}
      ListHeaderComponentStyle={styles.header}
      renderItem={({ item: photo }) => (
        <Touchable
          aria-label={t("photos.grid.photoLabel", { pose: formatPose(photo.pose), caption: formatCaption(photo) })}
          onPress={() => router.navigate({ pathname: "/vault/photo", params: { pose: photo.pose, date: photo.date } })}
          style={styles.cell}
        >
          <AlignedImage source={getThumbnailSource(photo)} frameWidth={frameWidth} style={styles.thumbnail} />
          <Text variant="detail" weight="semibold">
            {formatDayLabel(photo.date, currentDate)}
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatPhotoWeight(photo) ?? t("photos.noWeighIn")}
          </Text>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: LIST_PADDING },
  header: { paddingHorizontal: CELL_PADDING },
  cell: { justifyContent: "flex-start", paddingHorizontal: CELL_PADDING, paddingBottom: spacing.md },
  thumbnail: { marginBottom: spacing.xs, borderRadius: radii.tile },
});
