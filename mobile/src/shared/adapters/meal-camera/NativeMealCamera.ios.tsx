import { type ReactNode, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { getAllCameraDevices } from "react-native-vision-camera";

import { useServices } from "../../services";
import type { MealCameraProps } from "../../services/mealCamera";
import { DepthMealCamera } from "./DepthMealCamera.ios";
import { ExpoMealCamera } from "./ExpoMealCamera";

/** Uses the LiDAR camera where the phone has one, and the ordinary camera elsewhere or after any depth error. */
export function NativeMealCamera(props: MealCameraProps): ReactNode {
  const { crashReporter } = useServices();
  // `useCameraDevices` can be empty on the first render, which would start one camera and then the other.
  const [device] = useState(() => getAllCameraDevices().find(({ type }) => type === "lidar-depth"));
  const ordinaryCamera = <ExpoMealCamera {...props} />;

  function handleDepthError(error: unknown): void {
    crashReporter.reportError(error);
    props.onStatusChange("starting");
  }

  if (device === undefined) return ordinaryCamera;
  return (
    <ErrorBoundary fallback={ordinaryCamera} onError={handleDepthError}>
      <DepthMealCamera {...props} device={device} />
    </ErrorBoundary>
  );
}
