import { tz } from "@date-fns/tz";
import { formatISO } from "date-fns/formatISO";

/** Returns the `YYYY-MM-DD` date of the instant `timeMs` in the IANA zone `timeZone`. */
export function getLocalDate(timeMs: number, timeZone: string): string {
  return formatISO(timeMs, { representation: "date", in: tz(timeZone) });
}
