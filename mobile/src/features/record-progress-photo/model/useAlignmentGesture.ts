import { useMemo } from "react";
import { Gesture, type SimultaneousGesture } from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";

import { adjustAlignment, type Alignment, type AlignmentChange, FRAME_ASPECT_RATIO } from "@/shared/lib/photoAlignment";

function createAlignmentGesture(alignment: SharedValue<Alignment>, frameWidth: number): SimultaneousGesture {
  const frameHeight = frameWidth / FRAME_ASPECT_RATIO;

  function applyChange(change: AlignmentChange): void {
    "worklet";
    alignment.set(adjustAlignment(alignment.get(), change));
  }

  function convertToPivot(x: number, y: number): AlignmentChange {
    "worklet";
    return { pivotX: x / frameWidth - 0.5, pivotY: y / frameHeight - 0.5 };
  }

  return Gesture.Simultaneous(
    Gesture.Pan()
      .withTestId("align-pan")
      .averageTouches(true)
      .minDistance(1)
      .onChange(event => applyChange({ moveX: event.changeX / frameWidth, moveY: event.changeY / frameHeight })),
    Gesture.Pinch()
      .withTestId("align-pinch")
      .onChange(event =>
        applyChange({ scaleFactor: event.scaleChange, ...convertToPivot(event.focalX, event.focalY) }),
      ),
    Gesture.Rotation()
      .withTestId("align-rotation")
      .onChange(event =>
        applyChange({
          rotationDeg: (event.rotationChange * 180) / Math.PI,
          ...convertToPivot(event.anchorX, event.anchorY),
        }),
      ),
  );
}

/** Returns a gesture that drags, pinches and rotates `alignment` at once, on the UI thread. */
export function useAlignmentGesture(alignment: SharedValue<Alignment>, frameWidth: number): SimultaneousGesture {
  return useMemo(() => createAlignmentGesture(alignment, frameWidth), [alignment, frameWidth]);
}
