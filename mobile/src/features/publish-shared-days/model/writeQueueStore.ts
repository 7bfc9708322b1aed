import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import * as z from "zod";

import { type AccountStores, useAccountStore } from "@/shared/account";
import { createValueStore, type RecordStorage, type ValueStore } from "@/shared/storage";

/** Names one of the user's own documents in a group. */
const documentTargetSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.enum(["membership", "sharedWeight"]), groupId: z.string() }),
  z.object({ kind: z.literal("sharedDay"), groupId: z.string(), date: calendarDateSchema }),
]);
export type DocumentTarget = z.infer<typeof documentTargetSchema>;

const writeQueueSchema = z.object({
  /** In sending order, with at most one item for each document. An item holds no payload. */
  items: z.array(z.object({ target: documentTargetSchema, isRefused: z.boolean() })),
  /** What the server last accepted for each target key. Null stands for a deleted document. */
  acceptedFingerprints: z.record(z.string(), z.string().nullable()),
});
type WriteQueue = z.infer<typeof writeQueueSchema>;

export function createWriteQueueStore(storage: RecordStorage): ValueStore<WriteQueue> {
  const defaultValue = { items: [], acceptedFingerprints: {} };
  return createValueStore(storage, { key: "partnerWriteQueue", schema: writeQueueSchema, defaultValue });
}

export function usePendingPartnerWriteCount(): number {
  return useAccountStore(createWriteQueueStore, state => state.value.items.length);
}

export function useHasRefusedPartnerWrite(): boolean {
  return useAccountStore(createWriteQueueStore, state => state.value.items.some(item => item.isRefused));
}

export function readQueue(stores: AccountStores): WriteQueue {
  return stores.getStore(createWriteQueueStore).getState().value;
}

export function updateQueue(stores: AccountStores, update: Partial<WriteQueue>): void {
  const { value, setValue } = stores.getStore(createWriteQueueStore).getState();
  const queue = { ...value, ...update };
  if (JSON.stringify(queue) !== JSON.stringify(value)) setValue(queue);
}

export function getTargetKey(target: DocumentTarget): string {
  return `${target.groupId}/${target.kind === "sharedDay" ? target.date : target.kind}`;
}

function isSameTarget(first: DocumentTarget, second: DocumentTarget): boolean {
  return getTargetKey(first) === getTargetKey(second);
}

/** Appends the targets that are not queued yet, and returns their count. */
export function enqueueWrites(stores: AccountStores, targets: DocumentTarget[]): number {
  const { items } = readQueue(stores);
  const newTargets = targets.filter(target => !items.some(item => isSameTarget(item.target, target)));
  updateQueue(stores, { items: [...items, ...newTargets.map(target => ({ target, isRefused: false }))] });
  return newTargets.length;
}

export function completeWrite(stores: AccountStores, target: DocumentTarget, fingerprint: string | null): void {
  const { items, acceptedFingerprints } = readQueue(stores);
  updateQueue(stores, {
    items: items.filter(item => !isSameTarget(item.target, target)),
    acceptedFingerprints: { ...acceptedFingerprints, [getTargetKey(target)]: fingerprint },
  });
}

/** Returns true when the item is the only refused one and was not refused before, so that a failure shows one toast. */
export function markWriteRefused(stores: AccountStores, target: DocumentTarget): boolean {
  const previousItems = readQueue(stores).items;
  const items = previousItems.map(item => (isSameTarget(item.target, target) ? { ...item, isRefused: true } : item));
  updateQueue(stores, { items });
  return items.some(item => item.isRefused) && !previousItems.some(item => item.isRefused);
}
