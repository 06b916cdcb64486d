import { STEP_KINDS } from '@yardline/domain/handover';
import { type Proof, type TransportDetail } from '@yardline/domain/transport';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { text } from '@/constants/theme';
import { useQueue } from '@/features/outbox/hooks';
import { PhotoStrip } from '@/features/photos/photo-strip';
import { SignOffView } from '@/features/sign-off/sign-off-view';
import { formatKm, plural } from '@/format/numbers';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';

function ProofCard({ proof, zone }: { proof: Proof; zone: string }): ReactNode {
  const { signature, odometer_km, note, photo_ids, missing_photo_ids } = proof;
  const format = useTimeFormat(zone);
  const onThisDevice = useQueue().flatMap(({ photos }) => photos.map(({ id }) => id));
  const viewable = photo_ids.filter((id) => !missing_photo_ids.includes(id) || onThisDevice.includes(id));
  return (
    <Card>
      <PhotoStrip ids={viewable} />
      {missing_photo_ids.length > 0 && (
        <Notice
          tone="moving"
          icon="cloud-upload-outline"
          message={`${plural(missing_photo_ids.length, 'photo')} still to be uploaded`}
        />
      )}
      {signature && <SignOffView signOff={signature} />}
      {odometer_km !== null && <Text style={text.body}>Odometer {formatKm(odometer_km)}</Text>}
      {note && (
        <Text selectable style={text.body}>
          {note}
        </Text>
      )}
      <Text style={text.muted}>{joined(proof.recorded_by_name, format.dateTime(proof.created_at))}</Text>
    </Card>
  );
}

/** Each handover's proof. */
export function Proofs({ transport }: { transport: TransportDetail }): ReactNode {
  return STEP_KINDS.map((handover) => {
    const proof = transport.proofs.find((stored) => stored.handover === handover);
    if (!proof) return null;
    return (
      <Section key={handover} title={`Proof of ${handover}`}>
        <ProofCard proof={proof} zone={transport.timezone} />
      </Section>
    );
  });
}
