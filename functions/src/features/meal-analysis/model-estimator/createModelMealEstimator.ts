import type { FoodCatalog } from "@steadyplate/food-catalog";
import axios, { isAxiosError, isCancel } from "axios";

import { MealEstimationError, type MealEstimator, type MealInput } from "../mealEstimator";
import { convertModelItem } from "./convertModelItem";
import { createChatRequest } from "./createChatRequest";
import { parseModelReply } from "./modelReply";

export interface ModelSettings {
  /** The address that `/chat/completions` is appended to, such as `https://models.example.com/v1`. */
  baseUrl: string;
  modelName: string;
  timeoutMs: number;
  apiKey?: string;
  /** Server-specific fields that are merged into each request. A null value removes the field. */
  extraBody?: Record<string, unknown>;
}

const MAX_RESPONSE_BYTES = 256_000;

async function requestCompletion(settings: ModelSettings, input: MealInput): Promise<string> {
  const fields = { ...createChatRequest(input), model: settings.modelName, ...settings.extraBody };
  const body = Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null));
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

/** Creates an estimator that calls a vision model over the OpenAI-compatible chat protocol. */
export function createModelMealEstimator(foodCatalog: FoodCatalog, settings: ModelSettings): MealEstimator {
  return {
    async estimateMeal(input) {
      const modelItems = parseModelReply(await requestCompletion(settings, input));
      return {
        items: modelItems.map(item => convertModelItem(item, foodCatalog.matchFood(item.name, input), input.scaleHint)),
        unmatchedPhrases: [],
      };
    },
  };
}
