import { act, fireEvent, screen } from "@testing-library/react-native";

import { CloudFunctionError } from "@/shared/services";

import { readStoredEntries, typeFoodQuery } from "../../../../test/foodActions";
import {
  createAnalysisResponse,
  createDeferred,
  createScanQuota,
  listAnalysisRequests,
  queryReviewHeading,
  startMealScan,
  submitDescription,
} from "../../../../test/mealScanActions";
import { advanceTimers, pressControl, renderApp, typeText } from "../../../../test/renderApp";

/** Refuses the first request with `details`, and answers later ones. */
function startWithRefusal(details) {
  const error = new CloudFunctionError("analyzeMeal", "UNAVAILABLE", details);
  return startMealScan({ handleRequest: jest.fn(() => createAnalysisResponse()).mockRejectedValueOnce(error) });
}

async function startPendingAnalysis() {
  const { promise, resolve } = createDeferred();
  const handleRequest = jest.fn(() => promise);
  const { services } = await startMealScan({ handleRequest });
  await pressControl("Take photo");
  return { services, resolve, signal: handleRequest.mock.calls[0][1].signal };
}

describe("while analysing", () => {
  test("the photo and the progress are shown, and a slow reply is explained", async () => {
    await startPendingAnalysis();

    await advanceTimers(10_000);

    expect(screen.getByLabelText("Your meal photo")).toBeVisible();
    expect(screen.getByRole("progressbar", { name: /Still working/ })).toBeVisible();
  });

  test.each(["Cancel", "Close"])("%s aborts the request", async buttonName => {
    const { signal } = await startPendingAnalysis();

    await pressControl(buttonName);

    expect(signal.aborted).toBe(true);
  });

  test("a reply after Cancel is ignored, and the photo is kept", async () => {
    const { resolve } = await startPendingAnalysis();
    await pressControl("Cancel");

    await act(async () => resolve(createAnalysisResponse()));

    expect(queryReviewHeading()).toBeNull();
    expect(screen.getByLabelText("Your meal photo")).toBeVisible();
  });
});

describe("failures", () => {
  test.each([
    ["subscriptionRequired", /hasn’t confirmed your renewal/, "Search foods"],
    ["tooManyFailedScans", /paused until midnight/, "Search foods"],
    ["photoNotSupported", /Descriptions still work/, "Describe it instead"],
    ["estimatorTimeout", /took too long/, "Search foods"],
    ["estimatorUnavailable", /Try again shortly/, "Search foods"],
    ["invalidEstimate", /didn’t add up/, "Search foods"],
    ["requestTooLarge", /too large to send/, "Search foods"],
    ["unknownReason", /Something went wrong/, "Search foods"],
  ])("%s has its own message and alternative", async (reason, expectedMessage, expectedAction) => {
    await startWithRefusal({ reason });

    await pressControl("Take photo");

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    expect(screen.getByRole("button", { name: expectedAction })).toBeVisible();
  });

  test("a retry sends the same photo and note", async () => {
    const { services } = await startWithRefusal({ reason: "estimatorTimeout" });
    await typeText("Note (optional)", "half eaten");
    await pressControl("Take photo");

    await pressControl("Try again");

    const [firstRequest, secondRequest] = listAnalysisRequests(services);
    expect(secondRequest).toEqual({ ...firstRequest, scanId: expect.any(String), lostScanIds: [firstRequest.scanId] });
    expect(queryReviewHeading()).toBeVisible();
  });

  test("a result without food keeps the description and uses no scan", async () => {
    await startMealScan({ handleRequest: () => createAnalysisResponse({ items: [], quota: createScanQuota(0) }) });

    await submitDescription("qwerty");

    expect(screen.getByRole("alert")).toHaveTextContent(/didn’t recognise any food/);
    expect(screen.getByLabelText("What did you eat?")).toHaveDisplayValue("qwerty");
    expect(screen.getByText(/20 scans left today/)).toBeVisible();
  });

  test("offline, a description needs a connection", async () => {
    const { services } = await startMealScan();
    await act(async () => services.network.setOnline(false));
    await submitDescription("two eggs");
    expect(screen.getByRole("alert")).toHaveTextContent(/needs a connection/);
  });

  test("a description typed offline can be sent after reconnecting", async () => {
    const { services } = await startMealScan();
    await act(async () => services.network.setOnline(false));
    await submitDescription("two eggs");

    await act(async () => services.network.setOnline(true));
    await pressControl("Try again");

    expect(listAnalysisRequests(services)).toMatchObject([{ description: "two eggs" }]);
  });

  test("offline, search reads the description instead", async () => {
    const { services } = await startMealScan();
    await act(async () => services.network.setOnline(false));
    await submitDescription("150 g white rice\n100 g banana");

    for (const name of ["Search foods", /^Add 2 foods/, "Done"]) await pressControl(name);

    expect(screen.getByLabelText("Meal total: 284 kcal")).toBeVisible();
  });
});

describe("access", () => {
  test("the count in a reply survives a restart", async () => {
    const handleRequest = () => createAnalysisResponse({ quota: createScanQuota(19) });
    const { services, app } = await startMealScan({ handleRequest });
    await pressControl("Take photo");
    await pressControl("Save to lunch");

    app.unmount();
    await renderApp(services, "/scan-meal");

    expect(screen.getByText("1 scan left today")).toBeVisible();
  });

  test("once the server reports the limit, the text is kept and nothing more is sent", async () => {
    const { services } = await startWithRefusal({ reason: "scanLimitReached", quota: createScanQuota(20) });
    await submitDescription("two eggs");

    await pressControl("Try again");

    expect(screen.getByRole("alert")).toHaveTextContent(/used all 20 meal scans/);
    expect(screen.getByLabelText("What did you eat?")).toHaveDisplayValue("two eggs");
    expect(listAnalysisRequests(services)).toHaveLength(1);
  });

  test.each([
    ["while the screen is open", () => advanceTimers(60_000)],
    [
      "on resume",
      services => act(async () => ["background", "active"].forEach(state => services.appLifecycle.setState(state))),
    ],
  ])("the limit ends at midnight %s", async (_description, notifyApp) => {
    const { services } = await startMealScan({ usedScanCount: 20, time: "2027-01-07T23:59" });

    services.clock.setTime("2027-01-08T00:00");
    await notifyApp(services);

    expect(await screen.findByText("20 scans left today")).toBeVisible();
  });

  test("at the limit, a meal can still be built by search", async () => {
    const { services } = await startMealScan({ usedScanCount: 20 });

    await pressControl("Search foods");
    await typeFoodQuery("150g chicken");
    fireEvent.press(screen.getAllByRole("button", { name: /^Add Chicken breast/ })[0]);
    await pressControl("Done");
    await pressControl("Save to lunch");

    expect(readStoredEntries(services)).toMatchObject([{ name: "Chicken breast", grams: 150 }]);
  });

  test("a deep link does not start a free user's camera", async () => {
    await startMealScan({ isSubscriber: false });
    expect(screen.queryByTestId("meal-camera")).toBeNull();
  });

  test("a deep link leads a free user to the plans", async () => {
    const { app } = await startMealScan({ isSubscriber: false });

    await pressControl("See plans");

    expect(app.getPathname()).toBe("/paywall");
  });
});
