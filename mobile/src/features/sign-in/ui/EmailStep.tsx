import { emailSchema } from "@steadyplate/contracts/emailSignIn";
import { type ReactNode, useState } from "react";

import { t } from "@/shared/i18n";
import { Button, Notice, Screen, ScreenHeader, Text, TextField, useHardwareBack } from "@/shared/ui";

import { describeSignInError } from "../model/describeSignInError";
import { type SentCode, useRequestCode } from "../model/useRequestCode";

interface EmailStepProps {
  email: string;
  requestId: string;
  onChangeEmail: (email: string) => void;
  onSent: (sentCode: SentCode) => void;
  onBack: () => void;
}

export function EmailStep({ email, requestId, onChangeEmail, onSent, onBack }: EmailStepProps): ReactNode {
  const request = useRequestCode(onSent);
  const [refusedEmail, setRefusedEmail] = useState<string | null>(null);
  useHardwareBack(onBack);

  function changeEmail(text: string): void {
    if (request.isError) request.reset();
    onChangeEmail(text);
  }

  function submitEmail(): void {
    const result = emailSchema.safeParse(email);
    if (result.success) request.mutate({ email: result.data, requestId });
    else setRefusedEmail(email);
  }

  return (
    <Screen
      header={<ScreenHeader title={t("signIn.email.title")} onBack={onBack} />}
      footer={
        <Button
          label={request.isError ? t("common.retry") : t("signIn.email.submit")}
          isLoading={request.isPending}
          onPress={submitEmail}
        />
      }
    >
      <Text color="secondaryText">{t("signIn.email.subtitle")}</Text>
      <TextField
        label={t("signIn.email.label")}
        icon="mail-outline"
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        value={email}
        error={refusedEmail === email ? t("signIn.errors.invalidEmail") : null}
        onChangeText={changeEmail}
        onSubmitEditing={submitEmail}
      />
      {request.error && <Notice isError message={describeSignInError(request.error)} />}
    </Screen>
  );
}
