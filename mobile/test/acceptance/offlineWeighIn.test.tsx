import { act, screen } from "@testing-library/react-native";

import { createTestAccount, openStores } from "../createTestAccount";
import { advanceTimers, pressControl, renderApp } from "../renderApp";
import { getCloudWeights, getLocalWeights, runFirstSync } from "../syncFixtures";
import { saveWeight } from "../weighInActions";

async function saveWeightOffline() {
  const { services } = createTestAccount();
  await runFirstSync(services);
  services.network.setOnline(false);
  await renderApp(services);

  await pressControl("Weigh in");
  await saveWeight("69.5");
  await pressControl("Settings");
  return services;
}

test("acceptance 12: a weigh-in made offline is saved and shown as pending", async () => {
  const services = await saveWeightOffline();
  expect(getLocalWeights(openStores(services))).toEqual({ "2027-01-07": 69.5 });
  expect(getCloudWeights(services.syncDatabase.server)).toEqual({});
  expect(screen.getByText(/1 change pending/)).toBeOnTheScreen();
});

test("acceptance 12: a weigh-in made offline syncs once the connection returns", async () => {
  const services = await saveWeightOffline();
  act(() => services.network.setOnline(true));
  await advanceTimers();
  expect(getCloudWeights(services.syncDatabase.server)).toEqual({ "2027-01-07": 69.5 });
  expect(screen.queryByText(/pending/)).toBeNull();
});
