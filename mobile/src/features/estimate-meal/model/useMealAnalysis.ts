import {
  ANALYZE_MEAL_TIMEOUT_SECONDS,
  analyzeMealContract,
  scanQuotaSchema,
} from "@steadyplate/contracts/mealAnalysis";
import { useEffect, useRef, useState } from "react";

import { createDraftMeal, type DraftMeal, type UpdateDraftMeal } from "@/entities/food";
import { useAccountStores } from "@/shared/account";
import { CloudFunctionError, useServices } from "@/shared/services";
import { trySetValue } from "@/shared/storage";

import { type AnalysisFailure, classifyAnalysisError } from "./analysisFailure";
import { convertMealItem } from "./convertMealItem";
import { trackScan } from "./lostScans";
import { createAnalysisRequest, type MealInput } from "./mealInput";
import { requestScanConsent } from "./scanConsent";
import { countRemainingScans, createScanQuotaStore } from "./scanQuotaStore";

const UPLOAD_TIMEOUT_SECONDS = 15;
const TIMEOUT_MS = (ANALYZE_MEAL_TIMEOUT_SECONDS + UPLOAD_TIMEOUT_SECONDS) * 1000;

type Analysis =
  | { status: "idle" }
  | { status: "pending"; input: MealInput }
  | { status: "failed"; failure: AnalysisFailure }
  | { status: "finished"; meal: DraftMeal };

/** Returns the meal if the phone can read `description` itself, and otherwise null. */
export type LocalMealReader = (description: string) => DraftMeal | null;

export interface MealAnalysis {
  analysis: Analysis;
  /** Does nothing while a request is pending. */
  analyzeMeal: (input: MealInput) => void;
  /** Finishes with no items, so that the user can add the foods by search. */
  skipAnalysis: () => void;
  /** Does nothing unless the analysis has finished. */
  updateMeal: UpdateDraftMeal;
  /** Aborts a pending request, and drops a result. */
  resetAnalysis: () => void;
}

/** It does not use TanStack Query, whose cache would hold the photo and the text after the screen closes. */
export function useMealAnalysis(initialMeal: DraftMeal | null, readLocalMeal: LocalMealReader): MealAnalysis {
  const services = useServices();
  const { clock, cloudFunctions, crashReporter, foodCatalog, network } = services;
  const stores = useAccountStores();
  const quotaStore = stores.getStore(createScanQuotaStore);
  const [analysis, setAnalysis] = useState<Analysis>(
    initialMeal ? { status: "finished", meal: initialMeal } : { status: "idle" },
  );
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function storeQuota(value: unknown): void {
    const quota = scanQuotaSchema.safeParse(value).data;
    if (quota) trySetValue(quotaStore, quota, crashReporter);
  }

  async function requestAnalysis(input: MealInput, signal: AbortSignal): Promise<Analysis> {
    const localMeal = input.mode === "description" ? readLocalMeal(input.description) : null;
    if (localMeal) return { status: "finished", meal: localMeal };
    if (countRemainingScans(quotaStore.getState().value, clock.getTimeMs()) === 0) return { status: "idle" };
    if (!network.isOnline()) return { status: "failed", failure: "needsConnection" };
    if (!(await requestScanConsent(stores, services)) || signal.aborted) return { status: "idle" };

    setAnalysis({ status: "pending", input });
    const request = await createAnalysisRequest(services, input);
    const response = await trackScan(stores, services, signal, scanIds =>
      cloudFunctions.callFunction(analyzeMealContract, { ...request, ...scanIds }, { signal, timeoutMs: TIMEOUT_MS }),
    );
    storeQuota(response.quota);
    const isPhoto = input.mode === "photo";
    const items = response.items.map(item => convertMealItem(foodCatalog, item, isPhoto ? "scan" : "text"));
    if (items.length === 0) return { status: "failed", failure: isPhoto ? "noFoodInPhoto" : "noFoodInDescription" };
    return { status: "finished", meal: createDraftMeal(items, response.unmatchedPhrases) };
  }

  function handleError(error: unknown): Analysis {
    if (error instanceof CloudFunctionError) storeQuota(error.details.quota);
    const failure = classifyAnalysisError(error);
    if (failure === "unexpected") crashReporter.reportError(error);
    return { status: "failed", failure };
  }

  async function analyzeMeal(input: MealInput): Promise<void> {
    if (controllerRef.current !== null) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    const result = await requestAnalysis(input, controller.signal).catch(handleError);
    if (controller.signal.aborted) return;
    controllerRef.current = null;
    setAnalysis(result);
  }

  function skipAnalysis(): void {
    setAnalysis({ status: "finished", meal: createDraftMeal([]) });
  }

  function updateMeal(getNextMeal: (meal: DraftMeal) => DraftMeal): void {
    setAnalysis(current => (current.status === "finished" ? { ...current, meal: getNextMeal(current.meal) } : current));
  }

  function resetAnalysis(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setAnalysis({ status: "idle" });
  }

  return { analysis, analyzeMeal, skipAnalysis, updateMeal, resetAnalysis };
}
