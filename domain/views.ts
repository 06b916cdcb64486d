import * as z from 'zod';
import { idField } from './fields';
import type { Damage, Panel } from './findings';

/** The overview photos, in the order of a walk round the car. Left and right are the driver's, facing forward. */
export const VIEWS = [
  'front_left',
  'rear_left',
  'rear_right',
  'front_right',
  'dashboard',
  'interior',
] as const;
export type View = (typeof VIEWS)[number];

export const VIEW_LABELS: Record<View, string> = {
  front_left: 'Front left',
  rear_left: 'Rear left',
  rear_right: 'Rear right',
  front_right: 'Front right',
  dashboard: 'Dashboard',
  interior: 'Interior',
};

const viewField = z.enum(VIEWS, `Choose one of ${VIEWS.join(', ')}`);

/** A photo's id for each view that was taken. */
export const viewsSchema = z.partialRecord(viewField, z.string());
export type Views = z.infer<typeof viewsSchema>;
export const viewsField = z.partialRecord(viewField, idField);

export function viewOfPhoto(views: Views, photoId: string): View | undefined {
  return VIEWS.find((view) => views[view] === photoId);
}

/** For photos that are tagged with their view, as a draft's are. The later of two counts. */
export function viewsOfTagged(photos: readonly { id: string; tag: string | null }[]): Views {
  const taken = VIEWS.flatMap((view) => photos.filter(({ tag }) => tag === view).map(({ id }) => [view, id]));
  return Object.fromEntries(taken) as Views;
}

const CORNERS: View[] = ['front_left', 'rear_left', 'rear_right', 'front_right'];
const FRONT: View[] = ['front_left', 'front_right'];
const REAR: View[] = ['rear_left', 'rear_right'];

/** The nearest corner comes first. */
function viewsOfPanel(panel: Panel): View[] {
  if (panel === 'roof') return CORNERS;
  const isAtRear = panel === 'boot' || panel.includes('rear');
  const side = ['left', 'right'].find((name) => panel.startsWith(name));
  if (!side) return isAtRear ? REAR : FRONT;
  return (isAtRear ? [...REAR, ...FRONT] : [...FRONT, ...REAR]).filter((view) => view.endsWith(side));
}

/** The overview photos that show this place, the best first. */
export function overviewsOf({ area, panel }: Pick<Damage, 'area' | 'panel'>, views: Views = {}): string[] {
  const ofArea: View[] =
    area === 'interior' ? ['interior', 'dashboard'] : area === 'exterior' || area === 'tyres' ? CORNERS : [];
  return (panel ? viewsOfPanel(panel) : ofArea).flatMap((view) => views[view] ?? []);
}
