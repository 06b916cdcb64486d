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
}

export function DamageTitle({ damage, number }: DamageTitleProps): ReactNode {
  const photos = damage.photo_ids.length;
  const kind = damage.size === null && damage.kind === 'other' ? 'Damage' : DAMAGE_KIND_LABELS[damage.kind];
  const statusTag = (): ReactNode => {
    if (!number) return <Tag label="Repaired" tone="success" />;
    if (damage.known === undefined) return null;
    return damage.known ? <Tag label="Known" /> : <Tag label="New" tone="warning" />;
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
