import { execFileSync } from "node:child_process";
import path from "node:path";

import withHealthPrivacyLink from "../withHealthPrivacyLink";

const TEMPLATE_PATH = path.join(path.dirname(require.resolve("expo/package.json")), "template.tgz");
const TEMPLATE_SOURCE = execFileSync(
  "tar",
  ["-xzOf", TEMPLATE_PATH, "package/android/app/src/main/java/com/helloworld/MainActivity.kt"],
  { encoding: "utf8" },
);

async function applyPlugin(contents) {
  const config = withHealthPrivacyLink({}, { url: "steadyplate://privacy" });
  const { modResults } = await config.mods.android.mainActivity({
    ...config,
    modRequest: {},
    modResults: { contents },
  });
  return modResults.contents;
}

it("redirects the launch intent of Expo's MainActivity before React Native reads it", async () => {
  expect(await applyPlugin(TEMPLATE_SOURCE)).toMatch(/fun onCreate\(.*\{\s+redirectHealthIntent\(intent\)/);
});

it("changes nothing on a second run", async () => {
  const source = await applyPlugin(TEMPLATE_SOURCE);
  expect(await applyPlugin(source)).toBe(source);
});

it("fails when MainActivity has no onCreate", async () => {
  await expect(applyPlugin("class MainActivity")).rejects.toThrow("MainActivity has no");
});
