import { type ReactNode, useRef, useState } from "react";
import type { View } from "react-native";

import { usePosePhotos } from "@/entities/progress-photo";
import { t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { Button, RowGroup, Screen, ScreenHeader, SwitchRow, Text } from "@/shared/ui";

import { useImageSharing } from "../model/useImageSharing";
import { usePhotoCaptions } from "../model/usePhotoCaptions";
import { SharedImage } from "./SharedImage";
import { type PhotoKey, StoredPhotoGate } from "./StoredPhotoGate";

/** Previews and shares one photo, or a before-and-after image when `beforeDate` has a photo too. */
export function ShareScreen({
  pose,
  date,
  beforeDate,
}: PhotoKey & { beforeDate: CalendarDate | undefined }): ReactNode {
  const photos = usePosePhotos(pose).filter(photo => photo.date === date || photo.date === beforeDate);
  const { formatPhotoWeight } = usePhotoCaptions();
  const weightCount = photos.filter(photo => formatPhotoWeight(photo) !== null).length;
  const [includesWeights, setIncludesWeights] = useState(false);
  const imageRef = useRef<View>(null);
  const { isSharing, shareImage } = useImageSharing(imageRef);

  return (
    <StoredPhotoGate pose={pose} date={date}>
      {() => (
        <Screen
          header={<ScreenHeader title={t(photos.length > 1 ? "photos.share.comparison" : "photos.share.photo")} />}
          footer={
            <>
              <Text variant="detail" color="secondaryText" align="center">
                {t("photos.timelapse.readyMessage")}
              </Text>
              <Button
                icon="share-outline"
                label={t("photos.share.submit")}
                isLoading={isSharing}
                onPress={shareImage}
              />
            </>
          }
        >
          {weightCount > 0 && (
            <RowGroup>
              <SwitchRow
                title={t("photos.share.showWeights", { count: weightCount })}
                isOn={includesWeights}
                onChange={setIncludesWeights}
              />
            </RowGroup>
          )}
          <SharedImage ref={imageRef} photos={photos} includesWeights={includesWeights} />
        </Screen>
      )}
    </StoredPhotoGate>
  );
}
