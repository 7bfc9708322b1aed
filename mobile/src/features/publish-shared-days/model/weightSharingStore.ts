import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import * as z from "zod";

import type { AccountStores } from "@/shared/account";
import { createValueStore, type RecordStorage, type ValueStore } from "@/shared/storage";

const weightSharingSchema = z.object({
  /** The date of the latest reading when this phone last granted access, or else first saw the group. */
  startDate: calendarDateSchema.optional(),
  /** The stamp of this phone's last change to the viewers. */
  editStamp: z.number(),
});
type WeightSharing = z.infer<typeof weightSharingSchema>;

/** By group id. */
export function createWeightSharingStore(storage: RecordStorage): ValueStore<Record<string, WeightSharing>> {
  const schema = z.record(z.string(), weightSharingSchema);
  return createValueStore(storage, { key: "weightSharing", schema, defaultValue: {} });
}

export function readWeightSharing(stores: AccountStores, groupId: string): WeightSharing {
  return stores.getStore(createWeightSharingStore).getState().value[groupId] ?? { editStamp: 0 };
}

export function updateWeightSharing(stores: AccountStores, groupId: string, update: Partial<WeightSharing>): void {
  const { value, setValue } = stores.getStore(createWeightSharingStore).getState();
  setValue({ ...value, [groupId]: { ...readWeightSharing(stores, groupId), ...update } });
}
