import type { Network } from "@/shared/services/system";

// navigator.onLine is false on a computer that has only a loopback interface, so only the events are used.
let isOnline = true;
const listeners = new Set<(isOnline: boolean) => void>();

for (const eventName of ["online", "offline"]) {
  window.addEventListener(eventName, () => {
    isOnline = eventName === "online";
    listeners.forEach(listener => listener(isOnline));
  });
}

export const browserNetwork: Network = {
  isOnline: () => isOnline,
  subscribe: listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
