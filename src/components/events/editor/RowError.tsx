import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { spacing } from '@/constants/tokens';

export function RowError({ message }: { message: string | undefined }): ReactNode {
  return message ? (
    <View style={styles.error}>
      <FieldError message={message} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({ error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
