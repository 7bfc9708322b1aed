import { create as createHttpClient } from "axios";
import * as z from "zod";

import { CloudFunctionError, ConnectionError } from "../../services";
import type { Auth } from "../../services/auth";
import type { CloudFunctions } from "../../services/cloudFunctions";

const DEFAULT_TIMEOUT_MS = 20_000;

const errorReplySchema = z.object({
  error: z.object({ status: z.string(), details: z.record(z.string(), z.unknown()).optional() }),
});

/** Calls `{functionsUrl}/{name}` with the HTTP protocol of Firebase callable functions. */
export function createCloudFunctions(functionsUrl: string, auth: Pick<Auth, "getIdToken">): CloudFunctions {
  return {
    callFunction: async (contract, request, { signal, timeoutMs = DEFAULT_TIMEOUT_MS } = {}) => {
      const idToken = await auth.getIdToken();
      const response = await createHttpClient()
        .post(
          `${functionsUrl}/${contract.name}`,
          { data: request ?? null },
          {
            headers: idToken === null ? {} : { Authorization: `Bearer ${idToken}` },
            signal,
            timeout: timeoutMs,
            validateStatus: null,
          },
        )
        .catch(() => {
          // The axios error is dropped because it holds the request body and the ID token.
          throw new ConnectionError(`${contract.name} got no reply`);
        });
      if (response.status === 200) return contract.responseSchema.parse(response.data.result);
      const error = errorReplySchema.safeParse(response.data).data?.error;
      throw new CloudFunctionError(contract.name, error?.status ?? "UNKNOWN", error?.details);
    },
  };
}
