import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  valueMs: number;
  is24Hour: boolean;
  /** Sunday is 0. */
  firstWeekdayIndex: number;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  /** An inline picker calls this on every change; a dialog calls it once, on confirmation. */
  onChange: (valueMs: number) => void;
  /** A dialog calls this when it closes without a value. */
  onDismiss: () => void;
}

export interface DateTimeInput {
  /** An `inline` picker is a view that the app puts in a sheet; a `dialog` opens itself when it mounts. */
  presentation: 'inline' | 'dialog';
  Picker: ComponentType<DateTimePickerProps>;
}
