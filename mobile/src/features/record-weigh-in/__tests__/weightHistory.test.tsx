import { fireEvent, screen } from "@testing-library/react-native";

import { createTestAccount } from "../../../../test/createTestAccount";
import { advanceTimers, pressControl, renderApp } from "../../../../test/renderApp";
import { readWeights, saveWeight } from "../../../../test/weighInActions";

async function openHistory(account) {
  const { services } = createTestAccount(account);
  return { services, app: await renderApp(services, "/weight-history") };
}

describe("the history", () => {
  const weights = { "2026-12-31": 68.039, "2027-01-06": 69 };

  test("heads each week with its average and change", async () => {
    await openHistory({ weights: { "2026-12-21": 71, "2026-12-31": 70, "2027-01-04": 69, "2027-01-06": 70 } });

    for (const name of ["This week, Average 69.5 kg, −0.5 kg", "Last week, −1.0 kg", "21 Dec – 27 Dec 2026"]) {
      expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
    }
  });

  test("gives no weekly change after a gap of over 28 days", async () => {
    await openHistory({ weights: { "2026-12-08": 66, "2027-01-06": 70 } });

    expect(screen.getByRole("heading", { name: "This week" })).toBeOnTheScreen();
  });

  test("shows the trend beside a reading", async () => {
    await openHistory({ weights: { "2027-01-04": 71, "2027-01-05": 70.6, "2027-01-06": 69 } });

    expect(screen.getByRole("button", { name: "Yesterday, 69.0 kg" })).toHaveTextContent("70.2", { exact: false });
  });

  test("after a deletion, the pad has no Undo and types 9", async () => {
    await openHistory({ weights });
    fireEvent(screen.getByRole("button", { name: "Yesterday, 69.0 kg" }), "swipeableOpen");
    await advanceTimers(500);

    await pressControl("Weigh in");
    await pressControl("9");

    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
    expect(screen.getByLabelText("Weight: 9 kg")).toBeOnTheScreen();
  });

  test("shows an edited reading", async () => {
    await openHistory({ weights });
    await pressControl("Yesterday, 69.0 kg");
    await saveWeight("69.4");
    expect(screen.getByRole("button", { name: "Yesterday, 69.4 kg" })).toBeOnTheScreen();
  });

  test("an unchanged reading keeps its stored precision", async () => {
    const { services } = await openHistory({ weights });
    await pressControl("31 Dec 2026, 68.0 kg");
    await pressControl("Save");
    expect(readWeights(services)).toEqual(weights);
  });

  test("deletes a reading from its editor", async () => {
    const { services, app } = await openHistory({ weights });
    await pressControl("Yesterday, 69.0 kg");
    await pressControl("Delete weigh-in");
    expect(readWeights(services)).toEqual({ "2026-12-31": 68.039 });
    expect(app.getPathname()).toBe("/weight-history");
  });

  test("a swipe deletes a reading", async () => {
    const { services } = await openHistory({ weights });

    fireEvent(screen.getByRole("button", { name: "Yesterday, 69.0 kg" }), "swipeableOpen");
    await advanceTimers();

    expect(readWeights(services)).toEqual({ "2026-12-31": 68.039 });
  });

  async function deleteOnlyReading() {
    const { services } = await openHistory({ weights: { "2027-01-06": 69 } });
    fireEvent(screen.getByRole("button", { name: "Yesterday, 69.0 kg" }), "accessibilityAction");
    await advanceTimers();
    return services;
  }

  test("deleting the only reading shows the empty state", async () => {
    await deleteOnlyReading();
    expect(screen.getByText("No weigh-ins yet")).toBeOnTheScreen();
  });

  test("Undo restores a deleted reading", async () => {
    const services = await deleteOnlyReading();
    await pressControl("Undo");
    expect(readWeights(services)).toEqual({ "2027-01-06": 69 });
  });
});

describe("changing the date of a reading", () => {
  async function moveYesterdaysReading(date, { weights, isSubscriber, answer = true } = {}) {
    const { services, app } = await openHistory({ isSubscriber, weights: { ...weights, "2027-01-06": 69 } });
    services.dialogs.answer = answer;
    await pressControl("Yesterday, 69.0 kg");
    await saveWeight("", date);
    return { services, app };
  }

  test.each([true, false])("moves it when isSubscriber is %p", async isSubscriber => {
    const { services } = await moveYesterdaysReading("2027-01-05", { isSubscriber });

    expect(readWeights(services)).toEqual({ "2027-01-05": 69 });
  });

  test.each([
    [true, { "2027-01-05": 69 }],
    [false, { "2027-01-05": 70, "2027-01-06": 69 }],
  ])("to a date with a reading, answering %p to the replace question leaves %j", async (answer, expectedWeights) => {
    const { services } = await moveYesterdaysReading("2027-01-05", { answer, weights: { "2027-01-05": 70 } });

    expect(readWeights(services)).toEqual(expectedWeights);
  });

  test("to a week whose free check-in is used opens the paywall", async () => {
    const { app } = await moveYesterdaysReading("2026-12-30", { isSubscriber: false, weights: { "2026-12-29": 70 } });

    expect(app.getPathname()).toBe("/paywall");
  });
});
