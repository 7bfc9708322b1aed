import { Socket } from "node:net";
import path from "node:path";

import { act, render, screen } from "@testing-library/react-native";
import { getMockContext } from "expo-router/testing-library";
import * as SplashScreen from "expo-splash-screen";
import { deleteApp, getApps } from "firebase/app";
import { setLogLevel } from "firebase/firestore";
import { AppRegistry, AppState, Linking } from "react-native";

import { createTestAccount } from "../../../test/createTestAccount";
import { createTestServices } from "../../../test/createTestServices";
import { RELEASE_SETTINGS, storeSession } from "../../../test/releaseFixtures";
import { advanceTimers, openTab, pressControl, typeText } from "../../../test/renderApp";
import { createReleaseServices } from "../services/createReleaseServices";
import { startApp } from "../startApp";

jest.mock("react-native-mmkv", () => ({ createMMKV: ({ id }) => mockStorageProvider.openStorage(id) }));
jest.mock("expo-network", () => ({
  ...jest.requireActual("expo-network"),
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ type: "NONE", isConnected: false }),
}));
jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ status: "undetermined", canAskAgain: true }),
  getPresentedNotificationsAsync: async () => [],
  setNotificationHandler: jest.fn(),
}));
jest.mock("expo-background-task", () => ({ registerTaskAsync: async () => {}, unregisterTaskAsync: async () => {} }));
jest.mock("expo-splash-screen", () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-video", () => ({}));
jest.mock("expo-widgets", () => ({ createWidget: () => ({ updateSnapshot: jest.fn(), updateTimeline: jest.fn() }) }));
jest.mock("@kingstinct/react-native-healthkit", () => ({ AuthorizationStatus: {} }));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("react-native-android-widget/lib/commonjs/AndroidWidget", () => ({
  AndroidWidget: { getWidgetInfo: async () => [] },
}));
jest.mock("react-native-health-connect", () => jest.requireActual("react-native-health-connect/src/constants"));
jest.mock("react-native-vision-camera", () => ({}));

let mockStorageProvider;
const requirePrototype = Object.getPrototypeOf(require);

class OfflineXmlHttpRequest {
  open = jest.fn();
  setRequestHeader = jest.fn();
  abort = jest.fn();
  send() {
    setTimeout(() => this.onerror?.());
  }
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-07T12:30") });
  jest.clearAllMocks();
  Object.assign(process.env, RELEASE_SETTINGS);
  mockStorageProvider = createTestServices().storageProvider;
  AppState.currentState = "active";
  jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();
  // Hermes lacks Intl.PluralRules.
  delete Intl.PluralRules;
  // Metro provides require.context, and Jest does not.
  requirePrototype.context = directory => getMockContext(path.resolve(__dirname, "..", directory));

  // Firestore logs an error for each failed connection.
  setLogLevel("silent");
  globalThis.XMLHttpRequest = OfflineXmlHttpRequest;
  globalThis.fetch = () => Promise.reject(new TypeError("Network request failed"));
  jest.spyOn(Socket.prototype, "connect").mockImplementation(() => {
    throw new Error("A library resolved to its Node build and opened a socket");
  });
});

afterEach(async () => {
  delete requirePrototype.context;
  await act(() => Promise.all([...getApps().map(deleteApp), jest.advanceTimersByTimeAsync(1000)]));
  Socket.prototype.connect.mockRestore();
});

function storeSignedInAccount() {
  const { services } = createTestAccount({ weights: { "2027-01-06": 69.8, "2027-01-07": 69.6 } });
  storeSession(services);
  mockStorageProvider = services.storageProvider;
}

async function launchApp(initialUrl = "steadyplate:///") {
  jest.spyOn(jest.requireMock("expo-linking"), "getLinkingURL").mockReturnValue(initialUrl);
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  const services = createReleaseServices();
  jest.spyOn(services.crashReporter, "reportError");
  startApp(services);

  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await advanceTimers();
  return services;
}

describe("with no network", () => {
  test("a signed-out user reaches sign-in", async () => {
    await launchApp();
    expect(screen.getByRole("button", { name: /email/i })).toBeOnTheScreen();
  });

  test("a request for a sign-in code shows a connection error", async () => {
    await launchApp();
    await pressControl(/email/i);
    await typeText(/^Email/, "user@example.com");
    await pressControl(/code/i);
    expect(await screen.findByRole("alert")).toHaveTextContent(/connection/);
  });

  test("a stored user reaches Today with their data", async () => {
    storeSignedInAccount();
    await launchApp();
    expect(screen.getByLabelText("Today")).toBeSelected();
    expect(screen.getAllByText(/69\.6/)).not.toHaveLength(0);
  });

  test("a stored user stays signed in after the token refresh fails", async () => {
    storeSignedInAccount();
    const services = await launchApp();
    await advanceTimers(60_000);
    expect(services.auth.getCurrentUser()).toMatchObject({ id: "user-1" });
  });

  test("no tab or account task reports an error", async () => {
    storeSignedInAccount();
    const services = await launchApp();
    for (const tabName of ["Food", "Weight", "Photos", "Partners"]) await openTab(tabName);
    await advanceTimers(60_000);
    expect(services.crashReporter.reportError.mock.calls).toEqual([]);
  });

  test("a link that starts the app opens its screen above the tabs", async () => {
    storeSignedInAccount();
    await launchApp("steadyplate://weigh-in");
    await pressControl("Close");
    expect(screen.getByLabelText("Today")).toBeSelected();
  });

  test("the privacy link opens while signed out", async () => {
    await launchApp("steadyplate://privacy");
    expect(screen.getByRole("heading", { name: /^Privacy/ })).toBeOnTheScreen();
  });
});

test("the app hides the splash screen that it keeps during start-up", async () => {
  await launchApp();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test.each(Object.keys(RELEASE_SETTINGS))("a missing %s fails with its name", variableName => {
  process.env[variableName] = "";
  expect(createReleaseServices).toThrow(variableName);
});
