import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { deviceDateTimeInput } from '@/services/device/dateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { Picker } = deviceDateTimeInput;
const PICKED_DATE = new Date('2027-05-10T18:30:00Z');

function buildPicker(overrides = {}) {
  return (
    <Picker
      mode="time"
      valueMs={Date.parse('2027-05-10T13:00:00Z')}
      is24Hour
      firstWeekdayIndex={1}
      colorScheme="light"
      accentColor="#18181B"
      onChange={jest.fn()}
      onDismiss={jest.fn()}
      {...overrides}
    />
  );
}

function getNativeOptions() {
  return jest.mocked(Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker).mock
    .lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('the picked value reaches the latest onChange as an instant', () => {
  const onChange = jest.fn();
  render(buildPicker()).rerender(buildPicker({ onChange }));

  getNativeOptions().onValueChange({}, PICKED_DATE);

  expect(onChange.mock.calls).toEqual([[PICKED_DATE.getTime()]]);
});

test('the picker follows the 24-hour clock setting', () => {
  render(buildPicker({ is24Hour: true }));

  expect(getNativeOptions()).toMatchObject(
    Platform.select({ ios: { locale: 'en_GB' }, android: { is24Hour: true } }),
  );
});

if (Platform.OS === 'ios') {
  test('the picker offers the years 1900 to 2100', () => {
    render(buildPicker({ mode: 'date' }));

    const { minimumDate, maximumDate } = getNativeOptions();
    expect([minimumDate.getFullYear(), maximumDate.getFullYear()]).toEqual([1900, 2100]);
  });
}

if (Platform.OS === 'android') {
  test('a re-render does not open the dialog again', () => {
    render(buildPicker()).rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('the dialog closes when the picker unmounts', () => {
    render(buildPicker()).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
}
