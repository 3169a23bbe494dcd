import { getForegroundColor, getReadableColor, mixColors } from './contrast';
import type { Palette } from './palettes';

export const EVENT_SWATCHES = [
  { name: 'Red', color: '#DC2626' },
  { name: 'Orange', color: '#C9490A' },
  { name: 'Amber', color: '#9A6700' },
  { name: 'Olive', color: '#47800F' },
  { name: 'Green', color: '#0B8062' },
  { name: 'Teal', color: '#0E7490' },
  { name: 'Blue', color: '#2563EB' },
  { name: 'Indigo', color: '#4F46E5' },
  { name: 'Violet', color: '#7C3AED' },
  { name: 'Pink', color: '#DB2777' },
  { name: 'Brown', color: '#8B5E3C' },
  { name: 'Slate', color: '#64748B' },
] as const;

export interface EventPalette {
  /** The color itself, for stripes, dots and bars; adjusted only where it would vanish on the surface. */
  solid: string;
  onSolid: string;
  /** The background of a block. */
  tint: string;
  onTint: string;
}

const TINT_PERCENTS = { light: 15, dark: 30 };
const MIN_SOLID_CONTRAST = 1.6;
const BLOCK_TEXT_CONTRAST = 6;

const eventPalettes = new Map<string, EventPalette>();

function createEventPalette(color: string, { scheme, surface }: Palette): EventPalette {
  const solid = getReadableColor(color, surface, MIN_SOLID_CONTRAST);
  const tint = mixColors(surface, solid, TINT_PERCENTS[scheme]);
  return {
    solid,
    onSolid: getForegroundColor(solid),
    tint,
    onTint: getReadableColor(solid, tint, BLOCK_TEXT_CONTRAST),
  };
}

export function getEventPalette(color: string, palette: Palette): EventPalette {
  const key = `${palette.scheme}${color}`;
  const eventPalette = eventPalettes.get(key) ?? createEventPalette(color, palette);
  eventPalettes.set(key, eventPalette);
  return eventPalette;
}
