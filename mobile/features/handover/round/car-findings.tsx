import { describeDamage, describeDamages } from '@yardline/domain/findings';
import { readingInWords } from '@yardline/domain/odometer';
import { describeSignOff } from '@yardline/domain/sign-off';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { Notice } from '@/components/notice';
import { text } from '@/constants/theme';
import { areaNames, NO_NEW_DAMAGE } from '@/features/condition/wording';
import { plural } from '@/format/numbers';
import { joined } from '@/format/words';
import type { Filled } from '../answers';
import { findingsOf } from '../findings';

/** What a round's signer is shown of one car. Its own form has the rest. */
export function CarFindings({ filled }: { filled: Filled }): ReactNode {
  const { as_signed, items, odometer_km, odometer_mi, fuel_pct, photo_ids } = findingsOf(filled);
  const { note, signature } = filled.form;
  const missing = items.filter(({ rating }) => rating === 'missing').map(({ area }) => area);
  const facts = joined(
    photo_ids.length > 0 ? plural(photo_ids.length, 'photo') : 'No photos',
    !as_signed && 'Not examined',
    odometer_km !== null && readingInWords({ odometer_km, odometer_mi }),
    fuel_pct !== null && `${fuel_pct}% fuel or charge`,
    signature && describeSignOff(signature),
  );
  const { new_damages = [], known_damages = [], repaired_damages = [] } = as_signed ?? {};
  return (
    <>
      <Text style={text.muted}>{facts}</Text>
      {as_signed && new_damages.length === 0 && <Notice {...NO_NEW_DAMAGE} />}
      {new_damages.map((damage) => (
        <Notice key={damage.id} message={`New · ${describeDamage(damage)}`} />
      ))}
      {missing.length > 0 && <Notice message={`Missing: ${areaNames(missing)}`} />}
      {known_damages.length > 0 && (
        <Text style={text.muted}>{`Known · ${describeDamages(known_damages)}`}</Text>
      )}
      {repaired_damages.length > 0 && (
        <Text style={text.muted}>{`Repaired · ${describeDamages(repaired_damages)}`}</Text>
      )}
      {note?.trim() ? <Text style={text.muted}>{note}</Text> : null}
    </>
  );
}
