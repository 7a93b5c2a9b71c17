/** Counts `records` by the ID in `field`. An ID without a reference has no entry. */
export function countReferences<Field extends string>(
  records: readonly Record<Field, string | null>[],
  field: Field,
): ReadonlyMap<string, number> {
  const counts = new Map<string, number>();
  for (const record of records) {
    const id = record[field];
    if (id !== null) {
      counts.set(id, (counts.get(id) ?? 0) + 1);
    }
  }
  return counts;
}
