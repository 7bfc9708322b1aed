/** Emits nothing until `emitSubscription` is called, as when the phone is offline. */
export function createFakeSubscriptionSource() {
  const listeners = new Set();
  return {
    subscribe: (_userId, listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitSubscription: subscription => listeners.forEach(listener => listener(subscription)),
  };
}
