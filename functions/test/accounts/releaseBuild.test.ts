import { execSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";

const ROOT_DIRECTORY = path.resolve(__dirname, "../../..");

function listLockedVersions(directory) {
  const { packages } = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, directory, "package-lock.json"), "utf8"));
  return Object.entries(packages)
    .filter(([key]) => key !== "")
    .map(([key, { version }]) => `${key.split("node_modules/").at(-1)}@${version}`);
}

test("the deployment installs only package versions that the workspace has installed", () => {
  execSync("npm run build:functions", { cwd: ROOT_DIRECTORY });
  const deployedVersions = listLockedVersions("functions/dist/release");
  expect(deployedVersions).toContainEqual(expect.stringMatching(/^@google-cloud\/firestore@/));
  expect(listLockedVersions(".")).toEqual(expect.arrayContaining(deployedVersions));
});
