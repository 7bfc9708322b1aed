import type { AnalyzeMealRequest } from "@steadyplate/contracts/mealAnalysis";

import type { Services } from "@/shared/services";
import type { CapturedMealPhoto } from "@/shared/services/mealCamera";

/** Downscaled, and without metadata. */
export interface MealPhoto extends CapturedMealPhoto {
  readBase64(): Promise<string>;
}

export type MealInput =
  { mode: "photo"; photo: MealPhoto; note: string } | { mode: "description"; description: string };

export const INPUT_MODES = ["photo", "description"] as const;
export type InputMode = (typeof INPUT_MODES)[number];

export async function createAnalysisRequest(
  { clock, region }: Services,
  input: MealInput,
): Promise<AnalyzeMealRequest> {
  const phoneFields = {
    timeZone: clock.getTimeZone(),
    region: region.getRegionCode() ?? undefined,
    acceptsPartialItems: true,
  };
  if (input.mode === "description") return { description: input.description, ...phoneFields };
  const { photo, note } = input;
  return { imageBase64: await photo.readBase64(), scaleHint: photo.scaleHint, note: note || undefined, ...phoneFields };
}
