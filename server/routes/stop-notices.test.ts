import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { addColleague } from '../testing/company';
import { fresh, noticesOf } from '../testing/handovers';
import { pathOf, transportsOf, tripPath, windowAt } from '../testing/transports';
import { useServer } from '../testing/use-server';

const server = await useServer();
const company = await server.addCompany({ members: ['planner', 'carrier', 'rivalCarrier'] });
const { planner, carrier, rivalCarrier } = company;
const driver = await addColleague(carrier, 'Sam Visser', 'external');

/** What the planner and the dispatcher are told when the driver loads all the cars, and records `ofLast` for one. */
async function newsOfLoading(trip, ofLast = {}) {
  const read = () => Promise.all([planner, carrier].map((user) => noticesOf(user, trip, ...trip.transports)));
  const before = await read();
  const handovers = trip.transports.map(({ id }) => ({
    ...{ id: randomUUID(), transport_id: id, handover: 'loading' },
    ...(id === trip.transports.at(-1).id && ofLast),
  }));
  await driver.post('/transports/proofs', { handovers });
  return (await read()).map((texts, index) => texts.slice(before[index]!.length));
}

async function tripOf(count: number) {
  const trip = await transportsOf(company).bookTrip(count, windowAt(-1));
  await carrier.post(tripPath(trip, 'confirm'), { driver_user_id: driver.user.id });
  return trip;
}

it.each([
  [4, /TRIP-\d+ loaded: 3 cars are on their way/],
  [2, /TR-\d+ loaded: \S+ is on its way to North Yard/],
])(
  'one notice tells of the car of %i that does not fit, and of those that were loaded',
  async (count, step) => {
    const trip = await tripOf(count);
    const cancelled = trip.transports.at(-1);
    await planner.patch(pathOf(cancelled), { status: 'cancelled' });
    const both = expect.stringMatching(
      `^${cancelled.number} has a problem\\. .*, but the job was cancelled\\. ${step.source}$`,
    );
    expect(await newsOfLoading(trip)).toEqual([[both], [both]]);
  },
);

it('cars that went to another carrier are each told to the planner, and hidden from the dispatcher', async () => {
  const trip = await tripOf(4);
  for (const car of trip.transports.slice(2))
    await planner.patch(pathOf(car), { carrier_org_id: rivalCarrier.user.org_id });
  const loaded = `${trip.number} loaded: 2 cars are on their way`;
  const [ofPlanner, ofDispatcher] = await newsOfLoading(trip);
  expect(ofPlanner!.toSorted()).toEqual([
    expect.stringMatching(`no longer Delta Haul’s\\. ${loaded}$`),
    expect.stringMatching(/no longer Delta Haul’s$/),
  ]);
  expect(ofDispatcher).toEqual([loaded]);
});

it('damage on one car does not hide that the truck was loaded', async () => {
  const trip = await tripOf(3);
  const loaded = `${trip.number} loaded: 3 cars are on their way`;
  const [, ofDispatcher] = await newsOfLoading(trip, { damages: [fresh({ id: undefined, panel: 'boot' })] });
  const [latest] = await planner.list('/notifications');
  expect(latest.text).toMatch(new RegExp(`^Damage found on .*\\. ${loaded}$`));
  expect(ofDispatcher).toEqual([loaded]);
});
