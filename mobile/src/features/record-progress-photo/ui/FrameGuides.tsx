import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { type ProgressPhoto, useGetPhotoSource } from "@/entities/progress-photo";
import { t } from "@/shared/i18n";
import { createStyleSheetHook, spacing } from "@/shared/ui";
import { CameraButton } from "@/shared/ui/camera";
import { AlignedImage } from "@/shared/ui/photo";

/** The reference photo, or a callback that unlocks the vault while it is locked. Null without a reference photo. */
export type Overlay = { photo: ProgressPhoto } | { onUnlock: () => void } | null;

/** Draws a grid of thirds and the overlay over a frame, with the overlay's button. */
export function FrameGuides({ overlay, frameWidth }: { overlay: Overlay; frameWidth: number }): ReactNode {
  const styles = useStyleSheet();
  const getPhotoSource = useGetPhotoSource();
  const [isOverlayVisible, setIsOverlayVisible] = useState(true);
  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.guides]}>
        {overlay && "photo" in overlay && isOverlayVisible && (
          <AlignedImage source={getPhotoSource(overlay.photo)} frameWidth={frameWidth} style={styles.overlay} />
        )}
        <View style={[styles.gridLines, styles.verticalLines]} />
        <View style={[styles.gridLines, styles.horizontalLines]} />
      </View>
      {overlay && (
        <View style={styles.button}>
          {"photo" in overlay ? (
            <CameraButton
              icon={isOverlayVisible ? "layers" : "layers-outline"}
              label={t(isOverlayVisible ? "photos.align.hideOverlay" : "photos.align.showOverlay")}
              onPress={() => setIsOverlayVisible(!isOverlayVisible)}
            />
          ) : (
            <CameraButton
              icon="lock-closed-outline"
              label={t("photos.checkIn.unlockOverlay")}
              text={t("photos.checkIn.unlockOverlay")}
              onPress={overlay.onUnlock}
            />
          )}
        </View>
      )}
    </>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  guides: { pointerEvents: "none" },
  overlay: { opacity: 0.3, backgroundColor: "transparent" },
  gridLines: { position: "absolute", borderColor: colors.onDark, opacity: 0.25 },
  verticalLines: { top: 0, bottom: 0, left: "33.3%", right: "33.3%", borderLeftWidth: 1, borderRightWidth: 1 },
  horizontalLines: { left: 0, right: 0, top: "33.3%", bottom: "33.3%", borderTopWidth: 1, borderBottomWidth: 1 },
  button: { position: "absolute", right: spacing.sm, bottom: spacing.sm, maxWidth: "92%" },
}));
