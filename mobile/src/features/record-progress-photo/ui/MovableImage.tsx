import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { type Alignment, calculatePlacement, DEFAULT_ALIGNMENT } from "@/shared/lib/photoAlignment";
import { createTransform, PrivateImage } from "@/shared/ui/photo";

import { useAlignmentGesture } from "../model/useAlignmentGesture";

interface MovableImageProps {
  uri: string;
  aspectRatio: number;
  alignment: SharedValue<Alignment>;
  frameWidth: number;
}

export function MovableImage({ uri, aspectRatio, alignment, frameWidth }: MovableImageProps): ReactNode {
  const gesture = useAlignmentGesture(alignment, frameWidth);
  const { width, height } = calculatePlacement(DEFAULT_ALIGNMENT, aspectRatio, frameWidth);
  const transformStyle = useAnimatedStyle(() => ({
    transform: createTransform(calculatePlacement(alignment.get(), aspectRatio, frameWidth)),
  }));
  return (
    <GestureDetector gesture={gesture}>
      <View style={[StyleSheet.absoluteFill, styles.touchArea]}>
        <Animated.View style={[{ width, height }, transformStyle]}>
          <PrivateImage uri={uri} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ touchArea: { alignItems: "center", justifyContent: "center" } });
