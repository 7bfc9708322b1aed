import { screen } from "@testing-library/react-native";

import { addDays } from "@/shared/lib/calendarDate";

import { createFakeDocuments } from "../../../../test/fakes/createFakePartnerServices";
import {
  createGroupDocuments,
  createPartnerAccount,
  readStoredText,
  writeCheckIn,
} from "../../../../test/partnerFixtures";
import { advanceTimers, openTab, pressControl, renderApp } from "../../../../test/renderApp";
import { applyChange, renderPartners } from "./renderPartners";

function createSharingDocuments() {
  const documents = createGroupDocuments({ members: { sam: {}, maya: { weightViewerIds: ["sam"] } } });
  writeCheckIn(documents, { scorePoints: 97 });
  documents.setDocument("groups/pair/sharedWeights/maya", { date: "2027-01-07", weightKg: 68.4 });
  return documents;
}

function listListenerNames(services) {
  return [...services.partnerDatabase.observers.values()].sort();
}

function findObserver(services, listenerName) {
  return [...services.partnerDatabase.observers].find(([, name]) => name === listenerName)[0];
}

test("a user without partners is offered the three ways to add one", async () => {
  await renderPartners(createFakeDocuments());
  expect(screen.getAllByRole("button", { name: /Add a friend|Create a group|Join with a code/ })).toHaveLength(3);
});

test("a first visit offline says that it needs a connection", async () => {
  const { services } = createPartnerAccount(createGroupDocuments());
  services.network.setOnline(false);
  await renderApp(services, "/partners");
  expect(screen.getByText("Partners need a connection")).toBeOnTheScreen();
});

test("a partner's check-in appears while the tab is open", async () => {
  const documents = createGroupDocuments({ kind: "group", name: "Club", members: { sam: {}, maya: {}, aiko: {} } });
  await renderPartners(documents);
  await applyChange(() => writeCheckIn(documents));
  expect(screen.getByRole("button", { name: "Club, 1 of 3 checked in today" })).toBeOnTheScreen();
});

test("today and this week are each partner's own", async () => {
  const members = { sam: {}, maya: { timeZone: "Pacific/Honolulu" }, aiko: { timeZone: "Asia/Tokyo" } };
  const documents = createGroupDocuments({ kind: "group", name: "Club", members });
  for (const userId of ["maya", "aiko"]) writeCheckIn(documents, { userId, date: "2027-01-10" });
  await renderPartners(documents, { time: "2027-01-11T06:00Z" });
  expect(screen.getByRole("img", { name: "Maya: checked in on Sunday" })).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: "Aiko: no check-ins this week" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Nudge/ })).toHaveAccessibleName("Nudge Aiko");
});

test("on Monday morning, the leaderboard says whose score is still last week's", async () => {
  const documents = createGroupDocuments({ members: { sam: {}, maya: { timeZone: "Pacific/Honolulu" } } });
  writeCheckIn(documents, { date: "2027-01-10", scorePoints: 95 });
  await renderPartners(documents, { route: "/groups/pair", time: "2027-01-11T09:00Z" });
  expect(screen.getByText("Pace 90 + check-ins 5 · Sunday there")).toBeOnTheScreen();
});

test("a free partner can be nudged again when Monday starts while the tab is open", async () => {
  const documents = createGroupDocuments({ members: { sam: {}, maya: { nextCheckInDate: "2027-01-11" } } });
  const { clock } = await renderPartners(documents, { time: "2027-01-10T23:59" });
  clock.setTime("2027-01-11T00:00");
  await advanceTimers(60_000);
  expect(screen.getByRole("button", { name: "Nudge Maya" })).toBeOnTheScreen();
});

test("a shared weight is shown in the user's own unit", async () => {
  await renderPartners(createSharingDocuments(), { profile: { unit: "lb" } });
  expect(screen.getByText("150.8 lb")).toBeOnTheScreen();
});

test("a weight disappears as soon as the partner stops sharing it", async () => {
  const documents = createSharingDocuments();
  await renderPartners(documents);
  await applyChange(() => documents.updateDocument("groups/pair/memberships/maya", { weightViewerIds: [] }));
  expect(screen.queryByText("68.4 kg")).toBeNull();
});

test("a partner's weight is never stored", async () => {
  const services = await renderPartners(createSharingDocuments());
  expect(screen.getByText("68.4 kg")).toBeOnTheScreen();
  expect(readStoredText(services)).not.toContain("68.4");
});

test("the last known ticks and scores show after an offline restart", async () => {
  const services = await renderPartners(createSharingDocuments());
  screen.unmount();
  services.network.setOnline(false);
  await renderApp(services, "/partners");
  expect(screen.getByRole("img", { name: "Maya: checked in on Thursday" })).toBeOnTheScreen();
  expect(screen.getByText("97")).toBeOnTheScreen();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

test("the tab listens to the details of its groups", async () => {
  const services = await renderPartners(createSharingDocuments());
  expect(listListenerNames(services)).toEqual(["groups", "memberships", "nudges", "sharedDays", "sharedWeight"]);
});

test.each([
  ["another tab opens", () => openTab("Today")],
  ["the app goes to the background", services => applyChange(() => services.appLifecycle.setState("background"))],
])("the listeners of group details close when %s", async (_, hideScreen) => {
  const services = await renderPartners(createSharingDocuments());
  await hideScreen(services);
  expect(listListenerNames(services)).toEqual(["groups", "nudges"]);
});

test("a failed listener is reopened by Try again", async () => {
  const { partnerDatabase } = await renderPartners(createGroupDocuments());
  const failedObservers = [...partnerDatabase.observers.keys()];
  await applyChange(() => failedObservers.forEach(observer => observer.onError(new Error("resource-exhausted"))));
  await pressControl("Try again");
  const newObservers = [...partnerDatabase.observers.keys()].filter(observer => !failedObservers.includes(observer));
  expect(newObservers).toHaveLength(failedObservers.length);
});

test("a weight disappears when its listener is denied", async () => {
  const services = await renderPartners(createSharingDocuments());
  await applyChange(findObserver(services, "sharedWeight").onAccessDenied);
  expect(screen.queryByText("68.4 kg")).toBeNull();
});

test("a list of groups that is denied again on reopening shows a failure", async () => {
  const services = await renderPartners(createGroupDocuments());
  await applyChange(() => [1, 2].forEach(() => findObserver(services, "groups").onAccessDenied()));
  expect(screen.getByText("Your partners couldn’t be updated.")).toBeOnTheScreen();
});

test("a group that cannot be stored shows a failure", async () => {
  const documents = createGroupDocuments();
  const { storageProvider } = await renderPartners(documents);
  storageProvider.openStorage("account-sam").set = () => {
    throw new Error("ENOSPC");
  };
  await applyChange(() => documents.updateDocument("groups/pair", { code: null }));
  expect(screen.getByText("Your partners couldn’t be updated.")).toBeOnTheScreen();
});

describe("while Firestore is unreachable and the phone is online", () => {
  let documents;
  beforeEach(async () => {
    documents = createGroupDocuments();
    await applyChange(findObserver(await renderPartners(documents), "groups").onStale);
  });

  test("a notice says that the ticks may be outdated", () => {
    expect(screen.getByText(/can’t reach Steadyplate/)).toBeOnTheScreen();
  });

  test("the next confirmed value removes the notice", async () => {
    await applyChange(() => documents.updateDocument("groups/pair", { code: null }));
    expect(screen.queryByText(/can’t reach Steadyplate/)).toBeNull();
  });
});

describe("a refused write", () => {
  beforeEach(async () => {
    const { services } = createPartnerAccount(createGroupDocuments(), { weights: { "2027-01-07": 70 } });
    services.partnerDatabase.interceptWrite = () => Promise.reject(new Error("permission-denied"));
    await renderApp(services, "/partners");
  });

  test("shows a toast", () => {
    expect(screen.getByText(/An update didn’t reach your partners/)).toBeOnTheScreen();
  });

  test("shows a notice and no second toast after its retries", async () => {
    await advanceTimers(16_000);
    expect(screen.queryByText(/An update didn’t reach your partners/)).toBeNull();
    expect(screen.getByText(/Steadyplate keeps trying\. Check that your phone’s date/)).toBeOnTheScreen();
  });
});

test("a score without both trends says that it is check-in points only", async () => {
  await renderPartners(createGroupDocuments(), { weights: { "2027-01-07": 70 } });
  expect(screen.getByText(/^Check-in points only/)).toBeOnTheScreen();
});

test("the score's explanation shows the user's own breakdown", async () => {
  const weights = Object.fromEntries(Array.from({ length: 11 }, (_, index) => [addDays("2027-01-07", -index), 70]));
  await renderPartners(createGroupDocuments(), { weights, plan: { startDate: "2026-12-28", ratePerWeekKg: 0.7 } });
  await pressControl("How the score works");
  expect(screen.getByLabelText("Trend change: 0.00 kg")).toBeOnTheScreen();
  expect(screen.getByLabelText("Planned change: −0.40 kg")).toBeOnTheScreen();
});
