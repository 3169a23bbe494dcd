import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { IconBox } from '@/components/ui/IconBox';
import { SettingsNote } from '@/components/ui/SettingsNote';
import { Surface } from '@/components/ui/Surface';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/tokens';

import type { EventFormControl } from './useEventForm';

interface FieldProps {
  control: EventFormControl;
}

const NOTES_MIN_HEIGHT = 120;

export function TitleField({ control, autoFocus }: FieldProps & { autoFocus: boolean }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'title' });
  return (
    <Surface>
      <TextField
        ref={ref}
        label="Title"
        placeholder="Title"
        variant="heading"
        autoFocus={autoFocus}
        returnKeyType="done"
        value={value}
        error={fieldState.error?.message}
        onChangeText={onChange}
      />
    </Surface>
  );
}

export function LocationField({ control }: FieldProps): ReactNode {
  const { field } = useController({ control, name: 'location' });
  // Calendar apps store an address on several lines, which a single-line field would join.
  const [isMultiline] = useState(field.value.includes('\n'));
  return (
    <View style={styles.locationRow}>
      <IconBox name="location-outline" />
      <TextField
        label="Location"
        placeholder="Add a location"
        multiline={isMultiline}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        value={field.value}
        onChangeText={field.onChange}
        containerStyle={styles.locationField}
      />
    </View>
  );
}

export function NotesField({ control, isHtml }: FieldProps & { isHtml: boolean }): ReactNode {
  const { field } = useController({ control, name: 'notes' });
  return (
    <>
      <Surface>
        <TextField
          label="Notes"
          placeholder="Add notes or links"
          multiline
          value={field.value}
          onChangeText={field.onChange}
          style={styles.notes}
        />
      </Surface>
      {isHtml && (
        <SettingsNote>
          Another app formatted these notes. If you edit them, they are saved as plain text.
        </SettingsNote>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  locationRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.lg },
  locationField: { flex: 1, paddingLeft: 0 },
  notes: { minHeight: NOTES_MIN_HEIGHT },
});
