import { requestEmailCodeContract, verifyEmailCodeContract } from "@steadyplate/contracts/emailSignIn";
import { act, screen } from "@testing-library/react-native";

import { CloudFunctionError, ConnectionError } from "@/shared/services";

import { createTestAccount } from "../../../../test/createTestAccount";
import { advanceTimers, pressControl, renderApp, restartApp, typeText } from "../../../../test/renderApp";
import { filterAppleRedirect } from "..";

const VALID_CODE = "123456";

function setRefusal(services, contract, details) {
  services.cloudFunctions.setHandler(contract, () =>
    Promise.reject(new CloudFunctionError(contract.name, "FAILED_PRECONDITION", details)),
  );
}

/** The phone holds the onboarded account `user-1`. An address signs in the user named by its local part. */
async function renderSignIn(accountOptions) {
  const { services } = createTestAccount(accountOptions);
  await services.auth.signOut();
  services.cloudFunctions.setHandler(requestEmailCodeContract, () => ({ resendDelaySeconds: 30 }));
  services.cloudFunctions.setHandler(verifyEmailCodeContract, ({ email, code }) => {
    if (code === VALID_CODE) return { customToken: email.split("@")[0] };
    throw new CloudFunctionError("verifyEmailCode", "INVALID_ARGUMENT", {
      reason: "wrongCode",
      remainingAttemptCount: 4,
    });
  });
  return { services, app: await renderApp(services) };
}

async function requestCode(email = "user-1@example.com") {
  await pressControl("Continue with email");
  await typeText("Email", email);
  await pressControl("Send code");
}

function countCalls(services, contract) {
  return services.cloudFunctions.calls.filter(({ name }) => name === contract.name).length;
}

describe("a restart while the user reads the email", () => {
  let services, app;
  beforeEach(async () => {
    ({ services, app } = await renderSignIn({ time: "2027-01-07T09:00" }));
    await requestCode();
  });

  test("verifies the code with the requestId that asked for it", async () => {
    const restartedApp = await restartApp(app, services);
    await typeText("Code", VALID_CODE);

    const [codeRequest, verification] = services.cloudFunctions.calls.filter(({ request }) => request.email);
    expect(verification.request.requestId).toBe(codeRequest.request.requestId);
    expect(restartedApp.getPathname()).toBe("/");
  });

  test("starts again once the code has expired", async () => {
    services.clock.setTime("2027-01-07T09:11");
    await restartApp(app, services);

    expect(screen.getByRole("button", { name: "Continue with email" })).toBeOnTheScreen();
  });

  test("leaves no address in storage after the sign-in", async () => {
    await restartApp(app, services);
    await typeText("Code", VALID_CODE);

    expect(services.storageProvider.openStorage("device").getString("sentCode")).not.toContain("@");
  });
});

describe("email", () => {
  test.each([
    ["a returning user", " User-1@Example.com ", "/"],
    ["a new user", "new@example.com", "/onboarding"],
  ])("%s signs in with a code", async (_name, email, expectedPathname) => {
    const { app } = await renderSignIn();
    await requestCode(email);
    await typeText("Code", VALID_CODE);
    expect(app.getPathname()).toBe(expectedPathname);
  });

  test.each(["123 456", "Your code is 123456. It expires in 10 minutes."])("pasting “%s” signs in", async text => {
    const { app } = await renderSignIn();
    await requestCode();
    await typeText("Code", text);
    expect(app.getPathname()).toBe("/");
  });

  test("an invalid address is refused without a request", async () => {
    const { services } = await renderSignIn();
    await requestCode("name@example");
    expect(screen.getByRole("alert")).toHaveTextContent("Enter an address like name@example.com.");
    expect(services.cloudFunctions.calls).toEqual([]);
  });

  async function requestCodeOffline() {
    const { services } = await renderSignIn();
    services.network.setOnline(false);
    await requestCode();
    return services;
  }

  test("a network error shows a retry message", async () => {
    await requestCodeOffline();
    expect(await screen.findByRole("alert")).toHaveTextContent(/Check your connection and try again/);
  });

  test("a retry after a network error sends the code", async () => {
    const services = await requestCodeOffline();
    await screen.findByRole("alert");
    services.network.setOnline(true);
    await pressControl("Try again");
    expect(screen.getByText("Enter the 6-digit code we sent to user-1@example.com.")).toBeVisible();
  });

  test("a wrong code shows the remaining tries and clears the field", async () => {
    await renderSignIn();
    await requestCode();
    await typeText("Code", "000000");
    expect(await screen.findByRole("alert")).toHaveTextContent("That code isn’t right. You have 4 tries left.");
    expect(screen.getByLabelText("Code")).toHaveDisplayValue("");
  });

  test.each([
    [{ reason: "wrongCode", remainingAttemptCount: 1 }, /1 try left/],
    [{ reason: "wrongCode", remainingAttemptCount: 0 }, /Too many wrong codes/],
    [{ reason: "codeExpired" }, /has expired/],
    [{ reason: "appleSignInRequired" }, /continue with Apple/],
  ])("the refusal %j is explained", async (details, expectedMessage) => {
    const { services } = await renderSignIn();
    setRefusal(services, verifyEmailCodeContract, details);
    await requestCode();
    await typeText("Code", VALID_CODE);
    expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
  });

  test.each([
    [{ reason: "deliveryFailed" }, /problem is on our side/],
    [{ reason: "recipientRejected" }, /Check it and try again/],
    [{ reason: "tooManyRequests", retryAfterSeconds: 12 }, /another in a minute/],
    [{ reason: "tooManyRequests", retryAfterSeconds: 1450 }, /Try again in 25 minutes/],
  ])("the refused request %j is explained", async (details, expectedMessage) => {
    const { services } = await renderSignIn();
    setRefusal(services, requestEmailCodeContract, details);
    await requestCode();
    expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
  });

  test("a repeated request and its code carry the first requestId", async () => {
    const { services } = await renderSignIn();
    await requestCode();
    await pressControl("Back");
    await pressControl("Send code");
    await typeText("Code", VALID_CODE);
    const [firstId, ...laterIds] = services.cloudFunctions.calls.flatMap(({ request }) => request.requestId ?? []);
    expect(laterIds).toEqual([firstId, firstId]);
  });

  test("a retry after a network error does not submit the single-use code again", async () => {
    const { services, app } = await renderSignIn();
    jest.spyOn(services.auth, "signInWithCustomToken").mockRejectedValueOnce(new ConnectionError());
    await requestCode();
    await typeText("Code", VALID_CODE);
    await screen.findByRole("alert");
    await pressControl("Sign in");
    expect(app.getPathname()).toBe("/");
    expect(countCalls(services, verifyEmailCodeContract)).toBe(1);
  });

  test("the resend button counts down while it is disabled", async () => {
    const { services } = await renderSignIn();
    await requestCode();
    services.clock.setTime("2027-01-07T12:30:10");
    await advanceTimers(1000);
    expect(screen.getByRole("button", { name: "Send a new code in 20 s" })).toBeDisabled();
  });

  test("a resend after the countdown sends a code and restarts the countdown", async () => {
    const { services } = await renderSignIn();
    await requestCode();
    services.clock.setTime("2027-01-07T12:30:30");
    await advanceTimers(1000);
    await pressControl("Send a new code");
    expect(countCalls(services, requestEmailCodeContract)).toBe(2);
    expect(screen.getByRole("button", { name: "Send a new code in 30 s" })).toBeDisabled();
  });

  test("a request during the cooldown continues with the code already sent", async () => {
    const { services } = await renderSignIn();
    setRefusal(services, requestEmailCodeContract, { reason: "resendTooSoon", retryAfterSeconds: 12 });
    await requestCode();
    expect(screen.getByRole("button", { name: "Send a new code in 12 s" })).toBeDisabled();
  });

  test("going back from the code keeps the address", async () => {
    await renderSignIn();
    await requestCode();
    await pressControl("Back");
    expect(screen.getByLabelText("Email")).toHaveDisplayValue("user-1@example.com");
  });
});

describe("Apple", () => {
  test.each([
    ["a returning user", "user-1", "/"],
    ["a new user", "user-2", "/onboarding"],
  ])("%s signs in", async (_name, userId, expectedPathname) => {
    const { services, app } = await renderSignIn();
    services.appleSignIn.userId = userId;
    await pressControl("Continue with Apple");
    expect(app.getPathname()).toBe(expectedPathname);
  });

  test("cancelling is silent", async () => {
    const { services } = await renderSignIn();
    services.appleSignIn.userId = null;
    await pressControl("Continue with Apple");
    await advanceTimers(100);
    expect(screen.queryByRole("alert")).toBeNull();
    expect(screen.getByRole("button", { name: "Continue with Apple" })).toBeEnabled();
  });

  test("a network error shows a retry message", async () => {
    const { services } = await renderSignIn();
    jest.spyOn(services.auth, "signInWithApple").mockRejectedValueOnce(new ConnectionError());
    await pressControl("Continue with Apple");
    expect(await screen.findByRole("alert")).toHaveTextContent(/Check your connection and try again/);
  });

  test("closing Apple's page offline shows a retry message", async () => {
    const { services } = await renderSignIn();
    services.appleSignIn.userId = null;
    services.network.setOnline(false);
    await pressControl("Continue with Apple");
    expect(await screen.findByRole("alert")).toHaveTextContent(/Check your connection and try again/);
  });

  test.each([
    ["steadyplate://apple-sign-in?state=1&code=2", false, null],
    ["steadyplate://apple-sign-in?state=1&code=2", true, "/"],
    ["steadyplate://weigh-in", false, "steadyplate://weigh-in"],
  ])("the link %s (initial: %s) reaches the router as %s", (path, initial, expectedPath) => {
    expect(filterAppleRedirect({ path, initial })).toBe(expectedPath);
  });
});

test.each(["Terms", "Privacy"])("a signed-out user can open %s", async linkName => {
  const { app } = await renderSignIn();
  await pressControl(linkName, "link");
  expect(app.getPathname()).toBe(`/${linkName.toLowerCase()}`);
});

describe("signing out", () => {
  test("needs a confirmation", async () => {
    const { services } = createTestAccount();
    services.dialogs.answer = false;
    const app = await renderApp(services, "/settings");
    await pressControl("Sign out");
    expect(app.getPathname()).toBe("/settings");
  });

  async function switchToOtherAccount() {
    const { services } = createTestAccount({ weights: { "2027-01-07": 61.2 } });
    await services.auth.signInWithCustomToken("user-2");
    createTestAccount({ services, weights: { "2027-01-07": 83.4 } });
    await renderApp(services, "/settings");
    await pressControl("Sign out");
    await pressControl("Continue with Apple");
    return services;
  }

  test("hides the data from the next account", async () => {
    await switchToOtherAccount();
    expect(screen.queryAllByText(/61\.2/)).not.toEqual([]);
    expect(screen.queryAllByText(/83\.4/, { includeHiddenElements: true })).toEqual([]);
  });

  test("keeps the data for the account that signed out", async () => {
    const services = await switchToOtherAccount();
    await act(() => services.auth.signOut());
    services.appleSignIn.userId = "user-2";
    await pressControl("Continue with Apple");
    expect(screen.queryAllByText(/83\.4/)).not.toEqual([]);
  });
});
