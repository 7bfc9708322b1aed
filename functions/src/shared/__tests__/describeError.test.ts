import { describeError } from "../createCallable";

test.each([
  [7, 7],
  ["auth/insufficient-permission", "auth/insufficient-permission"],
  ["user@example.com is unknown", undefined],
])("an error with the code %p is logged with errorCode %p", (code, expectedCode) => {
  expect(describeError(Object.assign(new Error("Request failed"), { code })).errorCode).toBe(expectedCode);
});
