import { renderHook } from "@testing-library/react-native";
import { reloadAppAsync } from "expo";

import { createFakeAppLifecycle } from "../../../../test/fakes/systemFakes";
import { useUnsavedInputRegistration } from "../../lib/unsavedInput";
import { reloadOnTimeZoneChange } from "../reloadOnTimeZoneChange";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }));
jest.useFakeTimers();

const services = { appLifecycle: createFakeAppLifecycle(), clock: { getTimeZone: () => "Europe/London" } };
reloadOnTimeZoneChange(services);
beforeEach(() => jest.clearAllMocks());

function resumeInTimeZone(timeZone) {
  services.appLifecycle.setState("background");
  services.clock.getTimeZone = () => timeZone;
  services.appLifecycle.setState("active");
}

test.each([
  ["Europe/London", 0],
  ["Asia/Tokyo", 1],
])("an app started in Europe/London and resumed in %s reloads %i times", (timeZone, expectedCount) => {
  resumeInTimeZone(timeZone);
  expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
});

function changeTimeZoneWithUnsavedInput() {
  const form = renderHook(() => useUnsavedInputRegistration(true));
  resumeInTimeZone("Asia/Tokyo");
  jest.runAllTimers();
  return form;
}

test("the app does not reload while a form has unsaved input", () => {
  changeTimeZoneWithUnsavedInput();
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test("the app reloads once the form with unsaved input is closed", () => {
  const form = changeTimeZoneWithUnsavedInput();
  form.unmount();
  jest.runAllTimers();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
