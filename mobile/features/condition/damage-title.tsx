import { isKnownDamage } from '@yardline/domain/comparison';
import { DAMAGE_KIND_LABELS, damagePlace, type Damage, type Findings } from '@yardline/domain/findings';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Tag } from '@/components/tag';
import { layout, text } from '@/constants/theme';
import { plural } from '@/format/numbers';
import { joined } from '@/format/words';

interface DamageTitleProps {
  damage: Damage;
  /** Its number on the map. A damage without one has been repaired. */
  number?: number;
  previous: Findings | null;
}

export function DamageTitle({ damage, number, previous }: DamageTitleProps): ReactNode {
  const photos = damage.photo_ids.length;
  const facts = joined(DAMAGE_KIND_LABELS[damage.kind], damage.size, photos > 0 && plural(photos, 'photo'));
  const statusTag = (): ReactNode => {
    if (!number) return <Tag label="Repaired" tone="success" />;
    if (!previous) return null;
    return isKnownDamage(damage, previous) ? <Tag label="Known" /> : <Tag label="New" tone="warning" />;
  };
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Text style={text.strong}>{`${number ? `${number}. ` : ''}${damagePlace(damage)}`}</Text>
        <Text style={text.muted}>{facts}</Text>
        {damage.note !== '' && <Text style={text.body}>{damage.note}</Text>}
      </View>
      {statusTag()}
    </View>
  );
}
