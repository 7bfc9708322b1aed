import { deleteAccountContract } from "@steadyplate/contracts/accountDeletion";
import { requestEmailCodeContract, verifyEmailCodeContract } from "@steadyplate/contracts/emailSignIn";
import { verifyPurchaseContract } from "@steadyplate/contracts/subscription";
import { act, screen } from "@testing-library/react-native";

import { checkIsSubscriber } from "@/entities/subscription";
import { CloudFunctionError, ConnectionError } from "@/shared/services";

import { ACTIVE_SUBSCRIPTION, createTestAccount, openStores } from "../../../../test/createTestAccount";
import { createTestServices } from "../../../../test/createTestServices";
import { PURCHASED_STATUS } from "../../../../test/fakes/createFakeBilling";
import { advanceTimers, pressControl, renderApp, typeText } from "../../../../test/renderApp";

function createRefusal(reason) {
  return new CloudFunctionError("deleteAccount", "FAILED_PRECONDITION", { reason });
}

/** The server rejects with each of `errors` in turn, and then deletes the account. */
function createAccount(...errors) {
  const { services } = createTestAccount({ weights: { "2027-01-07": 70 } });
  services.cloudFunctions.setHandler(deleteAccountContract, () =>
    errors.length ? Promise.reject(errors.shift()) : {},
  );
  return services;
}

async function requestDeletion(services) {
  const app = await renderApp(services, "/settings");
  await pressControl("Delete account");
  await pressControl("Delete my account");
  return app;
}

function listStoredKeys(services, userId = "user-1") {
  return services.storageProvider.openStorage(`account-${userId}`).getAllKeys();
}

function listDeletionRequests(services) {
  return services.cloudFunctions.calls.filter(({ name }) => name === "deleteAccount").map(({ request }) => request);
}

test("the screen says that store billing continues", async () => {
  await renderApp(createAccount(), "/delete-account");
  expect(screen.getByText(/Store billing continues/)).toBeVisible();
});

test("the screen links to the store's subscription page", async () => {
  const services = createAccount();
  await renderApp(services, "/delete-account");
  await pressControl("Manage subscription");
  expect(services.externalLinks.calls).toEqual([["openUrl", services.billing.managementUrl]]);
});

test("nothing is deleted without a confirmation", async () => {
  const services = createAccount();
  services.dialogs.answer = false;
  await requestDeletion(services);
  expect(listDeletionRequests(services)).toEqual([]);
});

test("deletion ends at sign-in with a confirmation message", async () => {
  const app = await requestDeletion(createAccount());
  expect(app.getPathname()).toBe("/sign-in");
  expect(await screen.findByText("Your account was deleted")).toBeOnTheScreen();
});

test("an account that has not completed onboarding can be deleted", async () => {
  const services = createTestServices();
  services.cloudFunctions.setHandler(deleteAccountContract, () => ({}));
  await renderApp(services);
  await pressControl("Delete account");
  await pressControl("Delete my account");
  expect(await screen.findByText("Your account was deleted")).toBeOnTheScreen();
});

test("deletion removes the account's records and photos from the phone", async () => {
  const services = createAccount();
  await renderApp(services, "/delete-account");
  await services.photoStore.putPhoto("user-1", "front.jpg", "file:///front.jpg");
  await pressControl("Delete my account");
  await advanceTimers(60_000);
  expect(listStoredKeys(services)).toEqual([]);
  expect(await services.photoStore.listPhotos("user-1")).toEqual([]);
});

test("another account on the phone keeps its records and photos", async () => {
  const services = createAccount();
  await services.photoStore.putPhoto("user-1", "front.jpg", "file:///front.jpg");
  const expectedKeys = listStoredKeys(services);
  await services.auth.signInWithCustomToken("user-2");
  createTestAccount({ services });
  await requestDeletion(services);
  expect(listStoredKeys(services)).toEqual(expectedKeys);
  expect(await services.photoStore.listPhotos("user-1")).toEqual(["front.jpg"]);
});

test("account tasks have stopped when the server is called", async () => {
  const services = createAccount();
  services.cloudFunctions.setHandler(deleteAccountContract, () => {
    services.subscriptionSource.emitSubscription(null);
    return new Promise(() => undefined);
  });
  await requestDeletion(services);
  expect(checkIsSubscriber(openStores(services), services.clock)).toBe(true);
});

test("account tasks run again after a failure", async () => {
  const services = createAccount(new ConnectionError());
  await requestDeletion(services);
  act(() => services.subscriptionSource.emitSubscription(null));
  await advanceTimers();
  expect(checkIsSubscriber(openStores(services), services.clock)).toBe(false);
});

test("a reply that arrives after the deletion stores nothing", async () => {
  const services = createAccount();
  let sendReply;
  services.billing.status = PURCHASED_STATUS;
  services.cloudFunctions.setHandler(verifyPurchaseContract, () => new Promise(resolve => (sendReply = resolve)));
  await renderApp(services, "/settings");
  await pressControl("Restore purchases");
  await pressControl("Delete account");
  await pressControl("Delete my account");
  sendReply({ subscription: ACTIVE_SUBSCRIPTION });
  await advanceTimers();
  expect(listStoredKeys(services)).toEqual([]);
});

test("the screen stays open during the request", async () => {
  const services = createAccount();
  services.cloudFunctions.setHandler(deleteAccountContract, () => new Promise(() => undefined));
  const app = await requestDeletion(services);
  await screen.findByText("Deleting your account…");
  await pressControl("Back");
  expect(app.getPathname()).toBe("/delete-account");
});

test.each([
  [new ConnectionError("no reply"), /Check your connection/],
  [createRefusal("appleUnavailable"), /couldn’t reach Apple/],
  [createRefusal("appleAccountMismatch"), /isn’t the one you use/],
  [createRefusal(undefined), /Something went wrong/],
])("a failed request is explained and keeps the phone's data (%#)", async (error, expectedMessage) => {
  const services = createAccount(error);
  const expectedKeys = listStoredKeys(services);
  await requestDeletion(services);
  expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
  expect(listStoredKeys(services)).toEqual(expect.arrayContaining(expectedKeys));
});

test("files that cannot be removed are reported to the user", async () => {
  const services = createAccount();
  services.photoStore.listPhotos = () => Promise.reject(new Error("EIO"));
  await requestDeletion(services);
  expect(await screen.findByText(/some of its data is still on this phone/)).toBeOnTheScreen();
});

describe("when the server needs a recent sign-in", () => {
  test("an email user confirms with a code sent to the account's address", async () => {
    const services = createAccount(createRefusal("recentSignInRequired"));
    services.cloudFunctions.setHandler(requestEmailCodeContract, () => ({ resendDelaySeconds: 30 }));
    services.cloudFunctions.setHandler(verifyEmailCodeContract, ({ email }) => ({ customToken: email.split("@")[0] }));
    await requestDeletion(services);
    await pressControl("Send code");
    await typeText("Code", "123456");
    expect(listStoredKeys(services)).toEqual([]);
  });

  test.each(["recentSignInRequired", "appleAuthorizationRequired"])(
    "an Apple user answers %s with a new authorization code",
    async reason => {
      const services = createAccount(createRefusal(reason));
      await services.auth.signInWithApple({ idToken: "user-1" });
      await requestDeletion(services);
      await pressControl("Continue with Apple");
      expect(listDeletionRequests(services)).toEqual([{}, { appleAuthorizationCode: "code-1" }]);
    },
  );

  test("another Apple account is refused", async () => {
    const services = createAccount(createRefusal("appleAuthorizationRequired"));
    services.appleSignIn.userId = "user-2";
    await requestDeletion(services);
    await pressControl("Continue with Apple");
    expect(await screen.findByRole("alert")).toHaveTextContent(/isn’t the one you use/);
    expect(listDeletionRequests(services)).toHaveLength(1);
  });

  test("going back while Apple's authorization is checked deletes nothing", async () => {
    const services = createAccount(createRefusal("appleAuthorizationRequired"));
    let completeCheck;
    services.auth.reauthenticateWithApple = () => new Promise(resolve => (completeCheck = resolve));
    await requestDeletion(services);
    await pressControl("Continue with Apple");
    await pressControl("Back");
    await screen.findByText("This can’t be undone");
    completeCheck();
    await advanceTimers();
    expect(listDeletionRequests(services)).toHaveLength(1);
  });

  test("going back returns to the summary without an error", async () => {
    await requestDeletion(createAccount(createRefusal("recentSignInRequired")));
    await screen.findByText("Confirm it’s you");
    await pressControl("Back");
    expect(await screen.findByRole("button", { name: "Delete my account" })).toBeEnabled();
    expect(screen.queryByRole("alert")).toBeNull();
  });
});
