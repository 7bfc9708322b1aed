import { type ReactNode, useState } from "react";

import type { GoalSource } from "@/entities/targets";
import { GoalChoice } from "@/features/choose-goal";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { Button } from "@/shared/ui";

import { readCloudSetup } from "../model/reconcileSetups";

export function GoalConflictSection({ onKeep }: { onKeep: (source: GoalSource) => void }): ReactNode {
  const stores = useAccountStores();
  const [source, setSource] = useState<GoalSource | null>(null);
  return (
    <>
      <GoalChoice
        otherTitle={t("sync.goalConflict.cloudGoal")}
        otherHistory={readCloudSetup(stores)}
        selectedSource={source}
        onSelect={setSource}
      />
      <Button
        label={t("sync.goalConflict.keep")}
        isDisabled={source === null}
        onPress={() => source && onKeep(source)}
      />
    </>
  );
}
