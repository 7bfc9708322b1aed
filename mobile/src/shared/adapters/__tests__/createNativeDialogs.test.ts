import { Alert } from "react-native";

import { createNativeDialogs } from "../createNativeDialogs";

let dialogs, showAlert;
beforeEach(() => {
  jest.useFakeTimers();
  dialogs = createNativeDialogs();
  showAlert = jest.spyOn(Alert, "alert").mockImplementation().mockClear();
});

function openDialog(options = {}) {
  const answer = dialogs.requestConfirmation({
    title: "Title",
    message: "Message",
    confirmLabel: "Delete",
    ...options,
  });
  const [, , buttons, { onDismiss }] = showAlert.mock.lastCall;
  return { answer, buttons, onDismiss };
}

test.each([
  ["Delete", true],
  ["Cancel", false],
])("pressing %s resolves to %s", async (label, expected) => {
  const { answer, buttons } = openDialog();
  buttons.find(({ text }) => text === label).onPress();
  expect(await answer).toBe(expected);
});

test("dismissing the dialog resolves to false", async () => {
  const { answer, onDismiss } = openDialog();
  onDismiss();
  expect(await answer).toBe(false);
});

test("a destructive confirmation has the destructive style", () => {
  expect(openDialog({ isDestructive: true }).buttons.map(({ style }) => style)).toEqual(["cancel", "destructive"]);
});

test("the second request of a double tap resolves to false without an alert", async () => {
  openDialog();
  const { answer } = openDialog();
  expect(await answer).toBe(false);
  expect(showAlert).toHaveBeenCalledTimes(1);
});

test("a request that is repeated after 500 ms shows an alert", () => {
  openDialog();
  jest.advanceTimersByTime(500);
  openDialog();
  expect(showAlert).toHaveBeenCalledTimes(2);
});
