import { randomUUID } from 'node:crypto';
import { extractText } from 'unpdf';
import { expect, it } from 'vitest';
import { dent, fresh, pdfText } from '../testing/handovers';
import { rated } from '../testing/inspections';
import { pathOf, SIGNED, transportsOf, tripPath, windowAt } from '../testing/transports';
import { useServer } from '../testing/use-server';
import { breakLines } from './line-breaks';

const company = await (await useServer()).addCompany();
const { planner, carrier } = company;
const { bookTrip } = transportsOf(company);

it('keeps each car’s table on one page', async () => {
  const trip = await bookTrip(12, windowAt(-1));
  await carrier.patch(tripPath(trip), { status: 'in_transit' });
  const { text: pages } = await extractText(new Uint8Array(await planner.get(tripPath(trip, 'report'))));
  expect(pages.length).toBeGreaterThan(2);
  for (const page of pages) expect(page.match(/Not examined/g)?.length).toBe(page.match(/^VIN /gm)?.length);
});

it('has above a signature what was signed, with missing items and without later damage', async () => {
  const trip = await bookTrip(2, windowAt(-1));
  const signed_for = [randomUUID(), randomUUID()];
  const handovers = trip.transports.map(({ id }, index) => ({
    ...{ id: signed_for[index], transport_id: id, handover: 'loading', signature: SIGNED, signed_for },
    items: rated(index === 0 ? { keys: 'missing' } : {}),
  }));
  await carrier.post('/transports/proofs', { handovers });
  const delivery = { handover: 'delivery', items: rated(), damages: [fresh(dent())] };
  await carrier.post(pathOf(trip.transports[1], 'proofs'), delivery);

  const [cars, signed] = (await pdfText(planner, tripPath(trip, 'report'))).split('Loading at ');
  expect(cars).toMatch(/Missing: Keys.*New damage/);
  expect(signed!.match(/No new damage|New damage|Missing: Keys|Signed by/g)?.sort()).toEqual([
    'Missing: Keys',
    'No new damage',
    'No new damage',
    'Signed by',
  ]);
});

it('keeps a shortened VIN with its ellipsis', () => {
  const text = 'AB123C, …1234567, wait… …';
  const lines = breakLines(text, 12, ({ length }) => length).map(({ start, end }) => text.slice(start, end));
  expect(lines).toEqual(['AB123C,', '…1234567,', 'wait… …']);
});
