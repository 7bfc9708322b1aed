/** Caches the result for each state object, because a store hook needs a stable result. */
export function memoizeSelector<State extends object, Result>(
  select: (state: State) => Result,
): (state: State) => Result {
  const results = new WeakMap<State, Result>();
  return state => {
    if (!results.has(state)) results.set(state, select(state));
    return results.get(state) as Result;
  };
}
