import { describeDamages } from '@yardline/domain/findings';
import { placeName, TRANSPORT_PROBLEM_LABELS } from '@yardline/domain/transport';
import { latestEta } from '@yardline/domain/transport-flags';
import { SETTLEMENT_LABELS } from '@yardline/domain/transport-handovers';
import { gapInWords, momentInWords } from '@yardline/domain/transport-window';
import { plateOrVin } from '@yardline/domain/vehicle';
import type { Events, EventTable, OfOneCarrier, TransportChange, TransportFacts } from './events';
import { nobody, onCarsOf, quoting, type Audience, type Notice } from './notice-parts';
import { editedFields, jobInWords, newEta, routeInWords, STEP_WORDS, undoneInWords } from './transport-words';

/** What is said of one car, and what follows the number of cars when it is said of several on one trip. */
interface News {
  what: string;
  ofCar: string;
  ofCars?: string;
}

function worded(transport: TransportFacts, news: News | string): Pick<Notice, 'text' | 'ofTrip'> {
  const { number, trip_id, trip_number } = transport;
  if (typeof news === 'string') return { text: `${number} ${news}` };
  const { what, ofCar, ofCars = '' } = news;
  const ofTrip = trip_id
    ? { id: trip_id, before: `${trip_number} ${what}: `, after: ` cars${ofCars}` }
    : undefined;
  return { text: ofCar ? `${number} ${what}: ${ofCar}` : `${number} ${what}`, ofTrip };
}

const aboutJob = (transport: TransportFacts, what: string): News => ({
  what,
  ofCar: jobInWords(transport),
  ofCars: `, ${routeInWords(transport)}`,
});

/** For those who work on a transport: its booker, carrier and driver and, once loaded, the yard that awaits it. */
function toCrew(transport: TransportFacts, news: News | string, others?: Audience): Notice {
  const { booked_by, carrier_org_id, driver_user_id, loaded_at, from_location_id, to_location_id } =
    transport;
  const crew = {
    userId: booked_by,
    partnerId: carrier_org_id,
    driverId: driver_user_id,
    employeesAt: loaded_at && to_location_id,
    readableAt: [from_location_id, to_location_id],
  };
  return { ...worded(transport, news), topic: 'transports', to: { ...crew, ...others } };
}

/** For the crew, but of the partners only for this carrier, and only while it has the job. */
function toCrewOf({ record, carrierId }: OfOneCarrier, news: string, others?: Audience): Notice {
  const hasJob = carrierId === record.carrier_org_id && !record.deleted_at;
  const notice = toCrew(record, news, { ...(!hasJob && { partnerId: null, driverId: null }), ...others });
  return { ...notice, ...(record.deleted_at && { opens: null }) };
}

/** These open nothing, because whoever lost the job can no longer read it. */
function toThoseWhoLostIt({ record, before }: TransportChange, how = 'Withdrawn'): Notice[] {
  // The rest of the trip may still be theirs.
  const lost = (what: string, ofCars: string, to: Audience): Notice => ({
    text: `${before.number} ${what}`,
    ofTrip: onCarsOf(before, ofCars),
    topic: 'transports',
    opens: null,
    to,
  });
  const driverId = before.driver_user_id === record.driver_user_id ? null : before.driver_user_id;
  if (before.carrier_org_id && before.carrier_org_id !== record.carrier_org_id)
    return [lost(`was ${how.toLowerCase()}`, `${how}:`, { partnerId: before.carrier_org_id, driverId })];
  return driverId
    ? [{ ...lost('is no longer yours to drive', 'No longer yours to drive:', { driverId }), isUrgent: true }]
    : [];
}

function toDrivers(change: TransportChange): Notice[] {
  const { record, before } = change;
  const driverId = record.driver_user_id;
  if (!driverId || driverId === before.driver_user_id) return toThoseWhoLostIt(change);
  const named = worded(record, aboutJob(record, 'is yours to drive'));
  return [...toThoseWhoLostIt(change), { ...named, topic: 'transports', to: { driverId }, isUrgent: true }];
}

/** The vehicle's subscribers hear of a transport's status too. */
function statusNotice(transport: TransportFacts, aside = ''): Notice {
  const { status, vehicle_id } = transport;
  const [car, destination] = [plateOrVin(transport.vehicle), placeName(transport, 'to')];
  const what = STEP_WORDS[status].toLowerCase() + aside;
  const moving = { what, ofCar: `${car} is on its way to ${destination}`, ofCars: ' are on their way' };
  const arrived = { what, ofCar: `${car} is at ${destination}` };
  const news =
    status === 'in_transit' ? moving : status === 'delivered' ? arrived : aboutJob(transport, what);
  return toCrew(transport, news, { subscribersOf: vehicle_id });
}

/** An ETA that has slipped past the window is told as a delay. */
function etaNews(edit: TransportChange): News | null {
  const { record } = edit;
  const eta = newEta(edit);
  if (!eta) return null;
  const [ofCar, when] = [plateOrVin(record.vehicle), momentInWords(eta, record.timezone)];
  const isDelay = eta > record.window_end && eta > (latestEta(edit.before) ?? '');
  const delay = `is delayed until ${when}, ${gapInWords(eta, record.window_end)} after its window`;
  return { what: isDelay ? delay : `is expected ${when}`, ofCar };
}

function editNotices(edit: TransportChange, news: News): Notice[] {
  const isDelay = news.what.startsWith('is delayed');
  const toAll = { ...toCrew(edit.record, news), isMinor: !isDelay, isUrgent: isDelay };
  return editedFields(edit).length > 0 ? [...toDrivers(edit), toAll] : [];
}

/** Who is told of each event of a transport, and in what words. */
export const TRANSPORT_NOTICES: EventTable<Notice, Extract<keyof Events, `transport.${string}`>> = {
  'transport.booked': ({ record, bookingSize, truckCount }) => {
    const ofMany = record.trip_id ? truckCount > 1 && `${truckCount} trucks` : bookingSize > 1 && bookingSize;
    return [statusNotice(record, ofMany ? ` (one of ${ofMany})` : '')];
  },
  'transport.reassigned': (change) => {
    const { record, before } = change;
    const what = record.carrier_name ? `assigned to ${record.carrier_name}` : 'given to an own driver';
    const isOnlyWithdrawn = before.carrier_org_id && !record.carrier_org_id;
    return [...toDrivers(change), ...(isOnlyWithdrawn ? [] : [toCrew(record, aboutJob(record, what))])];
  },
  'transport.rescheduled': (edit) => editNotices(edit, aboutJob(edit.record, 'rescheduled')),
  'transport.edited': (edit) => editNotices(edit, aboutJob(edit.record, 'changed')),
  'transport.regrouped': (edit) => {
    const { record, before } = edit;
    const ofCar = jobInWords(record);
    const joined = {
      ...toCrew(record, `added to ${record.trip_number}: ${ofCar}`),
      ofTrip: onCarsOf(record, 'Added to the truck:'),
    };
    const left = {
      ...toCrew(record, `taken off ${before.trip_number}: ${ofCar}`),
      ofTrip: onCarsOf(before, 'Taken off the truck:'),
    };
    return [...toDrivers(edit), record.trip_id ? joined : left];
  },
  'transport.driver_set': (edit) =>
    editNotices(
      edit,
      etaNews(edit) ?? { what: 'has new driver details', ofCar: plateOrVin(edit.record.vehicle) },
    ),
  'transport.confirmed': ({ record }) => [
    toCrew(record, { what: `confirmed by ${record.carrier_name}`, ofCar: plateOrVin(record.vehicle) }),
  ],
  'transport.declined': (decline) => {
    const { record, before, isLeftBehind } = decline;
    const what = `${isLeftBehind ? 'left behind' : 'declined'} by ${before.carrier_name ?? before.driver_name}`;
    const ofTrip = worded(record, { what, ofCar: '', ofCars: quoting('', record.decline_reason) }).ofTrip;
    // The yard that waits for the rest of the truck should not wait for this car.
    const others = isLeftBehind ? { employeesAt: record.to_location_id } : {};
    return [
      { ...toCrew(record, quoting(what, record.decline_reason), others), ofTrip },
      ...toThoseWhoLostIt(decline, isLeftBehind ? 'Left behind' : 'Declined'),
    ];
  },
  'transport.scheduled': ({ record }) => [statusNotice(record)],
  'transport.loaded': ({ record }) => [statusNotice(record)],
  'transport.delivered': ({ record }) => [statusNotice(record)],
  'transport.cancelled': ({ record }) => [statusNotice(record)],
  'transport.received': ({ record }) => [statusNotice(record)],
  'transport.step_repeated': nobody,
  'transport.handover_misfit': (misfit) => [
    {
      ...toCrewOf(misfit, `has a problem. ${misfit.text}`, { admins: true }),
      ofTrip: onCarsOf(misfit.record, 'A handover does not fit for'),
      isUrgent: true,
    },
  ],
  'transport.undone': (undo) => {
    const { record, before, reason } = undo;
    const news = quoting(`${undoneInWords(undo).toLowerCase()} for ${plateOrVin(record.vehicle)}`, reason);
    const employeesAt = before.loaded_at && before.to_location_id;
    return [toCrew(record, news, { subscribersOf: record.vehicle_id, employeesAt })];
  },
  'transport.proof_added': nobody,
  'transport.proof_withdrawn': (withdrawal) => [
    toCrewOf(withdrawal, quoting(`proof of ${withdrawal.kind} withdrawn`, withdrawal.reason)),
  ],
  'transport.damage_flagged': (flag) => {
    const { number, vehicle } = flag.record;
    const text = `New damage on ${plateOrVin(vehicle)}, carried on ${number}. ${describeDamages(flag.damages)}`;
    const ofTrip = onCarsOf(flag.record, 'New damage on');
    return [{ ...toCrewOf(flag, '', { admins: true, employeesAt: null }), text, ofTrip, isUrgent: true }];
  },
  'transport.damage_settled': (settlement) => {
    const { record, outcome, note, formerCarrierIds } = settlement;
    const news = quoting(`damage settled. ${SETTLEMENT_LABELS[outcome]}`, note);
    // Without the note, which may tell of the carrier that took over.
    const text = `${record.number} damage settled, from when you had the car. ${SETTLEMENT_LABELS[outcome]}`;
    return [
      toCrewOf(settlement, news, { admins: true, employeesAt: null }),
      ...formerCarrierIds.map((partnerId): Notice => ({
        text,
        topic: 'transports',
        opens: null,
        to: { partnerId },
      })),
    ];
  },
  'transport.commented': ({ record, note }, actor) => [
    toCrew(record, quoting(`comment from ${actor.name}`, note)),
  ],
  'transport.problem_reported': (problem) => [
    toCrewOf(problem, quoting(`has a problem. ${TRANSPORT_PROBLEM_LABELS[problem.kind]}`, problem.note)),
  ],
  'transport.problem_resolved': ({ record, note, isOfFormerCarrier }) => [
    toCrew(record, quoting('problem resolved', note), isOfFormerCarrier ? { partnerId: null } : {}),
  ],
  'transport.deleted': ({ record, before }) => {
    const news = `was deleted. The damage on ${plateOrVin(record.vehicle)} was not settled`;
    const notice = toCrewOf({ record, carrierId: null }, news, { admins: true, employeesAt: null });
    return before.flags.includes('damage') ? [notice] : [];
  },
};
