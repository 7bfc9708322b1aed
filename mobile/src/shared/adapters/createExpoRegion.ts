import { getCalendars, getLocales, type Locale } from "expo-localization";

import type { AppLifecycle, Region } from "../services/system";

export function createExpoRegion(appLifecycle: AppLifecycle): Region {
  // Every formatted date needs the region, so the native result is cached. It can change only outside the app.
  let locale: Locale | null = null;
  appLifecycle.subscribe(() => {
    locale = null;
  });

  return {
    getRegionCode: () => {
      locale ??= getLocales()[0];
      return locale.regionCode;
    },
    uses24HourClock: () => getCalendars()[0].uses24hourClock === true,
  };
}
