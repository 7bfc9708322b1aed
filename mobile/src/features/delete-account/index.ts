export { suspendDuringDeletion } from "./model/suspendDuringDeletion";
export { useAccountDeletion } from "./model/useAccountDeletion";
export { DeleteAccountRow } from "./ui/DeleteAccountRow";
export { DeletionSummaryScreen } from "./ui/DeletionSummaryScreen";
export { startDeletedAccountCleanup, startDeletionRecovery } from "./model/deletedAccounts";
