import * as z from "zod";

import type { AccountStores } from "@/shared/account";
import { clamp } from "@/shared/lib/numbers";
import { type Services, waitForReply } from "@/shared/services";
import type { Clock } from "@/shared/services/system";
import { createValueStore, type RecordStorage, type ValueStore } from "@/shared/storage";

const MAX_OFFSET_AGE_MS = 3_600_000;
const SERVER_TIME_RESOLUTION_MS = 1_000;

const clockOffsetSchema = z.object({
  /** The server's time minus the phone's. */
  offsetMs: z.number(),
  /** Epoch milliseconds of the phone's clock. */
  measuredAt: z.number(),
});

export function createClockOffsetStore(storage: RecordStorage): ValueStore<z.infer<typeof clockOffsetSchema>> {
  const defaultValue = { offsetMs: 0, measuredAt: -Infinity };
  return createValueStore(storage, { key: "clockOffset", schema: clockOffsetSchema, defaultValue });
}

/** Measures the offset of the phone's clock, unless it was measured within `MAX_OFFSET_AGE_MS`. */
export async function refreshClockOffset(stores: AccountStores, { clock, serverClock }: Services): Promise<void> {
  const { value, setValue } = stores.getStore(createClockOffsetStore).getState();
  const requestTimeMs = clock.getTimeMs();
  if (Math.abs(requestTimeMs - value.measuredAt) < MAX_OFFSET_AGE_MS) return;
  const serverTimeMs = await waitForReply(serverClock.fetchTimeMs());
  // The reply only bounds the offset. The value nearest to zero leaves an accurate clock as it is.
  const offsetMs = clamp(0, serverTimeMs - clock.getTimeMs(), serverTimeMs + SERVER_TIME_RESOLUTION_MS - requestTimeMs);
  setValue({ offsetMs, measuredAt: requestTimeMs });
}

/**
 * Returns the stamp of a change on a hybrid logical clock: the estimated server time in epoch milliseconds, raised
 * above `replacedStamp`, so that a change is ordered after the value that it replaces despite clock skew.
 */
export function createStamp(stores: AccountStores, clock: Clock, replacedStamp = 0): number {
  const { offsetMs } = stores.getStore(createClockOffsetStore).getState().value;
  return Math.max(clock.getTimeMs() + offsetMs, replacedStamp + 1);
}
