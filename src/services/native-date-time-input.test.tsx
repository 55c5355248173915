import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { NativeDateTimeInput } from './native-date-time-input';

/** Opens the native picker and picks `instant`, or dismisses it when `instant` is absent. */
async function pickInstant(mode, value, instant?) {
  const onChange = jest.fn();
  const timestamp = instant?.getTime();
  render(<NativeDateTimeInput mode={mode} label="Field" value={value} onChange={onChange} />);
  if (Platform.OS === 'ios') {
    const { props } = screen.getByLabelText('Field');
    if (instant) props.onChange({ nativeEvent: { timestamp } });
    else props.onPickerDismiss();
    return { onChange, initialInstant: new Date(props.date) };
  }
  const { open } = mode === 'date' ? NativeModules.RNCDatePicker : NativeModules.RNCTimePicker;
  if (instant) open.mockResolvedValue({ action: `${mode}SetAction`, timestamp });
  await act(async () => fireEvent.press(screen.getByRole('button')));
  return { onChange, initialInstant: new Date(open.mock.lastCall[0].value) };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-07-01T12:00') }));

test.each(['00:30', '23:30'])(
  'a date goes in as local noon, and %s comes back as the local day',
  async (time) => {
    const { initialInstant, onChange } = await pickInstant(
      'date',
      '2027-01-07',
      new Date(`2027-01-31T${time}`),
    );
    expect(initialInstant).toEqual(new Date('2027-01-07T12:00'));
    expect(onChange.mock.calls).toEqual([['2027-01-31']]);
  },
);

test('a time is exchanged as local time on the current date', async () => {
  const { initialInstant, onChange } = await pickInstant(
    'time',
    '09:05',
    new Date('2027-07-01T17:45'),
  );
  expect(initialInstant).toEqual(new Date('2027-07-01T09:05'));
  expect(onChange.mock.calls).toEqual([['17:45']]);
});

// America/Chicago and Pacific/Auckland skip 02:30 on these dates.
test.each(['2027-03-14', '2027-09-26'])(
  'a clock change on %s does not shift a time',
  async (date) => {
    jest.setSystemTime(new Date(`${date}T12:00`));
    const { initialInstant } = await pickInstant('time', '02:30');
    expect([initialInstant.getHours(), initialInstant.getMinutes()]).toEqual([2, 30]);
  },
);

test('a dismissed picker changes nothing', async () => {
  expect((await pickInstant('date', '2027-01-07')).onChange).not.toHaveBeenCalled();
});
