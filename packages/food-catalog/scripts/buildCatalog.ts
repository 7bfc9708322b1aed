import { mkdirSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";

import { createCatalogEntries } from "./createCatalogEntries";
import { encodeCatalog } from "./encoding/encodeCatalog";
import { findPortionErrors } from "./portions/findPortionErrors";
import { readEverydayFoods } from "./readEverydayFoods";
import { readUsdaFoods } from "./readUsdaFoods";

const OUTPUT_PATH = path.join(__dirname, "../generated/catalog.json");

const entries = createCatalogEntries(readUsdaFoods(), readEverydayFoods());
const portionErrors = findPortionErrors(entries.filter(({ dish }) => !dish));
if (portionErrors.length > 0) throw new Error(`Implausible default portions:\n${portionErrors.join("\n")}`);

// The rename is atomic, so a running bundler or test never reads a partial file.
const temporaryPath = `${OUTPUT_PATH}.${process.pid}.tmp`;
mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(temporaryPath, JSON.stringify(encodeCatalog(entries)));
renameSync(temporaryPath, OUTPUT_PATH);
console.log(`Wrote ${entries.length} foods to ${path.relative(process.cwd(), OUTPUT_PATH)}`);
