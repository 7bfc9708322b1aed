import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useRef } from "react";
import { useWindowDimensions, View } from "react-native";

import { type ProgressPhoto, useGetPhotoSource } from "@/entities/progress-photo";
import { formatDate } from "@/shared/i18n";
import { createStyleSheetHook, radii, spacing, Text, Touchable } from "@/shared/ui";
import { AlignedImage } from "@/shared/ui/photo";

const THUMBNAIL_WIDTH = 48;
const OUTLINED_THUMBNAIL_HEIGHT = 72;
const LABEL_HEIGHT = 34;
const MAX_LABEL_SCALE = 1.4;

interface PhotoSelectorProps {
  photos: ProgressPhoto[];
  selectedPhoto: ProgressPhoto;
  onSelect: (photo: ProgressPhoto) => void;
}

/** A horizontal list of thumbnails, which scrolls to `selectedPhoto`. */
export function PhotoSelector({ photos, selectedPhoto, onSelect }: PhotoSelectorProps): ReactNode {
  const styles = useStyleSheet();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  const getThumbnailSource = useGetPhotoSource("thumbnail");
  const listRef = useRef<FlashListRef<ProgressPhoto>>(null);
  const selectedIndex = photos.findIndex(photo => photo.id === selectedPhoto.id);
  useEffect(() => {
    void listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5, animated: true });
  }, [selectedIndex]);

  return (
    <View style={[styles.list, { height: OUTLINED_THUMBNAIL_HEIGHT + LABEL_HEIGHT * fontScale }]}>
      <FlashList
        ref={listRef}
        horizontal
        data={photos}
        keyExtractor={photo => photo.id}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        renderItem={({ item: photo, index }) => (
          <Touchable
            role="radio"
            aria-checked={index === selectedIndex}
            aria-label={formatDate(photo.date, "longDate")}
            onPress={() => onSelect(photo)}
            style={styles.item}
          >
            <View style={[styles.outline, index === selectedIndex && styles.selectedOutline]}>
              <AlignedImage source={getThumbnailSource(photo)} frameWidth={THUMBNAIL_WIDTH} style={styles.thumbnail} />
            </View>
            <Text
              variant="caption"
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              color={index === selectedIndex ? "text" : "secondaryText"}
            >
              {`${formatDate(photo.date, "shortDayMonth")}\n${formatDate(photo.date, "year")}`}
            </Text>
          </Touchable>
        )}
      />
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  list: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
  item: { alignItems: "center", gap: 2, marginRight: spacing.sm },
  outline: { padding: 2, borderWidth: 2, borderRadius: radii.control, borderColor: "transparent" },
  selectedOutline: { borderColor: colors.accentText },
  thumbnail: { borderRadius: radii.tile },
}));
