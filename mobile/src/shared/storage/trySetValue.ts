import type { CrashReporter } from "../services/system";
import type { ValueStore } from "./createValueStore";

/** Reports a failed write instead of throwing, for a value that must not block its screen on a full disk. */
export function trySetValue<Value>(store: ValueStore<Value>, value: Value, crashReporter: CrashReporter): void {
  try {
    store.getState().setValue(value);
  } catch (error) {
    crashReporter.reportError(error);
  }
}
