/** A long computation that can be paused. It yields its progress, from 0 to 1. */
export type Steps<Result> = Generator<number, Result>;

export type ReportProgress = (fraction: number) => Promise<void>;

const ITEM_COUNT_PER_STEP = 200;

export function* mapInSteps<Item, Result>(items: readonly Item[], mapItem: (item: Item) => Result): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.length % ITEM_COUNT_PER_STEP === 0) yield results.length / items.length;
    results.push(mapItem(item));
  }
  return results;
}

/** Maps the progress of `steps` to the range from `startFraction` to `endFraction`. */
export function* scaleSteps<Result>(steps: Steps<Result>, startFraction: number, endFraction: number): Steps<Result> {
  let step = steps.next();
  for (; !step.done; step = steps.next()) yield startFraction + step.value * (endFraction - startFraction);
  return step.value;
}

export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

export async function runStepsAsync<Result>(steps: Steps<Result>, reportProgress: ReportProgress): Promise<Result> {
  let step = steps.next();
  for (; !step.done; step = steps.next()) await reportProgress(step.value);
  return step.value;
}
