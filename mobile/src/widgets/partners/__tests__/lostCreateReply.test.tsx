import { screen } from "@testing-library/react-native";

import { createFakeDocuments } from "../../../../test/fakes/createFakePartnerServices";
import { createPartnerAccount, writeGroup } from "../../../../test/partnerFixtures";
import { pressControl, renderApp, restartApp, typeText } from "../../../../test/renderApp";
import { applyChange } from "./renderPartners";

const FORM_URL = "/groups/new?kind=pair";

/** Submits the form without a reply, and returns the `requestId` that was sent. */
async function submitPairForm(services) {
  await typeText("Your name", "Sam");
  await pressControl("Get a code");
  await screen.findByText(/This needs a connection/);
  return services.cloudFunctions.calls.findLast(({ name }) => name === "createGroup").request.requestId;
}

async function createPairWithLostReply() {
  const documents = createFakeDocuments();
  const { services } = createPartnerAccount(documents);
  const app = await renderApp(services, FORM_URL);
  const requestId = await submitPairForm(services);
  await applyChange(() => writeGroup(documents, { members: { sam: {} } }));
  return { services, app, requestId };
}

test("a resubmission after a restart repeats the requestId", async () => {
  const { services, app, requestId } = await createPairWithLostReply();

  await restartApp(app, services, FORM_URL);

  expect(await submitPairForm(services)).toBe(requestId);
});

test("a second friend gets a new requestId once the first code was shown", async () => {
  const { services, app, requestId } = await createPairWithLostReply();
  const restartedApp = await restartApp(app, services, "/groups/pair");

  await restartApp(restartedApp, services, FORM_URL);

  expect(await submitPairForm(services)).not.toBe(requestId);
});
