import { createHmac } from "node:crypto";

export interface HmacServices {
  /** Returns the HMAC key of stored codes, email addresses and IP addresses. */
  getHmacSecret(): string;
}

/** Returns what a document holds instead of `values`. A plain hash of so few possible values could be reversed. */
export function calculateHmac(services: HmacServices, values: string[]): string {
  return createHmac("sha256", services.getHmacSecret()).update(JSON.stringify(values)).digest("hex");
}
