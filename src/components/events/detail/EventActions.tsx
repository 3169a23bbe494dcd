import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { spacing } from '@/constants/tokens';

interface EventActionsProps {
  onTrack: () => void;
  onDuplicate: () => void;
  /** Undefined for a read-only event. */
  onDelete: (() => void) | undefined;
}

export function EventActions({ onTrack, onDuplicate, onDelete }: EventActionsProps): ReactNode {
  return (
    <View style={styles.actions}>
      <ActionButton label="Track in companion app" icon="timer-outline" onPress={onTrack} />
      <View style={styles.buttonRow}>
        <ActionButton
          label="Duplicate"
          icon="copy-outline"
          variant="secondary"
          onPress={onDuplicate}
          style={styles.button}
        />
        {onDelete && (
          <ActionButton
            label="Delete"
            icon="trash-outline"
            variant="danger"
            onPress={onDelete}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '48%' },
});
