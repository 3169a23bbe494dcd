import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { ListItem, type ListItemProps } from '@/components/ui/ListItem';

/** Below this width, measured in text that the font scale enlarges, a title and a value do not fit on one line. */
const MIN_ONE_LINE_WIDTH = 360;

/** A row that shows its current value beside its title or, on a narrow screen, below it. */
export function ValueItem({ value, ...itemProps }: Omit<ListItemProps, 'subtitle'>): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ONE_LINE_WIDTH ? (
    <ListItem {...itemProps} subtitle={value} />
  ) : (
    <ListItem {...itemProps} value={value} />
  );
}
