import { HANDOVER_LABELS, STEP_KINDS, type StepKind } from '@yardline/domain/handover';
import {
  placeName,
  TRANSPORT_STATUS_LABELS,
  TRANSPORT_TYPE_LABELS,
  type Proof,
  type TransportDetail,
} from '@yardline/domain/transport';
import { transportInWords } from '@yardline/domain/transport-changes';
import { flagReason } from '@yardline/domain/transport-flags';
import { punctuality } from '@yardline/domain/transport-window';
import { plateOrVin, makeAndModel } from '@yardline/domain/vehicle';
import type { MediaStore } from '../media/store';
import { drawPhotos, notePhotosToCome, type ReportPhoto } from './photo-grid';
import { INK, kilometres, Report } from './report';

export interface TransportNoteData {
  transport: TransportDetail;
  /** The stored photos that its proofs name. */
  photos: (ReportPhoto & { id: string })[];
}

const SIGNED_PROOF_HEIGHT = 170;

function drawJob(report: Report, transport: TransportDetail): void {
  const words = transportInWords(transport);
  const { vehicle, status } = transport;
  report.rows([
    ['Status', TRANSPORT_STATUS_LABELS[status], status === 'cancelled' ? INK.danger : INK.text],
    ['Vehicle', makeAndModel(vehicle)],
    ['Plate', vehicle.plate],
    ['VIN', vehicle.vin],
    ['Carrier', words.carrier ?? (transport.flags.includes('no_carrier') ? 'None yet' : null)],
    ['Driver', words.driver],
    ['Truck', words.truck],
    ['Open problem', transport.problem && flagReason('problem', transport), INK.danger],
  ]);
  report.section('Route');
  report.rows([
    ['From', [words.from, words.from_contact].filter(Boolean).join('\n')],
    ['To', [words.to, words.to_contact].filter(Boolean).join('\n')],
    ['Notes', words.notes],
  ]);
}

function drawTimes(report: Report, transport: TransportDetail): void {
  const time = (moment: string | null): string | null => moment && report.time(moment);
  const againstPlan = (moment: string | null): string | null =>
    moment && `${report.time(moment)} (${punctuality(transport, moment)})`;
  report.section('Times');
  report.rows([
    ['Planned window', `${time(transport.window_start)} – ${time(transport.window_end)}`],
    ['Confirmed', time(transport.confirmed_at)],
    ['Loaded', againstPlan(transport.loaded_at)],
    ['Expected', transport.delivered_at ? null : time(transport.eta)],
    ['Delivered', againstPlan(transport.delivered_at)],
    ['Cancelled', [time(transport.cancelled_at), transport.cancel_reason].filter(Boolean).join('\n')],
  ]);
}

function drawProof(report: Report, transport: TransportDetail, proof: Proof): void {
  report.rows([
    ['Place', placeName(transport, proof.handover === 'loading' ? 'from' : 'to')],
    ['Recorded', `${report.time(proof.created_at)} by ${proof.recorded_by_name}`],
    ['Odometer', proof.odometer_km === null ? null : kilometres(proof.odometer_km)],
    ['Note', proof.note],
  ]);
  report.signOff(proof.signature);
}

async function drawHandover(
  report: Report,
  media: MediaStore,
  { transport, photos }: TransportNoteData,
  handover: StepKind,
): Promise<void> {
  const label = HANDOVER_LABELS[handover];
  const proof = transport.proofs.find((each) => each.handover === handover);
  report.section(`Proof of ${handover}`, proof ? SIGNED_PROOF_HEIGHT : 20);
  if (!proof) return report.paragraph('None on record.');
  drawProof(report, transport, proof);
  const stored = proof.photo_ids.flatMap((id) => photos.filter((photo) => photo.id === id));
  report.pdf.y += 6;
  await drawPhotos(
    report,
    media,
    stored.map((photo, index) => ({ ...photo, caption: `${label}, photo ${index + 1}` })),
  );
}

export async function transportNote(data: TransportNoteData, media: MediaStore): Promise<Buffer> {
  const { transport } = data;
  const report = new Report({
    organisation: transport.org_name,
    zone: transport.timezone,
    title: 'Transport note',
    subtitle: [transport.number, TRANSPORT_TYPE_LABELS[transport.type], plateOrVin(transport.vehicle)].join(
      ' · ',
    ),
  });
  notePhotosToCome(report, transport.proofs.flatMap((proof) => proof.missing_photo_ids).length);
  drawJob(report, transport);
  drawTimes(report, transport);
  for (const handover of STEP_KINDS) await drawHandover(report, media, data, handover);
  return report.finish();
}
