import { searchVehicles } from './search';

const FLEET = [
  { plate: 'NEW7', vin: '5YJAAAAAAAA000001', make: 'Tesla', model: 'Model 3 Long Range' },
  { plate: 'NEW8', vin: '5YJ3AAAAAAA000007', make: 'Tesla', model: 'Model S' },
  { plate: 'AB123C', vin: 'VF7AAAAAAAA000003', make: 'Citroën', model: 'C4 Cactus' },
];

test.each([
  ['cactus citroen', ['AB123C']],
  ['tesla 3', ['NEW7']],
  ['3 Tesla', ['NEW7']],
  ['model s', ['NEW8']],
  ['new 7', ['NEW7']],
  ['citroen 123 c', ['AB123C']],
  ['tesla 7', []],
  ['IVF7AAAAAAAA000003', ['AB123C']],
  ['5yj-aaaaaaaa-OOOOOI', ['NEW7']],
  ['ooooo7', ['NEW8']],
])('“%s” finds what it does on the server', (query, plates) => {
  expect(searchVehicles(FLEET, query).map(({ plate }) => plate)).toEqual(plates);
});
