import type { Services } from "@/shared/services";
import { createRecordStorage, type RecordStorage } from "@/shared/storage";

/** Opens the records that belong to the phone rather than to an account. */
export function openDeviceStorage(services: Pick<Services, "storageProvider" | "crashReporter">): RecordStorage {
  return createRecordStorage(services.storageProvider.openStorage("device"), services.crashReporter.reportError);
}
