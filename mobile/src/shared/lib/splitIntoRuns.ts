/** Splits `items` between each adjacent pair for which `isSameRun` is false. */
export function splitIntoRuns<Item>(
  items: readonly Item[],
  isSameRun: (previous: Item, next: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  for (const item of items) {
    const run = runs.at(-1) ?? [];
    const previousItem = run.at(-1);
    if (previousItem !== undefined && isSameRun(previousItem, item)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}
