import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import { createFakeAppLifecycle } from "../../../../test/fakes/systemFakes";
import { createExpoNetwork } from "../createExpoNetwork";

jest.mock("expo-network", () => ({
  ...jest.requireActual("expo-network"),
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const OFFLINE_STATE = { type: "NONE", isConnected: false };
const ONLINE_STATE = { type: "WIFI", isConnected: true };

async function startNetwork(initialState) {
  const appLifecycle = createFakeAppLifecycle();
  getNetworkStateAsync.mockResolvedValue(initialState);
  const network = createExpoNetwork(appLifecycle);
  await getNetworkStateAsync();
  return { network, appLifecycle, emitState: addNetworkStateListener.mock.lastCall[0] };
}

test.each([
  [OFFLINE_STATE, false],
  [ONLINE_STATE, true],
  [{ type: "UNKNOWN", isConnected: false }, true],
])("the initial state %j gives isOnline %s", async (state, expected) => {
  const { network } = await startNetwork(state);
  expect(network.isOnline()).toBe(expected);
});

test("a listener is called only when the state changes", async () => {
  const { network, emitState } = await startNetwork(OFFLINE_STATE);
  const states = [];
  network.subscribe(isOnline => states.push(isOnline));
  [ONLINE_STATE, ONLINE_STATE, OFFLINE_STATE].forEach(state => emitState(state));
  expect(states).toEqual([true, false]);
});

test("the state is read again when the app returns to the foreground", async () => {
  const { network, appLifecycle } = await startNetwork(OFFLINE_STATE);
  appLifecycle.setState("background");
  getNetworkStateAsync.mockResolvedValue(ONLINE_STATE);
  appLifecycle.setState("active");
  await getNetworkStateAsync();
  expect(network.isOnline()).toBe(true);
});
