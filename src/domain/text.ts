export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** SQLite ends a text at a null character, and turns half of a surrogate pair into three characters. */
export function toStorableText(text: string): string {
  return text.replaceAll('\0', '').toWellFormed();
}

/** `1 event`, `3 events` */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}
