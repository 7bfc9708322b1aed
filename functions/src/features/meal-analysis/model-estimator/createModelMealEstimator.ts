import type { MealItem, ScaleHint } from "@steadyplate/contracts/mealAnalysis";
import { type FoodCatalog, isDryForm } from "@steadyplate/food-catalog";
import axios, { isAxiosError, isCancel } from "axios";

import { describeNutritionSource, scaleNutrients } from "../catalogNutrition";
import { MealEstimationError, type MealEstimator, type MealInput } from "../mealEstimator";
import { createChatRequest } from "./createChatRequest";
import { type ModelItem, parseModelReply } from "./modelReply";

export interface ModelSettings {
  /** The address that `/chat/completions` is appended to, such as `https://models.example.com/v1`. */
  baseUrl: string;
  modelName: string;
  timeoutMs: number;
  apiKey?: string;
  /** Server-specific fields that are merged into each request. */
  extraBody?: Record<string, unknown>;
}

const MAX_RESPONSE_BYTES = 256_000;

async function requestCompletion(settings: ModelSettings, input: MealInput): Promise<string> {
  const body = { ...createChatRequest(input), model: settings.modelName, ...settings.extraBody };
  try {
    const response = await axios.post<string>("/chat/completions", body, {
      baseURL: settings.baseUrl,
      headers: settings.apiKey ? { Authorization: `Bearer ${settings.apiKey}` } : {},
      // Unlike the timeout option, a signal also ends a response that arrives slowly.
      signal: AbortSignal.timeout(settings.timeoutMs),
      // A redirect would send the photo to an address that the operator did not configure.
      maxRedirects: 0,
      maxContentLength: MAX_RESPONSE_BYTES,
      responseType: "text",
    });
    return response.data;
  } catch (error) {
    if (isCancel(error)) {
      throw new MealEstimationError("estimatorTimeout", `Model request exceeded ${settings.timeoutMs} ms`);
    }
    if (!isAxiosError(error)) throw error;
    // The axios error is discarded because it holds the request body.
    const cause = error.response ? `HTTP status ${error.response.status}` : error.code;
    throw new MealEstimationError("estimatorUnavailable", `Model request failed with ${cause}`);
  }
}

function isEnergyClose(kcal: number, referenceKcal: number, toleranceRatio: number): boolean {
  const minToleranceKcal = 20;
  return Math.abs(kcal - referenceKcal) <= Math.max(minToleranceKcal, referenceKcal * toleranceRatio);
}

function createMealItem(item: ModelItem, foodCatalog: FoodCatalog, scaleHint: ScaleHint | undefined): MealItem {
  const depthAssumption =
    scaleHint && `Size judged with the depth sensor, ${Math.round(scaleHint.distanceCm)} cm from the plate.`;
  const joinAssumptions = (source: string): string =>
    [item.assumptions, depthAssumption, source].filter(Boolean).join(" ");

  const match = foodCatalog.matchFood(item.name);
  // The model reports the mass as served, so the nutrition of dry ramen would be several times too high.
  if (match?.isConfident && !isDryForm(match.food)) {
    const nutrients = scaleNutrients(match.food.per100g, item.grams);
    return {
      name: item.name,
      ...nutrients,
      assumptions: joinAssumptions(describeNutritionSource(match.food)),
      // A large difference suggests that the catalog food is prepared differently from the one that the model saw.
      roughGuess: item.roughGuess || !isEnergyClose(item.kcal, nutrients.kcal, 0.5),
      catalogFoodId: match.food.id,
    };
  }

  const macroKcal = 4 * item.proteinG + 4 * item.carbsG + 9 * item.fatG + 7 * item.alcoholG;
  const isConsistent = isEnergyClose(item.kcal, macroKcal, 0.2);
  return {
    name: item.name,
    grams: item.grams,
    kcal: isConsistent ? item.kcal : macroKcal,
    p: item.proteinG,
    c: item.carbsG,
    f: item.fatG,
    assumptions: joinAssumptions(
      isConsistent ? "Nutrition is estimated." : "Calories are worked out from the estimated protein, carbs and fat.",
    ),
    roughGuess: item.roughGuess || !isConsistent,
  };
}

/** Creates an estimator that calls a vision model over the OpenAI-compatible chat protocol. */
export function createModelMealEstimator(foodCatalog: FoodCatalog, settings: ModelSettings): MealEstimator {
  return {
    async estimateMeal(input) {
      const modelItems = parseModelReply(await requestCompletion(settings, input));
      return {
        items: modelItems.map(item => createMealItem(item, foodCatalog, input.scaleHint)),
        unmatchedPhrases: [],
      };
    },
  };
}
