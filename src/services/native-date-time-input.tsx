import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Keyboard, Platform, Pressable, StyleSheet, Text } from 'react-native';

import { formatDate, getTimePart, toInstant, toIsoDate, toLocalDateTime } from '@/lib/calendar';
import { logFailure } from '@/lib/logging';

import { deviceLocale } from './device-locale';
import type { DateTimeInputProps } from './types';

/** Carries a time of day through the picker; no time zone changes its offset on this date. */
const REFERENCE_DATE = '2024-01-10';

export function NativeDateTimeInput({
  mode,
  label,
  value,
  onChange,
  textStyle,
  accentColor,
}: DateTimeInputProps) {
  // The picker exchanges instants, so a date is passed as local noon and read back in local time.
  const dateTime = mode === 'date' ? `${value}T12:00` : `${REFERENCE_DATE}T${value}`;
  const pickerProps = {
    mode,
    value: toInstant(dateTime),
    onValueChange: (_event: unknown, instant: Date) =>
      onChange(mode === 'date' ? toIsoDate(instant) : getTimePart(toLocalDateTime(instant))),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accentColor={accentColor}
        accessibilityLabel={label}
      />
    );
  }

  function openPicker() {
    Keyboard.dismiss();
    DateTimePickerAndroid.open({
      ...pickerProps,
      is24Hour: deviceLocale.timeTemplate === 'HH:mm',
      onError: (error) => logFailure('DateTimePickerAndroid.open', error),
    });
  }

  const text = formatDate(dateTime, mode === 'time' ? deviceLocale.timeTemplate : undefined);
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text}`}
      onPress={openPicker}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={textStyle}>{text}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
