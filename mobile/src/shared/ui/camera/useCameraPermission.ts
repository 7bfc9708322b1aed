import { Camera } from "expo-camera";
import { useEffect, useState } from "react";

import { subscribeToForeground, useServices } from "../../services";

type CameraPermission = "pending" | "granted" | "denied";

/** Reads the permission first, because on Android even a redundant request sends the app to the background. */
async function requestPermissionIfNeeded(): Promise<{ granted: boolean }> {
  const response = await Camera.getCameraPermissionsAsync();
  return !response.granted && response.canAskAgain ? Camera.requestCameraPermissionsAsync() : response;
}

/** Requests the permission on mount, and reads it again when the user returns from Settings. */
export function useCameraPermission(): CameraPermission {
  const services = useServices();
  const [permission, setPermission] = useState<CameraPermission>("pending");

  useEffect(() => {
    async function updatePermission(readPermission: () => Promise<{ granted: boolean }>): Promise<void> {
      try {
        setPermission((await readPermission()).granted ? "granted" : "denied");
      } catch (error) {
        services.crashReporter.reportError(error);
        setPermission("denied");
      }
    }
    void updatePermission(requestPermissionIfNeeded);
    return subscribeToForeground(services, () => void updatePermission(Camera.getCameraPermissionsAsync));
  }, [services]);

  return permission;
}
