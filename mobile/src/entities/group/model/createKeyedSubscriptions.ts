import type { Unsubscribe } from "@/shared/lib/subscriptions";

/** Returns a function that keeps exactly one subscription open for each of its `keys`, and closes the others. */
export function createKeyedSubscriptions(subscribe: (key: string) => Unsubscribe): (keys: string[]) => void {
  const unsubscribesByKey = new Map<string, Unsubscribe>();
  return keys => {
    for (const [key, unsubscribe] of unsubscribesByKey) {
      if (keys.includes(key)) continue;
      unsubscribesByKey.delete(key);
      unsubscribe();
    }
    for (const key of keys) {
      if (!unsubscribesByKey.has(key)) unsubscribesByKey.set(key, subscribe(key));
    }
  };
}
