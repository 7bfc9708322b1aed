import { useEffect } from "react";
import { createStore } from "zustand/vanilla";

/** Counts the mounted screens and sheets that hold input which a reload would lose. */
export const unsavedInputCounter = createStore<number>(() => 0);

export function useUnsavedInputRegistration(hasUnsavedChanges: boolean): void {
  useEffect(() => {
    if (!hasUnsavedChanges) return;
    unsavedInputCounter.setState(count => count + 1);
    return () => unsavedInputCounter.setState(count => count - 1);
  }, [hasUnsavedChanges]);
}
