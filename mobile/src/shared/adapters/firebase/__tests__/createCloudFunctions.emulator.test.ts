import { once } from "node:events";
import { createServer } from "node:http";
import { inspect } from "node:util";

import { reportCrashContract } from "@steadyplate/contracts/crashReport";
import { requestEmailCodeContract } from "@steadyplate/contracts/emailSignIn";
import { getStoreAccountTokenContract, verifyPurchaseContract } from "@steadyplate/contracts/subscription";

import { connectEmulatorClient } from "../../../../../test/connectEmulatorClient";
import { ConnectionError } from "../../../services";
import { createCloudFunctions } from "../createCloudFunctions";

describe("on the Functions emulator", () => {
  test("a signed-in call returns the function's result", async () => {
    const { services } = await connectEmulatorClient();
    const response = await services.cloudFunctions.callFunction(getStoreAccountTokenContract, {});
    expect(response).toEqual({ accountToken: expect.any(String) });
  });

  test("a refusal carries its reason", async () => {
    const { services } = await connectEmulatorClient();
    const call = services.cloudFunctions.callFunction(verifyPurchaseContract, {
      store: "appStore",
      receipt: "invalid",
    });
    await expect(call).rejects.toMatchObject({ name: "CloudFunctionError", details: { reason: "invalidReceipt" } });
  });

  test("a call after signing out is unauthenticated", async () => {
    const { services } = await connectEmulatorClient();
    await services.auth.signOut();
    const call = services.cloudFunctions.callFunction(getStoreAccountTokenContract, {});
    await expect(call).rejects.toMatchObject({ status: "UNAUTHENTICATED" });
  });

  test("a crash report is accepted without an ID token", async () => {
    const { services } = await connectEmulatorClient();
    await services.auth.signOut();
    const report = { errorClass: "TypeError", stackFrames: [], appVersion: "1.0.0", osName: "ios", osVersion: "26.1" };
    expect(await services.cloudFunctions.callFunction(reportCrashContract, report)).toEqual({});
  });
});

describe("on a failing server", () => {
  let server;
  afterEach(() => {
    server.closeAllConnections();
    server.close();
  });

  async function getCallError(handleRequest, options) {
    server = createServer(handleRequest).listen(0, "127.0.0.1");
    await once(server, "listening");
    return createCloudFunctions(`http://127.0.0.1:${server.address().port}`, { getIdToken: async () => "secret-token" })
      .callFunction(requestEmailCodeContract, { email: "anna@example.com", requestId: "request-1" }, options)
      .catch(error => error);
  }

  test("a timeout rejects with ConnectionError", async () => {
    expect(await getCallError(() => undefined, { timeoutMs: 1 })).toBeInstanceOf(ConnectionError);
  });

  test("an aborted call rejects with ConnectionError", async () => {
    const abortController = new AbortController();
    const error = await getCallError(() => abortController.abort(), { signal: abortController.signal });
    expect(error).toBeInstanceOf(ConnectionError);
  });

  test("a connection error holds neither the request nor the ID token", async () => {
    const error = await getCallError(request => request.destroy());
    expect(error).toBeInstanceOf(ConnectionError);
    expect(inspect(error, { depth: null, showHidden: true })).not.toMatch(/anna|secret-token/);
  });

  test("a gateway's error page rejects with the status UNKNOWN", async () => {
    const error = await getCallError((_request, response) => response.writeHead(502).end("<h1>Bad Gateway</h1>"));
    expect(error).toMatchObject({ name: "CloudFunctionError", status: "UNKNOWN" });
  });

  test("a result that breaks the contract is rejected", async () => {
    const error = await getCallError((_request, response) => response.end('{"result":{}}'));
    expect(error.name).toBe("ZodError");
  });
});
