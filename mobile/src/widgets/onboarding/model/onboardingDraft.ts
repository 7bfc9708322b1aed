import * as z from "zod";

import { goalFormValuesSchema } from "@/features/edit-goal";
import { createValueStore, type RecordStorage, type ValueStore } from "@/shared/storage";

export const STEPS = ["caution", "unit", "body", "activity", "goal", "rate", "plan"] as const;
export type OnboardingStep = (typeof STEPS)[number];

const offersSchema = z.object({ shouldSaveWeighIn: z.boolean(), shouldOpenImport: z.boolean() });
export type OnboardingOffers = z.infer<typeof offersSchema>;

const draftSchema = z.object({ step: z.enum(STEPS), values: goalFormValuesSchema, offers: offersSchema });

/** Keeps the answers of an unfinished onboarding across a restart. */
export function createOnboardingDraftStore(storage: RecordStorage): ValueStore<z.infer<typeof draftSchema> | null> {
  return createValueStore(storage, { key: "onboardingDraft", schema: draftSchema.nullable(), defaultValue: null });
}
