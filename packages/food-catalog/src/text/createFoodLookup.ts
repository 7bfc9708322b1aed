import { splitWords } from "./tokenize";

/** Ignores case, spacing, a possessive and the spelling of "and": "steak & shake" is "Steak 'n Shake". */
function getLookupKey(name: string): string {
  return splitWords(name)
    .filter(word => word !== "and" && word !== "n")
    .join("");
}

/** Returns a function from a name to the food that lists it in the table of `loadTable`, which it loads on first use. */
export function createFoodLookup(loadTable: () => Record<string, string[]>): (name: string) => string | undefined {
  let foodsByKey: Map<string, string> | undefined;
  const indexFoods = (): Map<string, string> =>
    new Map(
      Object.entries(loadTable()).flatMap(([food, names]) =>
        names.flatMap(name => [name, name.replace(/'s$/, "")]).map(name => [getLookupKey(name), food]),
      ),
    );
  return name => (foodsByKey ??= indexFoods()).get(getLookupKey(name));
}
