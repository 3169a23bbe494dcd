import { useWindowDimensions } from 'react-native';

/** The window width, divided by the font scale, below which a row has no room for text side by side. */
const MIN_REGULAR_WIDTH = 360;

/** Returns true on a small phone and at a large text size. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
