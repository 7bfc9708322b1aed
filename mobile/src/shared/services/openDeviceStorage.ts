import { createRecordStorage, type RecordStorage } from "../storage";
import type { Services } from "./services";

/** Opens the records that belong to the phone rather than to an account. */
export function openDeviceStorage(services: Pick<Services, "storageProvider" | "crashReporter">): RecordStorage {
  return createRecordStorage(services.storageProvider.openStorage("device"), services.crashReporter.reportError);
}
