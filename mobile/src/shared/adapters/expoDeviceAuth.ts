import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

import type { DeviceAuth } from "../services/deviceSecurity";

const CANCELLATION_ERRORS = ["user_cancel", "system_cancel", "app_cancel"];

export const expoDeviceAuth: DeviceAuth = {
  authenticateUser: async promptMessage => {
    // isEnrolledAsync covers biometrics only, so it would refuse a phone that has just a passcode.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return "noDeviceLock";
    const result = await authenticateAsync({ promptMessage });
    if (result.success) return "authenticated";
    return CANCELLATION_ERRORS.includes(result.error) ? "cancelled" : "failed";
  },
};
