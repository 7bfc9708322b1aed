import { createHmac } from "node:crypto";

export interface HmacServices {
  /** Returns the HMAC key of stored codes, email addresses and IP addresses. */
  getHmacSecret(): string;
}

/** Returns the HMAC that a document stores instead of `values`. An unkeyed hash could be reversed by brute force. */
export function calculateHmac(services: HmacServices, values: string[]): string {
  return createHmac("sha256", services.getHmacSecret()).update(JSON.stringify(values)).digest("hex");
}
