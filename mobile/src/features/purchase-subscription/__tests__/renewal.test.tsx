import { refreshSubscriptionContract } from "@steadyplate/contracts/subscription";
import { screen } from "@testing-library/react-native";
import { millisecondsInMinute } from "date-fns/constants";

import { createSubscriptionStore } from "@/entities/subscription";

import { createTestAccount } from "../../../../test/createTestAccount";
import { advanceTimers, pressControl, renderApp, selectSegment, typeText } from "../../../../test/renderApp";
import { scanBarcode, UNKNOWN_BARCODE } from "../../../../test/scanBarcode";

const EXPIRY_TIME = "2027-01-07T12:31";
const NEXT_MORNING_TIME = "2027-01-08T07:00";
const TRIAL = { status: "trial", plan: "year", renewal: "automatic", expiresAt: new Date(EXPIRY_TIME).getTime() };

/** The week's free check-in is used, and `refreshSubscription` never replies. */
function createTrialAccount(subscriptionFields = {}) {
  const { services, stores } = createTestAccount({ time: "2027-01-07T12:30", weights: { "2027-01-05": 70 } });
  const { setValue } = stores.getStore(createSubscriptionStore).getState();
  setValue({ ...TRIAL, ...subscriptionFields });
  services.cloudFunctions.setHandler(refreshSubscriptionContract, () => new Promise(() => undefined));
  return services;
}

async function advanceToExpiry({ clock }) {
  clock.setTime(EXPIRY_TIME);
  await advanceTimers(millisecondsInMinute);
}

describe("while a renewal is being checked", () => {
  test("a food typed in the barcode scanner is kept", async () => {
    const services = createTrialAccount();
    await renderApp(services, "/scan-barcode");
    await scanBarcode(UNKNOWN_BARCODE);
    await typeText("Name", "Seed crackers");
    await advanceToExpiry(services);
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Seed crackers");
  });

  test("a meal description stays on screen", async () => {
    const services = createTrialAccount();
    await renderApp(services, "/scan-meal");
    await selectSegment("Describe");
    await typeText("What did you eat?", "two eggs");
    await advanceToExpiry(services);
    expect(screen.getByLabelText("What did you eat?")).toHaveDisplayValue("two eggs");
  });

  test("the first launch after the expiry opens the weigh-in pad", async () => {
    const services = createTrialAccount();
    services.clock.setTime(NEXT_MORNING_TIME);
    const app = await renderApp(services, "/weigh-in");
    expect(app.getPathname()).toBe("/weigh-in");
  });
});

describe("the paywall", () => {
  test("explains a renewal that cannot be checked offline", async () => {
    const services = createTrialAccount();
    services.network.setOnline(false);
    await renderApp(services);
    await advanceToExpiry(services);
    await pressControl("Weigh in");
    expect(screen.getByText(/no need to subscribe again/)).toBeVisible();
  });

  test.each([
    ["on hold", "paymentFailed"],
    ["paused", "automatic"],
  ])("links to the store for a subscription that is %s", async (_name, renewal) => {
    const services = createTrialAccount({ status: "expired", renewal });
    await renderApp(services, "/paywall");
    await pressControl("Manage subscription");
    expect(services.externalLinks.calls).toEqual([["openUrl", services.billing.managementUrl]]);
  });

  test("shows the plans on request while a subscription is on hold", async () => {
    await renderApp(createTrialAccount({ status: "expired", renewal: "paymentFailed" }), "/paywall");
    await pressControl("See plans");
    expect(await screen.findAllByRole("radio")).toHaveLength(3);
  });

  test("guards the requested plans against a second tap on See plans", async () => {
    await renderApp(createTrialAccount({ status: "expired", renewal: "paymentFailed" }), "/paywall");
    await pressControl("See plans");
    expect(screen.getByTestId("double-tap-guard")).toBeOnTheScreen();
  });
});
