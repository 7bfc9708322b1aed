import { createExpoRegion } from "@/shared/adapters/createExpoRegion";
import { nativeAppLifecycle } from "@/shared/adapters/nativeAppLifecycle";
import type { Region } from "@/shared/services/system";

/** A browser has no clock setting, so the clock follows its locale. */
export function createBrowserRegion(): Region {
  return {
    ...createExpoRegion(nativeAppLifecycle),
    uses24HourClock: () => !new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions().hour12,
  };
}
