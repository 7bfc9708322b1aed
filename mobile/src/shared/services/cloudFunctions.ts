import type { CallableContract } from "@steadyplate/contracts/callable";

export interface CloudFunctions {
  /** Rejects with `ConnectionError` or `CloudFunctionError`. */
  callFunction<Request, Response>(
    contract: CallableContract<Request, Response>,
    request: Request,
    options?: { signal?: AbortSignal; timeoutMs?: number },
  ): Promise<Response>;
}
