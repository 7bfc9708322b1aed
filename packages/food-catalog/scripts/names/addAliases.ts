import { MIN_COMMON_FOOD_PRIOR } from "../../src/data/decodeRanking";
import type { CatalogEntry } from "../catalogEntry";
import { readCsv, splitList } from "../readCsv";
import { createUncookedFormFinder, listUncookedWords } from "./findUncookedForm";
import { readRegionalNames } from "./readRegionalNames";

type AliasAssignment = [entry: CatalogEntry, aliases: string[]];

/** Ranks the uncooked form of an everyday food above other uncooked foods, and below every common one. */
const MIN_UNCOOKED_FORM_PRIOR = 2;

function findEntry(entries: CatalogEntry[], name: string): CatalogEntry {
  const entry = entries.find(candidate => candidate.name === name);
  if (!entry) throw new Error(`An alias table in data/ names the unknown food "${name}"`);
  return entry;
}

function assignAliases(entries: CatalogEntry[], assignments: AliasAssignment[]): CatalogEntry[] {
  const aliasesById = new Map<string, string[]>();
  for (const [{ id }, aliases] of assignments) aliasesById.set(id, [...(aliasesById.get(id) ?? []), ...aliases]);
  return entries.map(entry => {
    const aliases = aliasesById.get(entry.id);
    const minPrior = entry.isUncooked ? MIN_UNCOOKED_FORM_PRIOR : MIN_COMMON_FOOD_PRIOR;
    return aliases
      ? { ...entry, aliases: [...entry.aliases, ...aliases], prior: Math.max(entry.prior, minPrior) }
      : entry;
  });
}

function prefixNames({ name, aliases }: CatalogEntry, prefixes: string[]): string[] {
  return prefixes.flatMap(prefix => [name, ...aliases].map(text => `${prefix} ${text}`));
}

function listTableAliases(entries: CatalogEntry[]): AliasAssignment[] {
  return ["brands.csv", "informalNames.csv", "menuNames.csv"]
    .flatMap(fileName => readCsv<{ food: string; names: string }>(fileName))
    .map(({ food, names }) => [findEntry(entries, food), splitList(names)]);
}

function listRegionalAliases(entries: CatalogEntry[]): AliasAssignment[] {
  return readRegionalNames().map(({ name, foodName }) => [findEntry(entries, foodName), [name]]);
}

function listDietAliases(entries: CatalogEntry[]): AliasAssignment[] {
  return readCsv<Record<"dietForm" | "prefix" | "foods", string>>("dietForms.csv").map(
    ({ dietForm, prefix, foods }) => [
      findEntry(entries, dietForm),
      splitList(foods).flatMap(food => prefixNames(findEntry(entries, food), [prefix])),
    ],
  );
}

function listUncookedAliases(entries: CatalogEntry[]): AliasAssignment[] {
  const findUncookedForm = createUncookedFormFinder(entries);
  return entries.flatMap((entry): AliasAssignment[] => {
    const form = entry.everydayFood && entry.isCooked && !entry.dish && findUncookedForm(entry);
    return form ? [[form, prefixNames(entry, listUncookedWords(form))]] : [];
  });
}

/** Adds brand, informal and regional names. The raw, dry or diet form of a food then inherits its names: "dry basmati rice". */
export function addAliases(entries: CatalogEntry[]): CatalogEntry[] {
  const namedEntries = assignAliases(entries, listTableAliases(entries));
  return assignAliases(
    namedEntries,
    [listDietAliases, listUncookedAliases, listRegionalAliases].flatMap(listAliases => listAliases(namedEntries)),
  );
}
