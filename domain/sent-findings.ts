import { conditionOf, markIdAt, traceCondition, type Condition } from './condition';
import type { Damage, Item, SentDamage } from './findings';
import { isInspectionKind, type HandoverKind } from './handover';

/** A handover's findings as a phone or a program sends them. */
export interface SentFindings {
  id: string;
  kind: HandoverKind;
  performed_at: string;
  items?: Item[] | null;
  damages?: SentDamage[];
  repaired_damage_ids?: string[];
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
  if (!isExamined(sent)) return before;
  const entry = {
    id: sent.id,
    at: sent.performed_at,
    items: sent.items ?? [],
    damages: listedAsSent(sent.id, sent.damages),
    repaired_ids: repairedIdsOf(sent),
    // A damage that the server no longer has as open must not come back through an old listing.
    vouches: false,
  };
  return conditionOf(traceCondition([entry], before));
}
