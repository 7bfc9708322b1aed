import type { MealAnalysisErrorReason, ScanQuota } from "@steadyplate/contracts/mealAnalysis";
import { type FunctionsErrorCode, HttpsError } from "firebase-functions/https";

const ERROR_CODES: Record<MealAnalysisErrorReason, FunctionsErrorCode> = {
  subscriptionRequired: "permission-denied",
  scanLimitReached: "resource-exhausted",
  tooManyFailedScans: "resource-exhausted",
  photoNotSupported: "failed-precondition",
  estimatorTimeout: "deadline-exceeded",
  estimatorUnavailable: "unavailable",
  invalidEstimate: "unavailable",
};

export function createMealAnalysisError(
  message: string,
  details: { reason: MealAnalysisErrorReason; quota?: ScanQuota },
): HttpsError {
  return new HttpsError(ERROR_CODES[details.reason], message, details);
}
