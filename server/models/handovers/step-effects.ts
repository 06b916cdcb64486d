import { STEP_KINDS } from '@yardline/domain/handover';
import type { EffectsTx } from '../../db/transaction';
import { markTaken, retimeStep } from '../transports/steps';
import { announceFindings } from './findings';
import { raiseMisfit } from './problem';
import { settleAfterSteps, type Step } from './step-store';
import { reviewCars } from './transport-review';

async function takeSteps(effects: EffectsTx, steps: Step[]): Promise<void> {
  const isTaken = ({ kind, transport: { row } }: Step): boolean =>
    Boolean(kind === 'loading' ? row.loaded_at : row.delivered_at);
  const [repeated, untaken] = [steps.filter(isTaken), steps.filter((step) => !isTaken(step))];
  for (const kind of STEP_KINDS)
    await markTaken(
      effects,
      kind,
      untaken.filter((step) => step.kind === kind),
    );
  for (const { transport, kind, at, author } of repeated.filter(({ evidence }) => evidence.performed_at)) {
    const isEarliest = await retimeStep(effects, transport, kind, at);
    effects.emit({ type: 'transport.step_repeated', record: transport.row, kind, at, author, isEarliest });
  }
}

/** Does all that follows from handovers whose fit has been judged. `store` writes the handovers themselves. */
export async function applySteps(
  effects: EffectsTx,
  steps: Step[],
  store: (effects: EffectsTx, steps: Step[]) => Promise<void>,
): Promise<void> {
  const counting = steps.filter(({ misfit }) => misfit?.standing !== 'void');
  const changed = counting.map(({ vehicleId, at, transport: { row } }) => ({
    vehicleId,
    since: row.loaded_at && row.loaded_at < at ? row.loaded_at : at,
  }));
  await takeSteps(
    effects,
    steps.filter(({ misfit }) => !misfit),
  );
  await store(effects, steps);
  for (const step of steps)
    if (step.misfit) await raiseMisfit(effects, step.transport.row, step, step.misfit);
  if (counting.length === 0) return;

  const historyOf = await reviewCars(effects, changed);
  for (const { id, kind, vehicleId, vehicle, transport } of counting) {
    const { number, booked_by } = transport.row;
    const finding = {
      vehicle: { id: vehicleId, ...vehicle },
      where: `at the ${kind} of ${number}`,
      locationId: null,
    };
    announceFindings(effects, historyOf(vehicleId).condition.changes.get(id), {
      ...finding,
      bookerId: booked_by,
      carried: transport.row,
    });
  }
  await settleAfterSteps(effects, counting);
}
