import { deleteAccountContract, getAccountStatusContract } from "@steadyplate/contracts/accountDeletion";
import { act, screen } from "@testing-library/react-native";

import { CloudFunctionError, ConnectionError } from "@/shared/services";

import { createTestAccount } from "../../../../test/createTestAccount";
import { advanceTimers, pressControl, renderApp } from "../../../../test/renderApp";

const ERASED_DATA = { hasRecords: false, photoNames: [] };
const KEPT_DATA = { hasRecords: true, photoNames: ["front.jpg"] };

async function renderAccount(getStatus = () => ({ isDeleted: true })) {
  const { services } = createTestAccount({ weights: { "2027-01-07": 70 } });
  services.cloudFunctions.setHandler(getAccountStatusContract, getStatus);
  await renderApp(services, "/delete-account");
  await services.photoStore.putPhoto("user-1", "front.jpg", "file:///front.jpg");
  return services;
}

async function readLocalData({ storageProvider, photoStore }, userId = "user-1") {
  const hasRecords = storageProvider.openStorage(`account-${userId}`).getAllKeys().length > 0;
  return { hasRecords, photoNames: await photoStore.listPhotos(userId) };
}

async function applyChange(makeChange) {
  await act(async () => makeChange());
  await advanceTimers();
}

describe("when a deletion gets no reply", () => {
  test.each([
    [true, ERASED_DATA],
    [false, KEPT_DATA],
  ])("isDeleted %p leaves %j", async (isDeleted, expectedData) => {
    const services = await renderAccount(() => ({ isDeleted }));
    await pressControl("Delete my account");
    expect(await readLocalData(services)).toEqual(expectedData);
  });

  test("the phone says that it erased the data", async () => {
    await renderAccount();
    await pressControl("Delete my account");
    expect(await screen.findByText(/log and photos are now erased/)).toBeOnTheScreen();
  });

  test("the data is erased when the connection returns", async () => {
    const services = await renderAccount();
    services.cloudFunctions.setHandler(deleteAccountContract, () => {
      services.network.setOnline(false);
      throw new ConnectionError("deleteAccount got no reply");
    });
    await pressControl("Delete my account");
    await applyChange(() => services.network.setOnline(true));
    expect(await readLocalData(services)).toEqual(ERASED_DATA);
  });
});

describe("when Firebase signs the user out", () => {
  test("an account deleted on another phone is erased", async () => {
    const services = await renderAccount();
    await applyChange(services.auth.signOut);
    expect(await readLocalData(services)).toEqual(ERASED_DATA);
  });

  test.each([
    ["the account exists", () => ({ isDeleted: false })],
    ["the server is unreachable", () => Promise.reject(new ConnectionError())],
    ["the server fails", () => Promise.reject(new CloudFunctionError("getAccountStatus", "NOT_FOUND"))],
  ])("nothing is erased if %s", async (_name, getStatus) => {
    const services = await renderAccount(getStatus);
    await applyChange(services.auth.signOut);
    expect(await readLocalData(services)).toEqual(KEPT_DATA);
  });

  test("a later launch erases the deleted account and keeps the signed-in one", async () => {
    const services = await renderAccount();
    screen.unmount();
    await services.auth.signInWithCustomToken("user-2");
    createTestAccount({ services });
    await renderApp(services);
    expect(await readLocalData(services)).toEqual(ERASED_DATA);
    expect(await readLocalData(services, "user-2")).toMatchObject({ hasRecords: true });
  });
});
