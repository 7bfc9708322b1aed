import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { ConnectionError } from "@/shared/services";

import { createTestAccount } from "../../../../test/createTestAccount";
import { PURCHASED_STATUS } from "../../../../test/fakes/createFakeBilling";
import { pressControl, renderApp, touchControl } from "../../../../test/renderApp";
import { createFreeAccount, PURCHASE_LABEL } from "./paywallFixtures";

describe("offers", () => {
  test("the three plans show the store's prices, with the yearly one selected", async () => {
    await renderApp(createFreeAccount(), "/paywall");
    expect(await screen.findByRole("radio", { name: "Yearly, £39.99 a year" })).toBeChecked();
    expect(screen.getByRole("radio", { name: "Monthly, £6.99 a month" })).not.toBeChecked();
    expect(screen.getByRole("radio", { name: "Weekly, £2.49 a week" })).not.toBeChecked();
  });

  test("the plans are guarded against the second tap of the double tap that opened them", async () => {
    await renderApp(createFreeAccount());
    await touchControl("See plans");
    expect(screen.getByTestId("double-tap-guard")).toBeOnTheScreen();
  });

  test("only a plan that costs less than the monthly one shows a saving", async () => {
    await renderApp(createFreeAccount(), "/paywall");
    expect(await screen.findByText(/^Save/)).toHaveTextContent("Save 52%");
  });

  test("the charge after the free week follows the selected plan", async () => {
    await renderApp(createFreeAccount(), "/paywall");
    await pressControl(/^Monthly/, "radio");
    expect(screen.getByText("7 days free, then £6.99 a month. Cancel any time.")).toBeVisible();
    expect(screen.getByText("Thu 14 Jan")).toBeVisible();
  });

  test("a used free week is not promised again", async () => {
    const services = createFreeAccount();
    services.billing.offers.forEach(offer => (offer.hasFreeWeek = false));
    await renderApp(services, "/paywall");
    expect(await screen.findByText("£39.99 a year, starting today. Cancel any time.")).toBeVisible();
    expect(screen.queryByText(/free week|days free/)).toBeNull();
  });

  test("without offers the paywall says that purchases are unavailable", async () => {
    const services = createFreeAccount();
    services.billing.offers = [];
    await renderApp(services, "/paywall");
    expect(await screen.findByText(/^Purchases are unavailable/)).toBeVisible();
  });

  test("offers that failed to load can be loaded again", async () => {
    const services = createFreeAccount();
    jest.spyOn(services.billing, "getOffers").mockRejectedValueOnce(new ConnectionError());
    await renderApp(services, "/paywall");
    await pressControl("Try again");
    expect(await screen.findAllByRole("radio")).toHaveLength(3);
  });

  test("an unanswered request for offers does not block the next visit", async () => {
    const services = createFreeAccount();
    jest.spyOn(services.billing, "getOffers").mockReturnValueOnce(new Promise(() => undefined));
    await renderApp(services);
    await pressControl("Weigh in");
    await pressControl("Close");
    await pressControl("Weigh in");
    expect(await screen.findAllByRole("radio")).toHaveLength(3);
  });

  test.each(["Terms", "Privacy"])("the %s link opens its page", async linkName => {
    const app = await renderApp(createFreeAccount(), "/paywall");
    await pressControl(linkName, "link");
    expect(app.getPathname()).toBe(`/${linkName.toLowerCase()}`);
  });
});

describe("a locked action", () => {
  test("opens the paywall with its reason", async () => {
    await renderApp(createFreeAccount());
    await pressControl("Weigh in");
    expect(screen.getByText("The free plan has one check-in a week.")).toBeVisible();
  });

  test("continues after a purchase", async () => {
    const app = await renderApp(createFreeAccount());
    await pressControl("Weigh in");
    await pressControl(PURCHASE_LABEL);
    expect(app.getPathname()).toBe("/weigh-in");
  });

  test("is discarded when the paywall is closed", async () => {
    const app = await renderApp(createFreeAccount());
    await pressControl("Weigh in");
    await pressControl("Close");
    act(() => router.navigate("/paywall"));
    await pressControl(PURCHASE_LABEL);
    expect(app.getPathname()).toBe("/");
  });
});

test("a link to the paywall leads a subscriber to Today", async () => {
  const app = await renderApp(createTestAccount().services, "/paywall");
  expect(app.getPathname()).toBe("/");
});

describe("Settings", () => {
  test("a free user subscribes and returns to the new status", async () => {
    await renderApp(createFreeAccount(), "/settings");
    await pressControl("Free plan, See plans");
    await pressControl(PURCHASE_LABEL);
    expect(screen.getByRole("button", { name: "Yearly plan, Manage" })).toBeVisible();
  });

  test("Manage opens the store's subscription page", async () => {
    const { services } = createTestAccount();
    await renderApp(services, "/settings");
    await pressControl("Yearly plan, Manage");
    expect(services.externalLinks.calls).toEqual([["openUrl", services.billing.managementUrl]]);
  });

  test.each([
    [PURCHASED_STATUS, "Your subscription is active"],
    [{ state: "none" }, "We found no active subscription on this store account."],
  ])("Restore purchases reports its result (%#)", async (status, expectedMessage) => {
    const services = createFreeAccount();
    services.billing.status = status;
    await renderApp(services, "/settings");
    await pressControl("Restore purchases");
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});
