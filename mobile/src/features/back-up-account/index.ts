export { useUnfinishedRestorePrompt } from "./model/useUnfinishedRestorePrompt";
export { CreateBackupRow, RestoreBackupRow } from "./ui/BackupRows";
export { CreateBackupScreen } from "./ui/CreateBackupScreen";
export { RestoreBackupScreen } from "./ui/RestoreBackupScreen";
