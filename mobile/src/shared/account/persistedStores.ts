import type { CollectionState, ValueState } from "../storage";
import type { StoreFactory } from "./createAccountStores";

type CollectionFactory = StoreFactory<{ getState(): CollectionState<unknown> }>;
type ValueFactory = StoreFactory<{ getState(): ValueState<unknown> }>;

/** Classifies each persisted store by the destinations of its data. */
export interface PersistedStores {
  /** In the cloud copy and in backup files, in upload order. */
  synced: readonly CollectionFactory[];
  /** In backup files only. */
  backedUp: readonly (CollectionFactory | ValueFactory)[];
  /** On this phone only. These are the names of the factories, because most are private to their slice. */
  local: readonly string[];
}
