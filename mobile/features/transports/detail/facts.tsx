import { isOpen, placeName, type Transport, type TransportEnd } from '@yardline/domain/transport';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '@/components/icon';
import { DetailRow, Rows } from '@/components/rows';
import { Touchable } from '@/components/touchable';
import { color, layout, size, space, text } from '@/constants/theme';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useOnline } from '@/store/hooks';
import type { ActionName } from '../actions/use-transport-actions';
import { call } from '../call';
import { useOtherParty } from '../use-other-party';
import { streetOf } from '../wording';

function CallLink({ name, phone }: { name: string | null; phone: string }): ReactNode {
  return (
    <Touchable aria-label={`Call ${name ?? phone}`} onPress={() => call(phone)} style={styles.call}>
      <Icon name="call" size={16} tint={color.accent} />
      <Text style={[text.link, styles.right]}>{joined(name, phone)}</Text>
    </Touchable>
  );
}

function Place({ transport, end }: { transport: Transport; end: TransportEnd }): ReactNode {
  const [name, phone] = [transport[`${end}_contact_name`], transport[`${end}_contact_phone`]];
  const secondLine = joined(streetOf(transport, end), !phone && name);
  return (
    <DetailRow label={end === 'from' ? 'From' : 'To'}>
      <View style={styles.lines}>
        <Text selectable style={[text.strong, styles.right]}>
          {placeName(transport, end)}
        </Text>
        {secondLine ? (
          <Text selectable style={[text.muted, styles.right]}>
            {secondLine}
          </Text>
        ) : null}
        {phone && <CallLink name={name} phone={phone} />}
      </View>
    </DetailRow>
  );
}

interface ChangeableRowProps {
  label: string;
  value: string | null;
  onChange: (() => unknown) | false;
}

function ChangeableRow({ label, value, onChange }: ChangeableRowProps): ReactNode {
  const online = useOnline();
  if (!onChange || !online) return <DetailRow label={label} value={value} />;
  return (
    <DetailRow label={label} onPress={onChange}>
      <Text style={[text.strong, styles.right]}>
        {value ? `${value}  ` : ''}
        <Text style={text.link}>{value ? 'Change' : 'Add'}</Text>
      </Text>
    </DetailRow>
  );
}

export function Facts({
  transport,
  start,
}: {
  transport: Transport;
  start: (action: ActionName) => unknown;
}): ReactNode {
  const { status, actions, window_start, window_end, driver_name, driver_phone, truck, eta, notes } =
    transport;
  const format = useTimeFormat(transport.timezone);
  const otherParty = useOtherParty(transport);
  const mayEdit = actions.includes('edit');
  const setDriver = actions.includes('set_driver') && ((): unknown => start('set_driver'));
  const driverAndTruck = joined(driver_name, truck) || null;
  return (
    <Rows>
      <Place transport={transport} end="from" />
      <Place transport={transport} end="to" />
      <ChangeableRow
        label="Window"
        value={format.window(window_start, window_end)}
        onChange={mayEdit && (() => start('reschedule'))}
      />
      <ChangeableRow
        label={otherParty.label}
        value={otherParty.value === '—' ? null : otherParty.value}
        onChange={mayEdit && (() => start('reassign'))}
      />
      {(driverAndTruck || setDriver) && (
        <ChangeableRow label="Driver" value={driverAndTruck} onChange={setDriver} />
      )}
      {driver_phone && (
        <DetailRow label="Driver's phone">
          <CallLink name={null} phone={driver_phone} />
        </DetailRow>
      )}
      {isOpen(status) && (eta || setDriver) && (
        <ChangeableRow label="ETA" value={eta && format.dateTime(eta)} onChange={setDriver} />
      )}
      <DetailRow label="VIN" value={transport.vehicle.vin} />
      {notes && (
        <View style={styles.notes}>
          <Text style={text.muted}>Notes for the driver</Text>
          <Text selectable style={text.body}>
            {notes}
          </Text>
        </View>
      )}
    </Rows>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, alignItems: 'flex-end' },
  right: { flexShrink: 1, maxWidth: '100%', textAlign: 'right' },
  call: {
    ...layout.row,
    maxWidth: '100%',
    gap: 6,
    minHeight: size.target,
    marginVertical: -space.sm,
    marginTop: -2,
  },
  notes: { gap: 2, paddingVertical: space.md },
});
