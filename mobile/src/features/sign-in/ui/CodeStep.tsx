import { EMAIL_CODE_LENGTH, verifyEmailCodeContract } from "@steadyplate/contracts/emailSignIn";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode,useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { Button, Screen, ScreenHeader, Text, TextField, useHardwareBack } from "@/shared/ui";

import { describeSignInError } from "../model/describeSignInError";
import { type SentCode,useRequestCode } from "../model/useRequestCode";
import { ResendButton } from "./ResendButton";

interface CodeStepProps {
  sentCode: SentCode;
  onSent: (sentCode: SentCode) => void;
  onBack: () => void;
}

export function CodeStep({ sentCode: { email, resendAllowedAt }, onSent, onBack }: CodeStepProps): ReactNode {
  const { auth, cloudFunctions } = useServices();
  const [code, setCode] = useState("");
  // A code is single-use, so a retry after a network error reuses the token that it gave.
  const customTokenRef = useRef<string | null>(null);
  const resend = useRequestCode(onSent);
  const verification = useMutation({
    mutationFn: async (enteredCode: string) => {
      customTokenRef.current ??= (
        await cloudFunctions.callFunction(verifyEmailCodeContract, { email, code: enteredCode })
      ).customToken;
      await auth.signInWithCustomToken(customTokenRef.current);
    },
  });
  const error = resend.error ?? verification.error;
  useHardwareBack(onBack);

  function verifyCode(enteredCode: string): void {
    resend.reset();
    verification.mutate(enteredCode);
  }

  // The field has no maxLength, which would cut pasted text such as "123 456" before its digits are extracted.
  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, "").slice(0, EMAIL_CODE_LENGTH);
    setCode(digits);
    if (digits.length === EMAIL_CODE_LENGTH && digits !== code) verifyCode(digits);
  }

  return (
    <Screen
      header={<ScreenHeader title={t("signIn.code.title")} onBack={onBack} />}
      footer={
        <Button
          label={t("signIn.code.submit")}
          isDisabled={code.length < EMAIL_CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <Text color="secondaryText">{t("signIn.code.subtitle", { length: EMAIL_CODE_LENGTH, email })}</Text>
      <TextField
        label={t("signIn.code.label")}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        selectTextOnFocus
        value={code}
        error={error && describeSignInError(error)}
        onChangeText={changeCode}
        style={styles.code}
      />
      <ResendButton
        resendAllowedAt={resendAllowedAt}
        isLoading={resend.isPending}
        onPress={() => resend.mutate(email)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 64, fontSize: 30, fontWeight: "700", letterSpacing: 8, textAlign: "center" },
});
