import type { ReactNode } from 'react';
import type { DayPickerProps } from './DayPicker';

const BARE = { flex: 1, alignSelf: 'stretch', minWidth: 0, padding: 0, border: 0, background: 'none' };

export function DayPicker({ label, value, onChange, scheme, textStyle }: DayPickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      // Without it, a browser takes six digits for the year.
      max="2999-12-31"
      onChange={({ target }) => onChange(target.value)}
      style={{ ...BARE, ...textStyle, colorScheme: scheme }}
    />
  );
}
