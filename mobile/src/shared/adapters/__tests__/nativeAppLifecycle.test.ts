import { AppState } from "react-native";

import { nativeAppLifecycle } from "../nativeAppLifecycle";

test.each([
  ["active", "active"],
  ["background", "background"],
  ["inactive", "inactive"],
  ["unknown", "inactive"],
  [null, "inactive"],
])("the native state %s is read as %s", (nativeState, expected) => {
  AppState.currentState = nativeState;
  expect(nativeAppLifecycle.getState()).toBe(expected);
});

test("a listener receives each change", () => {
  const listener = jest.fn();
  nativeAppLifecycle.subscribe(listener);
  const [, emitChange] = AppState.addEventListener.mock.calls.findLast(([eventName]) => eventName === "change");
  emitChange("background");
  expect(listener.mock.calls).toEqual([["background"]]);
});

test("unsubscribing removes the native listener", () => {
  const unsubscribe = nativeAppLifecycle.subscribe(jest.fn());
  unsubscribe();
  expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});
