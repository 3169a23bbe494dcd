import fc from 'fast-check';
import tinycolor from 'tinycolor2';

import { getReadableColor } from '@/constants/contrast';
import { EVENT_SWATCHES, getEventPalette } from '@/constants/eventColors';
import { getPalette } from '@/constants/palettes';
import { ACCENT_NAMES } from '@/domain/settings';

import { PROPERTY_OPTIONS } from '../support/arbitraries';

const MIN_TEXT_CONTRAST = 4.5;
const SCHEMES = ['light', 'dark'];
const TEXT_ROLES = ['text', 'mutedText', 'accent', 'cost', 'danger', 'streak', 'link'];

/** Pairs of a text color and a background that it is drawn on. */
const ROLE_PAIRS = [
  ...['page', 'surface', 'inset', 'todayTint'].flatMap((background) =>
    TEXT_ROLES.map((text) => [text, background]),
  ),
  ...['accent', 'cost', 'danger', 'text'].map((background) => ['onAccent', background]),
  ['cost', 'costTint'],
  ['streak', 'streakTint'],
  ['page', 'text'],
];

const colorArbitrary = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

function getMinTextContrast({ solid, onSolid, tint, onTint }) {
  return Math.min(tinycolor.readability(onSolid, solid), tinycolor.readability(onTint, tint));
}

describe.each(SCHEMES)('in the %s scheme', (scheme) => {
  const palette = getPalette(scheme, 'graphite');

  test.each(ACCENT_NAMES)('all text is readable with the %s accent', (accent) => {
    const colors = getPalette(scheme, accent);

    const unreadablePairs = ROLE_PAIRS.filter(
      ([text, background]) => tinycolor.readability(colors[text], colors[background]) < MIN_TEXT_CONTRAST,
    );

    expect(unreadablePairs).toEqual([]);
  });

  test.each([...EVENT_SWATCHES.map(({ color }) => color), '#F6C026', '#FFFFFF', '#000000'])(
    'text is readable on an event colored %s',
    (color) => {
      expect(getMinTextContrast(getEventPalette(color, palette))).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test('text is readable on an event of any color', () => {
    fc.assert(
      fc.property(colorArbitrary, (color) => {
        expect(getMinTextContrast(getEventPalette(color, palette))).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('an event in the color of the surface stays visible', () => {
    const { solid } = getEventPalette(palette.surface, palette);

    expect(tinycolor.readability(solid, palette.surface)).toBeGreaterThan(1.5);
  });
});

test('a readable color is left as it is', () => {
  expect(getReadableColor('#2563eb', '#ffffff')).toBe('#2563eb');
});

test('any color can be made readable on any background', () => {
  fc.assert(
    fc.property(colorArbitrary, colorArbitrary, (color, background) => {
      const contrast = tinycolor.readability(getReadableColor(color, background), background);

      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    }),
    PROPERTY_OPTIONS,
  );
});
