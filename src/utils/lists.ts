/** Keeps the first item of each id, in order. */
export function dedupeById<Item extends { id: string }>(items: readonly Item[]): Item[] {
  const seenIds = new Set<string>();
  return items.filter(({ id }) => !seenIds.has(id) && seenIds.add(id));
}

/** Puts queued items first, newest on top. Undefined while there is nothing to show yet. */
export function prependPendingItems<Item extends { id: string }>(
  pendingItems: readonly Item[],
  sentItems: readonly Item[] | undefined,
): Item[] | undefined {
  if (!sentItems && pendingItems.length === 0) return undefined;
  return dedupeById([...[...pendingItems].reverse(), ...(sentItems ?? [])]);
}
