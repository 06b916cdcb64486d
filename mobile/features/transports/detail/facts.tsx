import { isOpen, placeName, type Transport, type TransportEnd } from '@yardline/domain/transport';
import { nextStop, stopsOf } from '@yardline/domain/trip-stops';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '@/components/icon';
import { DetailRow, Rows } from '@/components/rows';
import { Tag } from '@/components/tag';
import { Touchable } from '@/components/touchable';
import { hrefOf } from '@/constants/links';
import { color, layout, size, space, text } from '@/constants/theme';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useOnline } from '@/store/hooks';
import type { ActionName } from '../actions/use-transport-actions';
import { call } from '../call';
import { carsOf, isTrip, leadCarOf, type Job } from '../job';
import { useOtherParty } from '../use-other-party';
import { streetOf } from '../wording';

function CallLink({
  name,
  phone,
  isAlone,
}: {
  name: string | null;
  phone: string;
  isAlone?: boolean;
}): ReactNode {
  return (
    <Touchable
      aria-label={`Call ${name ?? phone}`}
      onPress={() => call(phone)}
      style={[styles.call, !isAlone && styles.underLine]}
    >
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
  /** A small line under the value. */
  note?: string | null;
  onChange: (() => unknown) | false;
}

function ChangeableRow({ label, value, note, onChange }: ChangeableRowProps): ReactNode {
  const change = (useOnline() && onChange) || undefined;
  return (
    <DetailRow label={label} onPress={change}>
      <View style={styles.lines}>
        <Text style={[text.strong, styles.right]}>
          {value ?? (change ? '' : '—')}
          {change && <Text style={text.link}>{value ? '  Change' : 'Add'}</Text>}
        </Text>
        {note ? <Text style={text.muted}>{note}</Text> : null}
      </View>
    </DetailRow>
  );
}

type Start = (action: ActionName) => unknown;

/** The rows that a transport and a trip both have, for one `Rows`: when, who carries it, and who drives. */
export function usePlanRows(job: Job, start: Start): ReactNode[] {
  const { actions, window_start, window_end, driver_name, driver_phone, truck } = job;
  const car = leadCarOf(job);
  const format = useTimeFormat(job.timezone);
  const otherParty = useOtherParty(car);
  const mayEdit = actions.includes('edit');
  const setDriver = actions.includes('set_driver') && ((): unknown => start('set_driver'));
  const driverAndTruck = joined(driver_name, truck) || null;
  const next = nextStop(carsOf(job));
  // An ETA for the destination is worth showing before there is one for the loading.
  const etaStop = [next, ...stopsOf(carsOf(job))].find((stop) => stop?.eta) ?? next;
  const etaLabel = etaStop?.eta && etaStop.kind === 'loading' ? 'ETA at loading' : 'ETA';
  const confirmation = job.awaits_confirmation ? 'Not confirmed yet' : car.confirmed_at && 'Confirmed';
  return [
    <ChangeableRow
      key="window"
      label="Window"
      value={format.window(window_start, window_end)}
      onChange={mayEdit && (() => start('reschedule'))}
    />,
    <ChangeableRow
      key="party"
      label={otherParty.label}
      value={otherParty.value === '—' ? null : otherParty.value}
      note={isTrip(job) && job.loaded_count === 0 && isOpen(job.status) ? confirmation : null}
      onChange={mayEdit && (() => start('reassign'))}
    />,
    (driverAndTruck || setDriver) && (
      <ChangeableRow key="driver" label="Driver" value={driverAndTruck} onChange={setDriver} />
    ),
    driver_phone && (
      <DetailRow key="phone" label="Driver's phone">
        <CallLink isAlone name={null} phone={driver_phone} />
      </DetailRow>
    ),
    etaStop && (etaStop.eta || setDriver) && (
      <ChangeableRow
        key="eta"
        label={etaLabel}
        value={etaStop.eta && format.dateTime(etaStop.eta)}
        onChange={setDriver}
      />
    ),
  ];
}

export function DriverNotes({ notes }: { notes: string }): ReactNode {
  return (
    <View style={styles.notes}>
      <Text style={text.muted}>Notes for the driver</Text>
      <Text selectable style={text.body}>
        {notes}
      </Text>
    </View>
  );
}

export function Facts({ transport, start }: { transport: Transport; start: Start }): ReactNode {
  const { trip_id, trip_number, reference, does_not_run, notes } = transport;
  return (
    <Rows>
      {does_not_run && (
        <DetailRow label="Vehicle">
          <Tag label="Does not run" tone="warning" />
        </DetailRow>
      )}
      <Place transport={transport} end="from" />
      <Place transport={transport} end="to" />
      {reference && <DetailRow label="Reference" value={reference} />}
      {trip_id && (
        <DetailRow label="Trip" value={trip_number} onPress={() => router.push(hrefOf('trip', trip_id))} />
      )}
      {usePlanRows(transport, start)}
      <DetailRow label="VIN" value={transport.vehicle.vin} />
      {notes && <DriverNotes notes={notes} />}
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
    marginVertical: -space.md,
  },
  underLine: { marginTop: -2, marginBottom: -space.sm },
  notes: { gap: 2, paddingVertical: space.md },
});
