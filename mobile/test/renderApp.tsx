import path from "node:path";

import SegmentedControl from "@react-native-segmented-control/segmented-control";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { setDateRegion } from "@/shared/i18n";
import { ServicesContext } from "@/shared/services";
import { LastTouchProvider } from "@/shared/ui";

const ROUTES_DIRECTORY = path.resolve(__dirname, "../app");

/** Starts the app with its real routes, stores, theme and strings. Jest's fake timers are on afterwards. */
export async function renderApp(services, initialUrl = "/") {
  setDateRegion(services.region);
  const app = renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTimers();
  return app;
}

/** Simulates a killed process: no record is written and no photo deleted while `app` unmounts. */
export async function restartApp(app, services, initialUrl = "/") {
  const storages = ["device", `account-${services.auth.getCurrentUser()?.id}`].map(
    services.storageProvider.openStorage,
  );
  const spies = [
    ...storages.map(storage => jest.spyOn(storage, "set").mockImplementation(() => undefined)),
    jest.spyOn(services.photoStore, "deletePhoto").mockResolvedValue(),
  ];
  app.unmount();
  spies.forEach(spy => spy.mockRestore());
  return renderApp(services, initialUrl);
}

/** Runs pending promises, and the timers that are due within `durationMs`. */
export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function resumeFromBackground({ appLifecycle }) {
  await act(async () => appLifecycle.setState("background"));
  await act(async () => appLifecycle.setState("active"));
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTimers();
}

export async function pressControl(name: string | RegExp, role = "button") {
  await pressElement(await screen.findByRole(role, { name }));
}

/** Also reports the start of the touch, as a phone does and `fireEvent.press` does not. */
export async function touchControl(name: string | RegExp) {
  const [rootView] = screen.UNSAFE_getByType(LastTouchProvider).children;
  fireEvent(rootView, "startShouldSetResponderCapture", { nativeEvent: { pageX: 0, pageY: 0 } });
  await pressControl(name);
}

export async function doublePressControl(name: string | RegExp) {
  const control = await screen.findByRole("button", { name });
  fireEvent.press(control);
  fireEvent.press(control);
  await advanceTimers();
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTimers();
}

export async function openTab(name: string) {
  await pressElement(await screen.findByLabelText(name));
}

/** On iOS the segments are drawn by one native view, so they cannot be queried by role. */
export async function selectSegment(label: string) {
  const control = screen.UNSAFE_getAllByType(SegmentedControl).findLast(({ props }) => props.values.includes(label));
  fireEvent(control, "change", { nativeEvent: { selectedSegmentIndex: control.props.values.indexOf(label) } });
  await advanceTimers();
}
