import { createElement, useEffect, useImperativeHandle } from "react";

import { cameraMock } from "../test/cameraMock";

async function getCameraPermissionsAsync() {
  const status = cameraMock.permission;
  return { status, granted: status === "granted", canAskAgain: status !== "denied", expires: "never" };
}

async function requestCameraPermissionsAsync() {
  if (cameraMock.permission === "undetermined") cameraMock.permission = cameraMock.promptAnswer;
  return getCameraPermissionsAsync();
}

async function takePictureAsync() {
  if (cameraMock.picture instanceof Error) throw cameraMock.picture;
  cameraMock.pictureCount += 1;
  return cameraMock.picture;
}

export const Camera = { getCameraPermissionsAsync, requestCameraPermissionsAsync };

export function CameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ takePictureAsync }));
  useEffect(() => {
    cameraMock.props = props;
    return () => void (cameraMock.props = null);
  });
  useEffect(() => void props.onCameraReady?.(), []);
  return createElement("View", { testID: "camera-view" });
}
