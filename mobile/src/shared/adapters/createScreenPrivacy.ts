import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

import type { ScreenPrivacy } from "../services/deviceSecurity";

const MAX_BLUR_INTENSITY = 1;

/** iOS blurs its snapshot of the app. Android omits its snapshot under FLAG_SECURE, which also blocks screenshots. */
function enableProtection(): Promise<void> {
  return Platform.OS === "ios" ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : preventScreenCaptureAsync();
}

function disableProtection(): Promise<void> {
  return Platform.OS === "ios" ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync();
}

export function createScreenPrivacy(): ScreenPrivacy {
  let requestCount = 0;
  return {
    protectScreen: () => {
      requestCount += 1;
      if (requestCount === 1) void enableProtection();
      return () => {
        requestCount -= 1;
        if (requestCount === 0) void disableProtection();
      };
    },
  };
}
