import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";

export interface Clock {
  /** Epoch milliseconds. */
  getTimeMs(): number;
}

export interface Logger {
  /** `fields` must hold no user content: no photo, description, note, code, token or address. */
  logError(message: string, fields: Record<string, unknown>): void;
}

/** The services that every feature receives. A feature extends this interface with its own. */
export interface CoreServices {
  auth: Auth;
  firestore: Firestore;
  clock: Clock;
  logger: Logger;
}
