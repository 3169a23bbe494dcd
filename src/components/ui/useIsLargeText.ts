import { useWindowDimensions } from 'react-native';

import { MAX_GRID_FONT_SCALE } from '@/constants/tokens';

/** Returns true at the text sizes at which a row gives the width of its decorative icon to its text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_GRID_FONT_SCALE;
}
