import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { FRAME_ASPECT_RATIO } from "../../lib/photoAlignment";
import { createStyleSheetHook } from "../theme/colorSchemeContext";

/** Centres its children and clips them to the shape that all photos share. */
export function PhotoFrame({ width, style, ...viewProps }: ViewProps & { width: number }): ReactNode {
  const styles = useStyleSheet();
  return <View style={[styles.frame, { width, height: width / FRAME_ASPECT_RATIO }, style]} {...viewProps} />;
}

const useStyleSheet = createStyleSheetHook(colors => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.cameraBackground,
  },
}));
