import { format, isValid, parse } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Surface } from '@/components/ui/Surface';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/tokens';
import type { DateTimePickerProps } from '@/services/dateTimeInput';

import { FakeDateGrid } from './FakeDateGrid';
import { FakeTimeGrid } from './FakeTimeGrid';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Stands in for the system picker: a grid to tap, and a field labelled "Date" or "Time" to type in. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, valueMs, onChange } = props;
  const [typedText, setTypedText] = useState<string | null>(null);
  const Grid = mode === 'date' ? FakeDateGrid : FakeTimeGrid;

  function handleChangeText(text: string): void {
    setTypedText(text);
    const value = parse(text, PATTERNS[mode], valueMs);
    if (text.length === PATTERNS[mode].length && isValid(value)) onChange(value.getTime());
  }

  function handleGridChange(nextValueMs: number): void {
    setTypedText(null);
    onChange(nextValueMs);
  }

  return (
    <View style={styles.picker}>
      <Surface>
        <TextField
          label={mode === 'date' ? 'Date' : 'Time'}
          variant="heading"
          value={typedText ?? format(valueMs, PATTERNS[mode])}
          onChangeText={handleChangeText}
          style={styles.input}
        />
      </Surface>
      <Grid {...props} onChange={handleGridChange} />
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: spacing.sm }, input: { textAlign: 'center' } });
