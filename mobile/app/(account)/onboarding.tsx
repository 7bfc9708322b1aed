import type { ReactNode } from "react";

import { CloudRestoreGate } from "@/features/sync-cloud";
import { OnboardingScreen } from "@/widgets/onboarding";

export default function OnboardingRoute(): ReactNode {
  return (
    <CloudRestoreGate>
      <OnboardingScreen />
    </CloudRestoreGate>
  );
}
