import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import {
  Button,
  DoubleTapGuard,
  IconButton,
  MIN_TOUCH_SIZE,
  ProgressBar,
  Screen,
  spacing,
  Text,
  useHardwareBack,
  WrapRow,
} from "@/shared/ui";

import type { OnboardingStep } from "../model/onboardingDraft";
import { useOnboarding } from "../model/useOnboarding";
import { StepContent } from "./StepContent";

const NEXT_LABELS: Partial<Record<OnboardingStep, string>> = {
  caution: t("onboarding.acceptCaution"),
  plan: t("onboarding.finish"),
};

export function OnboardingScreen(): ReactNode {
  const { auth } = useServices();
  const onboarding = useOnboarding();
  const { step, stepNumber, stepCount, goToPreviousStep, goToNextStep } = onboarding;
  const isFirstStep = stepNumber === 1;
  useHardwareBack(goToPreviousStep, !isFirstStep);

  const header = (
    <View style={styles.header}>
      <View style={styles.backButton}>
        {!isFirstStep && <IconButton icon="chevron-back" label={t("common.back")} onPress={goToPreviousStep} />}
        <DoubleTapGuard />
      </View>
      <View style={styles.progress}>
        <ProgressBar
          fraction={stepNumber / stepCount}
          color="accent"
          height={4}
          accessibilityLabel={t("onboarding.progress", { stepNumber, stepCount })}
        />
      </View>
    </View>
  );
  const footer = (
    <View testID="onboarding-footer">
      <Button label={NEXT_LABELS[step] ?? t("common.continue")} onPress={goToNextStep} />
      <DoubleTapGuard />
    </View>
  );

  // The key remounts both double-tap guards and resets the scroll position at each step.
  return (
    <Screen key={step} header={header} footer={footer}>
      <View style={styles.titles}>
        <Text role="heading" variant="largeTitle">
          {t(`onboarding.steps.${step}.title`)}
        </Text>
        <Text color="secondaryText">{t(`onboarding.steps.${step}.subtitle`)}</Text>
      </View>
      <StepContent onboarding={onboarding} />
      {isFirstStep && (
        <WrapRow style={styles.accountLinks}>
          <Button variant="link" label={t("onboarding.signOut")} onPress={auth.signOut} />
          <Button
            variant="link"
            label={t("account.deletion.label")}
            onPress={() => router.navigate("/delete-account")}
          />
        </WrapRow>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  backButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  progress: { flex: 1, marginLeft: spacing.sm, marginRight: MIN_TOUCH_SIZE + spacing.sm },
  accountLinks: { justifyContent: "center", columnGap: spacing.xl },
  titles: { gap: spacing.sm, marginBottom: spacing.md },
});
