/**
 * Returns a function that resolves to the one result of `createValue`, which runs in a later task than the first call.
 * A phone draws a frame only when the task that rendered it, with its effects, has ended.
 */
export function createDeferredLoader<Value>(createValue: () => Value): () => Promise<Value> {
  let valuePromise: Promise<Value> | undefined;
  return () => (valuePromise ??= new Promise(resolve => setTimeout(resolve, 0)).then(createValue));
}
