import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { formatPose, type ProgressPhoto, useGetPhotoSource, usePosePhotos } from "@/entities/progress-photo";
import { formatDate, t } from "@/shared/i18n";
import { Button, IconButton, navigateBack, Screen, ScreenHeader, spacing, Text, WrapRow } from "@/shared/ui";
import { AlignedImage, PhotoViewport } from "@/shared/ui/photo";

import { useDeletePhoto } from "../model/useDeletePhoto";
import { usePhotoCaptions } from "../model/usePhotoCaptions";
import { EditPhotoSheet } from "./EditPhotoSheet";

const MIN_SWIPE_DISTANCE = 32;

function showPhoto(photo: ProgressPhoto | undefined): void {
  if (photo) router.setParams({ date: photo.date });
}

export function PhotoViewer({ photo }: { photo: ProgressPhoto }): ReactNode {
  const getPhotoSource = useGetPhotoSource();
  const { formatCaption, formatPhotoWeight } = usePhotoCaptions();
  const [isEditing, setIsEditing] = useState(false);
  const photos = usePosePhotos(photo.pose);
  const photoIndex = photos.indexOf(photo);
  const previousPhoto = photos[photoIndex - 1];
  const nextPhoto = photos[photoIndex + 1];
  const pose = formatPose(photo.pose);
  const params = { pose: photo.pose, date: photo.date };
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
        <ScreenHeader
          title={t("photos.viewer.position", { pose, position: photoIndex + 1, total: photos.length })}
          trailing={
            <IconButton
              icon="share-outline"
              label={t("photos.share.photo")}
              onPress={() => router.navigate({ pathname: "/vault/share", params })}
            />
          }
        />
      }
      footer={
        <WrapRow>
          <IconButton
            isFilled
            icon="trash-outline"
            color="error"
            label={t("common.delete")}
            onPress={() => deletePhoto(photo)}
          />
          <Button
            variant="secondary"
            icon="create-outline"
            label={t("photos.viewer.edit")}
            onPress={() => setIsEditing(true)}
            style={styles.action}
          />
          <Button
            variant="secondary"
            icon="move-outline"
            label={t("photos.viewer.realign")}
            onPress={() => router.navigate({ pathname: "/vault/align", params })}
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
            {formatDate(photo.date, "longDate")}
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
      {isEditing && <EditPhotoSheet photo={photo} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  pager: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  caption: { flex: 1 },
});
