export { startHealthSync } from "./model/startHealthSync";
export { HealthSyncRow } from "./ui/HealthSyncRow";
