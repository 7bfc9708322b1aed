import { act, screen } from "@testing-library/react-native";

import { t } from "@/shared/i18n";

import { ACTIVE_SUBSCRIPTION, createTestAccount } from "../../../../test/createTestAccount";
import { createIntakeEntries } from "../../../../test/insightsFixtures";
import { renderApp } from "../../../../test/renderApp";

const PENDING_TEXT = "Checking your subscription…";
const READ_ONLY_TEXT = /^Your food log is read-only/;

async function renderFirstSignIn(initialUrl?) {
  const { services } = createTestAccount({ isSubscriptionStored: false, foodEntries: createIntakeEntries({ 0: 500 }) });
  await renderApp(services, initialUrl);
  return services;
}

test.each(["/", "/food", "/insights", "/settings"])("%s offers no plans before the server answers", async url => {
  await renderFirstSignIn(url);

  expect(screen.getByText(PENDING_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText("See plans")).toBeNull();
});

test("Today's actions show no lock before the server answers", async () => {
  await renderFirstSignIn();

  expect(screen.queryAllByHintText(t("today.actions.lockedHint"))).toHaveLength(0);
});

test("a subscriber's record removes the notice", async () => {
  const services = await renderFirstSignIn();

  await act(async () => services.subscriptionSource.emitSubscription(ACTIVE_SUBSCRIPTION));

  expect(screen.queryByText(PENDING_TEXT)).toBeNull();
  expect(screen.queryByText(READ_ONLY_TEXT)).toBeNull();
});

test("the absence of a record is remembered after a restart", async () => {
  const services = await renderFirstSignIn();

  await act(async () => services.subscriptionSource.emitSubscription(null));
  screen.unmount();
  await renderApp(services);

  expect(screen.getByText(READ_ONLY_TEXT)).toBeOnTheScreen();
});

test("the free plan shows offline", async () => {
  const services = await renderFirstSignIn();

  await act(async () => services.network.setOnline(false));

  expect(screen.getByText(READ_ONLY_TEXT)).toBeOnTheScreen();
});
