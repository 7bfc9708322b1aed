import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

import { createScreenPrivacy } from "../createScreenPrivacy";

jest.mock("expo-screen-capture", () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

const [enableProtection, disableProtection] = Platform.select({
  ios: [ScreenCapture.enableAppSwitcherProtectionAsync, ScreenCapture.disableAppSwitcherProtectionAsync],
  android: [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync],
});

beforeEach(() => void jest.clearAllMocks());

it("enables the platform's protection once for overlapping requests", () => {
  const screenPrivacy = createScreenPrivacy();
  screenPrivacy.protectScreen();
  screenPrivacy.protectScreen();
  expect(enableProtection).toHaveBeenCalledTimes(1);
});

it("keeps the protection while a request remains", () => {
  const screenPrivacy = createScreenPrivacy();
  const releaseFirst = screenPrivacy.protectScreen();
  screenPrivacy.protectScreen();
  releaseFirst();
  expect(disableProtection).not.toHaveBeenCalled();
});

it("disables the protection when the last request is released", () => {
  const screenPrivacy = createScreenPrivacy();
  const releaseFirst = screenPrivacy.protectScreen();
  const releaseSecond = screenPrivacy.protectScreen();
  releaseFirst();
  releaseSecond();
  expect(disableProtection).toHaveBeenCalledTimes(1);
});
