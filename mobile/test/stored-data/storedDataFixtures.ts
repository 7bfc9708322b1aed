import { createTestServices } from "../createTestServices";
import formatVersion1 from "./formatVersion1.json";

export const ACCOUNT_STORAGE_ID = "account-user-1";
const USER_DATA_PATTERN = /^(profile|plans|targets|weighIns|foodEntries|ownFoods|progressPhotos)\/|^reminders$/;

export const ACCOUNT_KEYS = Object.keys(formatVersion1[ACCOUNT_STORAGE_ID]);
export const USER_DATA_KEYS = ACCOUNT_KEYS.filter(key => USER_DATA_PATTERN.test(key));

/** Returns an offline phone whose storage holds `fixture`. */
export function loadStoredData(fixture) {
  const services = createTestServices();
  services.network.setOnline(false);
  for (const [storageId, records] of Object.entries(fixture)) {
    for (const [key, record] of Object.entries(records))
      services.storageProvider.openStorage(storageId).set(key, JSON.stringify(record));
  }
  return { services, storage: services.storageProvider.openStorage(ACCOUNT_STORAGE_ID) };
}

export function loadFormatVersion1() {
  return loadStoredData(formatVersion1);
}
