import { createHash } from "node:crypto";

import { openAuthSessionAsync } from "expo-web-browser";

import { createAppleSignIn } from "../createAppleSignIn";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-crypto", () => {
  const nodeCrypto = jest.requireActual("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "SHA-256" },
    randomUUID: nodeCrypto.randomUUID,
    digestStringAsync: async (algorithm, text) => nodeCrypto.createHash(algorithm).update(text).digest("hex"),
  };
});

const { requestAuthorization } = createAppleSignIn("com.example.services", "https://functions.example.com");

/** Answers like the relay, with the request's own `state` unless `parameters` has one. */
function setRedirect(parameters) {
  openAuthSessionAsync.mockImplementation(async (url, returnUrl) => {
    const state = new URL(url).searchParams.get("state");
    return { type: "success", url: `${returnUrl}?${new URLSearchParams({ state, ...parameters })}` };
  });
}

function getLastQuery() {
  return Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);
}

beforeEach(() => setRedirect({ code: "apple-code", id_token: "apple-token" }));

test("Apple is asked to post to the relay, and gets only the hash of the nonce", async () => {
  const { rawNonce } = await requestAuthorization();
  expect(getLastQuery()).toEqual({
    client_id: "com.example.services",
    redirect_uri: "https://functions.example.com/relayAppleSignIn",
    response_type: "code id_token",
    response_mode: "form_post",
    scope: "email",
    state: expect.not.stringContaining(rawNonce),
    nonce: createHash("sha256").update(rawNonce).digest("hex"),
  });
});

test("the session opens Apple's page and waits for the app's scheme", async () => {
  await requestAuthorization();
  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/^https:\/\/appleid\.apple\.com\/auth\/authorize\?/),
    "steadyplate://apple-sign-in",
    {},
  );
});

test("the redirect's ID token and code are returned", async () => {
  expect(await requestAuthorization()).toMatchObject({ idToken: "apple-token", authorizationCode: "apple-code" });
});

test("each request has a new nonce", async () => {
  expect((await requestAuthorization()).rawNonce).not.toBe((await requestAuthorization()).rawNonce);
});

test.each(["cancel", "dismiss"])("the browser result %s is a cancellation", async type => {
  openAuthSessionAsync.mockResolvedValue({ type });
  expect(await requestAuthorization()).toBeNull();
});

test("cancelling on Apple's page is a cancellation", async () => {
  setRedirect({ error: "user_cancelled_authorize" });
  expect(await requestAuthorization()).toBeNull();
});

test.each([
  ["another state", { state: "forged", code: "apple-code", id_token: "apple-token" }, /state do not match/],
  ["an error", { error: "invalid_request" }, /missing a required parameter/],
  ["no ID token", { code: "apple-code" }, /no id_token/],
])("a redirect with %s is refused", async (_name, parameters, expectedMessage) => {
  setRedirect(parameters);
  await expect(requestAuthorization()).rejects.toThrow(expectedMessage);
});
