import { SIGNATURE_BOX, SIGNATURE_MAX_POINTS, type Strokes } from '@yardline/domain/sign-off';

export type Stroke = Strokes[number];

/** Points closer than this make the signature larger to store, and look no different. */
const MIN_STEP = 3;

const within = (value: number, max: number): number => Math.min(max, Math.max(0, Math.round(value)));

/** Adds where the finger is, on a pad of `padWidth`, to the stroke that follows `earlier`. */
export function extendStroke(
  stroke: Stroke,
  finger: { x: number; y: number },
  padWidth: number,
  earlier: Strokes,
): Stroke {
  const scale = SIGNATURE_BOX.width / padWidth;
  const x = within(finger.x * scale, SIGNATURE_BOX.width);
  const y = within(finger.y * scale, SIGNATURE_BOX.height);
  const last = stroke.at(-1);
  const isTooClose = last !== undefined && Math.hypot(x - last[0], y - last[1]) < MIN_STEP;
  const isFull = earlier.flat().length + stroke.length >= SIGNATURE_MAX_POINTS;
  return isTooClose || isFull ? stroke : [...stroke, [x, y]];
}
