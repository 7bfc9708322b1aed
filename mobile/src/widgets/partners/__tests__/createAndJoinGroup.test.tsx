import { createGroupContract, joinGroupContract } from "@steadyplate/contracts/groups";
import { screen } from "@testing-library/react-native";

import { createFakeDocuments } from "../../../../test/fakes/createFakePartnerServices";
import {
  CODE_EXPIRES_AT,
  createGroupDocuments,
  createPartnerAccount,
  writeGroup,
} from "../../../../test/partnerFixtures";
import { doublePressControl, pressControl, renderApp, restartApp, typeText } from "../../../../test/renderApp";
import { applyChange, CLUB, refuseCalls, renderPartners } from "./renderPartners";

async function openForm(buttonName) {
  const documents = createFakeDocuments();
  const services = await renderPartners(documents);
  await pressControl(buttonName);
  return { documents, services };
}

async function submitJoinForm(code) {
  await typeText("Invitation code", code);
  await typeText("Your name", "Sam");
  await pressControl("Join");
}

describe("creating", () => {
  test("opens the new group with its code, without asking to discard the form", async () => {
    const { documents, services } = await openForm("Create a group");
    services.cloudFunctions.setHandler(createGroupContract, ({ kind, name }) => {
      writeGroup(documents, { id: "club", kind, name, members: { sam: {} } });
      return { groupId: "club", code: "K7MPQ2", codeExpiresAt: CODE_EXPIRES_AT };
    });
    await typeText("Group name", "Walkers");
    await typeText("Your name", "Sam");
    await pressControl("Create group");
    expect(await screen.findByRole("img", { name: "Code K 7 M P Q 2" })).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Walkers" })).toBeOnTheScreen();
    expect(services.dialogs.confirmations).toEqual([]);
  });

  test("sends one request after a double tap", async () => {
    const { services } = await openForm("Add a friend");
    services.cloudFunctions.setHandler(createGroupContract, () => new Promise(() => undefined));
    await typeText("Your name", "Sam");
    await doublePressControl("Get a code");
    expect(services.cloudFunctions.calls).toHaveLength(1);
  });

  test("repeats the requestId after a lost reply", async () => {
    const { services } = await openForm("Add a friend");
    await typeText("Your name", "Sam");
    await pressControl("Get a code");
    await screen.findByText(/This needs a connection/);
    await pressControl("Get a code");
    const [firstCall, secondCall] = services.cloudFunctions.calls;
    expect(secondCall.request.requestId).toBe(firstCall.request.requestId);
  });

  test("asks for a missing name", async () => {
    await openForm("Add a friend");
    await pressControl("Get a code");
    expect(screen.getByText("Enter a name of up to 40 characters.")).toBeOnTheScreen();
  });

  test("offline, says so and keeps the typed name", async () => {
    const { services } = await openForm("Add a friend");
    await applyChange(() => services.network.setOnline(false));
    await typeText("Your name", "Sam");
    await pressControl("Get a code");
    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Sam");
  });
});

test.each(["/groups/new?kind=pair", "/groups/join"])("a restart keeps the name typed on %s", async route => {
  const { services } = createPartnerAccount(createFakeDocuments());
  const app = await renderApp(services, route);
  await typeText("Your name", "Sam");
  await restartApp(app, services, route);
  expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Sam");
});

describe("joining", () => {
  test("says what partners see", async () => {
    await openForm("Join with a code");
    expect(
      screen.getAllByText(/name and check-in ticks|how far your week was from your plan|only if you share it/),
    ).toHaveLength(3);
  });

  test("accepts a code in lower case with a space, and starts with sharing off", async () => {
    const { documents, services } = await openForm("Join with a code");
    services.cloudFunctions.setHandler(joinGroupContract, () => {
      writeGroup(documents, { members: { maya: {}, sam: {} } });
      return { groupId: "pair" };
    });
    await submitJoinForm("k7m pq2");
    expect(await screen.findByText("Can’t see your weight")).toBeOnTheScreen();
  });

  test("opens the group when the listener reports a join whose reply was lost", async () => {
    const { documents } = await openForm("Join with a code");
    await submitJoinForm("k7mpq2");
    await applyChange(() => writeGroup(documents, CLUB));
    expect(await screen.findByRole("heading", { name: "Run club" })).toBeOnTheScreen();
  });

  test("refuses a malformed code without using up an attempt", async () => {
    const { services } = await openForm("Join with a code");
    await submitJoinForm("K7MPQ0");
    expect(screen.getByText(/A code has 6 letters and digits/)).toBeOnTheScreen();
    expect(services.cloudFunctions.calls.map(call => call.name)).not.toContain("joinGroup");
  });

  test.each([
    [{ sam: {} }, /That’s your own code/],
    [{ maya: {}, sam: {} }, /“Run club”, which you’re already in/],
  ])("explains the code of the user's own group of %j", async (members, expectedMessage) => {
    await renderPartners(createGroupDocuments({ ...CLUB, members }));
    await pressControl("Add partners");
    await pressControl(/^Join with a code/);
    await submitJoinForm("k7mpq2");
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test.each([
    [{ reason: "alreadyPaired" }, /already in a pair with this friend/],
    [{ reason: "codeNotFound" }, /wrong or no longer valid/],
    [{ reason: "codeExpired" }, /That code has expired/],
    [{ reason: "groupFull" }, /is full/],
    [{ reason: "tooManyGroups" }, /already in 10 pairs and groups/],
    [{ reason: "tooManyAttempts", retryAfterSeconds: 1450 }, /Try again in 25 minutes/],
  ])("explains the refusal %j", async (details, expectedMessage) => {
    const { services } = await openForm("Join with a code");
    refuseCalls(services, joinGroupContract, details);
    await submitJoinForm("K7MPQ2");
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});
