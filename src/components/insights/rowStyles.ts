import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/tokens';

export const rowStyles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  withShareBar: { gap: spacing.sm },
});
