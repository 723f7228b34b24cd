/** The list with the item at `index` moved one place up (-1) or down (1). At either end it stays put. */
export function moved<Item>(items: readonly Item[], index: number, step: -1 | 1): Item[] {
  const rest = items.filter((_, at) => at !== index);
  const to = Math.max(0, index + step);
  return [...rest.slice(0, to), ...items.slice(index, index + 1), ...rest.slice(to)];
}
