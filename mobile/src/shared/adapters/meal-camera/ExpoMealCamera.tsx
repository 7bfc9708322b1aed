import { CameraView } from "expo-camera";
import { type ReactNode, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

import type { MealCameraProps } from "../../services/mealCamera";

/** Takes photos without depth. */
export function ExpoMealCamera({ ref, isFlashOn, onStatusChange }: MealCameraProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => {
      if (cameraRef.current === null) throw new Error("capturePhoto requires a mounted CameraView");
      return { uri: (await cameraRef.current.takePictureAsync()).uri };
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      flash={isFlashOn ? "on" : "off"}
      onCameraReady={() => onStatusChange("ready")}
      onMountError={() => onStatusChange("unavailable")}
      style={StyleSheet.absoluteFill}
    />
  );
}
