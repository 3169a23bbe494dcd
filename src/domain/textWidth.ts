function getCharacterEms(character: string): number {
  if (" .,:·'’\u00A0\u202Fijlt".includes(character)) return 0.33;
  if ('mwMW₩'.includes(character) || character > '\u2E7F') return 1;
  if (character >= 'a' && character <= 'z') return 0.6;
  return character >= 'A' && character <= 'Z' ? 0.75 : 0.66;
}

/** Measuring text is asynchronous, so this estimates the width of semibold Inter, erring on the wide side. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let emCount = 0;
  for (const character of text) emCount += getCharacterEms(character);
  return emCount * fontSize;
}
