import { EMAIL_CODE_LENGTH } from "@steadyplate/contracts/emailSignIn";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { t } from "@/shared/i18n";
import { Button, Screen, ScreenHeader, Text, TextField, useHardwareBack } from "@/shared/ui";

import { useCodeEntry } from "../model/useCodeEntry";
import type { SentCode } from "../model/useRequestCode";
import { ResendButton } from "./ResendButton";

interface CodeStepProps {
  sentCode: SentCode;
  submitLabel?: string;
  onSent: (sentCode: SentCode) => void;
  onSignedIn?: () => void;
  onBack: () => void;
}

export function CodeStep({
  sentCode: { email, requestId, resendAllowedAt },
  submitLabel = t("signIn.code.submit"),
  onSent,
  onSignedIn,
  onBack,
}: CodeStepProps): ReactNode {
  const entry = useCodeEntry({ email, requestId }, onSent, onSignedIn);
  useHardwareBack(onBack);

  return (
    <Screen
      header={<ScreenHeader title={t("signIn.code.title")} onBack={onBack} />}
      footer={
        <Button
          label={submitLabel}
          isDisabled={entry.code.length < EMAIL_CODE_LENGTH}
          isLoading={entry.isVerifying}
          onPress={entry.submitCode}
        />
      }
    >
      <Text color="secondaryText">{t("signIn.code.subtitle", { length: EMAIL_CODE_LENGTH, email })}</Text>
      {/* maxLength would cut pasted text such as "123 456" before its digits are extracted. */}
      <TextField
        label={t("signIn.code.label")}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        placeholder={"–".repeat(EMAIL_CODE_LENGTH)}
        selectTextOnFocus
        value={entry.code}
        error={entry.errorMessage}
        onChangeText={entry.changeCode}
        style={styles.code}
      />
      <ResendButton resendAllowedAt={resendAllowedAt} isLoading={entry.isResending} onPress={entry.resendCode} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 64, fontSize: 30, fontWeight: "700", letterSpacing: 8, textAlign: "center" },
});
