import { useEffect, useRef } from "react";

import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useExclusiveMutation } from "@/shared/lib/useExclusiveMutation";
import { ConnectionError, useCurrentUser, useServices } from "@/shared/services";
import { showToast } from "@/shared/ui";

import { deleteLocalData, deleteServerData, getRefusalReason } from "./deleteAccountData";

export interface AccountDeletion {
  isDeleting: boolean;
  errorMessage: string | null;
  /** Not null while the server waits for a new sign-in. */
  reauthenticationMethod: "apple" | "email" | null;
  confirmDeletion: () => void;
  resumeDeletion: (appleAuthorizationCode?: string) => void;
  cancelReauthentication: () => void;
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
  const resultRef = useRef<"done" | "filesRemain" | null>(null);
  const deletion = useExclusiveMutation({
    mutationFn: async (appleAuthorizationCode: string | undefined) => {
      await deleteServerData(stores, services, appleAuthorizationCode);
      resultRef.current = (await deleteLocalData(stores, services)) ? "done" : "filesRemain";
      await services.auth.signOut();
    },
  });

  // Signing out clears every toast and unmounts this screen, so the result is shown after that.
  useEffect(
    () => () => {
      const result = resultRef.current;
      if (result) showToast({ message: t(`account.deletion.${result}`), isError: result !== "done" });
    },
    [],
  );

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
