import type { DeviceAuth, ScreenPrivacy } from "@/shared/services/deviceSecurity";

export const browserDeviceAuth: DeviceAuth = {
  authenticateUser: async promptMessage =>
    window.confirm(`${promptMessage}\n\nA phone asks for biometrics or its passcode here.`)
      ? "authenticated"
      : "cancelled",
};

/** A browser has no app switcher. */
export const browserScreenPrivacy: ScreenPrivacy = { protectScreen: () => () => undefined };
