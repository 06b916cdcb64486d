import { windowPresets } from '@yardline/domain/transport-window';
import { useState, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { DateBox } from '@/components/form/date-box';
import { FieldFrame } from '@/components/form/field-frame';
import { useEndAfterStart } from '@/components/form/use-end-after-start';
import { Pill, PillRow } from '@/components/pill';
import { layout, text } from '@/constants/theme';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useWide } from '@/hooks/use-wide';
import { serverNow } from '@/store/store';
import { usePlan } from './plan-form';

export function WindowField(): ReactNode {
  const { plan, change, errorOf } = usePlan();
  const { zone } = useTimeFormat();
  const wide = useWide();
  const [now] = useState(serverNow);
  const endAfter = useEndAfterStart(plan.window_start, plan.window_end);
  const presets = windowPresets(zone, now).map(({ label, ...window }) => (
    <Pill
      key={label}
      label={label}
      selected={window.window_start === plan.window_start && window.window_end === plan.window_end}
      onPress={() => change(window)}
    />
  ));
  const box = (field: 'window_start' | 'window_end', label: string): ReactNode => (
    <DateBox
      mode="datetime"
      label={label}
      value={plan[field]}
      onChange={(moment) =>
        change({ ...(field === 'window_start' && { window_end: endAfter(moment) }), [field]: moment })
      }
      error={errorOf(field)}
      style={wide && layout.fill}
    />
  );
  return (
    <View style={layout.stack}>
      <FieldFrame label="Window">
        <PillRow>{presets}</PillRow>
      </FieldFrame>
      <View style={[layout.stack, wide && { flexDirection: 'row' }]}>
        {box('window_start', 'Earliest')}
        {box('window_end', 'Latest')}
      </View>
      {plan.window_end && new Date(plan.window_end) < now ? (
        <Text style={text.muted}>This window has passed, so the transport will show as late.</Text>
      ) : null}
    </View>
  );
}
