import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/components/ui/theme';
import { getEventPalette } from '@/constants/eventColors';
import { radii } from '@/constants/tokens';

const DOT_SIZE = 10;

export function ColorDot({ color }: { color: string }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: getEventPalette(color, useColors()).solid }]} />;
}

const styles = StyleSheet.create({ dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.full } });
