export { CameraButton } from "./CameraButton";
export { CameraLayout } from "./CameraLayout";
export { CameraPermissionGate } from "./CameraPermissionGate";
export { ShutterRow } from "./ShutterRow";
