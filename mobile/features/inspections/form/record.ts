import type { Filled } from '@/features/handover/answers';
import { findingsOf, hasNewDamage } from '@/features/handover/findings';
import { sentDamages } from '@/features/handover/sent-damages';
import type { InspectionAnswers } from '@/outbox/records';
import { locationOf, subjectOf, type Inspected } from './subject';

/** What the queue sends for a finished form. */
export function inspectionBody(inspected: Inspected, photos: Filled['photos']): InspectionAnswers {
  const { kind, form, linked } = inspected;
  const subject = subjectOf(inspected);
  const findings = findingsOf({ form, photos, subject });
  const { items, odometer_km, odometer_mi, fuel_pct, as_signed } = findings;
  return {
    ...sentDamages(findings),
    kind,
    items,
    odometer_km: odometer_km ?? NaN,
    odometer_mi: odometer_mi ?? undefined,
    fuel_pct: fuel_pct ?? NaN,
    signature: form.signature,
    transport_id: linked?.transport_id,
    location_id: locationOf(inspected),
    confirm: form.confirmed_km === odometer_km,
    happened_in_transport: subject.terms.in_transport === true && hasNewDamage(findings),
    shown: as_signed ?? undefined,
  };
}
