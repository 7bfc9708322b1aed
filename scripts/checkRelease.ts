import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { OFFLINE_ENVIRONMENT } from "./localEnvironment";

const EXPORT_DIRECTORY = "mobile/dist";
const NON_RELEASE_PATTERN = /(^|\/)(dev|test|bench|__tests__|__mocks__)\//;

function runCommand(command: string, cwd: string): string {
  return execSync(command, { cwd, encoding: "utf8", env: { ...process.env, ...OFFLINE_ENVIRONMENT } });
}

function checkBundle(bundlePath: string, sourcePaths: string[]): void {
  const ownPaths = sourcePaths.filter(sourcePath => !sourcePath.includes("node_modules/"));
  assert.ok(ownPaths.length > 0, `${bundlePath} lists no source file of the project`);
  assert.deepEqual(
    ownPaths.filter(ownPath => NON_RELEASE_PATTERN.test(ownPath)),
    [],
    `${bundlePath} holds files from dev/ or test/`,
  );
  console.log(
    `${bundlePath}: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB, ${ownPaths.length} project files, none from dev/ or test/`,
  );
}

// The Metro cache is shared by all checkouts, and holds the absolute path of a DOM component.
runCommand("expo export --clear --platform ios --platform android --source-maps", "mobile");
for (const platform of ["ios", "android"]) {
  const bundleDirectory = path.join(EXPORT_DIRECTORY, "_expo/static/js", platform);
  const bundlePath = path.join(bundleDirectory, readdirSync(bundleDirectory).find(name => name.endsWith(".hbc")) ?? "");
  checkBundle(bundlePath, JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")).sources);
}

runCommand("npm run build:functions", ".");
checkBundle(
  "functions/dist/release/index.js",
  Object.keys(JSON.parse(readFileSync("functions/dist/release.meta.json", "utf8")).inputs),
);

// This command reports two copies of a native module, which break the native build, but still exits with 0.
assert.doesNotMatch(runCommand("expo-modules-autolinking verify", "mobile"), /duplicate/i);
