import { AREAS } from '@yardline/domain/findings';
import { idOf, northYard, vehicleOf } from './records';

const { id: vehicle_id, plate, vin, make, model } = vehicleOf();

export const damageOf = (serial, more = {}) => ({
  id: idOf(serial),
  area: 'exterior',
  panel: 'roof',
  kind: 'dent',
  size: 'small',
  note: '',
  photo_ids: [],
  earlier_photo_ids: [],
  known: false,
  ...more,
});

export const signedOf = (damages = [], more = {}) => ({
  since: null,
  distance_km: null,
  new_damages: damages.filter(({ known }) => !known),
  known_damages: damages.filter(({ known }) => known),
  repaired_damages: [],
  newly_damaged: [],
  newly_missing: [],
  ...more,
});

/** A carrier's loading, which is a bare step unless `damages` is given. */
export function handoverOf(serial, { damages = null, ...more }: any = {}) {
  const performed_at = more.performed_at ?? '2026-03-02T08:12:00.000Z';
  return {
    id: idOf(serial),
    kind: 'loading',
    performed_at,
    created_at: performed_at,
    recorded_by_name: 'Dirk Driver',
    carrier_name: 'Delta Haul',
    place_name: 'Dam 1, Amsterdam',
    transport_id: idOf(10001),
    transport_number: 'TR-10001',
    standing: 'counts',
    examined: damages !== null,
    has_evidence: damages !== null,
    is_excerpt: false,
    vehicle_id,
    vehicle: { plate, vin, make, model },
    items: damages ? AREAS.map((area) => ({ area, rating: 'ok', note: '' })) : [],
    damages: damages ?? [],
    as_signed: damages && signedOf(damages),
    new_damages: damages?.filter(({ known }) => !known) ?? [],
    repaired_damages: [],
    newly_missing: [],
    odometer_km: null,
    odometer_mi: null,
    views: {},
    fuel_pct: null,
    photo_ids: [],
    missing_photo_ids: [],
    signature: null,
    note: null,
    remarks: [],
    ...more,
  };
}

/** Serves both as a line of a history and as the answer of `GET /inspections/:id`. */
export const inspectionOf = (serial, more = {}) =>
  handoverOf(serial, {
    kind: 'receive',
    performed_at: '2026-03-02T10:30:00.000Z',
    damages: [],
    recorded_by_name: 'Nora North',
    inspector_name: 'Nora North',
    place_name: northYard.name,
    location_name: northYard.name,
    odometer_km: 41200,
    fuel_pct: 50,
    odometer_doubted: false,
    completed_pickup: false,
    happened_in_transport: false,
    moved_to: null,
    photos: [],
    previous: null,
    earlier_views: {},
    comparison: null,
    ...more,
  });

export const evidenceOf = (more = {}) => ({
  handovers: [],
  arrival: null,
  damage_reports: [],
  problems: [],
  added_photo_ids: [],
  ...more,
});
