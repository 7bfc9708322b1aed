import { type ReactNode, useState } from "react";

import { t } from "@/shared/i18n";
import { useCurrentUser, useRequestId, useServices } from "@/shared/services";
import { Button, EmptyState, Notice, Screen, ScreenHeader, useHardwareBack } from "@/shared/ui";

import { describeSignInError } from "../model/describeSignInError";
import { type SentCode, useRequestCode } from "../model/useRequestCode";
import { AppleButton } from "./AppleButton";
import { CodeStep } from "./CodeStep";

interface ReauthenticationScreenProps {
  method: "apple" | "email";
  onReauthenticated: (appleAuthorizationCode?: string) => void;
  onBack: () => void;
}

/** Signs the current user in again, which the server requires before it deletes an account. */
export function ReauthenticationScreen({ method, onReauthenticated, onBack }: ReauthenticationScreenProps): ReactNode {
  const { auth } = useServices();
  const email = useCurrentUser()?.email ?? "";
  const requestId = useRequestId();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const request = useRequestCode(setSentCode);
  useHardwareBack(onBack, sentCode === null);

  if (sentCode) {
    return (
      <CodeStep
        key={sentCode.resendAllowedAt}
        sentCode={sentCode}
        submitLabel={t("signIn.reauthentication.submit")}
        onSent={setSentCode}
        onSignedIn={onReauthenticated}
        onBack={() => setSentCode(null)}
      />
    );
  }
  return (
    <Screen
      header={<ScreenHeader title={t("account.deletion.label")} onBack={onBack} />}
      footer={
        method === "apple" ? (
          <AppleButton
            signIn={authorization => auth.reauthenticateWithApple(authorization)}
            onSignedIn={onReauthenticated}
          />
        ) : (
          <>
            {request.error && <Notice isError message={describeSignInError(request.error)} />}
            <Button
              label={t("signIn.email.submit")}
              isLoading={request.isPending}
              onPress={() => request.mutate({ email, requestId })}
            />
          </>
        )
      }
    >
      <EmptyState
        icon="shield-checkmark-outline"
        title={t("signIn.reauthentication.title")}
        message={t(`signIn.reauthentication.${method}Message`, { email })}
      />
    </Screen>
  );
}
