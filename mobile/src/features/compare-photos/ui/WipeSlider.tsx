import { type ReactNode, useState } from "react";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { t } from "@/shared/i18n";
import { clamp } from "@/shared/lib/numbers";
import type { AlignedImageSource } from "@/shared/lib/photoAlignment";
import { createStyleSheetHook, Icon, MIN_TOUCH_SIZE, radii, spacing } from "@/shared/ui";
import { CameraButton } from "@/shared/ui/camera";
import { AlignedImage } from "@/shared/ui/photo";

const MIDDLE_POSITION = 0.5;
const ACCESSIBILITY_STEP = 0.1;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface WipeSliderProps {
  before: AlignedImageSource;
  after: AlignedImageSource;
  frameWidth: number;
}

/** Shows `before` left of a divider and `after` right of it. The divider's position runs from 0 to 1. */
export function WipeSlider({ before, after, frameWidth }: WipeSliderProps): ReactNode {
  const styles = useStyleSheet();
  const position = useSharedValue(MIDDLE_POSITION);
  const [settledPosition, setSettledPosition] = useState(MIDDLE_POSITION);

  const pan = Gesture.Pan()
    .withTestId("wipe-pan")
    .activeOffsetX([-4, 4])
    .onUpdate(event => position.set(Math.min(Math.max(event.x / frameWidth, 0), 1)))
    .onEnd(() => scheduleOnRN(setSettledPosition, position.get()));

  // Two opposite translations move the clipping edge without a layout pass.
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (position.get() - 1) * frameWidth }] }));
  const imageStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (1 - position.get()) * frameWidth }] }));
  const dividerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: position.get() * frameWidth }] }));

  function moveDivider(distance: number): void {
    const nextPosition = clamp(settledPosition + distance, 0, 1);
    position.set(withTiming(nextPosition));
    setSettledPosition(nextPosition);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    moveDivider(nativeEvent.actionName === "increment" ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP);
  }

  return (
    <>
      <GestureDetector gesture={pan}>
        <View
          accessible
          // On iOS, role="slider" does not set the adjustable trait.
          accessibilityRole="adjustable"
          aria-label={t("photos.compare.slider")}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(settledPosition * 100)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
        >
          <AlignedImage source={after} frameWidth={frameWidth} />
          <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
            <Animated.View style={imageStyle}>
              <AlignedImage source={before} frameWidth={frameWidth} />
            </Animated.View>
          </Animated.View>
          <Animated.View style={[styles.divider, dividerStyle]}>
            <View style={styles.handle}>
              <Icon name="code-outline" color="cameraBackground" />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.button, { left: spacing.sm }]}>
        <CameraButton
          icon="chevron-back"
          label={t("photos.compare.showAfter")}
          onPress={() => moveDivider(-MIDDLE_POSITION)}
        />
      </View>
      <View style={[styles.button, { right: spacing.sm }]}>
        <CameraButton
          icon="chevron-forward"
          label={t("photos.compare.showBefore")}
          onPress={() => moveDivider(MIDDLE_POSITION)}
        />
      </View>
    </>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  clip: { overflow: "hidden" },
  divider: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    alignItems: "center",
    backgroundColor: colors.onDark,
  },
  handle: {
    // Below the waist, which is what people compare.
    top: "68%",
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.onDark,
  },
  button: { position: "absolute", bottom: spacing.sm },
}));
