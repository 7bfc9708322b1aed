import { onSnapshot } from "firebase/firestore";

import { createFirestoreServices } from "../createFirestoreServices";

jest.mock("firebase/firestore", () => ({ doc: jest.fn(), onSnapshot: jest.fn() }));

beforeEach(() => jest.useFakeTimers());

function subscribeToDocument(loadFirestore = async () => ({})) {
  const removeListener = jest.fn();
  onSnapshot.mockReset().mockReturnValue(removeListener);
  const reportError = jest.fn();
  const { subscriptionSource } = createFirestoreServices(loadFirestore, { reportError });
  return { unsubscribe: subscriptionSource.subscribe("user-1", jest.fn()), removeListener, reportError };
}

test("unsubscribing before Firestore has loaded opens no listener", async () => {
  const { unsubscribe } = subscribeToDocument();

  unsubscribe();
  await jest.runAllTimersAsync();

  expect(onSnapshot).not.toHaveBeenCalled();
});

test("unsubscribing after Firestore has loaded removes the listener", async () => {
  const { unsubscribe, removeListener } = subscribeToDocument();
  await jest.runAllTimersAsync();

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(1);
});

test("a listener reports a failure to load Firestore", async () => {
  const error = new Error("Service firestore is not available");

  const { reportError } = subscribeToDocument(() => Promise.reject(error));
  await jest.runAllTimersAsync();

  expect(reportError.mock.calls).toEqual([[error]]);
});
