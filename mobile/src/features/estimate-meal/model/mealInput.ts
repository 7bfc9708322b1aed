import type { AnalyzeMealRequest } from "@steadyplate/contracts/mealAnalysis";

import type { CapturedMealPhoto } from "@/shared/services/mealCamera";

/** Downscaled, and without metadata. */
export interface MealPhoto extends CapturedMealPhoto {
  base64: string;
}

export type MealInput =
  { mode: "photo"; photo: MealPhoto; note: string } | { mode: "description"; description: string };

export type InputMode = MealInput["mode"];

export function createAnalysisRequest(input: MealInput, timeZone: string): AnalyzeMealRequest {
  if (input.mode === "description") return { description: input.description, timeZone };
  const { photo, note } = input;
  return { imageBase64: photo.base64, scaleHint: photo.scaleHint, note: note || undefined, timeZone };
}
