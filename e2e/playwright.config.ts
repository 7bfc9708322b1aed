import { execSync } from "node:child_process";

import { defineConfig } from "@playwright/test";

import { DEV_LOG_PATH } from "./support/devLog";

const chromiumPath = process.env.CHROMIUM_PATH ?? execSync("command -v chromium", { encoding: "utf8" }).trim();

export default defineConfig({
  globalSetup: "./support/waitForDevServices.ts",
  outputDir: "../test-results",
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 1,
  projects: [
    { name: "flows", testDir: "flows" },
    { name: "screenshots", testDir: "screenshots" },
  ],
  use: {
    baseURL: "http://localhost:8081",
    viewport: { width: 390, height: 800 },
    deviceScaleFactor: 2,
    colorScheme: "dark",
    locale: "en-GB",
    actionTimeout: 30_000,
    permissions: ["camera"],
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: chromiumPath,
      args: [
        "--use-fake-device-for-media-stream",
        "--use-fake-ui-for-media-stream",
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
      ],
    },
  },
  webServer: {
    command: `npm run dev > "${DEV_LOG_PATH}" 2>&1`,
    cwd: "..",
    url: "http://localhost:8081/status",
    reuseExistingServer: true,
    timeout: 180_000,
    gracefulShutdown: { signal: "SIGINT", timeout: 30_000 },
  },
});
