import type { StepKind } from '@yardline/domain/handover';
import { END_OF_STEP, placeName } from '@yardline/domain/transport';
import { sql, type Selectable } from 'kysely';
import type { DB } from '../../db/tables';
import type { EffectsTx, Tx } from '../../db/transaction';
import type { LockedTransport } from '../transports/lock';
import { updateProblemFlag } from '../transports/notes';
import { carrierOf } from '../transports/read';
import { withRemark } from './remarks';
import { applySteps } from './step-effects';
import { misfitOf, readLastJourneys } from './step-fit';
import { updateProven, type Step } from './step-store';
import { refreshVehicleSummary } from './vehicle-summary';

type VoidHandover = Selectable<DB['handover']> & { kind: StepKind };

function asStep(transport: LockedTransport, handover: VoidHandover): Step {
  const { id, kind, vehicle, performed_at, place_name } = handover;
  const { row } = transport;
  return {
    ...{ id, kind, transport, vehicle, vehicleId: row.vehicle_id, carrier: carrierOf(row) },
    at: performed_at,
    author: { id: handover.recorded_by, name: handover.recorded_by_name },
    place: place_name === placeName(row, END_OF_STEP[kind]) ? undefined : place_name,
    evidence: { performed_at },
  };
}

async function revive(effects: EffectsTx, transport: LockedTransport, handover: VoidHandover): Promise<void> {
  const step = asStep(transport, handover);
  const sender = (handover.by_carrier && handover.carrier_name) || handover.recorded_by_name;
  const misfit = misfitOf(step, sender, await readLastJourneys(effects, [step]));
  const remark = `${effects.actor.name} undid the cancellation. ${misfit?.text ?? 'This record now counts.'}`;
  await applySteps(effects, [{ ...step, misfit }], async () => {
    await effects.db
      .updateTable('handover')
      .set({ standing: misfit?.standing ?? 'counts', remarks: withRemark(remark) })
      .where('id', '=', step.id)
      .execute();
    if (handover.has_evidence) await updateProven(effects, transport.row.id);
    await refreshVehicleSummary(effects, step.vehicleId);
  });
}

/** For a transport that is open again: judges anew the handovers that were void only because it was cancelled. */
export async function reviveSteps(tx: Tx, transport: LockedTransport, cancelledAt: string): Promise<void> {
  const { id, org_id, vehicle_id, carrier_org_id } = transport.row;
  const effects = tx.asEffects(org_id);
  // A cancelled job keeps its car and carrier. The first remark says when and why a handover was made void.
  const handovers = await effects.db
    .selectFrom('handover')
    .selectAll()
    .where((eb) => eb.and({ transport_id: id, standing: 'void', vehicle_id, carrier_org_id }))
    .where(sql<boolean>`(remarks -> 0 ->> 'at')::timestamptz >= ${cancelledAt}`)
    .orderBy('performed_at')
    .orderBy('kind', 'desc')
    .$narrowType<{ kind: StepKind }>()
    .execute();
  if (handovers.length === 0) return;
  const causes = handovers.flatMap(({ remarks }) => remarks[0]?.text ?? []);
  await tx.db
    .updateTable('transport_problem')
    .set({ resolved_at: sql`now()` })
    .where((eb) => eb.and({ transport_id: id, kind: 'handover', resolved_at: null }))
    .where(sql<boolean>`note = any (${causes})`)
    .execute();
  await updateProblemFlag(effects, id);
  for (const handover of handovers) if (!handover.deleted_at) await revive(effects, transport, handover);
}
