import { reloadAppAsync } from "expo";

import { createFakeAppLifecycle } from "../../../../test/fakes/systemFakes";
import { reloadOnTimeZoneChange } from "../reloadOnTimeZoneChange";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }));

test.each([
  ["Europe/London", 0],
  ["Asia/Tokyo", 1],
])("an app started in Europe/London and resumed in %s reloads %i times", (timeZone, expectedCount) => {
  jest.clearAllMocks();
  const services = { appLifecycle: createFakeAppLifecycle(), clock: { getTimeZone: () => "Europe/London" } };
  reloadOnTimeZoneChange(services);
  services.appLifecycle.setState("background");
  services.clock.getTimeZone = () => timeZone;
  services.appLifecycle.setState("active");
  expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
});
