import type { ReactNode, Ref } from "react";
import { useWindowDimensions, View } from "react-native";

import { type ProgressPhoto, useGetPhotoSource } from "@/entities/progress-photo";
import { formatDate } from "@/shared/i18n";
import { createStyleSheetHook, radii, spacing, Text } from "@/shared/ui";
import { AlignedImage } from "@/shared/ui/photo";

import { usePhotoCaptions } from "../model/usePhotoCaptions";

const COLUMN_GAP = 2;

interface SharedImageProps {
  photos: ProgressPhoto[];
  includesWeights: boolean;
  /** The view to capture, which has square corners. */
  ref: Ref<View>;
}

/** Draws `photos` side by side. The captions are part of the image, so they ignore the phone's text size. */
export function SharedImage({ photos, includesWeights, ref }: SharedImageProps): ReactNode {
  const styles = useStyleSheet();
  const getPhotoSource = useGetPhotoSource();
  const { formatPhotoWeight } = usePhotoCaptions();
  const imageWidth = useWindowDimensions().width - 2 * spacing.lg;
  const frameWidth = (imageWidth - COLUMN_GAP * (photos.length - 1)) / photos.length;
  return (
    <View style={styles.card}>
      <View ref={ref} testID="shared-image" collapsable={false} style={styles.image}>
        {photos.map(photo => (
          <View key={photo.id}>
            <AlignedImage source={getPhotoSource(photo)} frameWidth={frameWidth} />
            <View style={styles.caption}>
              <Text allowFontScaling={false} variant="detail" color="secondaryText">
                {formatDate(photo.date, "shortDate")}
              </Text>
              {includesWeights && (
                <Text allowFontScaling={false} weight="semibold">
                  {formatPhotoWeight(photo)}
                </Text>
              )}
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  card: { overflow: "hidden", borderRadius: radii.card },
  image: { flexDirection: "row", gap: COLUMN_GAP, backgroundColor: colors.surface },
  caption: { alignItems: "center", paddingVertical: spacing.sm },
}));
