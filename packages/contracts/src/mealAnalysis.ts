import * as z from "zod";

import { defineContract } from "./callable";
import { NUTRIENT_KEYS } from "./nutrients";
import { calendarDateSchema, timestampSchema, timeZoneSchema } from "./primitives";

export const MAX_SCANS_PER_DAY = 20;
/** The server cannot verify that a reply was lost, so this bounds what a false report gains. */
export const MAX_REFUNDS_PER_DAY = 5;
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

export const scaleHintSchema = z.object({
  /** From the camera to the plate. */
  distanceCm: z.number().min(10).max(200),
  /** What the photo's long side spans at that distance. */
  longSideCm: z.number().min(5).max(400),
});
export type ScaleHint = z.infer<typeof scaleHintSchema>;

/** Random, and new for each request. */
const scanIdSchema = z.string().regex(/^[\w-]{1,64}$/);
/** The ids of requests whose estimate never reached the phone. An unknown or already refunded id is ignored. */
const lostScanIdsSchema = z.array(scanIdSchema).max(MAX_SCANS_PER_DAY);

const analyzeMealRequestSchema = z
  .object({
    scanId: scanIdSchema.optional(),
    lostScanIds: lostScanIdsSchema.optional(),
    imageBase64: z.string().max(MAX_IMAGE_BASE64_LENGTH).startsWith(JPEG_BASE64_PREFIX).pipe(z.base64()).optional(),
    description: z.string().trim().min(1).max(MAX_DESCRIPTION_LENGTH).optional(),
    note: z.string().trim().max(MAX_NOTE_LENGTH).optional(),
    scaleHint: scaleHintSchema.optional(),
    timeZone: timeZoneSchema,
    /** The phone's region code, such as "GB", which decides what "chips" and "biscuit" mean. */
    region: z
      .string()
      .regex(/^[A-Za-z0-9]{2,3}$/)
      .optional(),
    /** True when the phone accepts a null weight or macro. Version 1.0 does not. */
    acceptsPartialItems: z.boolean().optional(),
  })
  .refine(request => (request.imageBase64 === undefined) !== (request.description === undefined), {
    error: "Exactly one of imageBase64 and description is required",
    path: ["description"],
  });
export type AnalyzeMealRequest = z.infer<typeof analyzeMealRequestSchema>;

/**
 * Nutrients are totals for `grams`, unrounded so that per-100 g values can be derived. Null means unknown, as for a
 * food of which the user stated only the calories.
 */
const mealItemSchema = z.object({
  name: z.string().min(1),
  grams: z.number().positive().max(MAX_MEAL_ITEM_GRAMS).nullable(),
  kcal: z.number().nonnegative(),
  p: z.number().nonnegative().nullable(),
  c: z.number().nonnegative().nullable(),
  f: z.number().nonnegative().nullable(),
  /** The known nutrients that have no field of their own, such as `fiberG`. */
  otherNutrients: z.partialRecord(z.enum(NUTRIENT_KEYS), z.number().nonnegative()).optional(),
  /** The unit that the amount was typed in, such as a slice or an ounce. Absent for grams. */
  serving: z.object({ label: z.string(), grams: z.number().positive() }).optional(),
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

/** Refunds `lostScanIds`, and returns the current quota. */
export const refreshScanQuotaContract = defineContract({
  name: "refreshScanQuota",
  requestSchema: z.object({ timeZone: timeZoneSchema, lostScanIds: lostScanIdsSchema }),
  responseSchema: scanQuotaSchema,
});

/** The function's own timeout. A client must wait at least this long. */
export const ANALYZE_MEAL_TIMEOUT_SECONDS = 90;
