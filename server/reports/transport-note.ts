import { describeDamage } from '@yardline/domain/findings';
import {
  findingsCount,
  HANDOVER_LABELS,
  STANDING_LABELS,
  STEP_KINDS,
  type Handover,
} from '@yardline/domain/handover';
import {
  TRANSPORT_STATUS_LABELS,
  TRANSPORT_TYPE_LABELS,
  type TransportDetail,
} from '@yardline/domain/transport';
import { transportInWords } from '@yardline/domain/transport-changes';
import { flagReason } from '@yardline/domain/transport-flags';
import {
  DAMAGE_GROUND_LABELS,
  SETTLEMENT_LABELS,
  type DamageReport,
} from '@yardline/domain/transport-handovers';
import { punctuality } from '@yardline/domain/transport-window';
import { plateOrVin, makeAndModel } from '@yardline/domain/vehicle';
import type { TransportNoteData } from '../models/handovers/transport-handovers';
import { addedLater, drawHandover, listedPhotos, missingInWords } from './handover';
import { drawPhotoSection } from './photo-grid';
import { INK, Report, type Row } from './report';

const HANDOVER_HEIGHT = 230;

function drawJob(report: Report, transport: TransportDetail): void {
  const words = transportInWords(transport);
  const { vehicle, status } = transport;
  report.rows([
    ['Status', TRANSPORT_STATUS_LABELS[status], status === 'cancelled' ? INK.danger : INK.text],
    ['Vehicle', makeAndModel(vehicle)],
    ['Plate', vehicle.plate],
    ['VIN', vehicle.vin],
    ['Reference', words.reference],
    ['Does not run', words.does_not_run],
    ['Trip', words.trip],
    ['Carrier', words.carrier ?? (transport.flags.includes('no_carrier') ? 'None yet' : null)],
    ['Driver', words.driver],
    ['Truck', words.truck],
    ['Open problem', transport.problem && flagReason('problem', transport), INK.danger],
  ]);
  report.table('Route', [
    ['From', [words.from, words.from_contact].filter(Boolean).join('\n')],
    ['To', [words.to, words.to_contact].filter(Boolean).join('\n')],
    ['Notes', words.notes],
  ]);
}

function drawTimes(report: Report, transport: TransportDetail): void {
  const time = (moment: string | null): string | null => moment && report.time(moment);
  const againstPlan = (moment: string | null): string | null =>
    moment && `${report.time(moment)} (${punctuality(transport, moment)})`;
  report.table('Times', [
    ['Planned window', `${time(transport.window_start)} – ${time(transport.window_end)}`],
    ['Confirmed', time(transport.confirmed_at)],
    ['Loaded', transport.loading_inferred ? 'Not recorded' : againstPlan(transport.loaded_at)],
    ['Expected', transport.delivered_at ? null : time(transport.eta)],
    ['Delivered', againstPlan(transport.delivered_at)],
    ['Cancelled', [time(transport.cancelled_at), transport.cancel_reason].filter(Boolean).join('\n')],
  ]);
}

export const byWhom = ({ recorded_by_name, carrier_name }: Handover): string =>
  carrier_name ? `${recorded_by_name}, for ${carrier_name}` : recorded_by_name;

function overviewRow(report: Report, handover: Handover): Row {
  const { kind, standing, examined, new_damages } = handover;
  const found =
    new_damages.length > 0 ? `New damage: ${new_damages.map(describeDamage).join('; ')}` : 'No new damage';
  const missing = findingsCount(handover) ? missingInWords(handover.items) : '';
  const lines = [
    `${report.time(handover.performed_at)} by ${byWhom(handover)}`,
    STANDING_LABELS[standing],
    findingsCount(handover) && (examined ? found : 'Not examined'),
    missing,
  ];
  return [
    HANDOVER_LABELS[kind],
    lines.filter(Boolean).join('\n'),
    new_damages.length > 0 || missing ? INK.danger : INK.text,
  ];
}

function damageRow(
  report: Report,
  { damages, ground, outcome, note, settled_at, settled_by_name }: DamageReport,
): Row {
  const settlement =
    outcome && settled_at
      ? `Settled on ${report.time(settled_at)} by ${settled_by_name}: ${SETTLEMENT_LABELS[outcome]}`
      : 'Not settled yet';
  const lines = [damages.map(describeDamage).join('; '), DAMAGE_GROUND_LABELS[ground], settlement, note];
  return ['Damage in transport', lines.filter(Boolean).join('\n'), outcome ? INK.text : INK.danger];
}

export const recordsOf = ({ handovers, arrival }: TransportNoteData): Handover[] =>
  arrival ? [...handovers, arrival] : handovers;

/** Who had the car, what they found, and what came of it. */
export function custodyRows(report: Report, car: TransportNoteData): Row[] {
  return [
    ...recordsOf(car).map((each) => overviewRow(report, each)),
    ...car.damage_reports.map((each) => damageRow(report, each)),
  ];
}

function drawEvidence(report: Report, data: TransportNoteData, title: string, handover: Handover): void {
  const { vehicle, performed_at, created_at } = handover;
  report.section(title, HANDOVER_HEIGHT);
  drawHandover(report, handover, [
    ['Vehicle', plateOrVin(vehicle)],
    ['Place', handover.place_name],
    ['Recorded', `${report.time(performed_at)} by ${byWhom(handover)}`],
    ['Received by server', report.time(created_at)],
    ['Note', handover.note],
  ]);
  const photos = listedPhotos(handover, data.photos, `${HANDOVER_LABELS[handover.kind]}, photo`);
  drawPhotoSection(report, `${title}: photos`, photos);
}

export function transportNote(data: TransportNoteData): Report {
  const { transport, handovers, arrival, photos } = data;
  const report = new Report({
    organisation: transport.org_name,
    zone: transport.timezone,
    title: 'Transport note',
    subtitle: [transport.number, TRANSPORT_TYPE_LABELS[transport.type], plateOrVin(transport.vehicle)].join(
      ' · ',
    ),
  });
  drawJob(report, transport);
  drawTimes(report, transport);
  const custody = custodyRows(report, data);
  if (custody.length > 0) report.table('Loading and arrival', custody);

  for (const kind of STEP_KINDS) {
    const proofs = handovers.filter(
      (each) => each.kind === kind && each.has_evidence && each.standing !== 'withdrawn',
    );
    for (const proof of proofs) drawEvidence(report, data, `Proof of ${kind}`, proof);
    if (proofs.length > 0 || (kind === 'delivery' && arrival)) continue;
    report.section(`Proof of ${kind}`, 20);
    report.paragraph('None on record.');
  }
  if (arrival) {
    const title = arrival.is_excerpt ? 'From the inspection on arrival' : 'Inspection on arrival';
    drawEvidence(report, data, title, arrival);
  }
  const ofProblems = photos.filter(({ id }) => data.problems.some(({ photo_ids }) => photo_ids.includes(id)));
  drawPhotoSection(report, 'Photos of problems', ofProblems);
  const unlisted = photos.filter(({ id }) => data.added_photo_ids.includes(id));
  drawPhotoSection(report, 'Photos added later', addedLater(report, unlisted));
  return report;
}
