import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { write } from "firebase-functions/logger";

import type { CoreServices } from "./coreServices";

export function createCoreServices(): CoreServices {
  const app = initializeApp();
  return {
    auth: getAuth(app),
    firestore: getFirestore(app),
    clock: { getTimeMs: () => Date.now() },
    logger: { logError: (message, fields) => write({ ...fields, severity: "ERROR", message }) },
  };
}
