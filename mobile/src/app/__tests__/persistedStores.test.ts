import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const SOURCE_DIRECTORY = join(__dirname, "../..");
const FACTORY_DECLARATION_PATTERN = /(?<=function )create\w+Store(?=\(\s*\w+: RecordStorage,?\s*\))/g;

function readSource(path) {
  return readFileSync(join(SOURCE_DIRECTORY, path), "utf8");
}

test("every persisted store is classed exactly once", () => {
  const declaredNames = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(path => /\.tsx?$/.test(path) && !path.includes("__tests__"))
    .flatMap(path => readSource(path).match(FACTORY_DECLARATION_PATTERN) ?? []);

  const listedNames = ["app/persistedStores.ts", "app/syncedStores.ts"].flatMap(path => {
    const [, listSource] = readSource(path).split("export const");
    return listSource.match(/create\w+Store/g);
  });

  expect(listedNames.sort()).toEqual(declaredNames.sort());
});
