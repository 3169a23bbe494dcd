import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { LinkedText } from '@/components/ui/LinkedText';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/tokens';
import { parseNotes } from '@/domain/notes';

import type { TodoFieldProps } from './todoControl';

/** A text input cannot hold tappable links, so notes with a link show as text until the user edits them. */
export function NotesField({ control }: TodoFieldProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const {
    field: { ref: inputRef, value: notes, onChange },
    fieldState: { error },
  } = useController({ control, name: 'notes' });

  if (!isEditing && !error && parseNotes(notes).some((segment) => segment.url)) {
    return (
      <View style={styles.row}>
        <View style={styles.text}>
          <LinkedText text={notes} />
        </View>
        <IconButton
          icon="create-outline"
          size="md"
          tone="mutedText"
          label="Edit notes"
          onPress={() => setIsEditing(true)}
        />
      </View>
    );
  }
  return (
    <TextField
      ref={inputRef}
      label="Notes"
      placeholder="Add notes or links"
      value={notes}
      error={error?.message}
      autoFocus={isEditing}
      multiline
      onChangeText={onChange}
      onFocus={() => setIsEditing(true)}
      onBlur={() => setIsEditing(false)}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', padding: spacing.xs, paddingLeft: spacing.lg },
  text: { flex: 1, paddingVertical: spacing.md },
});
