import { useState } from "react";

import type { DraftMeal } from "@/entities/food";
import { t } from "@/shared/i18n";
import { useIsOnline, useServices } from "@/shared/services";
import type { MealCameraHandle } from "@/shared/services/mealCamera";

import type { AnalysisFailure } from "./analysisFailure";
import type { InputMode, MealInput, MealPhoto } from "./mealInput";
import type { ScanDraft } from "./scanDraft";
import { type LocalMealReader, type MealAnalysis, useMealAnalysis } from "./useMealAnalysis";
import { useMealPhoto } from "./useMealPhoto";
import { useRemainingScanCount } from "./useRemainingScanCount";

export type InitialScan = Partial<Omit<ScanDraft, "target">>;

export interface MealScan extends MealAnalysis {
  mode: InputMode;
  photo: MealPhoto | null;
  isPreparingPhoto: boolean;
  note: string;
  description: string;
  /** What the current mode would send, or null while that is empty. */
  input: MealInput | null;
  /** Null until the estimate has arrived or was skipped. */
  meal: DraftMeal | null;
  /** True when there is a meal, or either mode holds a photo or text. */
  hasUnsavedInput: boolean;
  remainingScanCount: number;
  /** Why the last request failed, or why the next one would. */
  failure: AnalysisFailure | null;
  selectMode: (mode: InputMode) => void;
  setNote: (note: string) => void;
  setDescription: (description: string) => void;
  /** Sends the photo at once. */
  capturePhoto: (camera: MealCameraHandle) => void;
  /** Shows the photo first, because the picker has no preview and a wrong photo must not be sent. */
  importPhoto: () => void;
  retakePhoto: () => void;
}

/** Holds the state of a scan until its meal is saved. */
export function useMealScan(initial: InitialScan, readLocalMeal: LocalMealReader): MealScan {
  const { images } = useServices();
  const isOnline = useIsOnline();
  const remainingScanCount = useRemainingScanCount();
  const { analysis, analyzeMeal, skipAnalysis, updateMeal, resetAnalysis } = useMealAnalysis(
    initial.meal ?? null,
    readLocalMeal,
  );
  const { photo, isPreparing, preparePhoto, cancelPreparation, discardPhoto } = useMealPhoto(initial.photo ?? null);
  const [mode, setMode] = useState(initial.mode ?? "photo");
  const [note, setNote] = useState(initial.note ?? "");
  const [description, setDescription] = useState(initial.description ?? "");
  const meal = analysis.status === "finished" ? analysis.meal : null;

  function getInput(): MealInput | null {
    if (mode === "photo") return photo && { mode, photo, note: note.trim() };
    return description.trim() === "" ? null : { mode, description: description.trim() };
  }

  function getAnalysisFailure(): AnalysisFailure | null {
    if (remainingScanCount === 0) return "scanLimitReached";
    if (analysis.status === "failed") return analysis.failure;
    return isOnline ? null : "needsConnection";
  }

  return {
    analysis,
    analyzeMeal,
    skipAnalysis,
    updateMeal,
    resetAnalysis,
    mode,
    photo,
    isPreparingPhoto: isPreparing,
    note,
    description,
    input: getInput(),
    meal,
    hasUnsavedInput: meal !== null || photo !== null || (note + description).trim() !== "",
    remainingScanCount,
    failure: getAnalysisFailure(),
    setNote,
    setDescription,
    selectMode: nextMode => {
      cancelPreparation();
      resetAnalysis();
      setMode(nextMode);
    },
    capturePhoto: async camera => {
      const capturedPhoto = await preparePhoto(camera.capturePhoto, t("camera.captureFailed"));
      if (capturedPhoto) analyzeMeal({ mode: "photo", photo: capturedPhoto, note: note.trim() });
    },
    importPhoto: () => preparePhoto(images.pickImage, t("camera.importFailed")),
    retakePhoto: () => {
      resetAnalysis();
      discardPhoto();
    },
  };
}
