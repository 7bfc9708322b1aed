import { type CodeRequest, requestEmailCodeContract } from "@steadyplate/contracts/emailSignIn";
import type { UseMutationResult } from "@tanstack/react-query";

import { useExclusiveMutation } from "@/shared/lib/useExclusiveMutation";
import { CloudFunctionError, useServices } from "@/shared/services";

export interface SentCode extends CodeRequest {
  /** Epoch milliseconds. */
  resendAllowedAt: number;
}

export function useRequestCode(onSent: (sentCode: SentCode) => void): UseMutationResult<SentCode, Error, CodeRequest> {
  const { clock, cloudFunctions } = useServices();

  async function requestCode(request: CodeRequest): Promise<number> {
    try {
      return (await cloudFunctions.callFunction(requestEmailCodeContract, request)).resendDelaySeconds;
    } catch (error) {
      // During the cooldown the previous code is still valid, so the user continues with it.
      if (error instanceof CloudFunctionError && error.details.reason === "resendTooSoon")
        return Number(error.details.retryAfterSeconds);
      throw error;
    }
  }

  return useExclusiveMutation({
    mutationFn: async request => {
      const resendDelaySeconds = await requestCode(request);
      return { ...request, resendAllowedAt: clock.getTimeMs() + resendDelaySeconds * 1000 };
    },
    onSuccess: sentCode => onSent(sentCode),
  });
}
