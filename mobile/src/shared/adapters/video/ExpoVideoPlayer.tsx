import { useVideoPlayer, VideoView } from "expo-video";
import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";

import type { VideoPlayerProps } from "../../services/video";

export function ExpoVideoPlayer({ uri, accessibilityLabel }: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(uri, newPlayer => {
    newPlayer.loop = true;
    newPlayer.muted = true;
  });
  useEffect(() => player.play(), [player]);
  return (
    <VideoView
      player={player}
      accessibilityLabel={accessibilityLabel}
      // The system's full-screen player is a separate window, which the vault could not cover.
      fullscreenOptions={{ enable: false }}
      allowsVideoFrameAnalysis={false}
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { width: "100%", height: "100%" } });
