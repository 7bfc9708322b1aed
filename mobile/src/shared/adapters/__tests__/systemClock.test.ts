import { timeZoneSchema } from "@steadyplate/contracts/primitives";

import { systemClock } from "../systemClock";

it.each(["00:00", "23:59"])("returns the local date at %s", time => {
  jest.useFakeTimers({ now: new Date(`2027-01-07T${time}`) });
  expect(systemClock.getCurrentDate()).toBe("2027-01-07");
});

it("returns a time zone name that the server accepts", () => {
  expect(timeZoneSchema.safeParse(systemClock.getTimeZone()).success).toBe(true);
});
