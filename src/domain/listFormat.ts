/** `a`, `a and b`, `a, b and c`. Hermes lacks `Intl.ListFormat`. */
export function joinWithAnd(items: readonly string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}
