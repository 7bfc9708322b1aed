import {
  leaveGroupContract,
  removeGroupMemberContract,
  renewJoinCodeContract,
  reportMemberNameContract,
} from "@steadyplate/contracts/groups";
import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import {
  CODE_EXPIRES_AT,
  createGroupDocuments,
  readStoredText,
  writeCheckIn,
  writeGroup,
} from "../../../../test/partnerFixtures";
import { advanceTimers, pressControl, typeText } from "../../../../test/renderApp";
import { applyChange, CLUB, renderPartners } from "./renderPartners";

async function openClub(fields) {
  const documents = createGroupDocuments({ ...CLUB, ...fields });
  const services = await renderPartners(documents);
  await pressControl(/^Run club/);
  return { documents, services };
}

describe("a group's screen", () => {
  test("ranks the members and gives the parts of each score", async () => {
    const { documents } = await openClub();
    await applyChange(() => writeCheckIn(documents, { groupId: "club", scorePoints: 97 }));
    const descriptions = screen.getAllByText(/^Pace \d|^No check-ins yet/).map(text => text.props.children);
    expect(descriptions).toEqual(["Pace 92 + check-ins 5", "No check-ins yet"]);
  });

  test.each([
    [true, "Pace 0 + check-ins 5"],
    [false, "Check-in points only"],
  ])("describes 5 points with hasPace %p as “%s”", async (hasPace, expectedText) => {
    const { documents } = await openClub();
    await applyChange(() => writeCheckIn(documents, { groupId: "club", hasPace }));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("shows each score against its maximum", async () => {
    await openClub();
    expect(screen.getAllByText("/ 135")).toHaveLength(2);
  });

  test("lets a member report a partner's name", async () => {
    const { services } = await openClub({ members: { maya: {}, sam: {} } });
    services.cloudFunctions.setHandler(reportMemberNameContract, () => null);
    await pressControl("Report the name Maya");
    expect(await screen.findByText("Reported. Thank you.")).toBeOnTheScreen();
    expect(services.cloudFunctions.calls).toMatchObject([{ request: { groupId: "club", memberId: "maya" } }]);
  });

  test("shares the code with its expiry", async () => {
    const { services } = await openClub();
    await pressControl("Share code");
    expect(services.textSharing.calls).toEqual([["shareText", expect.stringMatching(/K7MPQ2.*14 January/)]]);
  });

  test("lets the owner replace an expired code", async () => {
    const { documents, services } = await openClub({ code: null, codeExpiresAt: null });
    services.cloudFunctions.setHandler(renewJoinCodeContract, ({ groupId }) => {
      const invitation = { code: "NEW234", codeExpiresAt: CODE_EXPIRES_AT };
      documents.updateDocument(`groups/${groupId}`, invitation);
      return { groupId, ...invitation };
    });
    await pressControl("Get a new code");
    expect(screen.getByRole("img", { name: "Code N E W 2 3 4" })).toBeOnTheScreen();
  });

  test("offers a member neither an expired code nor the owner's actions", async () => {
    await openClub({ members: { maya: {}, sam: {} }, codeExpiresAt: 1 });
    expect(screen.getByText("Ask the group’s owner for a new one.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Share code|Get a new code|Remove/ })).toBeNull();
  });

  test("lets the owner remove a member, after saying that the code is replaced", async () => {
    const { documents, services } = await openClub();
    services.cloudFunctions.setHandler(removeGroupMemberContract, ({ groupId, memberId }) => {
      documents.updateDocument(`groups/${groupId}`, { memberIds: ["sam", "maya"].filter(id => id !== memberId) });
      return null;
    });
    await pressControl("Remove Maya");
    expect(services.dialogs.confirmations[0].message).toMatch(/code is replaced/);
    expect(screen.queryByText("Maya")).toBeNull();
  });

  test("leaving returns to the tab and deletes what the phone stored about the group", async () => {
    const { documents, services } = await openClub();
    await applyChange(() => writeCheckIn(documents, { groupId: "club" }));
    services.cloudFunctions.setHandler(leaveGroupContract, () => {
      documents.updateDocument("groups/club", { memberIds: ["maya"] });
      return null;
    });
    await pressControl("Leave group");
    expect(screen.getByRole("heading", { name: "Steadier together" })).toBeOnTheScreen();
    expect(readStoredText(services)).not.toMatch(/maya|club/i);
  });

  test("shows a rejoined group although its listener never reported the removal", async () => {
    const { services } = await openClub();
    // After leaving and rejoining, the group's document is the same as before.
    services.cloudFunctions.setHandler(leaveGroupContract, () => null);
    await pressControl("Leave group");
    expect(screen.getByRole("button", { name: /^Run club/ })).toBeOnTheScreen();
  });

  test("stays in the group when leaving is not confirmed", async () => {
    const { services } = await openClub();
    services.dialogs.answer = false;
    await pressControl("Leave group");
    expect(services.cloudFunctions.calls.map(call => call.name)).not.toContain("leaveGroup");
  });

  test("tells a member who has been removed", async () => {
    const { documents } = await openClub();
    await applyChange(() => documents.updateDocument("groups/club", { memberIds: ["maya"] }));
    expect(screen.getByRole("heading", { name: "You’re not in this group" })).toBeOnTheScreen();
  });

  test("publishes a new display name", async () => {
    const { documents } = await openClub();
    await pressControl("Change your name");
    await typeText("Your name", " Samantha ");
    await pressControl("Save");
    expect(documents.getDocument("groups/club/memberships/sam").displayName).toBe("Samantha");
  });

  describe("after sharing is switched off offline", () => {
    let services;
    beforeEach(async () => {
      ({ services } = await openClub({ members: { sam: { weightViewerIds: ["maya"] }, maya: {} } }));
      await applyChange(() => services.network.setOnline(false));
      fireEvent(screen.getByLabelText("Share with Maya"), "valueChange", false);
      await advanceTimers();
    });

    test("shows it as pending", () => {
      expect(screen.getByText(/^Still sees your last shared weight/)).toBeOnTheScreen();
    });

    test("shows it as off on reconnection", async () => {
      await applyChange(() => services.network.setOnline(true));
      expect(screen.getByText("Can’t see your weight")).toBeOnTheScreen();
    });

    test("warns before a sign-out", async () => {
      await applyChange(() => router.navigate("/settings"));
      services.dialogs.answer = false;
      await pressControl(/^Sign out/);
      expect(services.dialogs.confirmations).toMatchObject([{ message: expect.stringContaining("weight sharing") }]);
    });
  });

  test("distinguishes the sharing switches of two partners with the same name", async () => {
    const maya = { joinedAt: new Date("2027-01-04T08:00").getTime() };
    const otherMaya = { displayName: "Maya", joinedAt: new Date("2027-01-06T19:30").getTime() };
    const { documents } = await openClub({ members: { sam: {}, maya, otherMaya } });
    fireEvent(screen.getByLabelText("Share with Maya (joined 4 Jan, 08:00)"), "valueChange", true);
    await advanceTimers();
    expect(documents.getDocument("groups/club/memberships/sam").weightViewerIds).toEqual(["maya"]);
  });

  test("says when a partner still sees the weight through another group", async () => {
    const { documents } = await openClub();
    await applyChange(() => writeGroup(documents, { members: { sam: { weightViewerIds: ["maya"] }, maya: {} } }));
    expect(screen.getByText("Off here, but still on in “You and Maya”")).toBeOnTheScreen();
  });
});
