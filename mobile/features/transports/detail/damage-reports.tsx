import { photosBeforeOf } from '@yardline/domain/comparison';
import { HANDOVER_LABELS } from '@yardline/domain/handover';
import type { Transport } from '@yardline/domain/transport';
import { DAMAGE_GROUND_LABELS, SETTLEMENT_LABELS } from '@yardline/domain/transport-handovers';
import type { DamageReport, TransportHandovers } from '@yardline/domain/transport-handovers';
import { roleAllows } from '@yardline/domain/transport-steps';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Section } from '@/components/section';
import { Tag } from '@/components/tag';
import { color, layout, space, text } from '@/constants/theme';
import { DamageTitle } from '@/features/condition/damage-title';
import { earlierIn } from '@/features/condition/earlier';
import { PhotoPair } from '@/features/condition/photo-pair';
import { startRepairOrder } from '@/features/condition/repair-order';
import { lateArrival, recorderOf } from '@/features/condition/wording';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useMay, useProfile } from '@/store/hooks';
import { allRecords, generalPhotos, recordsAtEnds } from './evidence';
import { SettleSheet } from './settle-sheet';

interface EvidenceProps {
  transport: Transport;
  evidence: TransportHandovers;
}

function Report({ transport, evidence, report }: EvidenceProps & { report: DamageReport }): ReactNode {
  const { handover_id, damages, ground, raised_at, outcome, note, settled_at, settled_by_name } = report;
  const format = useTimeFormat(transport.timezone);
  const finder = allRecords(evidence).find(({ id }) => id === handover_id);
  const loadings = recordsAtEnds(transport, evidence).atLoading.filter(({ id }) => id !== handover_id);
  // Its sender may have known of the damage by then, which whoever settles it must be able to weigh.
  const sentAfterwards = loadings.filter(
    ({ has_evidence, created_at }) => has_evidence && created_at > raised_at,
  );
  const photosAtLoading = (damage: DamageReport['damages'][number]): string[] | null => {
    const ofPlace = photosBeforeOf(damage, earlierIn(loadings) ?? { damages: [] });
    const ids = ofPlace.length > 0 ? ofPlace : generalPhotos(loadings);
    return ids.length > 0 ? ids : null;
  };
  const found = finder
    ? joined(
        HANDOVER_LABELS[finder.kind],
        format.dateTime(finder.performed_at),
        recorderOf(finder),
        lateArrival(finder, format),
      )
    : format.dateTime(raised_at);
  return (
    <Card style={!outcome && styles.unsettled}>
      <View style={layout.wrap}>
        <Tag
          label={outcome ? `Settled: ${SETTLEMENT_LABELS[outcome]}` : 'Not settled'}
          tone={outcome ? 'neutral' : 'warning'}
        />
      </View>
      {damages.map((damage, index) => (
        <Fragment key={damage.id}>
          <DamageTitle damage={{ ...damage, known: undefined }} number={index + 1} />
          <PhotoPair
            earlier={photosAtLoading(damage)}
            present={damage.photo_ids.length > 0 || !finder ? damage.photo_ids : generalPhotos([finder])}
          />
        </Fragment>
      ))}
      <View style={styles.facts}>
        <Text style={text.body}>{DAMAGE_GROUND_LABELS[ground]}.</Text>
        <Text style={text.muted}>{`Found: ${found}`}</Text>
        {report.carrier_name && report.carrier_name !== transport.carrier_name && (
          <Text style={text.muted}>{`${report.carrier_name} had the car when this appeared.`}</Text>
        )}
        {sentAfterwards.map(({ id, created_at }) => (
          <Text key={id} style={text.muted}>
            {`A loading record reached the server after this report: ${format.dateTime(created_at)}`}
          </Text>
        ))}
      </View>
      {settled_at && (
        <View style={styles.facts}>
          {note ? (
            <Text selectable style={text.body}>
              {note}
            </Text>
          ) : null}
          <Text style={text.muted}>{`Settled: ${joined(format.dateTime(settled_at), settled_by_name)}`}</Text>
        </View>
      )}
    </Card>
  );
}

/** An outcome can be changed only for the reports that were settled last. */
function lastSettled(reports: DamageReport[]): DamageReport[] {
  const latest = reports
    .map(({ settled_at }) => settled_at)
    .sort()
    .at(-1);
  return reports.filter(({ settled_at }) => settled_at === latest);
}

/** What raised the damage flag, and how it was settled. */
export function DamageReports({
  transport,
  evidence,
  onComment,
}: EvidenceProps & { onComment: () => unknown }): ReactNode {
  const reports = evidence.damage_reports;
  const [settling, setSettling] = useState<DamageReport[]>();
  const [maySettle, mayOrder] = [roleAllows(useProfile().role, 'settle'), useMay('editOrders')];
  if (reports.length === 0) return null;
  const open = reports.filter(({ outcome }) => !outcome);
  // After a takeover, each carrier's damage gets its own outcome.
  const unsettled = open.filter(({ carrier_name }) => carrier_name === open[0]?.carrier_name);
  const isSettled = unsettled.length === 0;
  const button = { needsConnection: true, grow: true, size: 'small', variant: 'outlined' } as const;
  return (
    <View testID="damage-reports">
      <Section title="Damage">
        {reports.map((report) => (
          <Report key={report.id} transport={transport} evidence={evidence} report={report} />
        ))}
        <View style={layout.row}>
          {isSettled && mayOrder ? (
            <Button
              {...button}
              label="Order repair"
              onPress={() =>
                startRepairOrder(
                  transport.vehicle_id,
                  reports.flatMap(({ damages }) => damages),
                )
              }
            />
          ) : (
            <Button {...button} label="Comment on it" onPress={onComment} />
          )}
          {maySettle &&
            (isSettled ? (
              <Button {...button} label="Change outcome" onPress={() => setSettling(lastSettled(reports))} />
            ) : (
              <Button
                {...button}
                variant="filled"
                label="Settle damage"
                onPress={() => setSettling(unsettled)}
              />
            ))}
        </View>
      </Section>
      {settling && (
        <SettleSheet transport={transport} reports={settling} onClose={() => setSettling(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  unsettled: { borderColor: color.warning },
  facts: { gap: 2, marginTop: space.xs, paddingTop: space.md, borderTopWidth: 1, borderColor: color.rule },
});
