import { instantField } from '@yardline/domain/fields';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import * as z from 'zod';
import { DateBox } from '@/components/form/date-box';
import { Options } from '@/components/form/options';
import { Pill, PillRow } from '@/components/pill';
import { layout } from '@/constants/theme';
import { serverNow } from '@/store/store';

/** Null means "now", by the server's clock. Empty text means "earlier", with no time entered yet. */
export type ActualTime = string | null;

export const actualTimeField = z
  .string()
  .min(1, 'Enter the time')
  .pipe(instantField)
  .nullable()
  .transform((moment) => moment ?? undefined);

const WHEN = [
  { value: 'now', label: 'Now' },
  { value: 'earlier', label: 'Earlier' },
] as const;
const MINUTES_AGO = { '15 min ago': 15, '30 min ago': 30, '1 h ago': 60, '2 h ago': 120 };

interface ActualTimeProps {
  value: ActualTime;
  onChange: (value: ActualTime) => void;
  zone?: string;
  error?: string;
}

/** When a handover took place, since drivers often tap late. */
export function ActualTimeField({ value, onChange, zone, error }: ActualTimeProps): ReactNode {
  // When "now" cannot be right, the error asks for the real time.
  const isEarlier = value !== null || error !== undefined;
  return (
    <View style={layout.stack}>
      <Options
        label="When?"
        choices={WHEN}
        value={isEarlier ? 'earlier' : 'now'}
        onChange={(when) => onChange(when === 'now' ? null : (value ?? ''))}
      />
      {isEarlier && (
        <>
          <PillRow>
            {Object.entries(MINUTES_AGO).map(([label, minutes]) => (
              <Pill
                key={label}
                label={label}
                onPress={() => onChange(new Date(serverNow().getTime() - minutes * 60_000).toISOString())}
              />
            ))}
          </PillRow>
          <DateBox
            mode="datetime"
            label="Actual time"
            zone={zone}
            value={value || null}
            onChange={(moment) => onChange(moment ?? '')}
            error={error}
          />
        </>
      )}
    </View>
  );
}
