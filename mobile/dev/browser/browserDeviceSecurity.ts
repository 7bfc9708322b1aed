import type { DeviceAuth, ScreenPrivacy } from "@/shared/services/deviceSecurity";

/** Set `localStorage.deviceLock = "off"` to act as a phone without a lock. */
export const browserDeviceAuth: DeviceAuth = {
  authenticateUser: async promptMessage => {
    if (localStorage.getItem("deviceLock") === "off") return "noDeviceLock";
    const isConfirmed = window.confirm(`${promptMessage}\n\nA phone asks for biometrics or its passcode here.`);
    return isConfirmed ? "authenticated" : "cancelled";
  },
};

/** A browser has no app switcher. */
export const browserScreenPrivacy: ScreenPrivacy = { protectScreen: () => () => undefined };
