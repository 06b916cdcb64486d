import type { SignedRecord } from '@yardline/domain/handover';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Card } from '@/components/card';
import { Rows } from '@/components/rows';
import { Section } from '@/components/section';
import { VehicleTitle } from '@/components/vehicle-title';
import { space, text } from '@/constants/theme';
import { PhotoStrip } from '@/features/photos/photo-strip';
import { SignOffView } from '@/features/sign-off/sign-off-view';
import { useTimeFormat } from '@/hooks/use-time-format';
import type { Earlier } from './earlier';
import { SignedFindings } from './findings-view';

interface SignedRecordProps {
  record: SignedRecord & { note?: string | null };
  earlier?: Earlier;
  zone?: string;
}

/** A stored handover: what was signed, the signature, and below it what has been learnt since. */
export function SignedRecordView({ record, earlier, zone }: SignedRecordProps): ReactNode {
  const { vehicle, note, signature, remarks } = record;
  const format = useTimeFormat(zone);
  return (
    <>
      <View testID="as-signed" style={styles.signed}>
        <VehicleTitle large vehicle={vehicle} />
        <SignedFindings record={record} earlier={earlier} />
        {note ? (
          <Card>
            <Text style={text.muted}>Note</Text>
            <Text selectable style={text.body}>
              {note}
            </Text>
          </Card>
        ) : null}
        <Section title="Sign-off">
          {signature ? <SignOffView signOff={signature} /> : <Text style={text.muted}>Not signed</Text>}
        </Section>
      </View>
      {remarks.length > 0 && (
        <Section title="Remarks">
          <Rows>
            {remarks.map((remark, index) => (
              <View key={index} style={styles.remark}>
                <Text style={text.body}>{remark.text}</Text>
                <Text style={text.muted}>{format.dateTime(remark.at)}</Text>
              </View>
            ))}
          </Rows>
        </Section>
      )}
    </>
  );
}

/** Photos that no handover listed, so that nobody takes them for part of what was signed. */
export function AddedLater({ ids }: { ids: string[] }): ReactNode {
  if (ids.length === 0) return null;
  return (
    <Section title="Added later">
      <Text style={text.muted}>These photos were not part of the handover.</Text>
      <PhotoStrip ids={ids} />
    </Section>
  );
}

const styles = StyleSheet.create({
  signed: { gap: space.card },
  remark: { gap: 2, paddingVertical: space.md },
});
