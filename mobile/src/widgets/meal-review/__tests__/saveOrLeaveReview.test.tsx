import { act, fireEvent, screen } from "@testing-library/react-native";

import { readStoredEntries } from "../../../../test/foodActions";
import { queryReviewHeading, startMealScan, submitDescription } from "../../../../test/mealScanActions";
import { advanceTimers, pressControl, typeText } from "../../../../test/renderApp";
import { getMealTotal, openReview, swapRice } from "./reviewHelpers";

describe("saving", () => {
  test("a photo's entries keep the note, assumptions and badge", async () => {
    const { services } = await startMealScan();
    await typeText("Note (optional)", "stir-fried");
    await pressControl("Take photo");

    await pressControl("Save to lunch");

    expect(readStoredEntries(services)[2]).toMatchObject({
      origin: "scan",
      note: "stir-fried",
      assumptions: "With some oil",
      roughGuess: true,
    });
  });

  test("a description's entries go to the chosen slot", async () => {
    const { services } = await startMealScan();
    await submitDescription();

    await pressControl("Dinner", "radio");
    await pressControl("Save to dinner");

    expect(readStoredEntries(services)[0]).toMatchObject({ origin: "text", slot: "dinner" });
  });

  test("a scan opened from a past day's slot goes to that day and slot", async () => {
    const { services } = await startMealScan({ url: "/food" });
    await pressControl(/^Wednesday /);
    await pressControl("Add to breakfast");
    fireEvent.press(screen.getAllByRole("button", { name: "Scan meal" }).at(-1));
    await pressControl("Take photo");

    await pressControl("Save to breakfast · Yesterday");

    expect(readStoredEntries(services, "2027-01-06").map(entry => entry.slot)).toEqual(Array(3).fill("breakfast"));
    expect(readStoredEntries(services)).toEqual([]);
  });

  test("a meal in Review at midnight is saved to the day of its scan", async () => {
    const { services } = await openReview();
    services.clock.setTime("2027-01-08T00:01");
    await advanceTimers(60_000);

    await pressControl("Save to lunch · Yesterday");

    expect(readStoredEntries(services, "2027-01-07")).toContainEqual(expect.objectContaining({ name: "White rice" }));
  });

  test("invalid route parameters mean the current meal", async () => {
    const { services } = await openReview({ url: "/scan-meal?date=2027-13-45&slot=brunch" });

    await pressControl("Save to lunch");

    expect(readStoredEntries(services)).toHaveLength(3);
  });

  test("a double tap logs the meal once", async () => {
    const { services } = await openReview();
    const saveButton = screen.getByRole("button", { name: "Save to lunch" });

    await act(async () => [1, 2].forEach(() => fireEvent.press(saveButton)));

    expect(readStoredEntries(services)).toHaveLength(3);
  });

  test("with a full disk, the estimate arrives and a failed save keeps it", async () => {
    const { services } = await startMealScan();
    jest.spyOn(services.storageProvider.openStorage("account-user-1"), "set").mockImplementation(() => {
      throw new Error("Storage is full");
    });
    await pressControl("Take photo");

    await pressControl("Save to lunch");

    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(getMealTotal(513)).toBeVisible();
  });

  test("a subscription that expires during Review does not lose the meal", async () => {
    const { services } = await openReview();

    services.clock.setTime("2099-06-01T12:00");
    await advanceTimers(60_000);

    expect(getMealTotal(513)).toBeVisible();
  });
});

describe("leaving", () => {
  test.each(["Back", "Discard meal"])("%s asks first, and declining keeps the corrections", async buttonName => {
    const { services } = await openReview();
    await swapRice();
    services.dialogs.answer = false;

    await pressControl(buttonName);

    expect(services.dialogs.confirmations).toHaveLength(1);
    expect(getMealTotal(503)).toBeVisible();
  });

  test("Back returns to the description", async () => {
    await startMealScan();
    await submitDescription("two eggs");

    await pressControl("Back");

    expect(screen.getByLabelText("What did you eat?")).toHaveDisplayValue("two eggs");
  });

  test("Save closes the screen without asking", async () => {
    const { services } = await openReview();

    await pressControl("Save to lunch");

    expect(services.dialogs.confirmations).toEqual([]);
    expect(queryReviewHeading()).toBeNull();
  });
});
