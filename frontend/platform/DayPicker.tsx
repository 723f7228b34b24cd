import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatDay } from '@equestrian/core/time/zones';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Platform, Pressable, Text, type TextStyle } from 'react-native';

export interface DayPickerProps {
  label: string;
  /** "2027-07-10". A browser gives "" while the date is incomplete. */
  value: string;
  onChange: (day: string) => void;
  scheme: 'light' | 'dark';
  textStyle: Pick<TextStyle, 'fontFamily' | 'fontSize'> & { color: string };
}

/** The system's own calendar. A day goes in and out as noon on the device's clock, so no zone can shift it. */
export function DayPicker({ label, value, onChange, scheme, textStyle }: DayPickerProps): ReactNode {
  const picker = {
    mode: 'date' as const,
    value: new Date(`${value}T12:00:00`),
    onValueChange: (_: unknown, date: Date) => onChange(format(date, 'yyyy-MM-dd')),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker {...picker} display="compact" locale="en-AU" themeVariant={scheme} accessibilityLabel={label} />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${formatDay(value)}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={({ pressed }) => ({ flex: 1, alignSelf: 'stretch', justifyContent: 'center', opacity: pressed ? 0.7 : 1 })}
    >
      <Text style={textStyle}>{formatDay(value)}</Text>
    </Pressable>
  );
}
