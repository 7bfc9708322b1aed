import type { ReactNode } from "react";

import { type RequestedMealTarget, useMealTarget } from "@/entities/food";
import {
  type InitialScan,
  MealScanSteps,
  ScanDraftGate,
  useMealScan,
  useScanDraftStorage,
} from "@/features/estimate-meal";
import { useOwnMealReader } from "@/features/search-food";
import { useUnsavedChangesGuard } from "@/shared/ui";

import { ReviewStep } from "./ReviewStep";

interface ScanRequest extends InitialScan {
  target: RequestedMealTarget;
}

/** Every step is in one route, so that going back and forth keeps the photo and the text. */
function MealScanFlow({ request }: { request: ScanRequest }): ReactNode {
  const scan = useMealScan(request, useOwnMealReader());
  const [target, setSlot] = useMealTarget(request.target);
  const deleteDraft = useScanDraftStorage(scan, target);
  const leaveAfterSave = useUnsavedChangesGuard(scan.hasUnsavedInput, deleteDraft);

  if (scan.meal === null) return <MealScanSteps scan={scan} />;
  return (
    <ReviewStep
      input={scan.input}
      meal={scan.meal}
      updateMeal={scan.updateMeal}
      target={target}
      onSlotChange={setSlot}
      onDiscardEstimate={scan.resetAnalysis}
      onSaved={leaveAfterSave}
    />
  );
}

export function ScanMealScreen({ request, shouldResume }: { request: ScanRequest; shouldResume: boolean }): ReactNode {
  return (
    <ScanDraftGate shouldResume={shouldResume} renderScan={draft => <MealScanFlow request={draft ?? request} />} />
  );
}
