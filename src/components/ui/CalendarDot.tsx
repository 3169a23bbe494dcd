import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from './theme';
import { getEventPalette } from '@/constants/eventColors';
import { radii } from '@/constants/tokens';

const DOT_SIZE = 14;

export function CalendarDot({ color }: { color: string }): ReactNode {
  const { solid } = getEventPalette(color, useColors());
  return <View style={[styles.dot, { backgroundColor: solid }]} />;
}

const styles = StyleSheet.create({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.full },
});
