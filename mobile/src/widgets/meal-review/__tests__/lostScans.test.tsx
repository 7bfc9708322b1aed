import { analyzeMealContract, refreshScanQuotaContract } from "@steadyplate/contracts/mealAnalysis";
import { act, screen } from "@testing-library/react-native";

import { ConnectionError } from "@/shared/services";

import { createTestServices } from "../../../../test/createTestServices";
import {
  createAnalysisResponse,
  createDeferred,
  createScanQuota,
  listAnalysisRequests,
  startMealScan,
} from "../../../../test/mealScanActions";
import { pressControl, renderApp, resumeFromBackground } from "../../../../test/renderApp";

function rejectOnAbort(_request, { signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener("abort", () => reject(new ConnectionError())));
}

function startWithQuotaServer({ handleRefresh = () => createScanQuota(0), ...options } = {}) {
  const services = createTestServices();
  services.cloudFunctions.setHandler(refreshScanQuotaContract, handleRefresh);
  return startMealScan({ services, ...options });
}

function listReportedScanIds(services) {
  const refreshCalls = services.cloudFunctions.calls.filter(call => call.name === "refreshScanQuota");
  return refreshCalls.flatMap(call => call.request.lostScanIds);
}

function getFirstScanId(services) {
  return listAnalysisRequests(services)[0].scanId;
}

test.each(["Cancel", "Close"])("%s reports the scan as lost", async buttonName => {
  const { services } = await startWithQuotaServer({ handleRequest: rejectOnAbort });
  await pressControl("Take photo");

  await pressControl(buttonName);

  expect(listReportedScanIds(services)).toEqual([getFirstScanId(services)]);
});

test("a retry after a cut connection names the scan that it replaces", async () => {
  const { services } = await startMealScan({ handleRequest: () => Promise.reject(new ConnectionError()) });
  await pressControl("Take photo");
  services.cloudFunctions.setHandler(analyzeMealContract, () => createAnalysisResponse());

  await pressControl("Try again");

  expect(listAnalysisRequests(services)[1].lostScanIds).toEqual([getFirstScanId(services)]);
});

test("a restart during a scan reports it", async () => {
  const { services, app } = await startWithQuotaServer({ handleRequest: () => createDeferred().promise });
  await pressControl("Take photo");

  app.unmount();
  await renderApp(services);

  expect(listReportedScanIds(services)).toEqual([getFirstScanId(services)]);
});

test("a lost scan is reported until its request can no longer be in transit", async () => {
  const { services } = await startWithQuotaServer({ handleRequest: rejectOnAbort });
  await pressControl("Take photo");
  await pressControl("Close");
  services.clock.setTime("2027-01-07T18:00");

  await resumeFromBackground(services);
  await resumeFromBackground(services);

  expect(listReportedScanIds(services)).toHaveLength(2);
});

test.each([
  ["pending", rejectOnAbort],
  ["received", () => createAnalysisResponse()],
])("a %s estimate is not reported", async (_status, handleRequest) => {
  const { services } = await startWithQuotaServer({ handleRequest });
  await pressControl("Take photo");

  await resumeFromBackground(services);

  expect(listReportedScanIds(services)).toEqual([]);
});

test("the count includes the scans of another phone", async () => {
  await startWithQuotaServer({ handleRefresh: () => createScanQuota(13) });

  expect(screen.getByText("7 scans left today")).toBeVisible();
});

test("a late count does not replace that of a newer estimate", async () => {
  const { promise, resolve } = createDeferred();
  await startWithQuotaServer({ handleRefresh: () => promise });
  await pressControl("Take photo");
  await pressControl("Back");

  await act(async () => resolve(createScanQuota(0)));

  expect(screen.getByText(/19 scans left today/)).toBeVisible();
});
