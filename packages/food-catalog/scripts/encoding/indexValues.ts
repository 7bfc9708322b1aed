export type IndexGetter = (value: string) => number;

/** Returns the distinct `values`, most frequent first, because a small index encodes to fewer characters. */
export function sortByFrequency(values: string[]): string[] {
  const countsByValue = new Map<string, number>();
  for (const value of values) countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
  return [...countsByValue].sort((first, second) => second[1] - first[1]).map(([value]) => value);
}

export function createIndexGetter(values: string[]): IndexGetter {
  const indexesByValue = new Map(values.map((value, index) => [value, index]));
  return value => {
    const index = indexesByValue.get(value);
    if (index === undefined) throw new RangeError(`"${value}" is not among the ${values.length} indexed values`);
    return index;
  };
}
