import { act, fireEvent, screen } from "@testing-library/react-native";

import { createWeighInStore, selectWeighIn } from "@/entities/weight";

import { openStores } from "../createTestAccount";
import { createGroupDocuments, createPartnerAccount } from "../partnerFixtures";
import { advanceTimers, openTab, pressControl, renderApp } from "../renderApp";

async function enterWeight() {
  for (const name of ["Weigh in", "6", "8", "Decimal mark", "4", "Save"]) await pressControl(name);
}

async function openPartnerView(documents) {
  screen.unmount();
  await renderApp(createPartnerAccount(documents, { userId: "maya" }).services, "/partners");
}

test("acceptance 9: with sharing off, the partner sees the check-in tick but no weight", async () => {
  const documents = createGroupDocuments();
  const { services } = createPartnerAccount(documents);
  await renderApp(services);
  await enterWeight();

  await openPartnerView(documents);
  expect(screen.getByRole("img", { name: "Sam: checked in on Thursday" })).toBeOnTheScreen();
  expect(screen.queryByText(/68\.4/)).toBeNull();
  expect(JSON.stringify(services.partnerDatabase.writes)).not.toContain("68.4");
});

test("acceptance 9: with sharing on, the partner also sees the weight", async () => {
  const documents = createGroupDocuments();
  await renderApp(createPartnerAccount(documents).services);
  await enterWeight();
  await openTab("Partners");
  await pressControl(/^You and Maya/);
  fireEvent(screen.getByLabelText("Share with Maya"), "valueChange", true);
  await advanceTimers();

  await openPartnerView(documents);
  expect(screen.getByText("68.4 kg")).toBeOnTheScreen();
});

async function saveWeightOffline() {
  const documents = createGroupDocuments();
  const { services } = createPartnerAccount(documents);
  await renderApp(services);
  act(() => services.network.setOnline(false));
  await enterWeight();
  return { services, documents };
}

test("acceptance 12: an offline weigh-in is saved on the phone only", async () => {
  const { services, documents } = await saveWeightOffline();
  expect(selectWeighIn(openStores(services).getStore(createWeighInStore).getState(), "2027-01-07").weightKg).toBe(68.4);
  expect(documents.listDocuments("groups/pair/sharedDays")).toEqual([]);
});

test("acceptance 12: an offline weigh-in reaches the partner once the connection returns", async () => {
  const { services, documents } = await saveWeightOffline();
  act(() => services.network.setOnline(true));
  await advanceTimers();
  await openPartnerView(documents);
  expect(screen.getByRole("img", { name: "Sam: checked in on Thursday" })).toBeOnTheScreen();
});
