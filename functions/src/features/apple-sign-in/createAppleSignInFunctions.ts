import { APPLE_SIGN_IN_RELAY_NAME, APPLE_SIGN_IN_RETURN_URL } from "@steadyplate/contracts/appleSignIn";
import { type HttpsFunction, onRequest } from "firebase-functions/https";
import * as z from "zod";

const MAX_REQUEST_BYTES = 8_192;

const parameterSchema = z.string().min(1);

/** Parsing removes Apple's `user` field, which holds the name and the address. */
const appleResponseSchema = z.union([
  z.object({ state: parameterSchema, code: parameterSchema, id_token: parameterSchema }),
  z.object({ state: parameterSchema.optional(), error: parameterSchema }),
]);

/** Apple posts its response only to an https URL, so this function forwards the response to the app's scheme. */
export function createAppleSignInFunctions(): Record<string, HttpsFunction> {
  return {
    [APPLE_SIGN_IN_RELAY_NAME]: onRequest((request, response) => {
      if (request.method !== "POST") {
        response.status(405).set("Allow", "POST").send("Method must be POST");
        return;
      }
      if (Buffer.byteLength(request.rawBody ?? "") > MAX_REQUEST_BYTES) {
        response.status(413).send(`Request body exceeds ${MAX_REQUEST_BYTES} bytes`);
        return;
      }
      const result = appleResponseSchema.safeParse(request.body);
      if (!result.success) {
        response.status(400).send("Request body must have state, code and id_token, or error");
        return;
      }
      const location = `${APPLE_SIGN_IN_RETURN_URL}?${new URLSearchParams(result.data)}`;
      response.status(303).set({ Location: location, "Cache-Control": "no-store" }).end();
    }),
  };
}
