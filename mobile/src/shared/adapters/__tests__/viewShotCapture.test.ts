import NativeViewShot from "react-native-view-shot/src/specs/NativeRNViewShot";

import { viewShotCapture } from "../viewShotCapture";

jest.mock("react-native-view-shot", () => jest.requireActual("react-native-view-shot/src"));
jest.mock("react-native-view-shot/src/specs/NativeRNViewShot", () => ({ captureRef: jest.fn(async () => "pixels") }));

test("captures a JPEG without a temporary file", async () => {
  expect(await viewShotCapture.captureJpeg({ current: 7 })).toBe("pixels");
  expect(NativeViewShot.captureRef).toHaveBeenCalledWith(
    7,
    expect.objectContaining({ format: "jpg", result: "base64" }),
  );
});
