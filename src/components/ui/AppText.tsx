import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { fontFamilies, MAX_GRID_FONT_SCALE, textVariants, type TextVariant } from '@/constants/tokens';

import { useColors } from './theme';

export type ColorTone = 'text' | 'mutedText' | 'accent' | 'onAccent' | 'cost' | 'danger' | 'streak' | 'link';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: ColorTone;
  /** Replaces `tone`, for a color derived from an event. */
  color?: string;
  weight?: keyof typeof fontFamilies;
  isCentered?: boolean;
  isTabular?: boolean;
  /** Caps the system font scale, for text in a grid or a fixed-height control. */
  isScaleCapped?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  color,
  weight,
  isCentered,
  isTabular,
  isScaleCapped,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={isScaleCapped ? MAX_GRID_FONT_SCALE : undefined}
      {...textProps}
      style={[
        variantStyles[variant],
        weight && styles[weight],
        isCentered && styles.centered,
        isTabular && styles.tabular,
        { color: color ?? colors[tone] },
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create({ ...textVariants });

const styles = StyleSheet.create({
  regular: { fontFamily: fontFamilies.regular },
  medium: { fontFamily: fontFamilies.medium },
  semibold: { fontFamily: fontFamilies.semibold },
  bold: { fontFamily: fontFamilies.bold },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
