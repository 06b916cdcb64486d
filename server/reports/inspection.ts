import { setImmediate } from 'node:timers/promises';
import { countNewDamage, earlierPhotoIds, isKnownDamage } from '@yardline/domain/comparison';
import { AREA_LABELS, describeDamage, RATING_LABELS } from '@yardline/domain/findings';
import type { Area, Damage } from '@yardline/domain/findings';
import { HANDOVER_LABELS } from '@yardline/domain/handover';
import type { Inspection } from '@yardline/domain/inspection';
import { plateOrVin, makeAndModel } from '@yardline/domain/vehicle';
import type { MediaStore } from '../media/store';
import type { InspectionReportData } from '../models/handovers/inspection';
import { drawDamageMap, MAP_SIZE } from './damage-map';
import { drawPhotos, notePhotosToCome, PHOTO_ROW_HEIGHT } from './photo-grid';
import type { PhotoCell } from './photo-grid';
import { INK, kilometres, Report } from './report';
import type { Row } from './report';

const areaList = (areas: Area[]): string => areas.map((area) => AREA_LABELS[area]).join(', ');
const isNew = (damage: Damage, { previous }: Inspection): boolean =>
  !previous || !isKnownDamage(damage, previous);

function drawFacts(report: Report, inspection: Inspection): void {
  const { vehicle } = inspection;
  const doubt = inspection.odometer_doubted ? ' (lower than the reading before it, and not confirmed)' : '';
  report.rows([
    ['Vehicle', makeAndModel(vehicle)],
    ['Plate', vehicle.plate],
    ['VIN', vehicle.vin],
    ['Place', inspection.location_name],
    ['Transport', inspection.transport_number],
    ['Inspector', inspection.inspector_name],
    ['Done', report.time(inspection.performed_at)],
    ['Received by server', report.time(inspection.created_at)],
    ['Odometer', kilometres(inspection.odometer_km) + doubt],
    ['Fuel or charge', `${inspection.fuel_pct}%`],
  ]);
}

function drawChanges(report: Report, { previous, comparison }: Inspection): void {
  if (!previous || !comparison) {
    report.section('Since the previous inspection');
    report.paragraph('This is the first inspection of this vehicle, so there is nothing to compare with.');
    return;
  }
  const fresh = [...comparison.new_damages.map(describeDamage), areaList(comparison.newly_damaged)];
  const newDamage = fresh.filter(Boolean).join('\n');
  const newlyMissing = areaList(comparison.newly_missing);
  const distance = comparison.distance_km;
  report.section(`Since the previous inspection, of ${report.time(previous.performed_at)}`);
  report.rows([
    newDamage ? ['New damage', newDamage, INK.danger] : ['New damage', 'None'],
    newlyMissing ? ['Newly missing', newlyMissing, INK.danger] : ['Newly missing', 'Nothing'],
    ['No longer present', comparison.repaired_damages.map(describeDamage).join('\n')],
    [
      'Distance driven',
      distance < 0 ? `Unknown: the reading is ${kilometres(-distance)} lower` : kilometres(distance),
    ],
  ]);
}

function drawChecklist(report: Report, { items }: Inspection): void {
  report.section('Checklist');
  report.rows(
    items.map(({ area, rating, note }) => [
      AREA_LABELS[area],
      note ? `${RATING_LABELS[rating]}: ${note}` : RATING_LABELS[rating],
      rating === 'ok' ? INK.text : INK.danger,
    ]),
  );
}

async function drawDamages(report: Report, inspection: Inspection): Promise<void> {
  const damages = inspection.damages.map((damage) => ({ ...damage, isNew: isNew(damage, inspection) }));
  report.section('Damage map', MAP_SIZE.height);
  const { y: top, page } = report.pdf;
  drawDamageMap(report, top, damages);
  const rows = damages.map((damage, index): Row => {
    const age = damage.isNew ? 'New' : 'Known';
    const words = [describeDamage(damage), damage.note].filter(Boolean).join('\n');
    return [`${index + 1}  ${inspection.previous ? age : ''}`, words, damage.isNew ? INK.danger : INK.text];
  });
  if (rows.length === 0) rows.push(['', 'No damage is marked.']);
  for (const row of rows) {
    report.rows([row], report.left + MAP_SIZE.width + 24, 62);
    // A hundred long notes take seconds to lay out, and other requests must not wait for that.
    await setImmediate();
  }
  if (report.pdf.page === page) report.pdf.y = Math.max(report.pdf.y, top + MAP_SIZE.height);
}

/** For each new damage with a photo, the same place as it was last photographed and as it is now. */
function beforeAndAfter({ inspection, earlierPhotos }: InspectionReportData): PhotoCell[] {
  const { previous, comparison, photos } = inspection;
  if (!previous || !comparison) return [];
  const shown = new Set<string>();
  return comparison.new_damages.flatMap((damage): PhotoCell[] => {
    const earlierIds = earlierPhotoIds(damage, previous);
    const before = earlierPhotos.find(({ id }) => earlierIds.includes(id));
    const now = photos.find(({ id }) => damage.photo_ids.includes(id));
    if (!now || shown.has(now.id)) return [];
    shown.add(now.id);
    return [
      before ? { ...before, caption: 'Before' } : 'No earlier photo of damage here',
      { ...now, caption: `Now · ${describeDamage(damage)}` },
    ];
  });
}

async function drawPhotoSection(
  report: Report,
  media: MediaStore,
  title: string,
  cells: PhotoCell[],
): Promise<void> {
  if (cells.length === 0) return;
  report.section(title, PHOTO_ROW_HEIGHT);
  await drawPhotos(report, media, cells);
}

export async function inspectionReport(data: InspectionReportData, media: MediaStore): Promise<Buffer> {
  const { inspection, earlierPhotos, organisation, zone } = data;
  const report = new Report({
    organisation,
    zone,
    title: `${HANDOVER_LABELS[inspection.kind]} inspection`,
    subtitle: [plateOrVin(inspection.vehicle), makeAndModel(inspection.vehicle)].filter(Boolean).join(' · '),
  });
  notePhotosToCome(report, inspection.missing_photo_ids.length);
  drawFacts(report, inspection);
  drawChanges(report, inspection);
  drawChecklist(report, inspection);
  await drawDamages(report, inspection);
  report.section('Sign-off', inspection.signature?.outcome === 'signed' ? 120 : 20);
  report.signOff(inspection.signature);

  const captioned = inspection.photos.map((photo, index) => {
    const damage = inspection.damages.find(({ photo_ids }) => photo_ids.includes(photo.id));
    return { ...photo, caption: damage ? describeDamage(damage) : `Photo ${index + 1}` };
  });
  await drawPhotoSection(report, media, 'New damage, before and now', beforeAndAfter(data));
  await drawPhotoSection(report, media, `Photos (${captioned.length})`, captioned);
  if (inspection.previous && countNewDamage(inspection, inspection.previous) > 0) {
    const { photo_ids } = inspection.previous;
    const earlier = earlierPhotos.filter(({ id }) => photo_ids.includes(id));
    const cells = earlier.map((photo, index) => ({ ...photo, caption: `Earlier photo ${index + 1}` }));
    await drawPhotoSection(report, media, 'Photos of the previous inspection', cells);
  }
  return report.finish();
}
