import { type ReactNode, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from "react-native";

import { FRAME_ASPECT_RATIO } from "../../lib/photoAlignment";
import { radii } from "../theme/measures";
import { PhotoFrame } from "./PhotoFrame";

interface PhotoViewportProps {
  /** Pass 0 on a screen that cannot scroll. */
  minHeight?: number;
  children: (frameWidth: number) => ReactNode;
}

/** Takes the free space of a screen, and shows the largest frame that fits in it. */
export function PhotoViewport({ minHeight = 240, children }: PhotoViewportProps): ReactNode {
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);
  const frameWidth = measuredWidth ?? windowWidth;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setMeasuredWidth(Math.floor(Math.min(layout.width, layout.height * FRAME_ASPECT_RATIO)));
  }

  return (
    <View onLayout={handleLayout} style={[styles.viewport, { minHeight }]}>
      <PhotoFrame width={frameWidth} style={[styles.frame, measuredWidth === null && styles.unmeasured]}>
        {children(frameWidth)}
      </PhotoFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: "center", justifyContent: "center" },
  frame: { position: "absolute", borderRadius: radii.card },
  unmeasured: { opacity: 0 },
});
