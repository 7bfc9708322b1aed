export type Run<Item> = [first: Item, ...others: Item[]];

/** Splits `items` into consecutive runs. An item starts a run unless `continuesRun` accepts it for the last one. */
export function splitRuns<Item>(items: Item[], continuesRun: (item: Item, run: Run<Item>) => boolean): Run<Item>[] {
  const runs: Run<Item>[] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && continuesRun(item, run)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}
