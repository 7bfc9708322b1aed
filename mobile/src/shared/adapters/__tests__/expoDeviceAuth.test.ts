import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

import { expoDeviceAuth } from "../expoDeviceAuth";

jest.mock("expo-local-authentication", () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

beforeEach(() => {
  authenticateAsync.mockReset();
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
});

it("authenticates on a phone that has only a passcode", async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  expect(await expoDeviceAuth.authenticateUser("Unlock")).toBe("authenticated");
  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: "Unlock" });
});

it("reports a phone without a lock, without prompting", async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  expect(await expoDeviceAuth.authenticateUser("Unlock")).toBe("noDeviceLock");
  expect(authenticateAsync).not.toHaveBeenCalled();
});

it.each([
  ["user_cancel", "cancelled"],
  ["system_cancel", "cancelled"],
  ["app_cancel", "cancelled"],
  ["lockout", "failed"],
  ["authentication_failed", "failed"],
])("maps the error %s to %s", async (error, expectedResult) => {
  authenticateAsync.mockResolvedValue({ success: false, error });
  expect(await expoDeviceAuth.authenticateUser("Unlock")).toBe(expectedResult);
});
