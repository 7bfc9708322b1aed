import { MAX_SCANS_PER_DAY, type ScanQuota, scanQuotaSchema } from "@steadyplate/contracts/mealAnalysis";

import { createValueStore, type RecordStorage, type ValueStore } from "@/shared/storage";

/** The quota in the server's latest reply. */
export function createScanQuotaStore(storage: RecordStorage): ValueStore<ScanQuota | null> {
  return createValueStore(storage, { key: "scanQuota", schema: scanQuotaSchema.nullable(), defaultValue: null });
}

export function countRemainingScans(quota: ScanQuota | null, timeMs: number): number {
  const usedCount = quota !== null && timeMs < quota.resetsAt ? quota.count : 0;
  return Math.max(MAX_SCANS_PER_DAY - usedCount, 0);
}
