import type { ZodType } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { RecordStorage } from "./recordStorage";

interface ValueState<Value> {
  value: Value;
  setValue(value: Value): void;
}
export type ValueStore<Value> = StoreApi<ValueState<Value>>;

/** Creates a store of one persisted value. */
export function createValueStore<Value>(
  storage: RecordStorage,
  { key, schema, defaultValue }: { key: string; schema: ZodType<Value>; defaultValue: NoInfer<Value> },
): ValueStore<Value> {
  return createStore(set => ({
    value: storage.readRecord(key, schema) ?? defaultValue,
    setValue: value => {
      storage.writeRecord(key, value);
      set({ value });
    },
  }));
}
