import { PANELS } from './findings';
import type { Panel } from './findings';

/** A car from above, nose up. Drawn 330 points wide, every panel can be tapped on at least 52 points. */
export const CAR_BOX = { width: 330, height: 540 } as const;

type Point = readonly [x: number, y: number];

export interface PanelShape {
  surface: 'body' | 'glass' | 'tyre';
  /** SVG path data. */
  path: string;
  /** The area that can be tapped. For a narrow part it is larger than the drawing. */
  touch: string;
  centre: Point;
}

/** Paths here use only absolute commands with `x,y` pairs, so that one side mirrors into the other. */
const mirror = (path: string): string =>
  path.replace(/([\d.]+),/g, (_pair, x: string) => `${CAR_BOX.width - Number(x)},`);

const bothSides = (path: string): string => `${path} ${mirror(path)}`;

const box = (left: number, top: number, right: number, bottom: number): string =>
  `M${left},${top} L${right},${top} L${right},${bottom} L${left},${bottom} Z`;

function shape(surface: PanelShape['surface'], centre: Point, path: string, touch = path): PanelShape {
  return { surface, centre, path, touch };
}

function opposite({ surface, centre: [x, y], path, touch }: PanelShape): PanelShape {
  return shape(surface, [CAR_BOX.width - x, y], mirror(path), mirror(touch));
}

function wheel(y: number): PanelShape {
  const [top, bottom] = [y - 38, y + 38];
  const tyre = `M36,${top} L64,${top} L64,${bottom} L36,${bottom} Q26,${bottom} 26,${bottom - 10} L26,${top + 10} Q26,${top} 36,${top} Z`;
  return shape('tyre', [40, y], tyre, box(0, top - 4, 54, bottom + 4));
}

const frontWheel = wheel(116);
const rearWheel = wheel(418);
const frontWing = shape(
  'body',
  [80, 122],
  'M60,72 Q84,62 116,58 Q104,110 102,170 L96,182 L53,182 C52,140 53,100 60,72 Z',
  'M54,72 Q84,62 116,58 L106,182 L54,182 Z',
);
const frontDoor = shape('body', [74, 244], 'M53,182 L96,182 L114,232 L114,290 L54,290 Z');
const rearDoor = shape('body', [74, 332], 'M54,290 L114,290 L114,374 L53,374 Z');
const rearWing = shape(
  'body',
  [80, 422],
  'M53,374 L114,374 L104,424 Q106,456 114,482 Q84,479 61,470 C54,440 52,410 53,374 Z',
  'M54,374 L114,374 L106,424 L114,482 L54,470 Z',
);
const wingMirror = shape(
  'body',
  [37, 204],
  'M54,192 C42,192 26,197 22,207 Q20,215 29,215 L48,211 L54,205 Z',
  box(0, 176, 54, 232),
);

export const CAR_PANELS: Record<Panel, PanelShape> = {
  front_bumper: shape(
    'body',
    [165, 38],
    'M60,72 C66,30 100,8 165,8 C230,8 264,30 270,72 Q246,62 214,58 Q165,52 116,58 Q84,62 60,72 Z',
    'M54,72 L54,0 L276,0 L276,72 Q246,62 214,58 L116,58 Q84,62 54,72 Z',
  ),
  bonnet: shape(
    'body',
    [165, 106],
    'M116,58 Q165,52 214,58 Q226,110 228,170 Q165,140 102,170 Q104,110 116,58 Z',
  ),
  windscreen: shape(
    'glass',
    [165, 190],
    'M102,170 Q165,140 228,170 L234,182 L216,232 Q165,216 114,232 L96,182 Z',
  ),
  roof: shape('body', [165, 300], 'M114,232 Q165,216 216,232 L216,374 Q165,384 114,374 Z'),
  rear_window: shape('glass', [165, 406], 'M114,374 Q165,384 216,374 L226,424 Q165,442 104,424 Z'),
  boot: shape(
    'body',
    [165, 460],
    'M104,424 Q165,442 226,424 Q224,456 216,482 Q165,489 114,482 Q106,456 104,424 Z',
  ),
  rear_bumper: shape(
    'body',
    [165, 507],
    'M61,470 Q84,479 114,482 Q165,489 216,482 Q246,479 269,470 C262,514 232,530 165,530 C98,530 68,514 61,470 Z',
    'M54,470 L114,482 Q165,489 216,482 L276,470 L276,540 L54,540 Z',
  ),
  left_front_wheel: frontWheel,
  left_rear_wheel: rearWheel,
  left_front_wing: frontWing,
  left_front_door: frontDoor,
  left_rear_door: rearDoor,
  left_rear_wing: rearWing,
  left_mirror: wingMirror,
  right_front_wheel: opposite(frontWheel),
  right_rear_wheel: opposite(rearWheel),
  right_front_wing: opposite(frontWing),
  right_front_door: opposite(frontDoor),
  right_rear_door: opposite(rearDoor),
  right_rear_wing: opposite(rearWing),
  right_mirror: opposite(wingMirror),
};

/** Wheels come first, since the body covers part of them. */
export const CAR_DRAW_ORDER: readonly Panel[] = [
  ...PANELS.filter((panel) => CAR_PANELS[panel].surface === 'tyre'),
  ...PANELS.filter((panel) => CAR_PANELS[panel].surface !== 'tyre'),
];

export interface CarDetail {
  /** A `line` is stroked, the others are filled. */
  surface: 'glass' | 'headlamp' | 'tail_lamp' | 'line';
  path: string;
}

/** Drawn over the panels, and not tappable. */
export const CAR_DETAILS: readonly CarDetail[] = [
  { surface: 'glass', path: bothSides('M89,192 Q91,188 93,194 L108,235 L108,285 L89,285 Z') },
  { surface: 'glass', path: bothSides('M89,295 L108,295 L108,366 Q107,371 101,369 Q90,362 89,346 Z') },
  { surface: 'headlamp', path: bothSides('M68,61 C73,42 88,28 112,22 L117,33 Q100,50 68,61 Z') },
  { surface: 'tail_lamp', path: bothSides('M67,478 Q88,486 118,489 L120,499 Q92,499 73,492 Z') },
  { surface: 'line', path: 'M128,19 Q165,14 202,19 M131,25 Q165,20 199,25' },
  { surface: 'line', path: bothSides('M138,66 Q128,104 126,148') },
  { surface: 'line', path: bothSides('M66,264 L66,280 M66,348 L66,364') },
  { surface: 'line', path: bothSides('M124,244 L124,364') },
];

export interface DamageMarker<Marked> {
  panel: Panel;
  centre: Point;
  /** The damages on this panel, each with its number in the whole list, from 1. */
  damages: { number: number; damage: Marked }[];
}

/** One marker for each panel that has damage. */
export function damageMarkers<Marked extends { panel: Panel | null }>(
  damages: readonly Marked[],
): DamageMarker<Marked>[] {
  const numbered = damages.map((damage, index) => ({ number: index + 1, damage }));
  return PANELS.map((panel) => ({
    panel,
    centre: CAR_PANELS[panel].centre,
    damages: numbered.filter(({ damage }) => damage.panel === panel),
  })).filter((marker) => marker.damages.length > 0);
}
