import { Alert } from "react-native";

import { nativeDialogs } from "../nativeDialogs";

function openDialog(options = {}) {
  const showAlert = jest.spyOn(Alert, "alert").mockImplementation();
  const answer = nativeDialogs.requestConfirmation({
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
