import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '@/components/ui/theme';

const BOX_SIZE = 36;

/** Takes the position of an `IconBox`. The native indicator keeps turning while JavaScript is busy. */
export function ProgressBox(): ReactNode {
  return <ActivityIndicator aria-label="Working" color={useColors().text} style={styles.box} />;
}

const styles = StyleSheet.create({ box: { width: BOX_SIZE, height: BOX_SIZE } });
