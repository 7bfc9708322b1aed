import { createStore } from "zustand/vanilla";

import { toCalendarDate } from "@/shared/lib/calendarDate";

/** `localTime` has the form `2027-01-07T12:30`. The clock advances only through `setTime`. */
export function createFakeClock(localTime: string) {
  let timeMs = new Date(localTime).getTime();
  return {
    getTimeMs: () => timeMs,
    getCurrentDate: () => toCalendarDate(timeMs),
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    setTime: (nextLocalTime: string) => void (timeMs = new Date(nextLocalTime).getTime()),
  };
}

export function createFakeRegion({ regionCode = "GB", uses24HourClock = true } = {}) {
  return { getRegionCode: () => regionCode, uses24HourClock: () => uses24HourClock };
}

export function createFakeAppLifecycle() {
  return createStore(() => "active");
}

export function createFakeNetwork() {
  const store = createStore(() => true);
  return { isOnline: store.getState, subscribe: store.subscribe, setOnline: isOnline => store.setState(isOnline) };
}

/** Answers each confirmation with `answer`, and records it. */
export function createFakeDialogs() {
  const dialogs = {
    answer: true,
    confirmations: [],
    requestConfirmation: async confirmation => {
      dialogs.confirmations.push(confirmation);
      return dialogs.answer;
    },
  };
  return dialogs;
}

/** Returns a service whose methods append `[methodName, ...arguments]` to its `calls`. */
export function createCallRecorder(...methodNames: string[]) {
  const calls = [];
  const methods = methodNames.map(name => [name, (...parameters) => void calls.push([name, ...parameters])]);
  return { calls, ...Object.fromEntries(methods) };
}
