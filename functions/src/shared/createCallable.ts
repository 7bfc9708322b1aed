import type { CallableContract } from "@steadyplate/contracts/callable";
import type { DecodedIdToken } from "firebase-admin/auth";
import {
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  HttpsError,
  onCall,
} from "firebase-functions/https";
import * as z from "zod";

import type { Logger } from "./coreServices";
import { getCallerNetwork } from "./getCallerNetwork";

const MAX_BODY_DEPTH = 16;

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

/** A gRPC status number, or an identifier such as `ECONNRESET` or `auth/internal-error`. */
const errorCodeSchema = z.object({ code: z.union([z.number(), z.string().regex(/^[\w/-]{1,64}$/)]) });

/** Returns the class, code and stack frames of `error`. The message is omitted because it can quote the request. */
export function describeError(error: unknown): {
  errorClass: string;
  errorCode?: string | number;
  stackFrames: string[];
} {
  if (!(error instanceof Error)) return { errorClass: typeof error, stackFrames: [] };
  const stackLines = (error.stack ?? "").split("\n").slice(error.message.split("\n").length);
  return {
    errorClass: error.name,
    errorCode: errorCodeSchema.safeParse(error).data?.code,
    stackFrames: stackLines.map(line => line.trim()).filter(line => line.startsWith("at ")),
  };
}

/** The SDK's decoder runs before the handler, and answers 500 when it overflows the stack or meets an unknown `@type`. */
function isDecodable(value: unknown, maxDepth: number): boolean {
  if (typeof value !== "object" || value === null) return true;
  return maxDepth > 0 && !("@type" in value) && Object.values(value).every(child => isDecodable(child, maxDepth - 1));
}

function createCallable<Request, Response, CallerType>(
  { contract, logger, options = {}, handleRequest }: CallableDefinition<Request, Response, CallerType>,
  getCaller: (callableRequest: CallableRequest) => CallerType,
): Callable<Response> {
  const callable = onCall(options, async callableRequest => {
    try {
      return await handleRequest(parseRequest(contract, callableRequest.data), getCaller(callableRequest));
    } catch (error) {
      if (error instanceof HttpsError) throw error;
      // The runtime would log an unhandled error whole, with any user content that it holds.
      logger.logError(`${contract.name} failed`, describeError(error));
      throw new HttpsError("internal", `${contract.name} failed`);
    }
  });

  async function handleHttpRequest(...[request, response]: Parameters<typeof callable>): Promise<void> {
    if (isDecodable(request.body, MAX_BODY_DEPTH)) return callable(request, response);
    const message = `Request has an @type field or more than ${MAX_BODY_DEPTH} levels of nesting`;
    response.status(400).json({ error: new HttpsError("invalid-argument", message, { reason: "invalidRequest" }) });
  }

  return Object.assign(handleHttpRequest, callable);
}

/** Creates a callable function that needs no sign-in. `handleRequest` receives the result of `getCallerNetwork`. */
export function createPublicCallable<Request, Response>(
  definition: CallableDefinition<Request, Response, string>,
): Callable<Response> {
  return createCallable(definition, ({ rawRequest }) => getCallerNetwork(rawRequest.headers));
}

/** Creates a callable function that refuses a signed-out caller. */
export function createAuthenticatedCallable<Request, Response>(
  definition: CallableDefinition<Request, Response, Caller>,
): Callable<Response> {
  return createCallable(definition, ({ auth }) => {
    if (!auth) throw new HttpsError("unauthenticated", `${definition.contract.name} requires an ID token`);
    return { userId: auth.uid, token: auth.token };
  });
}
