import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { ConnectionError, useServices } from "@/shared/services";
import type { AppleAuthorization } from "@/shared/services/auth";

/** Opens Sign in with Apple. After a cancellation the mutation succeeds without calling `onAuthorized`. */
export function useAppleAuthorization(
  onAuthorized: (authorization: AppleAuthorization) => Promise<void>,
): UseMutationResult<void, Error, void> {
  const { appleSignIn, network } = useServices();
  return useMutation({
    mutationFn: async () => {
      const authorization = await appleSignIn.requestAuthorization();
      if (authorization) await onAuthorized(authorization);
      // Closing a page that failed to load is also reported as a cancellation.
      else if (!network.isOnline()) throw new ConnectionError("Sign in with Apple is unreachable");
    },
  });
}
