export { AccountContext, useAccountStore, useAccountStores } from "./accountContext";
export { createTaskRunner, type AccountTask } from "./accountTask";
export { createAccountStores, type AccountStores } from "./createAccountStores";
export type { PersistedStores } from "./persistedStores";
