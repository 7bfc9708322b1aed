import * as z from "zod";

/** A `YYYY-MM-DD` calendar date. */
export const calendarDateSchema = z.iso.date();

/** A user id or group id. The pattern keeps it a single segment of a Firestore path. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** A random id that the phone creates for one user action and repeats in each retry of it. Version 1.0 sends none. */
export const requestIdSchema = z
  .string()
  .regex(/^[\w-]{8,64}$/)
  .optional();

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
