import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { BORDER_WIDTH, MAX_GRID_FONT_SCALE, spacing } from '@/constants/tokens';

/** The screen's margins, and a padded card's border and padding. */
const CARD_INSET = 2 * (spacing.lg + BORDER_WIDTH + spacing.lg);

/** Returns the content width of a padded card, divided by the capped font scale. */
export function useCardTextWidth(): number {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_GRID_FONT_SCALE);
  return (useSafeAreaFrame().width - CARD_INSET) / fontScale;
}
