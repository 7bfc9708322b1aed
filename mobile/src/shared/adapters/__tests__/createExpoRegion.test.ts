import { getCalendars, getLocales } from "expo-localization";

import { createFakeAppLifecycle } from "../../../../test/fakes/systemFakes";
import { createExpoRegion } from "../createExpoRegion";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

beforeEach(() => {
  getLocales.mockReset().mockReturnValue([{ languageRegionCode: "US", regionCode: "GB" }]);
});

it("returns the region setting, not the region of the language", () => {
  expect(createExpoRegion(createFakeAppLifecycle()).getRegionCode()).toBe("GB");
});

it("reads the native locale once while the app stays active", () => {
  const region = createExpoRegion(createFakeAppLifecycle());

  region.getRegionCode();
  region.getRegionCode();

  expect(getLocales).toHaveBeenCalledTimes(1);
});

it("returns a region that was changed while the app was in the background", () => {
  const appLifecycle = createFakeAppLifecycle();
  const region = createExpoRegion(appLifecycle);
  appLifecycle.setState("background");
  region.getRegionCode();

  getLocales.mockReturnValue([{ regionCode: "AU" }]);
  appLifecycle.setState("active");

  expect(region.getRegionCode()).toBe("AU");
});

it.each([true, false])("returns a 24-hour clock setting of %p", uses24hourClock => {
  getCalendars.mockReturnValue([{ uses24hourClock }]);
  expect(createExpoRegion(createFakeAppLifecycle()).uses24HourClock()).toBe(uses24hourClock);
});
