export { useIsRestoring } from "./model/useCloudRestore";
export { useSyncBlockedPrompt, useSyncOfferPrompt } from "./model/useSyncPrompts";
export { usePendingSyncChangeCount } from "./model/useSyncSummary";
export { CloudRestoreGate } from "./ui/CloudRestoreGate";
export { CloudSyncRow } from "./ui/CloudSyncRow";
export { CloudSyncScreen } from "./ui/CloudSyncScreen";
export { createCloudSyncTask } from "./ui/createCloudSyncTask";
