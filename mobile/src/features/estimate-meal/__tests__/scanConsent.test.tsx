import { screen } from "@testing-library/react-native";

import { listAnalysisRequests, startMealScan, submitDescription } from "../../../../test/mealScanActions";
import { pressControl, renderApp } from "../../../../test/renderApp";

async function startFirstScan({ answer }) {
  const { services } = await startMealScan({ hasConsent: false });
  services.dialogs.answer = answer;
  return services;
}

function countConsentRequests({ dialogs }) {
  return dialogs.confirmations.filter(({ title }) => title === "Send meals for an estimate?").length;
}

test("declining sends nothing and keeps the description", async () => {
  const services = await startFirstScan({ answer: false });

  await submitDescription("two eggs");

  expect(listAnalysisRequests(services)).toEqual([]);
  expect(screen.getByDisplayValue("two eggs")).toBeOnTheScreen();
});

test("a declined photo can be sent after agreeing", async () => {
  const services = await startFirstScan({ answer: false });
  await pressControl("Take photo");
  services.dialogs.answer = true;

  await pressControl("Estimate meal");

  expect([countConsentRequests(services), listAnalysisRequests(services).length]).toEqual([2, 1]);
});

test("an account that agreed is not asked again after a restart", async () => {
  const services = await startFirstScan({ answer: true });
  await submitDescription();
  await pressControl("Save to lunch");
  screen.unmount();
  await renderApp(services, "/scan-meal");

  await submitDescription();

  expect([countConsentRequests(services), listAnalysisRequests(services).length]).toEqual([1, 2]);
});
