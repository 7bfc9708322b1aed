export interface ServerClock {
  /** Epoch milliseconds, rounded down to a second. Rejects with `ConnectionError` when the server is unreachable. */
  fetchTimeMs(): Promise<number>;
}
