import type { TextStyle } from 'react-native';

import type { Density } from '@/domain/settings';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

/** `xs` is for marks inside grids only. */
export const radii = { xs: 4, sm: 8, md: 12, lg: 16, full: 999 } as const;

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 24, xl: 32 } as const;

export const MIN_TARGET_SIZE = 44;
export const BORDER_WIDTH = 1;
export const DISABLED_OPACITY = 0.4;
export const MOTION_DURATION_MS = 200;
export const DOUBLE_TAP_TIMEOUT_MS = 350;
export const FLOATING_SHADOW = '0 4px 14px rgba(0, 0, 0, 0.22)';

/** Text inside a grid grows with the system font scale up to this factor. */
export const MAX_GRID_FONT_SCALE = 1.3;

/** Each weight is its own family, since `fontWeight` on a custom family falls back to the system font. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const textVariants = {
  display: { fontFamily: fontFamilies.bold, fontSize: 40, lineHeight: 44, letterSpacing: -1 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  callout: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
  grid: { fontFamily: fontFamilies.medium, fontSize: 10, lineHeight: 12 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

export interface DensityTokens {
  rowMinHeight: number;
  rowPadding: number;
  rowText: TextVariant;
  blockPadding: number;
  blockTitleText: TextVariant;
  monthCellText: TextVariant;
  monthCellGap: number;
}

export const densityTokens: Record<Density, DensityTokens> = {
  compact: {
    rowMinHeight: 46,
    rowPadding: spacing.xs,
    rowText: 'callout',
    blockPadding: 2,
    blockTitleText: 'caption',
    monthCellText: 'grid',
    monthCellGap: 0,
  },
  normal: {
    rowMinHeight: 56,
    rowPadding: spacing.sm,
    rowText: 'body',
    blockPadding: 4,
    blockTitleText: 'label',
    monthCellText: 'grid',
    monthCellGap: 2,
  },
  comfortable: {
    rowMinHeight: 64,
    rowPadding: spacing.md,
    rowText: 'body',
    blockPadding: 6,
    blockTitleText: 'callout',
    monthCellText: 'caption',
    monthCellGap: 3,
  },
};
