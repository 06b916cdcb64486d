import { photoIdsOf } from '@yardline/domain/findings';
import type { HandoverStanding, StepKind } from '@yardline/domain/handover';
import { isExamined } from '@yardline/domain/sent-findings';
import { END_OF_STEP, placeName } from '@yardline/domain/transport';
import type { HandoverInput } from '@yardline/domain/transport-input';
import type { VehicleIdentity } from '@yardline/domain/vehicle';
import { sql } from 'kysely';
import { jsonb } from '../../db/expressions';
import type { EffectsTx } from '../../db/transaction';
import type { Named } from '../activity/events';
import type { TransportRow } from '../transports/read';
import { readCarHistory } from './car-history';
import { recogniseFindings, type StoredFindings } from './findings';
import { refreshVehicleSummary } from './vehicle-summary';

export type Evidence = Omit<HandoverInput, 'handover'>;

/** A loading or delivery, with the car and the carrier that it was made for. */
export interface Step {
  id: string;
  kind: StepKind;
  at: string;
  author: Named;
  vehicleId: string;
  vehicle: VehicleIdentity;
  carrier: Named | null;
  /** Where it was made, if the job has since been rerouted. */
  place?: string;
  evidence: Evidence;
}

/** Why a handover took no step. */
export interface Misfit {
  standing: Extract<HandoverStanding, 'unfit' | 'void'>;
  text: string;
}

export function hasEvidence(evidence: Evidence): boolean {
  const { signature, odometer_km, fuel_pct, note } = evidence;
  const parts = [signature, odometer_km, fuel_pct, note];
  return (
    isExamined(evidence) || photoIdsOf(evidence).length > 0 || parts.some((part) => (part ?? null) !== null)
  );
}

/** The carrier can read this record, and may not read the notes and photos that earlier records have of a damage. */
async function findingsOf(effects: EffectsTx, step: Step): Promise<StoredFindings | null> {
  const { id, kind, at, evidence } = step;
  if (!isExamined(evidence)) return null;
  const history = await readCarHistory(effects, step.vehicleId);
  const sent = { ...evidence, id, kind, performed_at: at };
  const findings = recogniseFindings(history, sent, effects.actor.role !== 'external');
  const damages = findings.damages.map((mark) => ({
    ...mark,
    note: mark.known && !mark.own_id ? '' : mark.note,
    earlier_photo_ids: [],
  }));
  return { ...findings, damages };
}

/** Keeps `transport.proven` true to the handovers, so that a list need not ask them. */
export async function updateProven({ db }: EffectsTx, transportId: string): Promise<void> {
  const proven = sql<StepKind[]>`array(
    select distinct kind from handover where transport_id = transport.id and not is_inspection and has_evidence
      and standing = 'counts' and deleted_at is null)`;
  await db.updateTable('transport').set({ proven, has_proofs: true }).where('id', '=', transportId).execute();
}

export async function storeStep(
  effects: EffectsTx,
  job: TransportRow,
  step: Step,
  misfit?: Misfit,
): Promise<void> {
  const { id, kind, at, author, carrier, evidence } = step;
  const { signature = null, odometer_km = null, fuel_pct = null, note = null } = evidence;
  const photo_ids = photoIdsOf(evidence);
  const findings = await findingsOf(effects, step);
  await effects.db
    .insertInto('handover')
    .values({
      ...{ id, kind, odometer_km, fuel_pct, note, photo_ids, performed_at: at, org_id: job.org_id },
      vehicle_id: step.vehicleId,
      vehicle: jsonb(step.vehicle),
      transport_id: job.id,
      transport_number: job.number,
      place_name: step.place ?? placeName(job, END_OF_STEP[kind]),
      carrier_org_id: carrier?.id ?? null,
      carrier_name: carrier?.name ?? null,
      by_carrier: effects.actor.role === 'external',
      recorded_by: author.id,
      recorded_by_name: author.name,
      items: jsonb(evidence.items ?? []),
      damages: jsonb(findings?.damages ?? []),
      repaired_ids: [],
      shown: findings && jsonb(findings.shown),
      signature: signature && jsonb(signature),
      standing: misfit?.standing ?? 'counts',
      remarks: jsonb(misfit ? [{ at: new Date().toISOString(), text: misfit.text }] : []),
    })
    .execute();
  if (!hasEvidence(evidence)) return;
  await updateProven(effects, job.id);
  if (findings) await refreshVehicleSummary(effects, step.vehicleId);
  const proof = { signature, note, photo_ids };
  effects.emit({
    type: 'transport.proof_added',
    record: job,
    kind,
    proof,
    at,
    author,
    carrierId: carrier?.id ?? null,
  });
}
