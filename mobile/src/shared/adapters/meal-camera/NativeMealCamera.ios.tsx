import { type ReactNode, useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { type CameraDevice, VisionCamera } from "react-native-vision-camera";

import { useServices } from "../../services";
import type { MealCameraProps } from "../../services/mealCamera";
import { DepthMealCamera } from "./DepthMealCamera.ios";
import { ExpoMealCamera } from "./ExpoMealCamera";

/** Uses the LiDAR camera where the phone has one, and the ordinary camera elsewhere or after any depth error. */
export function NativeMealCamera(props: MealCameraProps): ReactNode {
  const { crashReporter } = useServices();
  // `useCameraDevices` is empty until the devices have loaded, which would start one camera and then the other.
  const [devices, setDevices] = useState<CameraDevice[] | null>(null);
  useEffect(() => {
    VisionCamera.createDeviceFactory().then(
      factory => setDevices(factory.cameraDevices),
      error => {
        crashReporter.reportError(error);
        setDevices([]);
      },
    );
  }, [crashReporter]);
  const ordinaryCamera = <ExpoMealCamera {...props} />;

  function handleDepthError(error: unknown): void {
    crashReporter.reportError(error);
    props.onStatusChange("starting");
  }

  if (devices === null) return null;
  const device = devices.find(({ type }) => type === "lidar-depth");
  if (device === undefined) return ordinaryCamera;
  return (
    <ErrorBoundary fallback={ordinaryCamera} onError={handleDepthError}>
      <DepthMealCamera {...props} device={device} />
    </ErrorBoundary>
  );
}
