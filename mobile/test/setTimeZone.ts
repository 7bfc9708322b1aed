import { runInThisContext } from "node:vm";

// Jest gives a test a copy of process.env; only the original resets the time zone of Date and Intl.
const environment = runInThisContext("process.env");
const initialTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Changes the phone's time zone until the end of the test. */
export function setTimeZone(timeZone: string) {
  environment.TZ = timeZone;
}

afterEach(() => setTimeZone(initialTimeZone));
