import type { ReactNode } from "react";

import { UnreadableGoalGate, UpdateGate } from "@/features/explain-storage-fault";
import { CloudRestoreGate } from "@/features/sync-cloud";
import { OnboardingScreen } from "@/widgets/onboarding";

export default function OnboardingRoute(): ReactNode {
  return (
    <UpdateGate>
      <CloudRestoreGate>
        <UnreadableGoalGate>
          <OnboardingScreen />
        </UnreadableGoalGate>
      </CloudRestoreGate>
    </UpdateGate>
  );
}
