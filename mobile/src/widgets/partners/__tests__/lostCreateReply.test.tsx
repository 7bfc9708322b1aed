import { createGroupContract } from "@steadyplate/contracts/groups";
import { act } from "@testing-library/react-native";
import { router } from "expo-router";

import { CloudFunctionError } from "@/shared/services";

import { createFakeDocuments } from "../../../../test/fakes/createFakePartnerServices";
import { createPartnerAccount, writeGroup } from "../../../../test/partnerFixtures";
import { pressControl, renderApp, restartApp, typeText } from "../../../../test/renderApp";
import { applyChange } from "./renderPartners";

const PAIR_FORM_URL = "/groups/new?kind=pair";
const GROUP_FORM_URL = "/groups/new?kind=group";

let documents, services, app;
beforeEach(async () => {
  documents = createFakeDocuments();
  ({ services } = createPartnerAccount(documents));
  app = await renderApp(services, "/partners");
});

/** Submits the form, which gets no reply by default, and returns the `requestId` that was sent. */
async function submitForm() {
  await typeText("Your name", "Sam");
  await pressControl(/^(Get a code|Create group)$/);
  return services.cloudFunctions.calls.findLast(({ name }) => name === "createGroup").request.requestId;
}

describe("after a lost reply to a pair request", () => {
  let requestId;
  beforeEach(async () => {
    act(() => router.navigate(PAIR_FORM_URL));
    requestId = await submitForm();
    services.cloudFunctions.calls.length = 0;
    await applyChange(() => writeGroup(documents, { members: { sam: {} } }));
  });

  test("a resubmission after a restart repeats the requestId", async () => {
    await restartApp(app, services, PAIR_FORM_URL);

    expect(await submitForm()).toBe(requestId);
  });

  test("a resubmission after leaving the form repeats the requestId", async () => {
    await pressControl("Back");
    act(() => router.push(PAIR_FORM_URL));

    expect(await submitForm()).toBe(requestId);
  });

  test("a second friend gets a new requestId once the first code was shown", async () => {
    const restartedApp = await restartApp(app, services, "/groups/pair");

    await restartApp(restartedApp, services, PAIR_FORM_URL);

    expect(await submitForm()).not.toBe(requestId);
  });

  test("the requestId is replaced once the server reports other members", async () => {
    const error = new CloudFunctionError("createGroup", "ALREADY_EXISTS");
    services.cloudFunctions.setHandler(createGroupContract, () => Promise.reject(error));
    await submitForm();

    expect(await submitForm()).not.toBe(requestId);
  });
});

describe("after a lost reply to a group request", () => {
  async function submitAndLeaveForm(groupName) {
    act(() => router.push(GROUP_FORM_URL));
    await typeText("Group name", groupName);
    const requestId = await submitForm();
    services.cloudFunctions.calls.length = 0;
    await pressControl("Back");
    return requestId;
  }

  test.each([
    { isListed: false, groupName: "Cyclists", isRetry: true },
    { isListed: true, groupName: "Walkers", isRetry: true },
    { isListed: true, groupName: "Cyclists", isRetry: false },
  ])("isRetry is $isRetry for $groupName when isListed is $isListed", async ({ isListed, groupName, isRetry }) => {
    const firstId = await submitAndLeaveForm("Walkers");
    const group = { id: "club", kind: "group", name: "Walkers", members: { sam: {} } };
    if (isListed) await applyChange(() => writeGroup(documents, group));

    const secondId = await submitAndLeaveForm(groupName);

    expect(secondId === firstId).toBe(isRetry);
  });
});
