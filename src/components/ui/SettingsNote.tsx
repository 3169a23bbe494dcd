import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { spacing } from '@/constants/tokens';

/** An explanation above or below a group of settings. */
export function SettingsNote({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="label" weight="regular" tone="mutedText" style={styles.note}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs },
});
