export { useIsRestoring } from "./model/useCloudRestore";
export { CloudRestoreGate } from "./ui/CloudRestoreGate";
export { CloudSyncRow } from "./ui/CloudSyncRow";
export { CloudSyncScreen } from "./ui/CloudSyncScreen";
export { startCloudSync } from "./ui/startCloudSync";
