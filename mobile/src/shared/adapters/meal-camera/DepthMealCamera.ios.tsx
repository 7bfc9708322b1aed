import type { ScaleHint } from "@steadyplate/contracts/mealAnalysis";
import { type ReactNode, useCallback, useEffect, useImperativeHandle, useRef, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { StyleSheet } from "react-native";
import {
  Camera,
  type CameraDevice,
  CommonResolutions,
  type Depth,
  useDepthOutput,
  usePhotoOutput,
} from "react-native-vision-camera";
import { scheduleOnRN } from "react-native-worklets";

import { calculateScaleHint } from "../../lib/depthScale";
import type { CapturedMealPhoto, MealCameraProps } from "../../services/mealCamera";

const MAX_READING_AGE_MS = 500;
const START_TIMEOUT_MS = 4000;

function readScaleHint(depth: Depth): ScaleHint | null {
  "worklet";
  const calibration = depth.cameraCalibrationData;
  if (depth.depthDataAccuracy !== "absolute" || calibration === undefined) return null;
  const { width, height } = calibration.intrinsicMatrixReferenceDimensions;
  const floatDepth = depth.convert("depth-32-bit");
  try {
    return calculateScaleHint(
      {
        distancesM: new Float32Array(floatDepth.getDepthData()),
        width: floatDepth.width,
        height: floatDepth.height,
        rowStride: floatDepth.bytesPerRow / Float32Array.BYTES_PER_ELEMENT,
      },
      { focalLengthPx: calibration.cameraIntrinsicMatrix[0] ?? NaN, longSidePx: Math.max(width, height) },
    );
  } finally {
    floatDepth.dispose();
  }
}

/**
 * Takes photos with a scale hint, and passes every error to the enclosing error boundary. It reads the depth stream
 * because VisionCamera 5.2 never enables `Photo.depth`. It offers no zoom, since the hint holds only at zoom 1.
 */
export function DepthMealCamera({
  ref,
  device,
  isFlashOn,
  onStatusChange,
}: MealCameraProps & { device: CameraDevice }): ReactNode {
  const { showBoundary } = useErrorBoundary();
  const [isStarted, setIsStarted] = useState(false);
  const readingRef = useRef<{ scaleHint: ScaleHint | null; timeMs: number }>({ scaleHint: null, timeMs: 0 });

  const storeReading = useCallback((scaleHint: ScaleHint | null, timeMs: number) => {
    readingRef.current = { scaleHint, timeMs };
  }, []);
  const raiseError = useCallback((message: string) => showBoundary(new Error(message)), [showBoundary]);
  const handleDepth = useCallback(
    (depth: Depth) => {
      "worklet";
      try {
        scheduleOnRN(storeReading, readScaleHint(depth), Date.now());
      } catch (error) {
        scheduleOnRN(raiseError, `readScaleHint failed: ${String(error)}`);
      } finally {
        // The stream stalls when a frame is not disposed.
        depth.dispose();
      }
    },
    [storeReading, raiseError],
  );
  const photoOutput = usePhotoOutput({ targetResolution: CommonResolutions.FHD_4_3 });
  const depthOutput = useDepthOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    onDepth: handleDepth,
    // Only the latest frame is used, and the default handler logs each dropped one.
    onDepthFrameDropped: () => undefined,
  });

  useEffect(() => {
    if (isStarted) return;
    const message = `The depth camera did not start within ${START_TIMEOUT_MS} ms`;
    const timeoutId = setTimeout(() => raiseError(message), START_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isStarted, raiseError]);

  function handleStarted(): void {
    setIsStarted(true);
    onStatusChange("ready");
  }

  async function capturePhoto(): Promise<CapturedMealPhoto> {
    const { scaleHint, timeMs } = readingRef.current;
    const isReadingUsable = scaleHint !== null && Date.now() - timeMs < MAX_READING_AGE_MS;
    try {
      const flashMode = isFlashOn && device.hasFlash ? "on" : "off";
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode }, {});
      return { uri: `file://${filePath}`, ...(isReadingUsable && { scaleHint }) };
    } catch (error) {
      showBoundary(error);
      throw error;
    }
  }
  useImperativeHandle(ref, () => ({ capturePhoto }));

  return (
    <Camera
      isActive
      device={device}
      outputs={[photoOutput, depthOutput]}
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onError={showBoundary}
      style={StyleSheet.absoluteFill}
    />
  );
}
