/** Keeps the first item of each id, in order. */
export function dedupeById<Item extends { id: string }>(items: readonly Item[]): Item[] {
  const seenIds = new Set<string>();
  return items.filter(({ id }) => !seenIds.has(id) && seenIds.add(id));
}
