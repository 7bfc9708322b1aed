import { useMutation } from "@tanstack/react-query";

import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { CloudFunctionError, ConnectionError, useCurrentUser, useServices } from "@/shared/services";
import { showToast } from "@/shared/ui";

import { deleteAccount } from "./deleteAccount";

export interface AccountDeletion {
  isDeleting: boolean;
  errorMessage: string | null;
  /** Not null while the server waits for a new sign-in. */
  reauthenticationMethod: "apple" | "email" | null;
  confirmDeletion: () => void;
  resumeDeletion: (appleAuthorizationCode?: string) => void;
  cancelReauthentication: () => void;
}

function getRefusalReason(error: Error | null): unknown {
  return error instanceof CloudFunctionError ? error.details.reason : null;
}

function getReauthenticationMethod(
  error: Error | null,
  isLinkedToApple: boolean,
): AccountDeletion["reauthenticationMethod"] {
  const reason = getRefusalReason(error);
  if (reason === "recentSignInRequired") return isLinkedToApple ? "apple" : "email";
  return reason === "appleAuthorizationRequired" ? "apple" : null;
}

function describeDeletionError(error: Error): string {
  if (error instanceof ConnectionError) return t("signIn.errors.connection");
  const reason = getRefusalReason(error);
  if (reason === "appleAccountMismatch") return t("signIn.errors.appleAccountMismatch");
  return t(reason === "appleUnavailable" ? "account.deletion.appleUnavailable" : "common.unexpectedError");
}

export function useAccountDeletion(): AccountDeletion {
  const stores = useAccountStores();
  const services = useServices();
  const isLinkedToApple = useCurrentUser()?.isLinkedToApple ?? false;
  const deletion = useMutation({
    mutationFn: (appleAuthorizationCode: string | undefined) => deleteAccount(stores, services, appleAuthorizationCode),
    onSuccess: ({ isLocalDataDeleted }) =>
      showToast({
        message: t(isLocalDataDeleted ? "account.deletion.done" : "account.deletion.filesRemain"),
        isError: !isLocalDataDeleted,
        position: "top",
      }),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await services.dialogs.requestConfirmation({
      title: t("account.deletion.confirmation.title"),
      message: t("account.deletion.confirmation.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(undefined);
  }

  return {
    isDeleting: deletion.isPending,
    errorMessage: deletion.error && describeDeletionError(deletion.error),
    reauthenticationMethod: getReauthenticationMethod(deletion.error, isLinkedToApple),
    confirmDeletion,
    resumeDeletion: appleAuthorizationCode => deletion.mutate(appleAuthorizationCode),
    cancelReauthentication: deletion.reset,
  };
}
