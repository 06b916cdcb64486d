import { carriedOver } from '@yardline/domain/comparison';
import { AREAS, describeDamage, type Findings } from '@yardline/domain/findings';
import type { DraftPhoto } from '@/outbox/entry';
import type { Answers, ListedDamage } from './answers';

export function knownDamages(previous: Findings | null): ListedDamage[] {
  const seen: string[] = [];
  return (previous ? carriedOver(previous) : []).map((damage) => {
    const name = describeDamage(damage);
    seen.push(name);
    return { ...damage, key: `${name} ${seen.filter((other) => other === name).length}` };
  });
}

/** All damage on the vehicle now, with its photos: known damage that is not repaired, then new damage. */
export function presentDamages(
  form: Answers,
  photos: DraftPhoto[],
  previous: Findings | null,
): ListedDamage[] {
  const carried = knownDamages(previous).filter(({ key }) => !form.repaired.includes(key));
  return [...carried, ...form.found].map((damage) => ({
    ...damage,
    photo_ids: photos.filter(({ tag }) => tag === damage.key).map(({ id }) => id),
  }));
}

export function findingsOf(form: Answers, photos: DraftPhoto[], previous: Findings | null): Findings {
  return {
    odometer_km: form.odometer_km ?? NaN,
    items: AREAS.flatMap((area) => {
      const rating = form.ratings[area];
      return rating ? [{ area, rating, note: form.notes[area] ?? '' }] : [];
    }),
    damages: presentDamages(form, photos, previous),
  };
}

export function withRestOk({ ratings }: Answers): Answers['ratings'] {
  return Object.fromEntries(AREAS.map((area) => [area, ratings[area] ?? 'ok']));
}

/** Adds or replaces a new damage. Adding one rates its area as Damage. */
export function withDamage(form: Answers, damage: ListedDamage): Answers {
  const isListed = form.found.some(({ key }) => key === damage.key);
  return {
    ...form,
    ratings: isListed ? form.ratings : { ...form.ratings, [damage.area]: 'damage' },
    found: isListed
      ? form.found.map((other) => (other.key === damage.key ? damage : other))
      : [...form.found, damage],
  };
}
