import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { type AlignedImageSource, calculatePlacement } from "../../lib/photoAlignment";
import { createTransform } from "./createTransform";
import { PhotoFrame } from "./PhotoFrame";
import { PrivateImage } from "./PrivateImage";

interface AlignedImageProps {
  source: AlignedImageSource;
  frameWidth: number;
  style?: StyleProp<ViewStyle>;
}

/** A photo in its frame, with its alignment applied. */
export function AlignedImage({ source, frameWidth, style }: AlignedImageProps): ReactNode {
  const placement = calculatePlacement(source.alignment, source.aspectRatio, frameWidth);
  return (
    <PhotoFrame testID="aligned-image" width={frameWidth} style={style}>
      <View style={{ width: placement.width, height: placement.height, transform: createTransform(placement) }}>
        <PrivateImage uri={source.uri} />
      </View>
    </PhotoFrame>
  );
}
