import { ANALYZE_MEAL_TIMEOUT_SECONDS } from "@steadyplate/contracts/mealAnalysis";
import * as z from "zod";

import { readSettings } from "../../../shared/readSettings";
import type { ModelSettings } from "./createModelMealEstimator";

/** Leaves the function time to release the scan after the model request times out. */
const MAX_TIMEOUT_SECONDS = ANALYZE_MEAL_TIMEOUT_SECONDS - 15;

function parseJsonOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

const settingsSchema = z.object({
  MEAL_MODEL_URL: z.url({ protocol: /^https?$/ }),
  MEAL_MODEL_NAME: z.string().min(1),
  MEAL_MODEL_API_KEY: z.string().optional(),
  MEAL_MODEL_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(MAX_TIMEOUT_SECONDS).default(60),
  MEAL_MODEL_EXTRA_BODY: z.string().transform(parseJsonOrNull).pipe(z.record(z.string(), z.unknown())).optional(),
});

/** Returns null when `MEAL_MODEL_URL` is unset or empty. */
export function readModelSettings(): ModelSettings | null {
  if (!process.env.MEAL_MODEL_URL) return null;
  const settings = readSettings(settingsSchema);
  return {
    baseUrl: settings.MEAL_MODEL_URL,
    modelName: settings.MEAL_MODEL_NAME,
    apiKey: settings.MEAL_MODEL_API_KEY,
    timeoutMs: settings.MEAL_MODEL_TIMEOUT_SECONDS * 1_000,
    extraBody: settings.MEAL_MODEL_EXTRA_BODY,
  };
}
