import { useCallback, useSyncExternalStore } from "react";

import type { CalendarDate } from "../lib/calendarDate";
import { combineUnsubscribes, type Unsubscribe } from "../lib/subscriptions";
import type { Services } from "./services";
import { useServices } from "./servicesContext";
import type { Clock } from "./system";

const MS_PER_MINUTE = 60_000;

export function subscribeToForeground({ appLifecycle }: Services, listener: () => void): Unsubscribe {
  return appLifecycle.subscribe(state => {
    if (state === "active") listener();
  });
}

/** Calls `listener` at the start of each minute, and on resume because timers stop in the background. */
function subscribeToClock(services: Services, listener: () => void): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timeoutId = setTimeout(
      () => {
        scheduleTick();
        listener();
      },
      MS_PER_MINUTE - (services.clock.getTimeMs() % MS_PER_MINUTE),
    );
  }
  scheduleTick();
  return combineUnsubscribes(() => clearTimeout(timeoutId), subscribeToForeground(services, listener));
}

export function subscribeToDateChange(services: Services, listener: () => void): Unsubscribe {
  let previousDate = services.clock.getCurrentDate();
  return subscribeToClock(services, () => {
    if (services.clock.getCurrentDate() === previousDate) return;
    previousDate = services.clock.getCurrentDate();
    listener();
  });
}

/** Returns a value derived from the clock, and renders again when it changes. */
export function useClockValue<Value extends string | number | boolean>(select: (clock: Clock) => Value): Value {
  const services = useServices();
  const subscribe = useCallback((listener: () => void) => subscribeToClock(services, listener), [services]);
  return useSyncExternalStore(subscribe, () => select(services.clock));
}

export function useCurrentDate(): CalendarDate {
  return useClockValue(clock => clock.getCurrentDate());
}
