import { useWindowDimensions } from 'react-native';

import { MAX_GRID_FONT_SCALE } from '@/constants/tokens';

/** Returns true when the system font scale exceeds the cap that applies inside grids. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_GRID_FONT_SCALE;
}
