import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, Text, type TextStyle } from 'react-native';

export interface DateInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `2027-03-10` or `20:00`, and empty for none. */
  value: string;
  onChange: (value: string) => void;
  /** The value in the reader's language. */
  shownValue: string;
  locale: string;
  errorId?: string;
  className: string;
  textStyle: TextStyle;
}

// Both ways go through the device's wall clock, so no time zone can move the day. Noon exists on every day.
const toPicker = (mode: DateInputProps['mode'], value: string) =>
  value ? DateTime.fromISO(mode === 'date' ? `${value}T12:00` : `2001-01-15T${value}`).toJSDate() : new Date();

const fromPicker = (mode: DateInputProps['mode'], picked: Date) =>
  DateTime.fromJSDate(picked).toFormat(mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm', { locale: 'en-US' });

/** Opens Android's dialog, or unfolds the iOS picker below the field. */
export function DateInput({ label, mode, value, onChange, shownValue, locale, className, textStyle }: DateInputProps) {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const picker = {
    mode,
    value: toPicker(mode, value),
    onValueChange: (_: unknown, picked: Date) => onChange(fromPicker(mode, picked)),
  };

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // iOS reports only a change, so the day that it starts on has to count as chosen.
    if (!value) onChange(fromPicker(mode, picker.value));
    setIsUnfolded(!value || !isUnfolded);
  }

  return (
    <>
      <Pressable role="button" aria-label={label} aria-valuetext={shownValue} onPress={open} className={className}>
        <Text style={textStyle}>{shownValue}</Text>
      </Pressable>
      {isUnfolded && value ? (
        <DateTimePicker {...picker} locale={locale} display={mode === 'date' ? 'inline' : 'spinner'} />
      ) : null}
    </>
  );
}
