export { createAccountDeletionFunctions } from "./createAccountDeletionFunctions";
export type { AccountDeletionServices } from "./services";
