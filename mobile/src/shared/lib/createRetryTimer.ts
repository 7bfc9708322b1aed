const MAX_DELAY_MS = 300_000;

interface RetryTimer {
  /** Calls `retry` after the current delay, and doubles the delay. */
  scheduleRetry(retry: () => void): void;
  cancelRetry(): void;
  resetDelay(): void;
}

/** Creates a timer with exponential backoff from `minDelayMs` to `MAX_DELAY_MS`. */
export function createRetryTimer(minDelayMs: number): RetryTimer {
  let delayMs = minDelayMs;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  return {
    scheduleRetry: retry => {
      timeoutId = setTimeout(retry, delayMs);
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    },
    cancelRetry: () => clearTimeout(timeoutId),
    resetDelay: () => {
      delayMs = minDelayMs;
    },
  };
}
