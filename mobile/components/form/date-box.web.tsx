import { DateTime } from 'luxon';
import type { CSSProperties, ReactNode } from 'react';
import { color, radius, size, space } from '@/constants/theme';
import { useTimeFormat } from '@/hooks/use-time-format';
import type { DateBoxProps } from './date-box';
import { FieldFrame } from './field-frame';

export function DateBox({
  mode,
  value,
  onChange,
  zone: givenZone,
  clearable: _,
  ...field
}: DateBoxProps): ReactNode {
  const { zone, zoneNote } = useTimeFormat(givenZone);
  const withTime = mode === 'datetime';
  const shown = value && withTime ? DateTime.fromISO(value, { zone }).toFormat("yyyy-MM-dd'T'HH:mm") : value;

  function change(typed: string): void {
    onChange((withTime ? DateTime.fromISO(typed, { zone }).toUTC().toISO() : typed) || null);
  }

  return (
    <FieldFrame {...field} label={field.label + (withTime ? zoneNote(value ?? undefined) : '')}>
      <input
        type={withTime ? 'datetime-local' : 'date'}
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        max={withTime ? '2199-12-31T23:59' : '2199-12-31'}
        value={shown ?? ''}
        onChange={(event) => change(event.target.value)}
        style={{ ...inputStyle, borderColor: field.error ? color.danger : color.inputEdge }}
      />
    </FieldFrame>
  );
}

const inputStyle: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: size.field,
  padding: `0 ${space.card}px`,
  borderRadius: radius.card,
  borderWidth: 1,
  borderStyle: 'solid',
  background: color.page,
  color: color.text,
  colorScheme: 'dark',
  // What react-native-web makes of the font "System".
  font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};
