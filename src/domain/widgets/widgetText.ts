/** Returns `text` on one line and cut to `maxLength` code points, which bounds the size of the snapshot. */
export function toWidgetText(text: string, maxLength: number): string {
  const codePoints = Array.from(text.replace(/\s+/g, ' ').trim());
  return codePoints.length > maxLength
    ? `${codePoints.slice(0, maxLength - 1).join('')}…`
    : codePoints.join('');
}
