import { createElement } from "react";

/** A test runs the job through `screen.getByTestId("video-encoder").props`. */
export function FakeVideoEncoder(props) {
  return createElement("View", { ...props, testID: "video-encoder" });
}

export function FakeVideoPlayer(props) {
  return createElement("View", { ...props, testID: "video-player" });
}
