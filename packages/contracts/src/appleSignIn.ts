/** The https function whose URL is the `redirect_uri` of Sign in with Apple. */
export const APPLE_SIGN_IN_RELAY_NAME = "relayAppleSignIn";

/** The relay redirects here with the query parameters `state`, and either `code` and `id_token` or `error`. */
export const APPLE_SIGN_IN_RETURN_URL = "steadyplate://apple-sign-in";
