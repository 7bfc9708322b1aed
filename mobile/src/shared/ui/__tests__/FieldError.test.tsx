import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";

import { FieldError } from "../FieldError";

beforeEach(() => {
  jest.clearAllMocks();
  render(<FieldError message="Enter a number" />);
});

it("is a native live region", () => {
  expect(screen.getByRole("alert")).toHaveProp("accessibilityLiveRegion", "polite");
});

it("is announced on iOS only", () => {
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.OS === "ios" ? [["Enter a number"]] : [],
  );
});
