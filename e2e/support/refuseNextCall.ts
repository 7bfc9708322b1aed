import type { Page } from "@playwright/test";

/** Answers the next call of `functionName` with a refusal, in place of the Functions emulator. */
export async function refuseNextCall(page: Page, functionName: string, reason: string) {
  const json = { error: { status: "FAILED_PRECONDITION", details: { reason } } };
  await page.route(`**/${functionName}`, route => route.fulfill({ status: 400, json }), { times: 1 });
}
