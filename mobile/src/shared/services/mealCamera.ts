import type { ScaleHint } from "@steadyplate/contracts/mealAnalysis";
import type { Ref } from "react";

export interface CapturedMealPhoto {
  /** A temporary file, which the caller deletes. */
  uri: string;
  /** Present when a depth sensor measured the distance to the plate. */
  scaleHint?: ScaleHint;
}

export interface MealCameraHandle {
  capturePhoto(): Promise<CapturedMealPhoto>;
}

/** The preview fills its parent. It requires the camera permission. */
export interface MealCameraProps {
  ref: Ref<MealCameraHandle>;
  isFlashOn: boolean;
  onStatusChange: (status: MealCameraStatus) => void;
}

export type MealCameraStatus = "starting" | "ready" | "unavailable";
