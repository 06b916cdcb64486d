import type { Handover } from '@yardline/domain/handover';
import { describeSignOff } from '@yardline/domain/sign-off';
import type { Transport } from '@yardline/domain/transport';
import type { TransportHandovers } from '@yardline/domain/transport-handovers';
import { plateOrVin } from '@yardline/domain/vehicle';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { Rows } from '@/components/rows';
import { Section } from '@/components/section';
import { text } from '@/constants/theme';
import { FindingLines, HandoverRow } from '@/features/condition/handover-row';
import { PhotoSide, SideBySide } from '@/features/condition/photo-pair';
import { recordOpener } from '@/features/condition/record-link';
import { NOT_EXAMINED } from '@/features/condition/wording';
import { formatKm, plural } from '@/format/numbers';
import { joined } from '@/format/words';
import { allRecords, recordsAtEnds, storedPhotos } from './evidence';

interface HandoversProps {
  transport: Transport;
  evidence: TransportHandovers;
}

function End({
  label,
  records,
  otherwise,
}: {
  label: string;
  records: Handover[];
  otherwise: string;
}): ReactNode {
  // The photos of new damage go first, since only one is shown.
  const ofDamage = records.flatMap(({ new_damages }) => new_damages.flatMap(({ photo_ids }) => photo_ids));
  const ids = storedPhotos(records).sort(
    (a, b) => Number(ofDamage.includes(b)) - Number(ofDamage.includes(a)),
  );
  return (
    <PhotoSide label={label} ids={ids}>
      {records.length > 0 ? (
        <FindingLines handovers={records} />
      ) : (
        <Notice {...NOT_EXAMINED} message={otherwise} />
      )}
    </PhotoSide>
  );
}

function LoadingBesideArrival({ transport, evidence }: HandoversProps): ReactNode {
  const { atLoading, onArrival } = recordsAtEnds(transport, evidence);
  if (![...atLoading, ...onArrival].some(({ examined, photo_ids }) => examined || photo_ids.length > 0))
    return null;
  const withoutRecord = (at: string | null, step: string): string =>
    at ? 'No record to show' : `Not ${step}`;
  return (
    <Card testID="loading-beside-arrival">
      <SideBySide>
        <End
          label="At loading"
          records={atLoading}
          otherwise={
            transport.loading_inferred
              ? 'Not recorded, so not examined'
              : withoutRecord(transport.loaded_at, 'loaded')
          }
        />
        <End
          label="On arrival"
          records={onArrival}
          otherwise={withoutRecord(transport.delivered_at, 'arrived')}
        />
      </SideBySide>
    </Card>
  );
}

function RecordRow({ transport, record }: { transport: Transport; record: Handover }): ReactNode {
  const { vehicle, vehicle_id, signature, odometer_km, photo_ids, missing_photo_ids: missing, note } = record;
  const held = joined(
    signature && describeSignOff(signature),
    photo_ids.length > 0 && plural(photo_ids.length, 'photo'),
    odometer_km !== null && formatKm(odometer_km),
  );
  return (
    <HandoverRow
      handover={record}
      zone={transport.timezone}
      details={vehicle_id === transport.vehicle_id ? null : `for ${plateOrVin(vehicle)}`}
      onPress={recordOpener({ ...record, transport_id: transport.id })}
    >
      {held ? <Text style={text.muted}>{held}</Text> : null}
      {note ? <Text style={text.body}>{note}</Text> : null}
      {missing.length > 0 && (
        <Notice
          tone="moving"
          icon="cloud-upload-outline"
          message={`${plural(missing.length, 'photo')} still to be uploaded`}
        />
      )}
    </HandoverRow>
  );
}

/** Who had the car, and how it looked when it changed hands. */
export function Handovers({ transport, evidence }: HandoversProps): ReactNode {
  const records = allRecords(evidence);
  if (records.length === 0) return null;
  return (
    <View testID="handovers">
      <Section title="Handovers">
        <LoadingBesideArrival transport={transport} evidence={evidence} />
        <Rows>
          {records.map((record) => (
            <RecordRow key={record.id} transport={transport} record={record} />
          ))}
        </Rows>
      </Section>
    </View>
  );
}
