import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimeInput } from './native-date-time-input';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'])('on %s', (platform) => {
  function openPicker(mode, value) {
    jest.replaceProperty(Platform, 'OS', platform);
    const onChange = jest.fn();
    render(<NativeDateTimeInput mode={mode} label="Field" value={value} onChange={onChange} />);
    if (platform === 'android') fireEvent.press(screen.getByRole('button'));
    return {
      onChange,
      picker: (platform === 'ios' ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0],
    };
  }

  test('a date goes in as local noon and comes back as the local day', () => {
    const { picker, onChange } = openPicker('date', '2027-01-07');
    expect(picker.value).toEqual(new Date(2027, 0, 7, 12));
    for (const hour of [0, 23]) picker.onValueChange({}, new Date(2027, 0, 31, hour, 30));
    expect(onChange.mock.calls).toEqual([['2027-01-31'], ['2027-01-31']]);
  });

  test('a time is exchanged as local wall-clock time', () => {
    const { picker, onChange } = openPicker('time', '09:05');
    expect([picker.value.getHours(), picker.value.getMinutes()]).toEqual([9, 5]);
    picker.onValueChange({}, new Date(2027, 6, 1, 17, 45));
    expect(onChange).toHaveBeenCalledWith('17:45');
  });
});
