import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from './FieldError';
import { spacing } from '@/constants/tokens';

/** The error of the list item above it. */
export function ItemError({ message }: { message: string | undefined }): ReactNode {
  return message ? (
    <View style={styles.error}>
      <FieldError message={message} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
