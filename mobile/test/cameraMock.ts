function createInitialState() {
  return {
    /** "granted", "denied" or "undetermined". */
    permission: "granted",
    /** What `permission` becomes when the system prompt is shown. */
    promptAnswer: "granted",
    /** The result of `takePictureAsync`. An Error rejects it. */
    picture: { uri: "file:///cache/Camera/picture.jpg", width: 3024, height: 4032, format: "jpg" },
    pictureCount: 0,
    /** The props of the mounted `CameraView`, or null. */
    props: null,
  };
}

/** Drives `__mocks__/expo-camera.ts`. It is reset before each test. */
export const cameraMock = {
  ...createInitialState(),
  reset: () => void Object.assign(cameraMock, createInitialState()),
};
