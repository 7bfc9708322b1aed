import { requestEmailCodeContract } from "@steadyplate/contracts/emailSignIn";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { CloudFunctionError, useServices } from "@/shared/services";

export interface SentCode {
  email: string;
  /** Epoch milliseconds. */
  resendAllowedAt: number;
}

export function useRequestCode(onSent: (sentCode: SentCode) => void): UseMutationResult<SentCode, Error, string> {
  const { clock, cloudFunctions } = useServices();

  async function requestCode(email: string): Promise<number> {
    try {
      return (await cloudFunctions.callFunction(requestEmailCodeContract, { email })).resendDelaySeconds;
    } catch (error) {
      // During the cooldown the previous code is still valid, so the user continues with it.
      if (error instanceof CloudFunctionError && error.details.reason === "resendTooSoon")
        return Number(error.details.retryAfterSeconds);
      throw error;
    }
  }

  return useMutation({
    mutationFn: async email => {
      const resendDelaySeconds = await requestCode(email);
      return { email, resendAllowedAt: clock.getTimeMs() + resendDelaySeconds * 1000 };
    },
    onSuccess: sentCode => onSent(sentCode),
  });
}
