import { createStore, type StoreApi } from "zustand/vanilla";

import type { Transactions } from "./transactionalStorage";

/** Creates a store whose state rolls back with a failed transaction, and whose subscribers see only commits. */
export function createTransactionalStore<State>(
  { runAfterCommit, runOnRollback }: Transactions,
  createState: (updateState: (update: Partial<State>) => void) => State,
): StoreApi<State> {
  const store = createStore<State>((set, get) =>
    createState(update => {
      const previousState = get();
      runOnRollback(() => set(previousState, true));
      set(update);
    }),
  );
  return {
    ...store,
    subscribe: listener => store.subscribe((...states) => runAfterCommit(() => listener(...states))),
  };
}
