import DateTimePicker, {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimeInput, DateTimePickerProps } from '@/services/dateTimeInput';

/** Android's default range. The iOS wheel would reach years that a `LocalDate`, and so a backup, cannot hold. */
const MINIMUM_DATE = new Date(1900, 0, 1);
const MAXIMUM_DATE = new Date(2100, 11, 31);

function InlinePicker(props: DateTimePickerProps): ReactElement {
  // The iOS picker has no clock option; it takes the 12- or 24-hour clock from its locale.
  const timeLocale = props.is24Hour ? 'en_GB' : 'en_US';
  return (
    <DateTimePicker
      mode={props.mode}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      locale={props.mode === 'time' ? timeLocale : undefined}
      value={new Date(props.valueMs)}
      minimumDate={MINIMUM_DATE}
      maximumDate={MAXIMUM_DATE}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onChange(date.getTime())}
      style={styles.inlinePicker}
    />
  );
}

/** Opens the dialog imperatively, since the library's component opens it again whenever a callback changes. */
function DialogPicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const handleChange = useEffectEvent((valueMs: number) => props.onChange(valueMs));
  const handleDismiss = useEffectEvent(() => props.onDismiss());
  const getInitialOptions = useEffectEvent(() => ({
    value: new Date(props.valueMs),
    is24Hour: props.is24Hour,
    firstDayOfWeek: props.firstWeekdayIndex as AndroidNativeProps['firstDayOfWeek'],
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      mode,
      onValueChange: (_event, date) => handleChange(date.getTime()),
      onDismiss: () => handleDismiss(),
      onError: (error) => {
        console.error(`Failed to open the ${mode} picker`, error);
        handleDismiss();
      },
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const deviceDateTimeInput: DateTimeInput =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: DialogPicker }
    : { presentation: 'inline', Picker: InlinePicker };

const styles = StyleSheet.create({ inlinePicker: { alignSelf: 'center' } });
