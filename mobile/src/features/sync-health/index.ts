export { createDeletedDateStore } from "./model/healthSyncStores";
export { startHealthSync } from "./model/startHealthSync";
export { HealthSyncRow } from "./ui/HealthSyncRow";
