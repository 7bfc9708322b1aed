import type { AnalyzeMealRequest, AnalyzeMealResponse } from "@steadyplate/contracts/mealAnalysis";

export type MealInput = Omit<AnalyzeMealRequest, "timeZone">;
export type MealEstimate = Omit<AnalyzeMealResponse, "quota">;

export interface MealEstimator {
  /** Rejects with a `MealEstimationError` for a failure that the caller can explain to the user. */
  estimateMeal(input: MealInput): Promise<MealEstimate>;
}

/** `message` is logged, so it must quote neither the request nor the model's reply. */
export class MealEstimationError extends Error {
  override readonly name = "MealEstimationError";

  constructor(
    readonly reason: "photoNotSupported" | "estimatorTimeout" | "estimatorUnavailable" | "invalidEstimate",
    message: string,
  ) {
    super(message);
  }
}
