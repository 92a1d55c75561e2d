/** Choosing the current value again clears it. */
export function toggleFilter<Filters, Name extends keyof Filters>(
  filters: Filters,
  name: Name,
  value: Filters[Name],
): Filters {
  return { ...filters, [name]: filters[name] === value ? undefined : value };
}

export function countFilters(filters: object): number {
  return Object.values(filters).filter(Boolean).length;
}
