import { conditionOf, markIdAt, traceCondition, type Condition } from './condition';
import type { Damage, Item, SentDamage } from './findings';
import { isInspectionKind, type HandoverKind } from './handover';
import type { Reading } from './odometer';
import type { Views } from './views';

/** A handover's findings as a phone or a program sends them. */
export interface SentFindings extends Reading {
  id: string;
  kind: HandoverKind;
  performed_at: string;
  items?: Item[] | null;
  damages?: SentDamage[];
  repaired_damage_ids?: string[];
  views?: Views;
}

export function isExamined({ items, damages }: Pick<SentFindings, 'items' | 'damages'>): boolean {
  return Boolean(items?.length || damages?.length);
}

/** Null for a complete list. Only an inspection repairs anything. */
export function repairedIdsOf({ kind, damages = [], repaired_damage_ids }: SentFindings): string[] | null {
  if (!isInspectionKind(kind)) return [];
  return repaired_damage_ids ?? (damages.some(({ id }) => id) ? [] : null);
}

export function listedAsSent(handoverId: string, damages: SentDamage[] = []): Damage[] {
  return damages.map((damage, index) => ({
    ...damage,
    id: damage.id ?? markIdAt(handoverId, index),
    known: damage.known ?? false,
  }));
}

/** What a phone knows of a car once it adds a handover of its own. */
export function conditionAfter(before: Condition, sent: SentFindings): Condition {
  const { odometer_km = null, odometer_mi = null } = sent;
  const reads_miles = odometer_km === null ? before.reads_miles : odometer_mi !== null || undefined;
  if (!isExamined(sent)) return { ...before, reads_miles };
  const entry = {
    id: sent.id,
    at: sent.performed_at,
    items: sent.items ?? [],
    damages: listedAsSent(sent.id, sent.damages),
    repaired_ids: repairedIdsOf(sent),
    // A damage that the server no longer has as open must not come back through an old listing.
    vouches: false,
  };
  const views = sent.views ? { ...before.views, ...sent.views } : before.views;
  return { ...conditionOf(traceCondition([entry], before)), views, reads_miles };
}
