import { isDeepStrictEqual } from 'node:util';
import { photoIdsOf, type SentDamage } from '@yardline/domain/findings';
import type { EffectsTx } from '../../db/transaction';
import type { TransportRow } from '../transports/read';
import { noLaterThanNow } from './custody';
import { hasEvidence, type Evidence, type Step } from './step-store';

/** Leaves out what the server fills in or drops. */
function contentOf(evidence: Omit<Evidence, 'shown'>): unknown {
  const { signature, odometer_km, fuel_pct, note, items, damages = [] } = evidence;
  const marks = damages.map(({ area, panel, kind, size }: SentDamage) => [area, panel, kind, size]);
  const parts = [signature, odometer_km, fuel_pct, note].map((part) => part ?? null);
  return [...parts, items ?? [], marks, photoIdsOf(evidence)];
}

/** The stored handover that says the same as this one. A bare "loaded" is said by any loading that still stands. */
export async function findSameStep(
  { db }: EffectsTx,
  job: TransportRow,
  step: Step,
): Promise<string | undefined> {
  const { kind, evidence, vehicleId: vehicle_id } = step;
  const stored = await db
    .selectFrom('handover')
    .selectAll()
    .where((eb) => eb.and({ transport_id: job.id, vehicle_id, kind }))
    .where('carrier_org_id', 'is not distinct from', step.carrier?.id ?? null)
    .execute();
  const sentTime = evidence.performed_at;
  // A time in the future was stored as the "now" of its first arrival.
  const isTimed = sentTime !== undefined && noLaterThanNow(sentTime) === sentTime;
  const isBare = !isTimed && !hasEvidence(evidence);
  const standing =
    job.status === 'cancelled' || step.carrier?.id !== (job.carrier_org_id ?? undefined) ? 'void' : 'counts';
  return stored.find((other) =>
    isBare
      ? other.standing === standing
      : (!isTimed || other.performed_at === step.at) &&
        isDeepStrictEqual(contentOf(other), contentOf(evidence)),
  )?.id;
}
