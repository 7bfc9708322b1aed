import * as z from "zod";

/** A `YYYY-MM-DD` calendar date. */
export const calendarDateSchema = z.iso.date();

/** Reads a Firestore Timestamp of the client SDK or the Admin SDK as epoch milliseconds. */
export const timestampSchema = z
  .custom<{ toMillis: () => number }>(value => typeof value === "object" && value !== null && "toMillis" in value)
  .transform(timestamp => timestamp.toMillis());

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en-US", { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** An IANA time zone name. */
export const timeZoneSchema = z.string().min(1).max(64).refine(isTimeZone, "timeZone is not an IANA time zone name");
