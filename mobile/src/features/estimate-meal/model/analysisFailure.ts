import type { MealAnalysisErrorReason } from "@steadyplate/contracts/mealAnalysis";

import { CloudFunctionError, ConnectionError } from "@/shared/services";

type ServerReason = MealAnalysisErrorReason | "requestTooLarge";
export type AnalysisFailure = ServerReason | "needsConnection" | "noFoodInPhoto" | "noFoodInDescription" | "unexpected";

const SERVER_REASONS: ServerReason[] = [
  "subscriptionRequired",
  "scanLimitReached",
  "tooManyFailedScans",
  "photoNotSupported",
  "estimatorTimeout",
  "estimatorUnavailable",
  "invalidEstimate",
  "requestTooLarge",
];

export function classifyAnalysisError(error: unknown): AnalysisFailure {
  if (error instanceof ConnectionError) return "needsConnection";
  if (!(error instanceof CloudFunctionError)) return "unexpected";
  return SERVER_REASONS.find(reason => reason === error.details.reason) ?? "unexpected";
}
