import tinycolor from 'tinycolor2';

const MIN_TEXT_CONTRAST = 4.5;
const MIX_STEP_PERCENT = 5;
const WHITE = '#FFFFFF';
const BLACK = '#000000';

export function mixColors(baseColor: string, addedColor: string, addedPercent: number): string {
  return tinycolor.mix(baseColor, addedColor, addedPercent).toHexString();
}

/** Returns white where it is readable on `background`, and otherwise black. */
export function getForegroundColor(background: string): string {
  return tinycolor.readability(background, WHITE) >= MIN_TEXT_CONTRAST ? WHITE : BLACK;
}

/** Moves `color` toward black or white until text in it reaches `minContrast` on `background`. */
export function getReadableColor(color: string, background: string, minContrast = MIN_TEXT_CONTRAST): string {
  const extremeColor = getForegroundColor(background);
  for (let percent = 0; percent < 100; percent += MIX_STEP_PERCENT) {
    const candidate = mixColors(color, extremeColor, percent);
    if (tinycolor.readability(candidate, background) >= minContrast) return candidate;
  }
  return extremeColor;
}
