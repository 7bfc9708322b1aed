import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { Button, ProgressBar, Screen, ScreenHeader, Text, useHardwareBack } from "@/shared/ui";
import { PhotoViewport } from "@/shared/ui/photo";

import type { VideoExport } from "../model/useVideoExport";

/** Shows the encoder's progress, and then the finished video. */
export function VideoExportScreen({ videoExport }: { videoExport: VideoExport }): ReactNode {
  const { VideoEncoder, VideoPlayer } = useServices();
  const { state, frameIndex, encoderProps, closeExport, shareVideo } = videoExport;
  const isReady = state.status === "ready";
  const title = t(isReady ? "photos.timelapse.ready" : "photos.timelapse.encoding");
  useHardwareBack(closeExport);

  return (
    <Screen
      header={<ScreenHeader title={title} onBack={closeExport} />}
      footer={
        isReady ? (
          <Button icon="share-outline" label={t("photos.timelapse.share")} onPress={() => shareVideo(state.videoUri)} />
        ) : (
          <Button variant="secondary" label={t("common.cancel")} onPress={closeExport} />
        )
      }
    >
      <PhotoViewport>
        {() => (
          <View style={StyleSheet.absoluteFill}>
            {isReady ? (
              <VideoPlayer uri={state.videoUri} accessibilityLabel={t("photos.timelapse.video")} />
            ) : (
              <VideoEncoder {...encoderProps} />
            )}
          </View>
        )}
      </PhotoViewport>
      {!isReady && (
        <ProgressBar fraction={frameIndex / encoderProps.frameCount} color="accent" accessibilityLabel={title} />
      )}
      <Text variant="detail" color="secondaryText" align="center">
        {isReady
          ? t("photos.timelapse.readyMessage")
          : t("photos.timelapse.encodingProgress", { position: frameIndex + 1, total: encoderProps.frameCount })}
      </Text>
    </Screen>
  );
}
