import { labelAsSigned } from '@yardline/domain/comparison';
import type { OpenDamage } from '@yardline/domain/condition';
import { DAMAGE_KIND_LABELS, damagePlace } from '@yardline/domain/findings';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Tag } from '@/components/tag';
import { layout, text } from '@/constants/theme';
import { plural } from '@/format/numbers';
import { joined } from '@/format/words';

interface DamageTitleProps {
  /** Without `known` it belongs to no handover, and gets no tag. */
  damage: OpenDamage & { known?: boolean };
  /** Its number on the map. A damage without one has been repaired. */
  number?: number;
  /** It was marked on a device that had no record of the car. */
  withoutHistory?: boolean;
}

export function DamageTitle({ damage, number, withoutHistory }: DamageTitleProps): ReactNode {
  const photos = damage.photo_ids.length;
  const kind = damage.size === null && damage.kind === 'other' ? 'Damage' : DAMAGE_KIND_LABELS[damage.kind];
  const statusTag = (): ReactNode => {
    if (!number) return <Tag label="Repaired" tone="success" />;
    if (damage.known === undefined) return null;
    const label = labelAsSigned(damage.known, withoutHistory);
    return <Tag label={label} tone={label === 'New' ? 'warning' : undefined} />;
  };
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Text style={text.strong}>{`${number ? `${number}. ` : ''}${damagePlace(damage)}`}</Text>
        <Text style={text.muted}>{joined(kind, damage.size, photos > 0 && plural(photos, 'photo'))}</Text>
        {damage.note !== '' && <Text style={text.body}>{damage.note}</Text>}
      </View>
      {statusTag()}
    </View>
  );
}
