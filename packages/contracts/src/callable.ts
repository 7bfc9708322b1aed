import type { ZodType } from "zod";

/** Describes one callable function. The phone and the server validate against the same value. */
export interface CallableContract<Request, Response> {
  name: string;
  requestSchema: ZodType<Request>;
  responseSchema: ZodType<Response>;
  maxRequestBytes: number;
}

const DEFAULT_MAX_REQUEST_BYTES = 2_048;

export function defineContract<Request, Response>(
  contract: Omit<CallableContract<Request, Response>, "maxRequestBytes"> & { maxRequestBytes?: number },
): CallableContract<Request, Response> {
  return { maxRequestBytes: DEFAULT_MAX_REQUEST_BYTES, ...contract };
}
