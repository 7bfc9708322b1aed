import { type CodeRequest, EMAIL_CODE_LENGTH, verifyEmailCodeContract } from "@steadyplate/contracts/emailSignIn";
import { useRef, useState } from "react";

import { useExclusiveMutation } from "@/shared/lib/useExclusiveMutation";
import { CloudFunctionError, useServices } from "@/shared/services";

import { describeSignInError } from "./describeSignInError";
import { type SentCode, useRequestCode } from "./useRequestCode";

interface CodeEntry {
  code: string;
  errorMessage: string | null;
  isVerifying: boolean;
  isResending: boolean;
  changeCode: (text: string) => void;
  submitCode: () => void;
  resendCode: () => void;
}

export function useCodeEntry(
  { email, requestId }: CodeRequest,
  onSent: (sentCode: SentCode) => void,
  onSignedIn?: () => void,
): CodeEntry {
  const { auth, cloudFunctions } = useServices();
  const [code, setCode] = useState("");
  // A code is single-use, so a retry after a network error reuses the token that it gave.
  const responseRef = useRef<{ customToken: string; isFirstSignIn?: boolean }>(null);
  const resend = useRequestCode(onSent);
  const verification = useExclusiveMutation({
    mutationFn: async (enteredCode: string) => {
      const request = { email, requestId, code: enteredCode };
      responseRef.current ??= await cloudFunctions.callFunction(verifyEmailCodeContract, request);
      const { customToken, isFirstSignIn } = responseRef.current;
      await auth.signInWithCustomToken(customToken, { isFirstSignIn });
    },
    onError: error => {
      if (error instanceof CloudFunctionError && error.details.reason === "wrongCode") setCode("");
    },
  });
  const error = resend.error ?? verification.error;

  function verifyCode(enteredCode: string): void {
    resend.reset();
    // A callback passed to mutate is skipped once the user has left the step.
    verification.mutate(enteredCode, { onSuccess: () => onSignedIn?.() });
  }

  function changeCode(text: string): void {
    if (verification.isPending) return;
    const digits = text.replace(/\D/g, "").slice(0, EMAIL_CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    if (digits.length === EMAIL_CODE_LENGTH) verifyCode(digits);
    else verification.reset();
  }

  return {
    code,
    errorMessage: error && describeSignInError(error),
    isVerifying: verification.isPending,
    isResending: resend.isPending,
    changeCode,
    submitCode: () => verifyCode(code),
    resendCode: () => resend.mutate({ email, requestId }),
  };
}
