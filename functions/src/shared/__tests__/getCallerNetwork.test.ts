import { getCallerNetwork } from "../getCallerNetwork";

test.each([
  ["203.0.113.7", "203.0.113.7"],
  ["198.51.100.1, 203.0.113.7", "203.0.113.7"],
  ["2001:db8:1:2:3:4:5:6", "2001:db8:1"],
  ["2001:db8:1::9", "2001:db8:1"],
])("X-Forwarded-For %s identifies the caller as %s", (header, expectedNetwork) => {
  expect(getCallerNetwork({ "x-forwarded-for": header })).toBe(expectedNetwork);
});
