import type { Condition, OpenDamage } from '@yardline/domain/condition';
import { describeDamage } from '@yardline/domain/findings';
import { HANDOVER_LABELS, type HandoverRef } from '@yardline/domain/handover';
import type { TracedDamage } from '@yardline/domain/vehicle-condition';
import { walkInVin } from '@yardline/domain/walk-in';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { color, layout, size, space, text } from '@/constants/theme';
import { DamageMap } from '@/features/condition/damage-map';
import { DamageTitle } from '@/features/condition/damage-title';
import { ItemRows } from '@/features/condition/findings-view';
import { recordOpener } from '@/features/condition/record-link';
import { RepairSheet } from '@/features/condition/repair-sheet';
import { recorderOf } from '@/features/condition/wording';
import { PhotoStrip } from '@/features/photos/photo-strip';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';

interface WitnessProps {
  label: string;
  handover: HandoverRef | null;
  /** Shown when there is no such handover. */
  otherwise?: string;
}

function Witness({ label, handover, otherwise }: WitnessProps): ReactNode {
  const format = useTimeFormat();
  const open = handover ? recordOpener(handover) : undefined;
  const Frame = open ? Touchable : View;
  return (
    <Frame onPress={open} style={styles.witness}>
      <View style={layout.fill}>
        <Text style={text.caption}>{label}</Text>
        <Text style={styles.fact}>
          {handover
            ? joined(
                format.dateTime(handover.performed_at),
                HANDOVER_LABELS[handover.kind],
                recorderOf(handover),
              )
            : otherwise}
        </Text>
      </View>
      {open && <Icon name="chevron-forward" size={18} />}
    </Frame>
  );
}

/** Between which two handovers the damage appeared. */
function Origin({ damage: { first_found, last_clear, worsened } }: { damage: TracedDamage }): ReactNode {
  return (
    <View>
      <Witness
        label="First found"
        handover={first_found}
        otherwise="Origin unknown: its record was removed"
      />
      {first_found && (
        <Witness label="Last examined without it" handover={last_clear} otherwise="No earlier examination" />
      )}
      {worsened && <Witness label="Found worse" handover={worsened} />}
    </View>
  );
}

interface OpenDamagesProps {
  vehicleId: string;
  condition: Condition;
  /** The damages whose origin has been loaded. */
  traced?: readonly TracedDamage[];
}

/** What is wrong with a car now. */
export function OpenDamages({ vehicleId, condition, traced }: OpenDamagesProps): ReactNode {
  const { damages, missing } = condition;
  const [repaired, setRepaired] = useState<OpenDamage>();
  return (
    <>
      {damages.some(({ panel }) => panel) && <DamageMap damages={damages} />}
      {damages.map((damage, index) => {
        const origin = traced?.find(({ id }) => id === damage.id);
        return (
          <Card key={damage.id} testID={`damage-${index + 1}`}>
            <DamageTitle damage={damage} number={index + 1} />
            <PhotoStrip ids={damage.photo_ids} />
            {origin && <Origin damage={origin} />}
            <Button
              needsConnection
              size="small"
              variant="outlined"
              label="Mark repaired"
              disabled={walkInVin(vehicleId) !== null}
              accessibilityLabel={`Mark repaired: ${describeDamage(damage)}`}
              onPress={() => setRepaired(damage)}
              style={styles.repair}
            />
          </Card>
        );
      })}
      {missing.length > 0 && <ItemRows items={missing} />}
      {repaired && (
        <RepairSheet
          vehicleId={vehicleId}
          damages={damages}
          tickedIds={[repaired.id]}
          onClose={() => setRepaired(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  witness: {
    ...layout.row,
    minHeight: size.target,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: color.rule,
  },
  fact: { color: color.text, fontSize: 14 },
  repair: { alignSelf: 'flex-start' },
});
