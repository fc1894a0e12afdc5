/** Returns each distinct value with its number of occurrences, most frequent first. */
export function rankByFrequency(values: string[]): { value: string; count: number }[] {
  const countsByValue = new Map<string, number>();
  for (const value of values) countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
  return [...countsByValue]
    .map(([value, count]) => ({ value, count }))
    .sort((left, right) => right.count - left.count);
}
