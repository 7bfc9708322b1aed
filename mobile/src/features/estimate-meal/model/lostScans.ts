import { MAX_SCANS_PER_DAY, refreshScanQuotaContract } from "@steadyplate/contracts/mealAnalysis";
import * as z from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { type AccountStores, type AccountTask, createTaskRunner } from "@/shared/account";
import { combineUnsubscribes } from "@/shared/lib/subscriptions";
import { type Services, subscribeToReachability } from "@/shared/services";
import { createValueStore, type RecordStorage, trySetValue, type ValueStore } from "@/shared/storage";

import { createScanQuotaStore } from "./scanQuotaStore";

/** A report can reach the server before the scan does, so a younger scan is reported again. */
const MAX_DELIVERY_DELAY_MS = 5 * 60_000;

const unansweredScanSchema = z.object({ scanId: z.string(), sentAt: z.number() });
type UnansweredScan = z.infer<typeof unansweredScanSchema>;

/** A scan is stored before it is sent, so that it is known after a restart. */
export function createUnansweredScanStore(storage: RecordStorage): ValueStore<UnansweredScan[]> {
  return createValueStore(storage, { key: "unansweredScans", schema: z.array(unansweredScanSchema), defaultValue: [] });
}

/** The id of the unanswered scan that the screen is still waiting for. */
function createPendingScanStore(): StoreApi<string | null> {
  return createStore<string | null>(() => null);
}

function listLostScans(stores: AccountStores): UnansweredScan[] {
  const pendingScanId = stores.getStore(createPendingScanStore).getState();
  const unansweredScans = stores.getStore(createUnansweredScanStore).getState().value;
  return unansweredScans.filter(({ scanId }) => scanId !== pendingScanId);
}

function updateUnansweredScans(
  stores: AccountStores,
  { crashReporter }: Services,
  updateScans: (scans: UnansweredScan[]) => UnansweredScan[],
): void {
  const store = stores.getStore(createUnansweredScanStore);
  trySetValue(store, updateScans(store.getState().value).slice(-MAX_SCANS_PER_DAY), crashReporter);
}

/** Calls `sendRequest` with a new scan id. That scan is lost unless the reply arrives before `signal` aborts. */
export async function trackScan<Response>(
  stores: AccountStores,
  services: Services,
  signal: AbortSignal,
  sendRequest: (scanIds: { scanId: string; lostScanIds: string[] }) => Promise<Response>,
): Promise<Response> {
  const pendingScanStore = stores.getStore(createPendingScanStore);
  const scanId = services.idGenerator.createId();
  pendingScanStore.setState(scanId);
  updateUnansweredScans(stores, services, scans => [...scans, { scanId, sentAt: services.clock.getTimeMs() }]);
  try {
    const response = await sendRequest({ scanId, lostScanIds: listLostScans(stores).map(scan => scan.scanId) });
    if (!signal.aborted) updateUnansweredScans(stores, services, scans => scans.filter(scan => scan.scanId !== scanId));
    return response;
  } finally {
    if (pendingScanStore.getState() === scanId) pendingScanStore.setState(null);
  }
}

/** Reports the lost scans, and stores the resulting count. */
async function refreshQuota(stores: AccountStores, services: Services): Promise<void> {
  const { clock, cloudFunctions, crashReporter } = services;
  const quotaStore = stores.getStore(createScanQuotaStore);
  const initialState = quotaStore.getState();
  const lostScans = listLostScans(stores);
  const settledScans = lostScans.filter(({ sentAt }) => clock.getTimeMs() - sentAt > MAX_DELIVERY_DELAY_MS);
  const request = { timeZone: clock.getTimeZone(), lostScanIds: lostScans.map(scan => scan.scanId) };
  const quota = await cloudFunctions.callFunction(refreshScanQuotaContract, request);
  // An estimate that arrived in the meantime has the newer count.
  if (quotaStore.getState() === initialState) trySetValue(quotaStore, quota, crashReporter);
  updateUnansweredScans(stores, services, scans => scans.filter(scan => !settledScans.includes(scan)));
}

/** Keeps the stored count current, including the scans of the user's other phones. */
export const startQuotaRefresh: AccountTask = (stores, services) => {
  const runner = createTaskRunner(services, () => refreshQuota(stores, services));
  return combineUnsubscribes(runner.stop, subscribeToReachability(services, runner.scheduleRun));
};

/** Reports lost scans to the server for a refund. It sends no request while `listLostScans` is empty. */
export const startLostScanReporting: AccountTask = (stores, services) => {
  const runner = createTaskRunner(services, async () => {
    if (listLostScans(stores).length > 0) await refreshQuota(stores, services);
  });
  return combineUnsubscribes(
    runner.stop,
    subscribeToReachability(services, runner.scheduleRun),
    stores.getStore(createPendingScanStore).subscribe(scanId => scanId === null && runner.scheduleRun()),
  );
};
