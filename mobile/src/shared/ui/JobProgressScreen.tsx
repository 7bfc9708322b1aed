import type { ReactNode } from "react";

import { t } from "../i18n";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { useHardwareBack } from "./navigation";
import { ProgressBar } from "./ProgressBar";
import { Screen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";
import { Text } from "./Text";

interface JobProgressScreenProps {
  screenTitle: string;
  jobTitle: string;
  progress: number;
  onCancel: () => void;
}

/** Cancel is not in the footer, where a second tap on the button that started the job would hit it. */
export function JobProgressScreen({ screenTitle, jobTitle, progress, onCancel }: JobProgressScreenProps): ReactNode {
  useHardwareBack(onCancel);
  return (
    <Screen header={<ScreenHeader title={screenTitle} onBack={onCancel} />}>
      <EmptyState icon="hourglass-outline" title={jobTitle} message={t("common.keepOpen")}>
        <ProgressBar fraction={progress} color="accent" accessibilityLabel={jobTitle} />
        <Text variant="detail" color="secondaryText" align="center">
          {t("common.percentage", { percentage: Math.round(progress * 100) })}
        </Text>
        <Button variant="link" label={t("common.cancel")} onPress={onCancel} />
      </EmptyState>
    </Screen>
  );
}
