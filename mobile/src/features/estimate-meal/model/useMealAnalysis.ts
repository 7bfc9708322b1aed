import {
  ANALYZE_MEAL_TIMEOUT_SECONDS,
  analyzeMealContract,
  scanQuotaSchema,
} from "@steadyplate/contracts/mealAnalysis";
import { useEffect, useRef, useState } from "react";

import type { FoodItem } from "@/entities/food";
import { useAccountStores } from "@/shared/account";
import { CloudFunctionError, useServices } from "@/shared/services";

import { type AnalysisFailure, classifyAnalysisError } from "./analysisFailure";
import { convertMealItem } from "./convertMealItem";
import { createAnalysisRequest, type MealInput } from "./mealInput";
import { countRemainingScans, createScanQuotaStore } from "./scanQuotaStore";

const UPLOAD_TIMEOUT_SECONDS = 15;
const TIMEOUT_MS = (ANALYZE_MEAL_TIMEOUT_SECONDS + UPLOAD_TIMEOUT_SECONDS) * 1000;

export interface MealEstimate {
  /** Null when the estimate was skipped without a photo or a description. */
  input: MealInput | null;
  items: FoodItem[];
  unmatchedPhrases: string[];
}

type Analysis =
  | { status: "idle" }
  | { status: "pending"; input: MealInput }
  | { status: "failed"; failure: AnalysisFailure }
  | { status: "finished"; estimate: MealEstimate };

export interface MealAnalysis {
  analysis: Analysis;
  /** Does nothing while a request is pending. */
  analyzeMeal: (input: MealInput) => void;
  /** Finishes with no items, so that the user can add the foods by search. */
  skipAnalysis: (input: MealInput | null) => void;
  /** Aborts a pending request, and drops a result. */
  resetAnalysis: () => void;
}

/** It does not use TanStack Query, whose cache would hold the photo and the text after the screen closes. */
export function useMealAnalysis(): MealAnalysis {
  const { clock, cloudFunctions, crashReporter, foodCatalog, network } = useServices();
  const quotaStore = useAccountStores().getStore(createScanQuotaStore);
  const [analysis, setAnalysis] = useState<Analysis>({ status: "idle" });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  // A failed write must not discard an estimate: the server enforces the limit in any case.
  function storeQuota(value: unknown): void {
    const quota = scanQuotaSchema.safeParse(value).data;
    try {
      if (quota) quotaStore.getState().setValue(quota);
    } catch (error) {
      crashReporter.reportError(error);
    }
  }

  async function requestAnalysis(input: MealInput, signal: AbortSignal): Promise<Analysis> {
    if (countRemainingScans(quotaStore.getState().value, clock.getTimeMs()) === 0) return { status: "idle" };
    if (!network.isOnline()) return { status: "failed", failure: "needsConnection" };

    const request = createAnalysisRequest(input, clock.getTimeZone());
    const response = await cloudFunctions.callFunction(analyzeMealContract, request, { signal, timeoutMs: TIMEOUT_MS });
    storeQuota(response.quota);
    const isPhoto = input.mode === "photo";
    const items = response.items.map(item => convertMealItem(foodCatalog, item, isPhoto ? "scan" : "text"));
    if (items.length === 0) return { status: "failed", failure: isPhoto ? "noFoodInPhoto" : "noFoodInDescription" };
    const unmatchedPhrases = [...new Set(response.unmatchedPhrases)];
    return { status: "finished", estimate: { input, items, unmatchedPhrases } };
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
    setAnalysis({ status: "pending", input });
    const result = await requestAnalysis(input, controller.signal).catch(handleError);
    if (controller.signal.aborted) return;
    controllerRef.current = null;
    setAnalysis(result);
  }

  function skipAnalysis(input: MealInput | null): void {
    setAnalysis({ status: "finished", estimate: { input, items: [], unmatchedPhrases: [] } });
  }

  function resetAnalysis(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setAnalysis({ status: "idle" });
  }

  return { analysis, analyzeMeal, skipAnalysis, resetAnalysis };
}
