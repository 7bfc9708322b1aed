import { writeFileSync } from "node:fs";
import path from "node:path";

import { buildSync } from "esbuild";

import packageJson from "../package.json";

const ENTRY_POINTS: Record<string, string> = { release: "src/index.ts", dev: "dev/index.ts" };

const target = process.argv[2] ?? "";
const entryPoint = ENTRY_POINTS[target];
if (entryPoint === undefined) throw new Error(`Build target must be "release" or "dev", received "${target}"`);

const functionsDirectory = path.resolve(__dirname, "..");
const outputDirectory = path.join(functionsDirectory, "dist", target);

// Workspace packages are not published, so they are inlined; the deployment installs the other dependencies.
const dependencies = Object.fromEntries(
  Object.entries(packageJson.dependencies).filter(([name]) => !name.startsWith("@steadyplate/")),
);

const { metafile } = buildSync({
  absWorkingDir: functionsDirectory,
  entryPoints: [entryPoint],
  outfile: path.join(outputDirectory, "index.js"),
  external: Object.keys(dependencies),
  bundle: true,
  platform: "node",
  target: "node20",
  metafile: true,
});

writeFileSync(path.join(functionsDirectory, "dist", `${target}.meta.json`), JSON.stringify(metafile));
writeFileSync(
  path.join(outputDirectory, "package.json"),
  JSON.stringify({ name: "steadyplate-functions", main: "index.js", engines: { node: "24" }, dependencies }, null, 2),
);
