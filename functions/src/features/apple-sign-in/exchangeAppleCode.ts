import axios, { isAxiosError } from "axios";
import jwt from "jsonwebtoken";
import * as z from "zod";

import type { AppleGrant } from "./services";

export const APPLE_ID_ORIGIN = "https://appleid.apple.com";
const REQUEST_TIMEOUT_MS = 15_000;

interface AppleClientOptions {
  apiOrigin: string;
  /** The Services ID that requested the authorization code. */
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: string;
  /** The `redirect_uri` of the authorization request. */
  redirectUri: string;
}

const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });
const idTokenSchema = z.object({ sub: z.string() });

async function postForm(options: AppleClientOptions, path: string, fields: Record<string, string>): Promise<unknown> {
  const clientSecret = jwt.sign({}, options.privateKey, {
    algorithm: "ES256",
    keyid: options.keyId,
    issuer: options.teamId,
    subject: options.clientId,
    audience: APPLE_ID_ORIGIN,
    expiresIn: "5m",
  });
  const form = new URLSearchParams({ client_id: options.clientId, client_secret: clientSecret, ...fields });
  return (await axios.post(`${options.apiOrigin}${path}`, form, { timeout: REQUEST_TIMEOUT_MS })).data;
}

export async function exchangeAppleCode(options: AppleClientOptions, code: string): Promise<AppleGrant | null> {
  try {
    const fields = { grant_type: "authorization_code", code, redirect_uri: options.redirectUri };
    const tokens = tokenResponseSchema.parse(await postForm(options, "/auth/token", fields));
    return {
      // The ID token is received directly from Apple over TLS, so its signature is not verified.
      appleUserId: idTokenSchema.parse(jwt.decode(tokens.id_token)).sub,
      async revokeToken() {
        await postForm(options, "/auth/revoke", { token: tokens.refresh_token, token_type_hint: "refresh_token" });
      },
    };
  } catch (error) {
    if (isAxiosError(error) && error.response?.data?.error === "invalid_grant") return null;
    throw error;
  }
}
