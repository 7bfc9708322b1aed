import { notificationAsync, selectionAsync } from "expo-haptics";

import { expoHaptics } from "../expoHaptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

it("plays the selection feedback", () => {
  expoHaptics.playSelection();
  expect(selectionAsync).toHaveBeenCalled();
});

it("plays the success feedback", () => {
  expoHaptics.playSuccess();
  expect(notificationAsync).toHaveBeenCalledWith("success");
});
