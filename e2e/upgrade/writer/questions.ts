import type { Client } from '../../../server/testing/client';
import type { Recorder } from './recorder';

const CARRIERS = ['carrier', 'secondCarrier'];
export const READERS = [
  'admin',
  'planner',
  'north',
  'south',
  ...CARRIERS,
  'driver',
  'formerCarrier',
  'supplier',
  'customer',
  'otherOwner',
];

const FOR_EVERYONE = [
  ...['/me', '/home', '/yard', '/activity', '/notifications', '/users', '/organisations', '/connections'],
  ...['/locations', '/vehicles', '/inspections', '/transports', '/transports/counts', '/appointments'],
  ...['/work-orders', '/quotes', '/invoices', '/shares', '/subscriptions', '/jobs', '/drivers'],
];

const FOR_THE_ADMIN = [
  ...['/stages', '/imports', '/vehicles?deleted=true', '/vehicles/makes', '/transports/places', '/invites'],
  ...['open', 'today', 'attention', 'to_confirm'].map((filter) => `/transports?${filter}=true`),
  ...['skoda', 'proven', 'renamed', 'windscreen'].map((words) => `/search?q=${words}`),
  ...['vehicles', 'inspections', 'transports', 'orders', 'quotes', 'invoices', 'appointments'].map(
    (entity) => `/export/${entity}`,
  ),
];

/** Who reads what: every list as every user, and each record as those who may see it and some who may not. */
export async function questionsAbout(recorder: Recorder, admin: Client) {
  const ask = (users: string[], paths: string[]) =>
    paths.flatMap((path) => users.map((user) => ({ user, path })));
  const each = (ids: string[], ...paths: string[]) =>
    ids.flatMap((id) => paths.map((path) => path.replace(':id', id)));
  const batched = (list: string) => recorder.sent.flatMap(({ body }) => body[list] ?? []).map(({ id }) => id);
  const transports = [...recorder.idsFrom(/^\/transports$/), ...batched('vehicles')];
  const listed = await admin.list('/transports?limit=200');
  const trips = [...new Set<string>(listed.flatMap(({ trip_id }) => trip_id ?? []))];
  const vehicles = recorder.idsFrom(/^\/vehicles(\/walk-in)?$/);
  const inspections = [...recorder.idsFrom(/^\/inspections$/), ...batched('inspections')];
  const photos = recorder.idsFrom(/\/photos$/);
  const papers = ['work-orders', 'quotes', 'invoices'].flatMap((name) =>
    each(recorder.idsFrom(new RegExp(`^/${name}$`)), `/${name}/:id`),
  );
  return [
    ...ask(READERS, FOR_EVERYONE),
    ...ask(['admin'], FOR_THE_ADMIN),
    ...ask(['admin', 'north'], each(vehicles, '/vehicles/:id', '/vehicles/:id/photos')),
    ...ask(
      ['admin'],
      each(vehicles, '/vehicles/:id/condition', '/activity?target_type=vehicle&target_id=:id'),
    ),
    ...ask(['admin', 'north', ...CARRIERS], each(transports, '/transports/:id')),
    ...ask(
      ['admin', ...CARRIERS],
      each(transports, '/transports/:id/report', '/activity?target_type=transport&target_id=:id'),
    ),
    ...ask(['admin', 'carrier'], each(transports, '/transports/:id/handovers')),
    ...ask(['admin', 'driver', ...CARRIERS], each(trips, '/trips/:id', '/trips/:id/report')),
    ...ask(['admin', 'south', 'carrier'], each(inspections, '/inspections/:id')),
    ...ask(['admin'], each(inspections, '/inspections/:id/report')),
    ...ask(['admin', 'supplier', ...CARRIERS], each(photos, '/photos/:id')),
    ...ask(['admin'], each(photos, '/photos/:id/thumbnail')),
    ...ask(['admin', 'supplier', 'secondCarrier', 'customer'], papers),
  ];
}
