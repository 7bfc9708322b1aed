import type { UseMutationResult } from "@tanstack/react-query";

import { useExclusiveMutation } from "@/shared/lib/useExclusiveMutation";
import { ConnectionError, useServices } from "@/shared/services";
import type { AppleAuthorization } from "@/shared/services/auth";

/** Opens Sign in with Apple. After a cancellation the result is null and `signIn` is not called. */
export function useAppleAuthorization(
  signIn: (authorization: AppleAuthorization) => Promise<void>,
): UseMutationResult<AppleAuthorization | null, Error, void> {
  const { appleSignIn, network } = useServices();
  return useExclusiveMutation({
    mutationFn: async () => {
      const authorization = await appleSignIn.requestAuthorization();
      if (authorization) await signIn(authorization);
      // Closing a page that failed to load is also reported as a cancellation.
      else if (!network.isOnline()) throw new ConnectionError("Sign in with Apple is unreachable");
      return authorization;
    },
  });
}
