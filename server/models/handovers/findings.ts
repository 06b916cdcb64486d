import { asRepaired, compare, newFindings, type ShownChanges } from '@yardline/domain/comparison';
import { marksOf, traceCondition } from '@yardline/domain/condition';
import type { EntryChanges, Mark, MarkVerdict, TrackedDamage } from '@yardline/domain/condition';
import type { Damage, SentDamage } from '@yardline/domain/findings';
import { isInspectionKind } from '@yardline/domain/handover';
import { repairedIdsOf, type SentFindings } from '@yardline/domain/sent-findings';
import type { VehicleIdentity } from '@yardline/domain/vehicle';
import { v4 as randomId } from 'uuid';
import { found } from '../../api-error';
import type { EffectsTx } from '../../db/transaction';
import type { OnTrip } from '../activity/events';
import { inspectionBefore, type CarHistory } from './car-history';

// Turns the findings that a sender gives into those that are stored as signed.

interface ArrivingFindings extends SentFindings {
  odometer_km?: number | null;
  /** A form sends what it showed. For any other sender the server works that out. */
  shown?: Partial<ShownChanges>;
}

export interface StoredFindings {
  damages: Mark[];
  repaired_ids: string[] | null;
  shown: ShownChanges;
}

const isAmong = (open: TrackedDamage[], { id }: SentDamage): boolean =>
  open.some(({ ids }) => id && ids.includes(id));

/** A program that copies damages from an answer also copies `known: false`, and does not mean "found again". */
function claimOf(damage: SentDamage, isFromForm: boolean, open: TrackedDamage[]): boolean | undefined {
  return damage.known === false && isAmong(open, damage) && !isFromForm ? undefined : damage.known;
}

function filledIn(
  sent: SentDamage,
  claim: boolean | undefined,
  { mark, verdict, damage }: MarkVerdict,
): Mark {
  const [id, known] = [sent.id ?? damage?.id ?? mark.id, claim ?? verdict === 'known'];
  const isRecognised = !mark.known && (known || id !== mark.id);
  return { ...mark, id, known, ...(isRecognised && { own_id: mark.id }) };
}

/** A colleague may have repaired one already, but the signer still saw it as repaired here. */
function namedRepairs(ids: string[], open: TrackedDamage[], { entries }: CarHistory): Damage[] {
  const everListed = entries.flatMap(marksOf);
  return ids
    .flatMap(
      (id) =>
        open.find((damage) => damage.ids.includes(id)) ?? everListed.findLast((mark) => mark.id === id) ?? [],
    )
    .map(asRepaired);
}

export function recogniseFindings(
  history: CarHistory,
  sent: ArrivingFindings,
  vouches: boolean,
): StoredFindings {
  const { id, kind, performed_at, damages = [] } = sent;
  const earlier = history.entries.filter(({ at }) => at <= performed_at);
  const open = traceCondition(earlier).damages;
  const claims = damages.map((damage) => claimOf(damage, sent.shown !== undefined, open));
  const marks = damages.map((damage, index) => ({
    ...damage,
    id: damage.id ?? randomId(),
    known: claims[index] ?? isAmong(open, damage),
  }));
  const repaired_ids = repairedIdsOf(sent);
  const entry = {
    id,
    kind,
    at: performed_at,
    items: sent.items ?? [],
    damages: marks,
    repaired_ids,
    vouches,
  };
  const changes = found(traceCondition([...history.entries, entry]).changes.get(id), 'Handover');

  const previous = isInspectionKind(kind) ? inspectionBefore(history, sent) : undefined;
  const distance = previous ? (sent.odometer_km ?? 0) - (previous.odometer_km ?? 0) : null;
  const { distance_km, repaired_damages, newly_damaged, newly_missing } = compare(changes, distance, true);
  return {
    damages: changes.marks.map((verdict, index) =>
      filledIn(damages[index] ?? verdict.mark, claims[index], verdict),
    ),
    repaired_ids,
    shown: {
      ...{ since: previous?.performed_at ?? null, distance_km, newly_damaged, newly_missing, ...sent.shown },
      repaired_damages: repaired_ids ? namedRepairs(repaired_ids, open, history) : repaired_damages,
    },
  };
}

interface Finding {
  vehicle: VehicleIdentity & { id: string };
  /** Reads like "at North Yard". */
  where: string;
  locationId: string | null;
  bookerId?: string;
  carried?: OnTrip | null;
}

export function announceFindings(
  effects: EffectsTx,
  changes: EntryChanges | undefined,
  finding: Finding,
): void {
  if (!changes) return;
  const { vehicle, ...rest } = finding;
  const hasDamage = newFindings(changes).length > 0;
  if (!hasDamage && changes.newlyMissing.length === 0) return;
  const record = { ...vehicle, org_id: effects.ownerId };
  const { isFirst, newlyMissing } = changes;
  effects.emit({ type: 'vehicle.damage_found', record, ...rest, hasDamage, newlyMissing, isFirst });
}
