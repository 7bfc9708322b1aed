import { act } from "@testing-library/react-native";

import { CloudFunctionError } from "@/shared/services";

import { createPartnerAccount } from "../../../../test/partnerFixtures";
import { advanceTimers, renderApp } from "../../../../test/renderApp";

export const CLUB = { id: "club", kind: "group", name: "Run club", members: { sam: {}, maya: {} } };

export async function renderPartners(documents, { route = "/partners", ...accountOptions } = {}) {
  const { services } = createPartnerAccount(documents, accountOptions);
  await renderApp(services, route);
  return services;
}

/** Makes a change outside the app, and lets the app's listeners and tasks respond. */
export async function applyChange(makeChange) {
  await act(async () => makeChange());
  await advanceTimers();
}

export function refuseCalls(services, contract, details) {
  services.cloudFunctions.setHandler(contract, () => {
    throw new CloudFunctionError(contract.name, "FAILED_PRECONDITION", details);
  });
}
