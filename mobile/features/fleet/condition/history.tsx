import { describeDamage } from '@yardline/domain/findings';
import { isInspectionKind, type HandoverSummary } from '@yardline/domain/handover';
import type { Repair, VehicleCondition } from '@yardline/domain/vehicle-condition';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { WriteButton } from '@/components/record-buttons';
import { Rows } from '@/components/rows';
import { Section } from '@/components/section';
import { space, text } from '@/constants/theme';
import { useTakeBackRepairMutation } from '@/features/condition/api';
import { HandoverRow } from '@/features/condition/handover-row';
import { recordOpener } from '@/features/condition/record-link';
import { MoveSheet } from '@/features/inspections/mistake-sheets';
import { plural } from '@/format/numbers';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';
import { failureOf } from '@/store/failure';
import { useMay, useProfile } from '@/store/hooks';
import { toast } from '@/store/toast';

const SHOWN_AT_FIRST = 6;

function RepairRow({ repair }: { repair: Repair }): ReactNode {
  const { id, damages, note, recorded_by, recorded_by_name, created_at } = repair;
  const format = useTimeFormat();
  const [takeBackRepair] = useTakeBackRepairMutation();
  const [isAdmin, isAuthor] = [useMay('administer'), useProfile().id === recorded_by];

  async function takeBack(): Promise<void> {
    try {
      await takeBackRepair(id).unwrap();
      toast.success('Repair taken back');
    } catch (error) {
      if (failureOf(error).code !== 'not_found') throw error;
      toast.info('This repair was already taken back');
    }
  }

  return (
    <View style={styles.repair}>
      <Text style={text.strong}>{joined('Repaired', format.dateTime(created_at))}</Text>
      <Text style={text.muted}>{recorded_by_name}</Text>
      {damages.map((damage) => (
        <Notice key={damage.id} tone="success" icon="build" message={describeDamage(damage)} />
      ))}
      {note ? <Text style={text.body}>{note}</Text> : null}
      {(isAdmin || isAuthor) && (
        <WriteButton
          size="small"
          variant="outlined"
          label="Take back"
          question={{
            title: 'Take back this repair?',
            message: 'The car’s history will read as if it had never been marked.',
          }}
          write={takeBack}
          style={styles.button}
        />
      )}
    </View>
  );
}

function HistoryHandover({ handover, onMove }: { handover: HandoverSummary; onMove: () => void }): ReactNode {
  const { kind, standing, transport_number, photo_ids } = handover;
  const isDeleted = isInspectionKind(kind) && standing === 'withdrawn';
  return (
    <HandoverRow
      handover={handover}
      details={joined(transport_number, photo_ids.length > 0 && plural(photo_ids.length, 'photo'))}
      onPress={isDeleted ? undefined : recordOpener(handover)}
    >
      {isDeleted && (
        <Button
          needsConnection
          size="small"
          variant="outlined"
          label="Move to another car"
          onPress={onMove}
          style={styles.button}
        />
      )}
    </HandoverRow>
  );
}

const timeOf = (entry: HandoverSummary | Repair): number =>
  Date.parse('performed_at' in entry ? entry.performed_at : entry.created_at);

/** Every handover and repair, latest first. */
export function History({ condition }: { condition: VehicleCondition }): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const [movingId, setMovingId] = useState<string>();
  const entries = [...condition.handovers, ...condition.repairs].sort((a, b) => timeOf(b) - timeOf(a));
  const shown = showsAll ? entries : entries.slice(0, SHOWN_AT_FIRST);
  if (entries.length === 0) return null;
  return (
    <View testID="handovers">
      <Section title="Handovers and repairs">
        <Rows>
          {shown.map((entry) =>
            'kind' in entry ? (
              <HistoryHandover key={entry.id} handover={entry} onMove={() => setMovingId(entry.id)} />
            ) : (
              <RepairRow key={entry.id} repair={entry} />
            ),
          )}
        </Rows>
        {shown.length < entries.length && (
          <Button
            size="small"
            variant="plain"
            label={`Show all ${entries.length}`}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Section>
      {movingId && <MoveSheet id={movingId} onClose={() => setMovingId(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  repair: { gap: space.xs, paddingVertical: space.md },
  button: { alignSelf: 'flex-start', marginTop: space.xs },
});
