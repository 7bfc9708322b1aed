import { randomUUID } from "node:crypto";

import jwt from "jsonwebtoken";

import { exchangeAppleCode } from "../../src/features/apple-sign-in/exchangeAppleCode";
import { expectErrorReason } from "../accounts/expectErrorReason";
import { generateKeyPair } from "../accounts/generateKeyPair";
import { dumpDatabase, dumpLogs } from "../accounts/helpers";
import { startJsonServer } from "../accounts/startJsonServer";
import { auth } from "../emulators";
import { DELETED_STATE, INTACT_STATE, setUpAccount } from "./setUpAccount";

const { publicKey, privateKey } = generateKeyPair();
const CLIENT = {
  clientId: "services-id",
  teamId: "TEAM",
  keyId: "KEY",
  privateKey,
  redirectUri: "https://example.com/relay",
};
const REQUEST = { appleAuthorizationCode: "test-authorization-code" };
const REFRESH_TOKEN = "test-refresh-token";

let server, responses, account;

function createTokenResponse(appleUserId) {
  return [200, { refresh_token: REFRESH_TOKEN, id_token: jwt.sign({ sub: appleUserId }, "test-key") }];
}

function getRequestForms() {
  return server.requests.map(({ body }) => Object.fromEntries(new URLSearchParams(body)));
}

beforeEach(async () => {
  const appleUserId = randomUUID();
  responses = { "/auth/token": createTokenResponse(appleUserId), "/auth/revoke": [200] };
  server = await startJsonServer(({ url }) => responses[url]);
  account = await setUpAccount({
    exchangeAppleCode: code => exchangeAppleCode({ ...CLIENT, apiOrigin: server.origin }, code),
  });
  await auth.updateUser(account.userId, { providerToLink: { providerId: "apple.com", uid: appleUserId } });
});
afterEach(() => server.stopServer());

test("exchanges the code, revokes the refresh token and deletes the account", async () => {
  await account.deleteAccount(REQUEST);
  expect(getRequestForms()).toMatchObject([
    {
      client_id: "services-id",
      grant_type: "authorization_code",
      code: REQUEST.appleAuthorizationCode,
      redirect_uri: CLIENT.redirectUri,
    },
    { client_id: "services-id", token: REFRESH_TOKEN, token_type_hint: "refresh_token" },
  ]);
  expect(await account.getState()).toEqual(DELETED_STATE);
});

test("signs the client secret with the private key", async () => {
  await account.deleteAccount(REQUEST);
  expect(jwt.verify(getRequestForms()[0].client_secret, publicKey, { complete: true })).toMatchObject({
    header: { alg: "ES256", kid: "KEY" },
    payload: { iss: "TEAM", sub: "services-id", aud: "https://appleid.apple.com", exp: expect.any(Number) },
  });
});

test("deletes nothing without a code", async () => {
  await expectErrorReason(account.deleteAccount({}), "appleAuthorizationRequired");
  expect(await account.getState()).toEqual(INTACT_STATE);
});

test.each([
  ["a used code", [400, { error: "invalid_grant" }], "appleAuthorizationRequired"],
  ["the code of another Apple Account", createTokenResponse("other"), "appleAccountMismatch"],
  ["a refused client secret", [400, { error: "invalid_client" }], "appleUnavailable"],
])("deletes nothing with %s", async (_name, tokenResponse, reason) => {
  responses["/auth/token"] = tokenResponse;
  await expectErrorReason(account.deleteAccount(REQUEST), reason);
  expect(await account.getState()).toEqual(INTACT_STATE);
});

describe("when revocation fails", () => {
  beforeEach(async () => {
    responses["/auth/revoke"] = [503];
    await expectErrorReason(account.deleteAccount(REQUEST), "appleUnavailable");
  });

  test("keeps the Auth user", async () => {
    expect(await account.getState()).toEqual({ hasAuthUser: true, hasRecord: false });
  });

  test("a retry completes the deletion", async () => {
    responses["/auth/revoke"] = [200];
    await account.deleteAccount(REQUEST);
    expect(await account.getState()).toEqual(DELETED_STATE);
  });

  test("neither logs nor stores the code or the token", async () => {
    const dump = dumpLogs(account.services) + (await dumpDatabase());
    expect(dump).toContain('"status":503');
    expect(dump).not.toContain(REQUEST.appleAuthorizationCode);
    expect(dump).not.toContain(REFRESH_TOKEN);
  });
});
