import { createTestAccount, openStores } from "../../../../../test/createTestAccount";
import { createVaultStore, startVaultLock, unlockVault } from "../vaultStore";

let services;
let stores;

beforeEach(() => {
  ({ services, stores } = createTestAccount({ time: "2027-01-07T12:30" }));
  startVaultLock(stores, services);
});

function getVaultState() {
  return stores.getStore(createVaultStore).getState();
}

async function authenticateInState(lifecycleState: string) {
  const unlocking = unlockVault(stores, services);
  services.appLifecycle.setState(lifecycleState);
  await unlocking;
}

it.each([
  ["authenticated", { isUnlocked: true, failure: null }],
  ["cancelled", { isUnlocked: false, failure: null }],
  ["failed", { isUnlocked: false, failure: "failed" }],
  ["noDeviceLock", { isUnlocked: false, failure: "noDeviceLock" }],
])("applies the result %s", async (result, expectedState) => {
  services.deviceAuth.result = result;
  await unlockVault(stores, services);
  expect(getVaultState()).toMatchObject(expectedState);
});

it("stays locked and allows a retry when the prompt rejects", async () => {
  services.deviceAuth.authenticateUser = () => Promise.reject(new Error("No activity"));
  await unlockVault(stores, services);
  expect(getVaultState()).toMatchObject({ isUnlocked: false, isAuthenticating: false, failure: "failed" });
});

it("shows one prompt for simultaneous requests", async () => {
  await Promise.all([unlockVault(stores, services), unlockVault(stores, services)]);
  expect(services.deviceAuth.promptCount).toBe(1);
});

it("is locked after a restart", async () => {
  await unlockVault(stores, services);
  expect(openStores(services).getStore(createVaultStore).getState().isUnlocked).toBe(false);
});

it("unlocks although the iOS prompt makes the app inactive", async () => {
  await authenticateInState("inactive");
  services.appLifecycle.setState("active");
  expect(getVaultState().isUnlocked).toBe(true);
});

describe("a success that arrives in the background", () => {
  beforeEach(() => authenticateInState("background"));

  it("does not unlock in the background", () => {
    expect(getVaultState().isUnlocked).toBe(false);
  });

  it("unlocks when the app resumes at once", () => {
    services.appLifecycle.setState("active");
    expect(getVaultState().isUnlocked).toBe(true);
  });

  it.each(["2027-01-07T12:31", "2027-01-07T11:00"])("is ignored when the app resumes at %s", time => {
    services.clock.setTime(time);
    services.appLifecycle.setState("active");
    expect(getVaultState().isUnlocked).toBe(false);
  });

  it("is used only once", () => {
    for (const state of ["active", "background", "active"]) services.appLifecycle.setState(state);
    expect(getVaultState().isUnlocked).toBe(false);
  });
});
