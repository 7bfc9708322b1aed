import type { AccountStores } from "@/shared/account";
import type { Services } from "@/shared/services";

import { createSyncResultStore, createSyncSettingStore } from "./healthSyncStores";
import { enqueueHistory } from "./writeQueue";

/** Requests access, then turns sync on or stores the reason for which it stays off. */
export async function enableHealthSync(stores: AccountStores, { healthStore }: Services): Promise<void> {
  stores.getStore(createSyncResultStore).setState({ result: null });
  const access = await healthStore.requestAccess();
  if (access === "granted") enqueueHistory(stores);
  const { setValue } = stores.getStore(createSyncSettingStore).getState();
  setValue(access === "granted" ? "on" : access);
}
