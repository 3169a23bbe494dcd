export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** `1 event`, `3 events` */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}
