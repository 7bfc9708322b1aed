import { readFileSync } from "node:fs";
import path from "node:path";

/** Receives the output of `npm run dev`. */
export const DEV_LOG_PATH = path.resolve(__dirname, "../../dev.log");

/** Returns the last sign-in code that the local SMTP server printed for `email`. */
export function readSignInCode(email: string) {
  const line = readFileSync(DEV_LOG_PATH, "utf8")
    .split("\n")
    .findLast(text => text.includes(email));
  return line?.replace(email, "").match(/\b\d{6}\b/)?.[0];
}
