import { describeDamage } from '@yardline/domain/findings';
import { findingsCount, HANDOVER_LABELS, type Handover } from '@yardline/domain/handover';
import { placeName, TRANSPORT_STATUS_LABELS } from '@yardline/domain/transport';
import { tripProgress, type Trip } from '@yardline/domain/trip';
import { makeAndModel, plateOrVin } from '@yardline/domain/vehicle';
import type { TransportNoteData, TripNoteData } from '../models/handovers/transport-handovers';
import { findingsAsSigned, listedPhotos } from './handover';
import { drawPhotoSection, notePhotosToCome, SMALL } from './photo-grid';
import { INK, Report, type Row } from './report';
import { byWhom, custodyRows, recordsOf } from './transport-note';

const SIGNATURE_HEIGHT = 120;

const lines = (...parts: (string | null | false)[]): string => [...new Set(parts)].filter(Boolean).join('\n');

function drawTruck(report: Report, trip: Trip): void {
  report.rows([
    ['Status', `${TRANSPORT_STATUS_LABELS[trip.status]}, ${tripProgress(trip)}`],
    ['For', trip.org_name],
    ['Carrier', trip.carrier_name],
    ['Driver', lines(trip.driver_name, trip.driver_phone)],
    ['Truck', trip.truck],
  ]);
  report.section('Stops');
  report.rows(
    trip.stops.map((stop, index) => [
      `${index + 1}  ${HANDOVER_LABELS[stop.kind]}`,
      lines(
        stop.place,
        stop.address,
        [stop.contact_name, stop.contact_phone].filter(Boolean).join(', '),
        `${report.time(stop.window_start)} – ${report.time(stop.window_end)}`,
        trip.transports
          .filter(({ id }) => stop.transport_ids.includes(id))
          .map(({ vehicle }) => plateOrVin(vehicle))
          .join(', '),
      ),
    ]),
  );
}

const evidenceOf = (car: TransportNoteData): Handover[] => recordsOf(car).filter(findingsCount);

function drawCar(report: Report, car: TransportNoteData): void {
  const { number, vehicle, status, reference, does_not_run } = car.transport;
  const known = evidenceOf(car).flatMap(({ damages }) => damages.filter((damage) => damage.known));
  const foundHere = evidenceOf(car).flatMap(({ new_damages }) => new_damages.map(({ id }) => id));
  report.table([number, vehicle.plate, makeAndModel(vehicle)].filter(Boolean).join(' · '), [
    ['VIN', vehicle.vin],
    ['Route', `${placeName(car.transport, 'from')} → ${placeName(car.transport, 'to')}`],
    ['Status', TRANSPORT_STATUS_LABELS[status], status === 'cancelled' ? INK.danger : INK.text],
    ['Reference', reference],
    ['Does not run', does_not_run ? 'Yes' : null],
    ['Known damage', lines(...known.filter(({ id }) => !foundHere.includes(id)).map(describeDamage))],
    ...custodyRows(report, car),
  ]);
}

/** A signed car's line. One that has since left the trip has only its name here. */
function signedRow(name: string, signed: Handover[]): Row {
  const handover = signed.find(({ vehicle }) => plateOrVin(vehicle) === name);
  return [name, handover ? findingsAsSigned(handover) : 'Its record is not part of this note'];
}

/** One signature may be stored with several cars. It is printed once, under what was shown of them then. */
function drawSignatures(report: Report, handovers: Handover[]): void {
  const carsOf = ({ signed_for, vehicle }: Handover): string[] =>
    (signed_for.length > 0 ? signed_for : [vehicle]).map(plateOrVin).sort();
  const bySignature = new Map<string, [Handover, ...Handover[]]>();
  for (const handover of handovers.toSorted((a, b) => a.performed_at.localeCompare(b.performed_at))) {
    const key = JSON.stringify([handover.place_name, handover.signature, carsOf(handover)]);
    if (handover.signature) bySignature.set(key, [handover, ...(bySignature.get(key) ?? [])]);
  }
  for (const signed of bySignature.values()) {
    if (!signed.some(findingsCount)) continue;
    const [handover] = signed;
    const rows: Row[] = [
      ['Recorded', `${report.time(handover.performed_at)} by ${byWhom(handover)}`],
      ...carsOf(handover).map((name) => signedRow(name, signed)),
    ];
    report.table(`${HANDOVER_LABELS[handover.kind]} at ${handover.place_name}`, rows, SIGNATURE_HEIGHT);
    report.signOff(handover.signature);
  }
}

export function tripNote({ trip, cars }: TripNoteData): Report {
  const report = new Report({
    organisation: trip.org_name,
    zone: trip.timezone,
    title: 'Trip note',
    subtitle: trip.number,
  });
  drawTruck(report, trip);
  for (const car of cars) drawCar(report, car);
  drawSignatures(report, cars.flatMap(recordsOf));
  notePhotosToCome(
    report,
    cars.flatMap(evidenceOf).flatMap(({ missing_photo_ids }) => missing_photo_ids).length,
  );
  for (const car of cars) {
    const photos = evidenceOf(car).flatMap((handover) =>
      listedPhotos(handover, car.photos, HANDOVER_LABELS[handover.kind]),
    );
    drawPhotoSection(report, `Photos of ${plateOrVin(car.transport.vehicle)}`, photos, SMALL);
  }
  return report;
}
