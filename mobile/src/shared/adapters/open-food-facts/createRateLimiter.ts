import { ServiceBusyError } from "../../services/openFoodFacts";
import type { Clock } from "../../services/system";

const WINDOW_MS = 60_000;

export interface RateLimiter {
  /** Throws `ServiceBusyError` when the last minute already holds the maximum number of requests. */
  reserveRequest(): void;
}

export function createRateLimiter(maxRequestsPerMinute: number, clock: Clock): RateLimiter {
  let requestTimesMs: number[] = [];
  return {
    reserveRequest: () => {
      const nowMs = clock.getTimeMs();
      // The absolute difference keeps a clock that was set back from blocking requests.
      requestTimesMs = requestTimesMs.filter(timeMs => Math.abs(nowMs - timeMs) < WINDOW_MS);
      if (requestTimesMs.length >= maxRequestsPerMinute) {
        throw new ServiceBusyError(`Rate limit of ${maxRequestsPerMinute} requests per minute reached`);
      }
      requestTimesMs.push(nowMs);
    },
  };
}
