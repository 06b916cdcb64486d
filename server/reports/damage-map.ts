import { CAR_BOX, CAR_DETAILS, CAR_DRAW_ORDER, CAR_PANELS, damageMarkers } from '@yardline/domain/damage-map';
import type { Panel } from '@yardline/domain/findings';
import { INK } from './report';
import type { Report } from './report';

const SCALE = 0.42;
export const MAP_SIZE = { width: CAR_BOX.width * SCALE, height: CAR_BOX.height * SCALE };

const FILLS = { body: INK.wash, glass: '#D3E2F4', tyre: '#566070', headlamp: 'white', tail_lamp: '#E9C4C4' };
const MARKED_FILL = { new: '#FBD5D5', known: '#FFF0BF' };
const OUTLINE = '#8A94A3';

/** Each marker carries the numbers that the list beside the map gives to that panel's damages. */
export function drawDamageMap(
  report: Report,
  top: number,
  damages: readonly { panel: Panel | null; known: boolean }[],
): void {
  const { pdf } = report;
  const markers = damageMarkers(damages).map((marker) => ({
    ...marker,
    isNew: marker.damages.some(({ damage }) => !damage.known),
  }));
  pdf.save().translate(report.left, top).scale(SCALE).lineWidth(1.5).lineJoin('round');
  for (const panel of CAR_DRAW_ORDER) {
    const { path, surface } = CAR_PANELS[panel];
    const marker = markers.find((candidate) => candidate.panel === panel);
    pdf
      .path(path)
      .fillAndStroke(marker ? MARKED_FILL[marker.isNew ? 'new' : 'known'] : FILLS[surface], OUTLINE);
  }
  for (const { path, surface } of CAR_DETAILS) {
    if (surface === 'line') pdf.path(path).stroke(OUTLINE);
    else pdf.path(path).fillAndStroke(FILLS[surface], OUTLINE);
  }
  for (const { centre, damages: marked, isNew } of markers) {
    const [x, y] = centre;
    const label = marked.length > 2 ? `${marked[0]?.number}+` : marked.map(({ number }) => number).join(',');
    const text = report.text(label, { size: 18, colour: 'white', weight: 'bold', oneLine: true });
    const width = Math.max(32, text.width + 14);
    pdf.roundedRect(x - width / 2, y - 16, width, 32, 16).fill(isNew ? INK.danger : INK.muted);
    text.draw(x - text.width / 2, y - 10.5);
  }
  pdf.restore();
  pdf.y = top;
}
