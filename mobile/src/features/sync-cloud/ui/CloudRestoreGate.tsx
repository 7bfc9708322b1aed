import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { t } from "@/shared/i18n";
import { Button, EmptyState, Screen, spacing, Text, useColors } from "@/shared/ui";

import { useCloudRestore } from "../model/useCloudRestore";
import { NoCloudCopyScreen } from "./NoCloudCopyScreen";
import { SyncProgressBar } from "./SyncProgressBar";

function Hint({ text }: { text: string }): ReactNode {
  return (
    <Text variant="detail" color="secondaryText" align="center">
      {text}
    </Text>
  );
}

/** Restores the account's cloud copy. It renders `children` when there is none, or when the user skips it. */
export function CloudRestoreGate({ children }: { children: ReactNode }): ReactNode {
  const { step, progress, isOnboarded, isChecking, isRechecked, retryRestore, skipRestore } = useCloudRestore();
  const spinner = <ActivityIndicator color={useColors().accent} />;

  if (step === "finished") return isOnboarded ? null : children;

  if (step === "checking") {
    return (
      <Screen>
        <View style={styles.centered}>
          {spinner}
          <Hint text={t("sync.restore.checking")} />
        </View>
      </Screen>
    );
  }

  if (step === "noCopy") {
    return (
      <NoCloudCopyScreen
        isChecking={isChecking}
        isRechecked={isRechecked}
        onCheck={retryRestore}
        onSkip={skipRestore}
      />
    );
  }

  const texts = { title: t(`sync.restore.${step}.title`), message: t(`sync.restore.${step}.message`) };
  if (step === "running") {
    return (
      <Screen footer={<Hint text={t("sync.restore.photosHint")} />}>
        <EmptyState icon="cloud-download-outline" {...texts}>
          {progress ? <SyncProgressBar {...progress} /> : spinner}
        </EmptyState>
      </Screen>
    );
  }

  const isCopyIncomplete = step === "copyIncomplete";
  const skipKey = isOnboarded ? "continuePartial" : "continueAsNew";
  return (
    <Screen
      footer={
        <>
          <Button label={t(isCopyIncomplete ? "sync.restore.checkAgain" : "common.retry")} onPress={retryRestore} />
          <Button variant="secondary" label={t(`sync.restore.${skipKey}`)} onPress={skipRestore} />
          <Hint text={t(`sync.restore.${skipKey}Hint`)} />
        </>
      }
    >
      <EmptyState icon={isCopyIncomplete ? "cloud-upload-outline" : "cloud-offline-outline"} {...texts} />
    </Screen>
  );
}

const styles = StyleSheet.create({ centered: { flex: 1, justifyContent: "center", gap: spacing.md } });
