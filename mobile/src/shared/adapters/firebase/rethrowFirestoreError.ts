import type { FirestoreError } from "firebase/firestore";

import { ConnectionError } from "../../services";

const CONNECTION_ERROR_CODES = [
  "unavailable",
  "cancelled",
  "deadline-exceeded",
  "unknown",
  "auth/network-request-failed",
];

export function rethrowFirestoreError(error: FirestoreError): never {
  throw CONNECTION_ERROR_CODES.includes(error.code) ? new ConnectionError("Firestore is unreachable") : error;
}
