import type { ReactNode } from "react";

import { type RequestedMealTarget, useMealTarget } from "@/entities/food";
import { MealScanSteps, useMealScan } from "@/features/estimate-meal";
import { useUnsavedChangesGuard } from "@/shared/ui";

import { ReviewStep } from "./ReviewStep";

/** Every step is in one route, so that the photo and the text never pass through route parameters or storage. */
export function ScanMealScreen({ requestedTarget }: { requestedTarget: RequestedMealTarget }): ReactNode {
  const scan = useMealScan();
  const [target, setSlot] = useMealTarget(requestedTarget);
  const estimate = scan.analysis.status === "finished" ? scan.analysis.estimate : null;
  const leaveAfterSave = useUnsavedChangesGuard(scan.hasUnsavedInput || estimate !== null);

  if (estimate === null) return <MealScanSteps scan={scan} />;
  return (
    <ReviewStep
      estimate={estimate}
      target={target}
      onSlotChange={setSlot}
      onDiscardEstimate={scan.resetAnalysis}
      onSaved={leaveAfterSave}
    />
  );
}
