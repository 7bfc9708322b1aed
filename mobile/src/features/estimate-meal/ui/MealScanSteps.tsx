import { MAX_SCANS_PER_DAY } from "@steadyplate/contracts/mealAnalysis";
import type { ReactNode } from "react";

import { useIsSubscriber, useRunWhenUnlocked } from "@/entities/subscription";
import { t } from "@/shared/i18n";
import { Button, EmptyState, Screen, ScreenHeader } from "@/shared/ui";
import { CameraPermissionGate } from "@/shared/ui/camera";

import type { MealScan } from "../model/useMealScan";
import { AnalyzingStep } from "./AnalyzingStep";
import { CameraStep } from "./CameraStep";
import { InputStep } from "./InputStep";

function LockedStep(): ReactNode {
  const runWhenUnlocked = useRunWhenUnlocked();
  const message = t("meal.locked.message", { limit: MAX_SCANS_PER_DAY });
  return (
    <Screen header={<ScreenHeader isModal title={t("meal.titles.photo")} />}>
      <EmptyState icon="lock-closed-outline" title={t("meal.locked.title")} message={message}>
        <Button label={t("food.actions.seePlans")} onPress={() => runWhenUnlocked("mealScan", () => undefined)} />
      </EmptyState>
    </Screen>
  );
}

function LimitStep({ onSearchFoods }: { onSearchFoods: () => void }): ReactNode {
  const message = t("meal.failures.scanLimitReached", { limit: MAX_SCANS_PER_DAY });
  return (
    <Screen header={<ScreenHeader isModal title={t("meal.titles.photo")} />}>
      <EmptyState icon="moon-outline" title={t("meal.limitTitle")} message={message}>
        <Button icon="search" label={t("food.actions.search")} onPress={onSearchFoods} />
      </EmptyState>
    </Screen>
  );
}

export function MealScanSteps({ scan }: { scan: MealScan }): ReactNode {
  const isSubscriber = useIsSubscriber();
  const { analysis } = scan;
  if (analysis.status === "pending") return <AnalyzingStep input={analysis.input} onCancel={scan.resetAnalysis} />;
  if (!isSubscriber) return <LockedStep />;

  const isAtLimit = scan.remainingScanCount === 0;
  if (isAtLimit && !scan.hasUnsavedInput) return <LimitStep onSearchFoods={scan.skipAnalysis} />;
  if (isAtLimit || scan.mode === "description" || scan.photo !== null) return <InputStep scan={scan} />;
  return (
    <CameraPermissionGate
      title={t("meal.titles.photo")}
      deniedMessage={t("meal.camera.deniedMessage")}
      alternatives={
        <>
          <Button
            variant="secondary"
            icon="images-outline"
            label={t("camera.chooseFromLibrary")}
            isLoading={scan.isPreparingPhoto}
            onPress={scan.importPhoto}
          />
          <Button
            variant="secondary"
            icon="chatbubble-outline"
            label={t("meal.describeInstead")}
            onPress={() => scan.selectMode("description")}
          />
        </>
      }
    >
      <CameraStep scan={scan} />
    </CameraPermissionGate>
  );
}
