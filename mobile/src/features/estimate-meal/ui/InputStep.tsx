import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { t } from "@/shared/i18n";
import { Button, Screen, ScreenHeader, spacing, Text } from "@/shared/ui";
import { CameraButton } from "@/shared/ui/camera";

import type { MealScan } from "../model/useMealScan";
import { DescriptionField } from "./DescriptionField";
import { FailureNotice } from "./FailureNotice";
import { MealImage } from "./MealImage";
import { ModeSwitch } from "./ModeSwitch";
import { NoteField } from "./NoteField";

/** Edits the description, or the photo and its note, before an estimate and after a failed one. */
export function InputStep({ scan }: { scan: MealScan }): ReactNode {
  const { mode, photo, input, failure, remainingScanCount } = scan;
  const isRetry = scan.analysis.status === "failed";
  return (
    <Screen
      header={
        <>
          <ScreenHeader isModal title={t(`meal.titles.${mode}`)} />
          <ModeSwitch mode={mode} onChange={scan.selectMode} />
        </>
      }
      footer={
        <Button
          icon={isRetry ? "refresh" : "sparkles"}
          label={isRetry ? t("common.retry") : t("meal.estimate")}
          isDisabled={input === null || remainingScanCount === 0}
          onPress={() => input && scan.analyzeMeal(input)}
        />
      }
    >
      {failure && (
        <FailureNotice
          failure={failure}
          onDescribe={() => scan.selectMode("description")}
          onSearchFoods={scan.skipAnalysis}
        />
      )}
      {mode === "description" && <DescriptionField scan={scan} />}
      {mode === "photo" && photo && (
        <>
          <NoteField scan={scan} />
          <MealImage uri={photo.uri} style={styles.photo}>
            <CameraButton
              icon="camera-outline"
              label={t("meal.photo.retake")}
              text={t("meal.photo.retake")}
              onPress={scan.retakePhoto}
            />
          </MealImage>
        </>
      )}
      <Text variant="caption" color="secondaryText" align="center" style={styles.footnote}>
        {t("meal.scansLeft", { count: remainingScanCount })}
        {"\n"}
        {t(`meal.privacy.${mode}`)}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { flexGrow: 1, minHeight: 140, alignItems: "flex-end", padding: spacing.sm },
  footnote: { marginTop: "auto" },
});
