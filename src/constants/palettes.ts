import type { AccentName } from '@/domain/settings';

import { getReadableColor, mixColors } from './contrast';

export type ColorScheme = 'light' | 'dark';

const SCHEME_COLORS = {
  light: {
    page: '#F5F5F5',
    surface: '#FFFFFF',
    inset: '#ECECEF',
    gridLine: '#E5E7EB',
    border: '#D9DBE0',
    text: '#18181B',
    mutedText: '#636369',
    cost: '#0B7345',
    danger: '#C9281C',
    streak: '#A9490A',
    link: '#1D56D8',
    currentTime: '#EF4444',
    ripple: 'rgba(24, 24, 27, 0.12)',
  },
  dark: {
    page: '#111114',
    surface: '#1C1C21',
    inset: '#28282E',
    gridLine: '#28282E',
    border: '#383840',
    text: '#F4F4F5',
    mutedText: '#A1A1AA',
    cost: '#6FD6A2',
    danger: '#F58A82',
    streak: '#F2B36B',
    link: '#8DB4FA',
    currentTime: '#EF4444',
    ripple: 'rgba(244, 244, 245, 0.12)',
  },
};

const ACCENT_COLORS: Record<AccentName, Record<ColorScheme, string>> = {
  graphite: { light: '#18181B', dark: '#E4E4E7' },
  blue: { light: '#1D56D8', dark: '#8DB4FA' },
  green: { light: '#0B7345', dark: '#6FD6A2' },
  violet: { light: '#6D28D9', dark: '#BBA2F7' },
  orange: { light: '#B03F09', dark: '#F5A670' },
  rose: { light: '#BE185D', dark: '#F59AC0' },
};

const TINT_PERCENT = 10;
const TODAY_TINT_PERCENT = 4;

export type Palette = (typeof SCHEME_COLORS)['light'] & {
  scheme: ColorScheme;
  accent: string;
  /** Text on `accent`, `cost`, `danger` or `text`. */
  onAccent: string;
  todayTint: string;
  costTint: string;
  streakTint: string;
};

const palettes = new Map<string, Palette>();

function createPalette(scheme: ColorScheme, accentName: AccentName): Palette {
  const colors = SCHEME_COLORS[scheme];
  const accent = ACCENT_COLORS[accentName][scheme];
  return {
    ...colors,
    scheme,
    accent,
    onAccent: getReadableColor(colors.surface, accent),
    todayTint: mixColors(colors.surface, accent, TODAY_TINT_PERCENT),
    costTint: mixColors(colors.surface, colors.cost, TINT_PERCENT),
    streakTint: mixColors(colors.surface, colors.streak, TINT_PERCENT),
  };
}

/** Returns the same object for the same arguments, so that style sheets can be cached by palette. */
export function getPalette(scheme: ColorScheme, accentName: AccentName): Palette {
  const key = `${scheme}/${accentName}`;
  const palette = palettes.get(key) ?? createPalette(scheme, accentName);
  palettes.set(key, palette);
  return palette;
}
