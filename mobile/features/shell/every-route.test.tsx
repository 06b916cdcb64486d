import { act, screen, waitFor } from '@testing-library/react-native';
import { api } from '@/store/api';
import { signedIn } from '@/store/auth';
import { http, store } from '@/store/store';
import { demoSignIn, startDemoServer } from '@/testing/demo-server';
import { renderApp, routes, signInAs } from '@/testing/render';

const OFFICE = ['admin', 'planner'];
const STAFF = [...OFFICE, 'employee'];
const EVERYONE = [...STAFF, 'carrier', 'supplier', 'customer'];
const INSPECTORS = ['admin', 'employee'];
const DRIVING = [...STAFF, 'carrier'];
const BILLING = [...OFFICE, 'supplier', 'customer'];

const first = async (list) => (await http.get(list)).data.items[0];
const vehicle = () => first('/vehicles?status=in_stock');
const transport = () => first('/transports?status=in_transit&q=KX482P');
const order = () => first('/work-orders');
const invoice = () => first('/invoices');

async function trip() {
  const { id, trip_id } = await transport();
  return trip_id ? { id: trip_id } : (await http.post('/trips', { transport_ids: [id] })).data;
}

const arrival = async () => ({ ...(await transport()), trip_id: (await trip()).id });

async function loading() {
  const { id } = await transport();
  return { id, handover: (await http.get(`/transports/${id}/handovers`)).data.handovers[0].id };
}

async function importJob() {
  const file = ['--cut', 'Content-Disposition: form-data; name="file"; filename="cars.csv"', ''];
  const body = [...file, 'vin\nWVWZZZ1KZAW000001\nshort', '--cut--'].join('\r\n');
  const headers = { 'Content-Type': 'multipart/form-data; boundary=cut' };
  return (await http.post('/imports', body, { headers })).data;
}

/** An address, who opens it, a text that it shows, and where the record for its `[id]` comes from. */
const VISITS = [
  ['/', EVERYONE, 'Plate, VIN or number'],
  ['/fleet', STAFF, 'Filter'],
  ['/pipeline', STAFF, 'Move to…'],
  ['/orders', EVERYONE, 'Active'],
  ['/orders?segment=quotes', BILLING, 'Pending'],
  ['/orders?segment=invoices', BILLING, 'Total'],
  ['/planning', DRIVING, /^TR-\d+/],
  ['/planning?segment=week', STAFF, 'Mon'],
  ['/planning?segment=punctuality', OFFICE, 'On time'],
  ['/planning?segment=calendar', STAFF, '09:00'],
  ['/more', EVERYONE, 'Settings'],
  ['/vehicles/new', STAFF, 'VIN'],
  ['/vehicles/[id]', STAFF, 'Condition', vehicle],
  ['/vehicles/[id]/edit', STAFF, 'Mileage (km)', vehicle],
  ['/inspect', INSPECTORS, 'In stock'],
  ['/inspect?vehicle=[id]', INSPECTORS, 'Rest is OK', vehicle],
  ['/inspections/[id]', STAFF, 'Condition', () => first('/inspections')],
  ['/transports/new?vehicle=[id]', STAFF, 'Window', vehicle],
  ['/trips/[id]', DRIVING, 'Stops', trip],
  ['/trips/[id]/edit', OFFICE, 'Window', trip],
  ['/transports/[id]', DRIVING, 'Timeline', transport],
  ['/transports/[id]/edit', OFFICE, 'Window', transport],
  ['/transports/[id]/proof?handover=delivery', DRIVING, 'Add photos', transport],
  ['/transports/[id]/proof?handover=delivery&check=1', DRIVING, 'Rest is OK', transport],
  ['/stop?trip=[id]&at=delivery', DRIVING, 'Take photos', trip],
  ['/arrival?trip=[trip_id]&yard=[to_location_id]', INSPECTORS, /^0 of \d+ inspected$/, arrival],
  ['/transports/[id]/problem', DRIVING, 'What is wrong?', transport],
  ['/transports/[id]/record?handover=[handover]', DRIVING, 'Recorded by', loading],
  ['/work-orders/new', STAFF, 'Assignee'],
  ['/work-orders/[id]', [...BILLING, 'employee'], 'Due date', order],
  ['/work-orders/[id]/edit', STAFF, 'Assignee', order],
  ['/quotes/new?order=[id]', ['supplier'], 'Add line', order],
  ['/quotes/[id]', [...OFFICE, 'supplier'], 'Supplier', () => first('/quotes')],
  ['/invoices/new?order=[id]', ['admin', 'supplier'], 'Add line', order],
  ['/invoices/[id]', BILLING, 'Subtotal', invoice],
  ['/invoices/[id]/edit', ['admin', 'supplier'], 'Add line', invoice],
  ['/search?q=100', EVERYONE, /^(WO|TR|Q)-\d+/],
  ['/notifications', EVERYONE, 'Notifications'],
  ['/sync', INSPECTORS, 'Everything is synced'],
  ['/settings', EVERYONE, 'Sign out'],
  ['/users', ['admin', 'carrier'], /\(you\)/],
  ['/locations', ['admin'], 'North Yard'],
  ['/network', EVERYONE, 'Active'],
  ['/stages', ['admin'], 'Arrival'],
  ['/data', ['admin'], 'Choose CSV file'],
  ['/imports/[id]', ['admin'], '1 vehicle ready to add', importJob],
  ['/sign-in', ['nobody'], 'Sign in'],
  ['/invite#token=used', ['nobody'], 'This link does not work'],
  ['/+not-found', ['admin'], 'There is nothing at this address'],
];

const TROUBLE =
  /stopped working|could not be loaded|Not available|Not loaded yet|undefined|NaN|Invalid DateTime/;

/** A phone refuses text outside a <Text>, which the test renderer lets pass. */
function looseTexts(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : node.children.flatMap(looseTexts);
}

let stopServer;
beforeAll(async () => (stopServer = await startDemoServer()));
afterAll(() => stopServer?.());

test('every route is visited', () => {
  const addresses = routes()
    .keys()
    .filter((file) => !file.includes('_layout'))
    .map((file) => file.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
  const visited = VISITS.map(([address]) => address.replace(/[?#].*/, ''));
  expect(new Set(visited)).toEqual(new Set(addresses));
});

describe.each([...EVERYONE, 'nobody'])('%s', (user) => {
  let signIn;
  beforeAll(async () => (signIn = user !== 'nobody' && (await demoSignIn(user))));

  const visits = VISITS.filter(([, users]) => users.includes(user));
  test.each(visits.map(([address, , shown, find]) => ({ address, shown, find })))(
    'opens $address',
    async ({ address, shown, find }) => {
      await signInAs(null);
      if (signIn) store.dispatch(signedIn(signIn));
      const record = await find?.();
      await renderApp(address.replace(/\[(\w+)\]/g, (_, name) => record[name]));

      await screen.findAllByText(shown);
      await waitFor(() => expect(store.dispatch(api.util.getRunningQueriesThunk())).toEqual([]));
      await act(async () => undefined);
      expect(looseTexts(screen.UNSAFE_root)).toEqual([]);
      expect(screen.queryAllByText(TROUBLE).map(({ props }) => props.children)).toEqual([]);
    },
  );
});
