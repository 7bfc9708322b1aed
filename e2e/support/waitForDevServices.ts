import { expect } from "@playwright/test";

const APP_URL = "http://localhost:8081";
const FUNCTION_URL = "http://127.0.0.1:5001/demo-steadyplate/us-central1/signInTestAccount";

/** Waits for the functions to load, and builds the web bundle outside any test's timeout. */
export default async function waitForDevServices() {
  await expect(async () => {
    expect((await fetch(FUNCTION_URL, { method: "OPTIONS" })).status).not.toBe(404);
  }).toPass({ timeout: 180_000 });

  const html = await (await fetch(APP_URL)).text();
  const bundleResponse = await fetch(APP_URL + html.match(/<script src="([^"]+)"/)[1]);
  expect(bundleResponse.status, bundleResponse.ok ? "" : await bundleResponse.text()).toBe(200);
}
