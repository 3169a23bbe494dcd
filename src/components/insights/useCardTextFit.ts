import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import {
  BORDER_WIDTH,
  MAX_GRID_FONT_SCALE,
  spacing,
  textVariants,
  type TextVariant,
} from '@/constants/tokens';

/** The mean advance of an amount's characters in Inter, separators included, per point of font size. */
const CHARACTER_WIDTH_RATIO = 0.58;
/** The screen's margins, and a padded card's border and padding. */
const CARD_INSET = 2 * (spacing.lg + BORDER_WIDTH + spacing.lg);

/** Returns a test of whether scale-capped `text` fits in one of `columnCount` columns of a padded card. */
export function useCardTextFit(columnCount: number): (text: string, variant: TextVariant) => boolean {
  const columnWidth = (useSafeAreaFrame().width - CARD_INSET) / columnCount;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_GRID_FONT_SCALE);
  return (text, variant) =>
    text.length * textVariants[variant].fontSize * fontScale * CHARACTER_WIDTH_RATIO <= columnWidth;
}
