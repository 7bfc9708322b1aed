import type { ZodType } from "zod";
import type { StoreApi } from "zustand/vanilla";

import { createTransactionalStore } from "./createTransactionalStore";
import type { Versioning } from "./decodeItem";
import type { RecordStorage } from "./recordStorage";

interface ValueDefinition<Value> extends Versioning {
  key: string;
  schema: ZodType<Value>;
  defaultValue: NoInfer<Value>;
}

export interface ValueState<Value> {
  definition: ValueDefinition<Value>;
  value: Value;
  /** False while `value` is the default because none has been saved or could be read. */
  isStored: boolean;
  setValue(value: Value): void;
}
export type ValueStore<Value> = StoreApi<ValueState<Value>>;

/** Creates a store of one persisted value. */
export function createValueStore<Value>(storage: RecordStorage, definition: ValueDefinition<Value>): ValueStore<Value> {
  const { key, schema, defaultValue } = definition;
  const storedValue = storage.readRecord(key, schema, definition);
  return createTransactionalStore<ValueState<Value>>(storage, updateState => ({
    definition,
    value: storedValue ?? defaultValue,
    isStored: storedValue !== undefined,
    setValue: value => {
      storage.writeRecord(key, value, definition);
      updateState({ value, isStored: true });
    },
  }));
}
