import { APPLE_SIGN_IN_RELAY_NAME, APPLE_SIGN_IN_RETURN_URL } from "@steadyplate/contracts/appleSignIn";
import { AuthRequest } from "expo-auth-session";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";

import type { AppleSignIn } from "../services/auth";

const DISCOVERY = { authorizationEndpoint: "https://appleid.apple.com/auth/authorize" };

export function createAppleSignIn(servicesId: string, functionsUrl: string): AppleSignIn {
  return {
    requestAuthorization: async () => {
      const rawNonce = randomUUID();
      const config = { clientId: servicesId, state: randomUUID(), usePKCE: false };
      const url = await new AuthRequest({
        ...config,
        redirectUri: `${functionsUrl}/${APPLE_SIGN_IN_RELAY_NAME}`,
        responseType: "code id_token",
        scopes: ["email"],
        extraParams: {
          response_mode: "form_post",
          nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
        },
      }).makeAuthUrlAsync(DISCOVERY);

      // promptAsync waits for its own request's redirectUri, and the relay redirects to the app's scheme.
      const returnRequest = new AuthRequest({ ...config, redirectUri: APPLE_SIGN_IN_RETURN_URL });
      const result = await returnRequest.promptAsync(DISCOVERY, { url });
      if (result.type !== "success" && result.type !== "error") return null;
      if (result.error?.code === "user_cancelled_authorize") return null;
      if (result.error) throw result.error;

      const { code: authorizationCode, id_token: idToken } = result.params;
      if (!authorizationCode || !idToken) throw new Error("Apple's response has no code or no id_token");
      return { idToken, rawNonce, authorizationCode };
    },
  };
}
