import { MAX_MEAL_ITEM_COUNT, MAX_MEAL_ITEM_GRAMS } from "@steadyplate/contracts/mealAnalysis";
import * as z from "zod";

import { MealEstimationError } from "../mealEstimator";

/** Pure fat, with a margin for rounding. */
const MAX_KCAL_PER_GRAM = 9.5;

const modelItemSchema = z
  .object({
    name: z.string().trim().min(1).max(80),
    assumptions: z.string().trim().max(300),
    grams: z.number().nonnegative().max(MAX_MEAL_ITEM_GRAMS),
    proteinG: z.number().nonnegative(),
    carbsG: z.number().nonnegative(),
    fatG: z.number().nonnegative(),
    alcoholG: z.number().nonnegative(),
    kcal: z.number().nonnegative(),
    roughGuess: z.boolean(),
  })
  .refine(item => item.grams === 0 || item.kcal <= item.grams * MAX_KCAL_PER_GRAM, { path: ["kcal"] })
  .refine(item => item.grams === 0 || item.proteinG + item.carbsG + item.fatG + item.alcoholG <= item.grams * 1.05, {
    path: ["grams"],
  });
export type ModelItem = z.infer<typeof modelItemSchema>;

export const modelReplySchema = z.object({ items: z.array(modelItemSchema).max(MAX_MEAL_ITEM_COUNT) });

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const chatCompletionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

function parseJson<Value>(text: string, schema: z.ZodType<Value>, subject: string): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    // The original error is discarded because it quotes `text`.
    const cause =
      error instanceof z.ZodError
        ? `has invalid fields: ${error.issues.map(issue => issue.path.join(".")).join(", ")}`
        : "is not JSON";
    throw new MealEstimationError("invalidEstimate", `Model ${subject} ${cause}`);
  }
}

/** Returns the validated items of a chat completion response, without those of 0 g such as salt. */
export function parseModelReply(responseBody: string): ModelItem[] {
  const [choice] = parseJson(responseBody, chatCompletionSchema, "response body").choices;
  if (choice.finish_reason === "length") {
    throw new MealEstimationError("invalidEstimate", 'Model message is truncated: finish_reason is "length"');
  }
  const { content, refusal } = choice.message;
  if (!content) {
    const isExplicit = Boolean(refusal) || choice.finish_reason === "content_filter";
    const cause = isExplicit ? "is a refusal" : "is a refusal or was truncated during reasoning";
    throw new MealEstimationError("invalidEstimate", `Model message ${cause}: content is empty`);
  }
  return parseJson(content, modelReplySchema, "message").items.filter(item => item.grams > 0);
}
