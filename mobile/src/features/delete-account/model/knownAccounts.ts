import * as z from "zod";

import type { Services } from "@/shared/services";
import { openDeviceStorage } from "@/shared/services/openDeviceStorage";
import { createValueStore, type RecordStorage, type ValueStore } from "@/shared/storage";

export function createKnownAccountStore(storage: RecordStorage): ValueStore<string[]> {
  return createValueStore(storage, { key: "knownAccounts", schema: z.array(z.string()), defaultValue: [] });
}

/** Returns the user ids of the accounts that have data on this phone. */
export function listKnownAccounts(services: Services): string[] {
  return createKnownAccountStore(openDeviceStorage(services)).getState().value;
}

export function setAccountKnown(services: Services, userId: string, isKnown: boolean): void {
  const { value: userIds, setValue } = createKnownAccountStore(openDeviceStorage(services)).getState();
  if (userIds.includes(userId) !== isKnown)
    setValue(isKnown ? [...userIds, userId] : userIds.filter(id => id !== userId));
}
