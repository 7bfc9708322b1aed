import { createElement, useEffect, useImperativeHandle } from "react";

/** Returns a component that reports its `status` on mount and captures its `photo`. An Error as `photo` rejects. */
export function createFakeMealCamera() {
  async function capturePhoto() {
    if (FakeMealCamera.photo instanceof Error) throw FakeMealCamera.photo;
    return FakeMealCamera.photo;
  }

  function FakeMealCamera({ ref, isFlashOn, onStatusChange }) {
    useImperativeHandle(ref, () => ({ capturePhoto }));
    useEffect(() => onStatusChange(FakeMealCamera.status), []);
    return createElement("View", { isFlashOn, testID: "meal-camera" });
  }
  FakeMealCamera.status = "ready";
  FakeMealCamera.photo = { uri: "file:///cache/Camera/meal.jpg" };
  return FakeMealCamera;
}
