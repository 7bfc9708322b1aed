export const LIDAR_DEVICE = { type: "lidar-depth", hasFlash: true };
export const WIDE_ANGLE_DEVICE = { type: "wide-angle", hasFlash: true };

/** The native objects beneath VisionCamera's JavaScript, after its `*.nitro.ts` specifications. */
export const nativeCameraMock = {
  listeners: {},
  listDevices: jest.fn(async () => []),
  configure: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
  capturePhotoToFile: jest.fn(),
  createDepthFrameOutput: jest.fn(),
};

export function resetNativeCameraMock() {
  const { listeners, configure, start, stop, capturePhotoToFile, createDepthFrameOutput } = nativeCameraMock;
  configure.mockReset().mockResolvedValue([{ dispose: jest.fn() }]);
  start.mockReset().mockImplementation(async () => listeners.started());
  stop.mockReset();
  capturePhotoToFile.mockReset().mockResolvedValue({ filePath: "/private/tmp/photo.heic" });
  createDepthFrameOutput.mockReset().mockReturnValue({ thread: {}, setOnDepthFrameDroppedCallback: jest.fn() });
}

function createListenerMethod(eventName: string) {
  return listener => {
    nativeCameraMock.listeners[eventName] = listener;
    return { remove: jest.fn() };
  };
}

const cameraFactory = {
  createDeviceFactory: async () => ({
    cameraDevices: await nativeCameraMock.listDevices(),
    addOnCameraDevicesChangedListener: createListenerMethod("devicesChanged"),
  }),
  createCameraSession: async () => ({
    configure: nativeCameraMock.configure,
    start: nativeCameraMock.start,
    stop: nativeCameraMock.stop,
    addOnStartedListener: createListenerMethod("started"),
    addOnErrorListener: createListenerMethod("error"),
  }),
  createDepthFrameOutput: nativeCameraMock.createDepthFrameOutput,
  createPhotoOutput: () => ({ capturePhotoToFile: nativeCameraMock.capturePhotoToFile }),
  createPreviewOutput: () => ({}),
  createTapToFocusGestureController: () => ({}),
  createOrientationManager: () => ({ startOrientationUpdates: jest.fn(), stopOrientationUpdates: jest.fn() }),
};

export const nitroModulesMock = {
  NitroModules: { createHybridObject: () => cameraFactory },
  getHostComponent: name => name,
  callback: listener => listener,
};

export const cameraWorkletsMock = {
  provider: {
    createAsyncRunner: jest.fn(),
    createRuntimeForThread: () => ({
      setOnDepthFrameCallback: (_output, onDepth) => void (nativeCameraMock.listeners.depth = onDepth),
    }),
  },
};

/** Returns a 16-bit frame of a plate at 35 cm, and the 32-bit frame with padded rows that it converts to. */
export function createDepthFrames(overrides = {}) {
  const distancesM = new Float32Array(32 * 15).map((_value, index) => (index % 32 < 20 ? 0.35 : 0));
  const floatDepth = {
    width: 20,
    height: 15,
    bytesPerRow: 128,
    getDepthData: () => distancesM.buffer,
    dispose: jest.fn(),
  };
  const depth = {
    depthDataAccuracy: "absolute",
    cameraCalibrationData: {
      cameraIntrinsicMatrix: [2900, 0, 0, 0, 2900, 0, 2016, 1512, 1],
      intrinsicMatrixReferenceDimensions: { width: 4032, height: 3024 },
    },
    convert: pixelFormat => (pixelFormat === "depth-32-bit" ? floatDepth : null),
    dispose: jest.fn(),
    ...overrides,
  };
  return { depth, floatDepth };
}
