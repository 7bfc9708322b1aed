import { sendNudgeContract } from "@steadyplate/contracts/nudges";
import { screen } from "@testing-library/react-native";

import { defineNudgeBackgroundTask } from "@/features/send-nudge";

import { createFakeDocuments } from "../../../../test/fakes/createFakePartnerServices";
import { createGroupDocuments } from "../../../../test/partnerFixtures";
import { advanceTimers, openTab, pressControl, renderApp } from "../../../../test/renderApp";
import { applyChange, refuseCalls, renderPartners } from "./renderPartners";

let documents;
beforeEach(() => {
  documents = createGroupDocuments();
});

function writeNudge({ fromUserId = "maya", date = "2027-01-07" } = {}) {
  documents.setDocument(`nudges/${fromUserId}_sam_${date}`, { fromUserId, toUserId: "sam", date, sentAt: 0 });
}

describe("sending", () => {
  async function sendNudge() {
    const services = await renderPartners(documents);
    services.cloudFunctions.setHandler(sendNudgeContract, () => ({ date: "2027-01-07" }));
    await pressControl("Nudge Maya");
    return services;
  }

  test("tells the sender that delivery can be delayed", async () => {
    const { cloudFunctions } = await sendNudge();
    expect(cloudFunctions.calls).toContainEqual({ name: "sendNudge", request: { toUserId: "maya" } });
    expect(screen.getByText(/If their app is closed, it can take a while/)).toBeOnTheScreen();
  });

  test("is not offered again that day, even after a restart", async () => {
    const services = await sendNudge();
    screen.unmount();
    await renderApp(services, "/partners");
    expect(screen.getByText("Nudged")).toBeOnTheScreen();
  });

  test("is offered again on the partner's next day", async () => {
    const services = await sendNudge();
    services.clock.setTime("2027-01-08T00:01");
    await advanceTimers(60_000);
    expect(screen.getByRole("button", { name: "Nudge Maya" })).toBeOnTheScreen();
  });

  test("is not offered for a free user who has used the week's check-in", async () => {
    documents.updateDocument("groups/pair/memberships/maya", { nextCheckInDate: "2027-01-11" });
    await renderPartners(documents);
    expect(screen.getByText("Done for this week")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Nudge Maya" })).toBeNull();
  });

  test("explains the server's refusal", async () => {
    refuseCalls(await renderPartners(documents), sendNudgeContract, { reason: "alreadyNudged" });
    await pressControl("Nudge Maya");
    expect(screen.getByText("You’ve already nudged Maya today.")).toBeOnTheScreen();
  });

  test("needs a connection", async () => {
    const { network } = await renderPartners(documents);
    await applyChange(() => network.setOnline(false));
    await pressControl("Nudge Maya");
    expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
  });
});

describe("receiving in the app", () => {
  async function weighInFromCard() {
    for (const buttonName of ["Weigh in now", "7", "0", "Save"]) await pressControl(buttonName);
    await openTab("Partners");
  }

  test("a nudge shows at once on another screen", async () => {
    await renderPartners(documents, { route: "/targets" });
    await applyChange(writeNudge);
    expect(screen.getByText("Maya nudged you")).toBeOnTheScreen();
  });

  test("a nudge's toast leads to the weigh-in pad", async () => {
    await renderPartners(documents, { route: "/targets" });
    await applyChange(writeNudge);
    await pressControl("Check in");
    expect(screen).toHavePathname("/weigh-in");
  });

  test("the tab lists today's nudges after the toast has gone", async () => {
    documents = createGroupDocuments({ kind: "group", name: "Club", members: { sam: {}, maya: {}, jonas: {} } });
    writeNudge();
    writeNudge({ fromUserId: "jonas" });
    await renderPartners(documents);
    await advanceTimers(7000);
    expect(screen.getByText("Maya and Jonas nudged you")).toBeOnTheScreen();
  });

  test("a weigh-in removes the nudge's card", async () => {
    writeNudge();
    await renderPartners(documents);
    await weighInFromCard();
    expect(screen.queryByRole("button", { name: "Weigh in now" })).toBeNull();
  });

  test("a weigh-in dismisses the nudge's notification", async () => {
    writeNudge();
    const { notifications } = await renderPartners(documents);
    notifications.presented = [{ id: "nudge/maya" }, { id: "other" }];
    await weighInFromCard();
    expect(notifications.presented).toEqual([{ id: "other" }]);
  });

  test("a nudge that arrives while the app is in the background becomes a notification", async () => {
    const { appLifecycle, notifications } = await renderPartners(documents);
    await pressControl("Turn on notifications");
    await applyChange(() => appLifecycle.setState("background"));
    await applyChange(writeNudge);
    expect(notifications.presented).toMatchObject([{ title: "Maya nudged you" }]);
  });
});

describe("the background task", () => {
  async function launchApp(accountOptions) {
    const services = await renderPartners(documents, { route: "/", ...accountOptions });
    defineNudgeBackgroundTask(services);
    return { services, presentNotification: jest.spyOn(services.notifications, "presentNotification") };
  }

  test("presents a nudge once while the app is closed", async () => {
    const { services, presentNotification } = await launchApp();
    screen.unmount();
    writeNudge();
    await services.backgroundTasks.runRegisteredTasks();
    await services.backgroundTasks.runRegisteredTasks();
    expect(presentNotification.mock.calls).toMatchObject([
      [{ channel: "nudges", title: "Maya nudged you", route: "/partners" }],
    ]);
  });

  test("skips a nudge that the app has shown", async () => {
    writeNudge();
    const { services, presentNotification } = await launchApp();
    screen.unmount();
    await services.backgroundTasks.runRegisteredTasks();
    expect(presentNotification).not.toHaveBeenCalled();
  });

  test("leaves a suspended app to list its nudge without announcing it again", async () => {
    const { services } = await launchApp();
    services.partnerDatabase.listNudges = async () => [{ fromUserId: "maya", date: "2027-01-07" }];
    await services.backgroundTasks.runRegisteredTasks();
    await applyChange(writeNudge);
    await openTab("Partners");
    expect(screen.getAllByText("Maya nudged you")).toHaveLength(1);
  });

  test.each([
    ["from yesterday", { date: "2027-01-06" }, {}],
    ["after the user has weighed in", {}, { weights: { "2027-01-07": 70 } }],
    ["that would lead a free user to the paywall", {}, { isSubscriber: false, weights: { "2027-01-06": 70 } }],
  ])("drops a nudge %s", async (_, nudge, accountOptions) => {
    const { services, presentNotification } = await launchApp(accountOptions);
    screen.unmount();
    writeNudge(nudge);
    expect(await services.backgroundTasks.runRegisteredTasks()).toHaveLength(1);
    expect(presentNotification).not.toHaveBeenCalled();
  });

  test("is not registered for a user without groups", async () => {
    documents = createFakeDocuments();
    const { services } = await launchApp();
    expect(services.backgroundTasks.registeredNames.size).toBe(0);
  });

  test("unregisters itself after sign-out", async () => {
    const { services } = await launchApp();
    await applyChange(services.auth.signOut);
    await services.backgroundTasks.runRegisteredTasks();
    expect(services.backgroundTasks.registeredNames.size).toBe(0);
  });
});
