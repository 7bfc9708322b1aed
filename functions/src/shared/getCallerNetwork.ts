import type { IncomingHttpHeaders } from "node:http";

/**
 * Returns the caller's IPv4 address or IPv6 /48 prefix, since one subscriber can hold a whole prefix.
 * Google's front end writes the last entry of X-Forwarded-For; a caller can supply any earlier one.
 */
export function getCallerNetwork(headers: IncomingHttpHeaders): string {
  const ipAddress = headers["x-forwarded-for"]?.toString().split(",").at(-1) ?? "";
  return ipAddress.trim().split(":").slice(0, 3).join(":");
}
