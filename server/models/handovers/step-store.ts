import { photoIdsOf } from '@yardline/domain/findings';
import { HANDOVER_DONE_LABELS, type HandoverStanding, type StepKind } from '@yardline/domain/handover';
import { isExamined } from '@yardline/domain/sent-findings';
import { END_OF_STEP, placeName } from '@yardline/domain/transport';
import type { HandoverInput } from '@yardline/domain/transport-input';
import type { VehicleIdentity } from '@yardline/domain/vehicle';
import { sql, type Insertable } from 'kysely';
import { isAnyOf } from '../../db/expressions';
import { insertAll } from '../../db/insert-all';
import type { DB } from '../../db/tables';
import type { EffectsTx } from '../../db/transaction';
import type { Named } from '../activity/events';
import type { TakenStep } from '../transports/steps';
import { settleVehiclesAfter } from '../vehicles/vehicle-state';
import { readCarHistories, type CarHistory } from './car-history';
import { recogniseFindings, type StoredFindings } from './findings';
import { refreshVehicleSummary } from './vehicle-summary';

export type Evidence = Omit<HandoverInput, 'handover'>;

/** A loading or delivery, with the car and the carrier that it was made for. */
export interface Step extends TakenStep {
  id: string;
  kind: StepKind;
  vehicleId: string;
  vehicle: VehicleIdentity;
  carrier: Named | null;
  /** Where it was made, if the job has since been rerouted. */
  place?: string;
  evidence: Evidence;
  misfit?: Misfit;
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
function findingsOf(effects: EffectsTx, step: Step, history: CarHistory): StoredFindings {
  const { id, kind, at, evidence } = step;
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
export async function updateProven({ db }: EffectsTx, ...transportIds: string[]): Promise<void> {
  if (transportIds.length === 0) return;
  const proven = sql<StepKind[]>`array(
    select distinct kind from handover where transport_id = transport.id and not is_inspection and has_evidence
      and standing = 'counts' and deleted_at is null)`;
  await db
    .updateTable('transport')
    .set({ proven, has_proofs: true })
    .where(isAnyOf('id', transportIds))
    .execute();
}

function asRow(
  { actor }: EffectsTx,
  step: Step,
  findings: StoredFindings | null,
): Insertable<DB['handover']> {
  const { id, kind, at, author, carrier, evidence, misfit, vehicle } = step;
  const { signature = null, odometer_km = null, fuel_pct = null, note = null, signed_for = [] } = evidence;
  const job = step.transport.row;
  return {
    ...{
      id,
      kind,
      vehicle,
      odometer_km,
      fuel_pct,
      note,
      signature,
      signed_for,
      performed_at: at,
      org_id: job.org_id,
    },
    odometer_mi: evidence.odometer_mi ?? null,
    photo_ids: photoIdsOf(evidence),
    views: evidence.views ?? {},
    vehicle_id: step.vehicleId,
    transport_id: job.id,
    transport_number: job.number,
    place_name: step.place ?? placeName(job, END_OF_STEP[kind]),
    carrier_org_id: carrier?.id ?? null,
    carrier_name: carrier?.name ?? null,
    by_carrier: actor.role === 'external',
    recorded_by: author.id,
    recorded_by_name: author.name,
    items: evidence.items ?? [],
    damages: findings?.damages ?? [],
    repaired_ids: [],
    shown: findings?.shown ?? null,
    standing: misfit?.standing ?? 'counts',
    remarks: misfit ? [{ at: new Date().toISOString(), text: misfit.text }] : [],
  };
}

export async function storeSteps(effects: EffectsTx, steps: Step[]): Promise<void> {
  const examinedIds = steps.filter(({ evidence }) => isExamined(evidence)).map(({ vehicleId }) => vehicleId);
  const historyOf = examinedIds.length > 0 ? await readCarHistories(effects, examinedIds) : null;
  const rows = steps.map((step) =>
    asRow(
      effects,
      step,
      historyOf && isExamined(step.evidence) ? findingsOf(effects, step, historyOf(step.vehicleId)) : null,
    ),
  );
  await insertAll(effects, 'handover', rows);
  const readIds = steps
    .filter(({ evidence }) => typeof evidence.odometer_km === 'number')
    .map(({ vehicleId }) => vehicleId);
  await refreshVehicleSummary(effects, ...examinedIds, ...readIds);

  const proofs = steps.filter(({ evidence }) => hasEvidence(evidence));
  await updateProven(effects, ...proofs.map(({ transport }) => transport.row.id));
  for (const { transport, kind, at, author, carrier, evidence } of proofs) {
    const proof = {
      signature: evidence.signature ?? null,
      note: evidence.note ?? null,
      photo_ids: photoIdsOf(evidence),
    };
    effects.emit({
      type: 'transport.proof_added',
      record: transport.row,
      kind,
      proof,
      at,
      author,
      carrierId: carrier?.id ?? null,
    });
  }
}

/** Stores what follows from steps for their vehicles. Answers each vehicle's state by its id. */
export function settleAfterSteps(effects: EffectsTx, steps: Step[]): ReturnType<typeof settleVehiclesAfter> {
  const causes = steps.map(({ transport, vehicleId, kind, at }) => ({
    vehicleId,
    cause: `${transport.row.number} ${HANDOVER_DONE_LABELS[kind].toLowerCase()}`,
    at,
  }));
  return settleVehiclesAfter(effects, causes);
}
