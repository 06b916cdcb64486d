import { asReadNow, asRepaired, newFindings, signedComparison } from '@yardline/domain/comparison';
import type { SignedComparison } from '@yardline/domain/comparison';
import type { Mark } from '@yardline/domain/condition';
import type { Damage } from '@yardline/domain/findings';
import type { HandoverRef, HandoverSummary } from '@yardline/domain/handover';
import type { CarHistory, PastHandover } from './car-history';

// A stored handover, as answers give it.

export const asSigned = (marks: Mark[]): Damage[] => marks.map(({ own_id, ...damage }) => damage);

export function signedPartOf({
  damages,
  shown,
}: Pick<PastHandover, 'damages' | 'shown'>): SignedComparison | null {
  return shown && signedComparison(asSigned(damages), shown);
}

export function refOf(handover: PastHandover): HandoverRef {
  const { id, kind, performed_at, created_at, recorded_by_name, carrier_name, place_name } = handover;
  const { transport_id, transport_number } = handover;
  return {
    id,
    kind,
    performed_at,
    created_at,
    recorded_by_name,
    carrier_name,
    place_name,
    transport_id,
    transport_number,
  };
}

export function summaryOf(handover: PastHandover, { condition }: CarHistory): HandoverSummary {
  const changes = condition.changes.get(handover.id);
  return {
    ...refOf(handover),
    standing: handover.deleted_at ? 'withdrawn' : handover.standing,
    examined: handover.shown !== null,
    photo_ids: handover.photo_ids,
    new_damages: changes ? newFindings(changes).map(asReadNow) : [],
    repaired_damages: changes?.repaired.map(asRepaired) ?? [],
    newly_missing: changes?.newlyMissing ?? [],
  };
}
