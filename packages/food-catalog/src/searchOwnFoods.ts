import MiniSearch from "minisearch";

/** Returns the `foods` that match every word of `query`, best first. */
export function searchOwnFoods<Food extends { name: string; detail?: string | null }>(
  foods: readonly Food[],
  query: string,
): Food[] {
  const index = new MiniSearch({ fields: ["name", "detail"] });
  index.addAll(foods.map(({ name, detail }, id) => ({ id, name, detail })));
  return index.search(query, { prefix: true, combineWith: "AND" }).flatMap(result => foods[result.id] ?? []);
}
