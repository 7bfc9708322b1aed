import type { CallableContract } from "@steadyplate/contracts/callable";
import type { DecodedIdToken } from "firebase-admin/auth";
import { type CallableFunction, type CallableOptions, HttpsError, onCall } from "firebase-functions/https";

import type { Logger } from "./coreServices";

export type Callable<Response> = CallableFunction<unknown, Promise<Response>>;

export interface Caller {
  userId: string;
  token: DecodedIdToken;
}

interface CallableDefinition<Request, Response, CallerType> {
  contract: CallableContract<Request, Response>;
  logger: Logger;
  options?: CallableOptions<unknown>;
  handleRequest: (request: Request, caller: CallerType) => Promise<Response>;
}

function parseRequest<Request>(contract: CallableContract<Request, unknown>, data: unknown): Request {
  const byteCount = Buffer.byteLength(JSON.stringify(data ?? null));
  if (byteCount > contract.maxRequestBytes) {
    const message = `Request has ${byteCount} bytes; the limit is ${contract.maxRequestBytes}`;
    throw new HttpsError("invalid-argument", message, { reason: "requestTooLarge" });
  }
  const result = contract.requestSchema.safeParse(data);
  if (!result.success) {
    const fieldNames = result.error.issues.map(issue => issue.path.join(".") || "data").join(", ");
    throw new HttpsError("invalid-argument", `Invalid request fields: ${fieldNames}`, { reason: "invalidRequest" });
  }
  return result.data;
}

/** Returns the class and stack frames of `error`. The message is omitted because it can quote the request. */
export function describeError(error: unknown): { errorClass: string; stackFrames: string[] } {
  if (!(error instanceof Error)) return { errorClass: typeof error, stackFrames: [] };
  const stackLines = (error.stack ?? "").split("\n").slice(error.message.split("\n").length);
  return {
    errorClass: error.name,
    stackFrames: stackLines.map(line => line.trim()).filter(line => line.startsWith("at ")),
  };
}

/** Creates a callable function that needs no sign-in. */
export function createPublicCallable<Request, Response>({
  contract,
  logger,
  options = {},
  handleRequest,
}: CallableDefinition<Request, Response, Caller | null>): Callable<Response> {
  return onCall(options, async ({ data, auth }) => {
    try {
      return await handleRequest(parseRequest(contract, data), auth ? { userId: auth.uid, token: auth.token } : null);
    } catch (error) {
      if (error instanceof HttpsError) throw error;
      // The runtime would log an unhandled error whole, with any user content that it holds.
      logger.logError(`${contract.name} failed`, describeError(error));
      throw new HttpsError("internal", `${contract.name} failed`);
    }
  });
}

/** Creates a callable function that refuses a signed-out caller. */
export function createAuthenticatedCallable<Request, Response>(
  definition: CallableDefinition<Request, Response, Caller>,
): Callable<Response> {
  return createPublicCallable({
    ...definition,
    handleRequest: (request, caller) => {
      if (caller === null) throw new HttpsError("unauthenticated", `${definition.contract.name} requires an ID token`);
      return definition.handleRequest(request, caller);
    },
  });
}
