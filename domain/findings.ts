import * as z from 'zod';
import { idField, textField } from './fields';
import { photoIdsField } from './photo';

export const AREAS = ['exterior', 'interior', 'tyres', 'documents', 'keys'] as const;
export type Area = (typeof AREAS)[number];
export const AREA_LABELS: Record<Area, string> = {
  exterior: 'Exterior',
  interior: 'Interior',
  tyres: 'Tyres',
  documents: 'Documents',
  keys: 'Keys',
};

export const RATINGS = ['ok', 'damage', 'missing'] as const;
export type Rating = (typeof RATINGS)[number];
export const RATING_LABELS: Record<Rating, string> = { ok: 'OK', damage: 'Damage', missing: 'Missing' };

export const DAMAGE_KINDS = ['scratch', 'dent', 'chip', 'crack', 'stain', 'other'] as const;
export type DamageKind = (typeof DAMAGE_KINDS)[number];
export const DAMAGE_KIND_LABELS: Record<DamageKind, string> = {
  scratch: 'Scratch',
  dent: 'Dent',
  chip: 'Chip',
  crack: 'Crack',
  stain: 'Stain',
  other: 'Other',
};

/** From smallest to largest. */
export const DAMAGE_SIZES = ['small', 'medium', 'large'] as const;
export type DamageSize = (typeof DAMAGE_SIZES)[number];
export const DAMAGE_SIZE_LABELS: Record<DamageSize, string> = {
  small: 'Small',
  medium: 'Medium',
  large: 'Large',
};

/** In the order of a walk round the car. Left and right are the driver's, facing forward. */
export const PANEL_LABELS = {
  front_bumper: 'Front bumper',
  bonnet: 'Bonnet',
  windscreen: 'Windscreen',
  left_front_wing: 'Left front wing',
  left_front_wheel: 'Left front wheel',
  left_mirror: 'Left mirror',
  left_front_door: 'Left front door',
  left_rear_door: 'Left rear door',
  left_rear_wheel: 'Left rear wheel',
  left_rear_wing: 'Left rear wing',
  rear_bumper: 'Rear bumper',
  boot: 'Boot',
  rear_window: 'Rear window',
  right_rear_wing: 'Right rear wing',
  right_rear_wheel: 'Right rear wheel',
  right_rear_door: 'Right rear door',
  right_front_door: 'Right front door',
  right_mirror: 'Right mirror',
  right_front_wheel: 'Right front wheel',
  right_front_wing: 'Right front wing',
  roof: 'Roof',
} as const;
export type Panel = keyof typeof PANEL_LABELS;
export const PANELS = Object.keys(PANEL_LABELS) as [Panel, ...Panel[]];

export function areaOfPanel(panel: Panel): Area {
  return panel.endsWith('_wheel') ? 'tyres' : 'exterior';
}

const areaField = z.enum(AREAS, `Choose one of ${AREAS.join(', ')}`);
const panelField = z.enum(PANELS, 'Choose a panel of the damage map');

export const itemSchema = z.object({
  area: areaField,
  rating: z.enum(RATINGS, 'Choose OK, damage or missing'),
  note: z.string(),
});
export type Item = z.infer<typeof itemSchema>;

const noteField = textField(1000)
  .nullish()
  .transform((note) => note ?? '');

export const itemsField = z
  .array(itemSchema.extend({ note: noteField }), 'Rate all five areas')
  .max(AREAS.length, 'Rate all five areas, each once')
  .refine(
    (items) => items.length === AREAS.length && new Set(items.map(({ area }) => area)).size === AREAS.length,
    'Rate all five areas, each once',
  )
  .overwrite((items) => [...items].sort((a, b) => AREAS.indexOf(a.area) - AREAS.indexOf(b.area)));

export const damageSchema = z.object({
  area: areaField,
  panel: panelField.nullable(),
  kind: z.enum(DAMAGE_KINDS, 'Choose the kind of damage'),
  /** Null for damage that has only its area and a note. */
  size: z.enum(DAMAGE_SIZES, 'Choose small, medium or large').nullable(),
  note: z.string(),
  /** Photos of it that this handover took. */
  photo_ids: z.array(z.string()),
  /** Photos of it from earlier handovers. */
  earlier_photo_ids: z.array(z.string()),
  id: z.string(),
  /** It was on the car already. An open damage's id with a larger size and `known: false` says that it is worse. */
  known: z.boolean(),
});
export type Damage = z.infer<typeof damageSchema>;

/** The server fills in what a sender leaves out. */
export type SentDamage = Omit<Damage, 'id' | 'known'> & Partial<Pick<Damage, 'id' | 'known'>>;

/** A panel implies its area. */
const damageField = damageSchema
  .extend({
    area: areaField.nullish(),
    panel: panelField.nullish(),
    note: noteField,
    photo_ids: photoIdsField.default([]),
    earlier_photo_ids: photoIdsField.default([]),
    id: idField.optional(),
    known: z.boolean().optional(),
  })
  .transform(({ area, panel, ...rest }, context): SentDamage => {
    const place = panel ? areaOfPanel(panel) : area;
    if (place) return { area: place, panel: panel ?? null, ...rest };
    context.addIssue({ code: 'custom', path: ['panel'], message: 'Name a panel or an area' });
    return z.NEVER;
  });

const MAX_DAMAGES = 100;
const TOO_MANY_DAMAGES = `List at most ${MAX_DAMAGES} damages`;

export const damagesField = z
  .array(damageField)
  .max(MAX_DAMAGES, TOO_MANY_DAMAGES)
  .refine((damages) => {
    const ids = damages.flatMap(({ id }) => id ?? []);
    return new Set(ids).size === ids.length;
  }, 'A damage is listed twice');

export const damageIdsField = z.array(idField).max(MAX_DAMAGES, TOO_MANY_DAMAGES);

export const areasField = z.array(areaField).max(AREAS.length);

/** Every photo that a handover took: those that it lists, and those that its damages and views name. */
export function photoIdsOf(sent: {
  photo_ids?: string[];
  damages?: SentDamage[];
  views?: Record<string, string>;
}): string[] {
  const ofDamages = (sent.damages ?? []).flatMap(({ photo_ids }) => photo_ids);
  return [...new Set([...(sent.photo_ids ?? []), ...ofDamages, ...Object.values(sent.views ?? {})])];
}

export const findingsSchema = z.object({
  odometer_km: z.number(),
  /** An area that is left out was OK. */
  items: z.array(itemSchema),
  damages: z.array(damageSchema),
});

export function damagePlace({ area, panel }: Pick<Damage, 'area' | 'panel'>): string {
  return panel ? PANEL_LABELS[panel] : AREA_LABELS[area];
}

/** Such as "Left front door: large dent". */
export function describeDamage(damage: Pick<Damage, 'area' | 'panel' | 'kind' | 'size'>): string {
  const words = [damage.size, damage.kind === 'other' ? 'damage' : damage.kind];
  return `${damagePlace(damage)}: ${words.filter(Boolean).join(' ')}`;
}

const DAMAGES_NAMED = 3;

/** For one line of text: the first few, and how many more there are. */
export function describeDamages(damages: readonly Parameters<typeof describeDamage>[0][]): string {
  const more = damages.length > DAMAGES_NAMED ? [`${damages.length - DAMAGES_NAMED} more`] : [];
  return [...damages.slice(0, DAMAGES_NAMED).map(describeDamage), ...more].join('; ');
}
