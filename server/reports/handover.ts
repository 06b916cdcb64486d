import { labelAsSigned, type SignedComparison } from '@yardline/domain/comparison';
import { AREA_LABELS, describeDamage, RATING_LABELS, type Area, type Item } from '@yardline/domain/findings';
import type { SignedRecord } from '@yardline/domain/handover';
import { readingInWords } from '@yardline/domain/odometer';
import type { Photo } from '@yardline/domain/photo';
import { plateOrVin } from '@yardline/domain/vehicle';
import { VIEW_LABELS, viewOfPhoto } from '@yardline/domain/views';
import { drawDamageMap, MAP_SIZE } from './damage-map';
import { notePhotosToCome, type PhotoCell } from './photo-grid';
import { INK, kilometres, type Report, type Row } from './report';

// The one way to print a handover. All above the signature comes from what was stored with it.

const areaList = (areas: Area[]): string => areas.map((area) => AREA_LABELS[area]).join(', ');

const NOT_COMPARED = 'Not compared with earlier records';

const freshInWords = ({ new_damages, newly_damaged }: SignedComparison): string[] =>
  [...new_damages.map(describeDamage), areaList(newly_damaged)].filter(Boolean);

export function missingInWords(items: Item[]): string {
  const areas = items.filter(({ rating }) => rating === 'missing').map(({ area }) => area);
  return areas.length > 0 ? `Missing: ${areaList(areas)}` : '';
}

function drawFacts(report: Report, record: SignedRecord, facts: readonly Row[]): void {
  const { fuel_pct, photo_ids, damages, as_signed } = record;
  const rows: Row[] = [
    ...facts,
    ['Odometer', readingInWords(record)],
    ['Fuel or charge', fuel_pct === null ? null : `${fuel_pct}%`],
    ['Signed for', record.signed_for.map(plateOrVin).join(', ')],
    ['Photos', photo_ids.length > 0 ? String(photo_ids.length) : null],
  ];
  if (!as_signed) return report.rows([...rows, ['Condition', 'Not examined']]);
  const top = report.reserve(MAP_SIZE.height);
  const { page } = report.pdf;
  drawDamageMap(report, top, damages);
  report.rows(rows, report.left + MAP_SIZE.width + 24);
  if (report.pdf.page === page) report.pdf.y = Math.max(report.pdf.y, top + MAP_SIZE.height);
}

function distanceInWords(km: number | null): string | null {
  if (km === null) return null;
  return km < 0 ? `Unknown: the reading is ${kilometres(-km)} lower` : kilometres(km);
}

function drawChanges(report: Report, signed: SignedComparison, isRated: boolean): void {
  if (signed.without_history) {
    report.section(NOT_COMPARED, 20);
    return report.paragraph('The device had no earlier record of this car, so nothing was shown as new.');
  }
  const fresh = freshInWords(signed).join('\n');
  const missing = areaList(signed.newly_missing);
  report.section(
    signed.since
      ? `Since the previous inspection, of ${report.time(signed.since)}`
      : 'Found now, and not on record before',
  );
  report.rows([
    fresh ? ['New damage', fresh, INK.danger] : ['New damage', 'None'],
    missing ? ['Newly missing', missing, INK.danger] : ['Newly missing', isRated ? 'Nothing' : null],
    ['No longer present', signed.repaired_damages.map(describeDamage).join('\n')],
    ['Distance driven', distanceInWords(signed.distance_km)],
  ]);
}

function drawFindings(report: Report, { items, damages, as_signed }: SignedRecord): void {
  report.section('Checklist and marked damage');
  report.rows(
    items.map(({ area, rating, note }) => [
      AREA_LABELS[area],
      note ? `${RATING_LABELS[rating]}: ${note}` : RATING_LABELS[rating],
      rating === 'ok' ? INK.text : INK.danger,
    ]),
  );
  for (const [index, damage] of damages.entries()) {
    const words = [describeDamage(damage), damage.note].filter(Boolean).join('\n');
    const label = labelAsSigned(damage.known, as_signed?.without_history);
    report.rows([[`${index + 1}  ${label}`, words, label === 'New' ? INK.danger : INK.text]]);
  }
}

/** What a handover's signer was shown of the car's condition, in a few lines. */
export function findingsAsSigned({ as_signed, items }: SignedRecord): string {
  if (!as_signed) return 'Not examined';
  const fresh = freshInWords(as_signed).join('; ');
  const found = fresh ? `New damage: ${fresh}` : 'No new damage';
  return [as_signed.without_history ? NOT_COMPARED : found, missingInWords(items)].filter(Boolean).join('\n');
}

/** `facts` say who, where and when. */
export function drawHandover(report: Report, record: SignedRecord, facts: readonly Row[]): void {
  const { as_signed, signature, remarks } = record;
  drawFacts(report, record, facts);
  if (as_signed) {
    drawChanges(report, as_signed, record.items.length > 0);
    if (record.items.length + record.damages.length > 0) drawFindings(report, record);
  }
  report.signOff(signature);
  if (remarks.length > 0) report.section('Remarks, not part of what was signed');
  report.rows(remarks.map(({ at, text }) => [report.time(at), text]));
  notePhotosToCome(report, record.missing_photo_ids.length);
}

/** The stored photos that the handover lists, each captioned with its view, its damage, or else `label` and its number. */
export function listedPhotos(record: SignedRecord, stored: Photo[], label: string): PhotoCell[] {
  return stored
    .filter(({ id }) => record.photo_ids.includes(id))
    .map((photo, index) => {
      const damage = record.damages.find(({ photo_ids }) => photo_ids.includes(photo.id));
      const view = viewOfPhoto(record.views, photo.id);
      if (view) return { ...photo, caption: `${label}: ${VIEW_LABELS[view].toLowerCase()}` };
      return { ...photo, caption: damage ? describeDamage(damage) : `${label} ${index + 1}` };
    });
}

export function addedLater(report: Report, photos: Photo[]): PhotoCell[] {
  return photos.map((photo) => ({
    ...photo,
    caption: `Added later: received ${report.time(photo.created_at)}`,
  }));
}
