import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Keyboard, Platform, Pressable, StyleSheet, Text } from 'react-native';

import {
  formatDate,
  getTimePart,
  shiftDate,
  toInstant,
  toIsoDate,
  toLocalDateTime,
  type IsoDate,
} from '@/lib/calendar';
import { logFailure } from '@/lib/logging';

import { deviceLocale } from './device-locale';
import { systemClock } from './system-clock';
import type { DateTimeInputProps } from './types';

const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * The date that carries a time of day through the picker: today, or tomorrow if the clocks change
 * today. Hermes applies the current standard offset to every date and the picker applies the
 * historical one, so they can disagree on any fixed date.
 */
function getReferenceDate(): IsoDate {
  const today = toIsoDate(systemClock.getNow());
  const tomorrow = shiftDate(today, 1, 'day');
  const getStartTime = (date: IsoDate) => toInstant(`${date}T00:00`).getTime();
  return getStartTime(tomorrow) - getStartTime(today) === DAY_MS ? today : tomorrow;
}

export function NativeDateTimeInput({
  mode,
  label,
  value,
  onChange,
  textStyle,
  accentColor,
}: DateTimeInputProps) {
  // The picker exchanges instants, so a date is passed as local noon and read back in local time.
  const dateTime = mode === 'date' ? `${value}T12:00` : `${getReferenceDate()}T${value}`;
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
