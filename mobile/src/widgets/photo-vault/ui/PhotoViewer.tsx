import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { formatPose, type ProgressPhoto, useGetPhotoSource, usePosePhotos } from "@/entities/progress-photo";
import { t } from "@/shared/i18n";
import { formatDate } from "@/shared/lib/calendarDate";
import { Button, IconButton, navigateBack, Screen, ScreenHeader, spacing, Text, WrapRow } from "@/shared/ui";
import { AlignedImage, PhotoViewport } from "@/shared/ui/photo";

import { useDeletePhoto } from "../model/useDeletePhoto";
import { usePhotoCaptions } from "../model/usePhotoCaptions";

const MIN_SWIPE_DISTANCE = 32;

function showPhoto(photo: ProgressPhoto | undefined): void {
  if (photo) router.setParams({ date: photo.date });
}

export function PhotoViewer({ photo }: { photo: ProgressPhoto }): ReactNode {
  const getPhotoSource = useGetPhotoSource();
  const { formatCaption, formatPhotoWeight } = usePhotoCaptions();
  const photos = usePosePhotos(photo.pose);
  const photoIndex = photos.indexOf(photo);
  const previousPhoto = photos[photoIndex - 1];
  const nextPhoto = photos[photoIndex + 1];
  const pose = formatPose(photo.pose);
  const deletePhoto = useDeletePhoto(() =>
    photos.length > 1 ? showPhoto(previousPhoto ?? nextPhoto) : navigateBack(),
  );
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(event => showPhoto(event.translationX > 0 ? previousPhoto : nextPhoto));

  return (
    <Screen
      header={
        <ScreenHeader title={t("photos.viewer.position", { pose, position: photoIndex + 1, total: photos.length })} />
      }
      footer={
        <WrapRow>
          <Button
            variant="secondary"
            icon="move-outline"
            label={t("photos.viewer.realign")}
            onPress={() =>
              router.navigate({ pathname: "/vault/align", params: { pose: photo.pose, date: photo.date } })
            }
            style={styles.action}
          />
          <Button
            variant="destructive"
            icon="trash-outline"
            label={t("common.delete")}
            onPress={() => deletePhoto(photo)}
            style={styles.action}
          />
        </WrapRow>
      }
    >
      <PhotoViewport>
        {frameWidth => (
          <GestureDetector gesture={swipe}>
            <View
              accessible
              role="img"
              aria-label={t("photos.grid.photoLabel", { pose, caption: formatCaption(photo) })}
            >
              <AlignedImage source={getPhotoSource(photo)} frameWidth={frameWidth} />
            </View>
          </GestureDetector>
        )}
      </PhotoViewport>
      <View style={styles.pager}>
        <IconButton
          isFilled
          icon="chevron-back"
          label={t("photos.viewer.previous")}
          isDisabled={!previousPhoto}
          onPress={() => showPhoto(previousPhoto)}
        />
        <View style={styles.caption}>
          <Text variant="subtitle" align="center">
            {formatDate(photo.date, "d MMMM yyyy")}
          </Text>
          <Text color="secondaryText" align="center">
            {formatPhotoWeight(photo) ?? t("photos.noWeighIn")}
          </Text>
        </View>
        <IconButton
          isFilled
          icon="chevron-forward"
          label={t("photos.viewer.next")}
          isDisabled={!nextPhoto}
          onPress={() => showPhoto(nextPhoto)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: "45%" },
  pager: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  caption: { flex: 1 },
});
