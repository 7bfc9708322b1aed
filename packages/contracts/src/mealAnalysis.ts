import * as z from "zod";

import { defineContract } from "./callable";
import { calendarDateSchema, timestampSchema, timeZoneSchema } from "./primitives";

export const MAX_SCANS_PER_DAY = 20;
/** About 1.1 MB of JPEG. */
export const MAX_IMAGE_BASE64_LENGTH = 1_500_000;
export const MAX_DESCRIPTION_LENGTH = 1_000;
export const MAX_NOTE_LENGTH = 300;
export const MAX_MEAL_ITEM_COUNT = 40;
export const MAX_MEAL_ITEM_GRAMS = 5_000;

/** The `details.reason` of an `analyzeMeal` error. No error uses a scan. */
export type MealAnalysisErrorReason =
  | "subscriptionRequired"
  | "scanLimitReached"
  | "tooManyFailedScans"
  | "photoNotSupported"
  | "estimatorTimeout"
  | "estimatorUnavailable"
  | "invalidEstimate";

/** Base64 of the bytes FF D8 FF that start every JPEG file. */
const JPEG_BASE64_PREFIX = "/9j/";

const scaleHintSchema = z.object({
  /** From the camera to the plate. */
  distanceCm: z.number().min(10).max(200),
  /** What the photo's long side spans at that distance. */
  longSideCm: z.number().min(5).max(400),
});
export type ScaleHint = z.infer<typeof scaleHintSchema>;

const analyzeMealRequestSchema = z
  .object({
    imageBase64: z.string().max(MAX_IMAGE_BASE64_LENGTH).startsWith(JPEG_BASE64_PREFIX).pipe(z.base64()).optional(),
    description: z.string().trim().min(1).max(MAX_DESCRIPTION_LENGTH).optional(),
    note: z.string().trim().max(MAX_NOTE_LENGTH).optional(),
    scaleHint: scaleHintSchema.optional(),
    timeZone: timeZoneSchema,
  })
  .refine(request => (request.imageBase64 === undefined) !== (request.description === undefined), {
    error: "Exactly one of imageBase64 and description is required",
    path: ["description"],
  });
export type AnalyzeMealRequest = z.infer<typeof analyzeMealRequestSchema>;

/** `kcal`, `p`, `c` and `f` are totals for `grams`, unrounded so that per-100 g values can be derived. */
const mealItemSchema = z.object({
  name: z.string().min(1),
  grams: z.number().positive().max(MAX_MEAL_ITEM_GRAMS),
  kcal: z.number().nonnegative(),
  p: z.number().nonnegative(),
  c: z.number().nonnegative(),
  f: z.number().nonnegative(),
  assumptions: z.string(),
  roughGuess: z.boolean(),
  /** Present when the nutrition comes from the food catalog. */
  catalogFoodId: z.string().optional(),
});
export type MealItem = z.infer<typeof mealItemSchema>;

export const scanQuotaSchema = z.object({
  date: calendarDateSchema,
  count: z.int().nonnegative(),
  /** Epoch milliseconds at which `count` lapses. After a change of time zone it is not the phone's midnight. */
  resetsAt: z.number(),
});
export type ScanQuota = z.infer<typeof scanQuotaSchema>;

/** The fields of `scanQuotas/{userId}` that the phone reads. Only the server writes the document. */
export const scanQuotaDocumentSchema = scanQuotaSchema.extend({ resetsAt: timestampSchema });

const analyzeMealResponseSchema = z.object({
  /** Empty when no food was found, which does not use a scan. */
  items: z.array(mealItemSchema).max(MAX_MEAL_ITEM_COUNT),
  /** Parts of the description that no item accounts for. */
  unmatchedPhrases: z.array(z.string()),
  quota: scanQuotaSchema,
});
export type AnalyzeMealResponse = z.infer<typeof analyzeMealResponseSchema>;

export const analyzeMealContract = defineContract({
  name: "analyzeMeal",
  requestSchema: analyzeMealRequestSchema,
  responseSchema: analyzeMealResponseSchema,
  maxRequestBytes: MAX_IMAGE_BASE64_LENGTH + 10_000,
});

/** The function's own timeout. A client must wait at least this long. */
export const ANALYZE_MEAL_TIMEOUT_SECONDS = 90;
