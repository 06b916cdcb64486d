import { cacheUpgrades } from './cache';

test.each([
  [-1, ['vehicle("1")']],
  [cacheUpgrades.version, ['inspection("1")', 'vehicle("1")']],
])('a cache of version %i keeps only the answers that the screens can draw', async (version, kept) => {
  const queries = {
    'inspection("1")': { endpointName: 'inspection' },
    'vehicle("1")': { endpointName: 'vehicle' },
  };
  const stored = { queries, _persist: { version, rehydrated: true } };
  const upgraded: any = await cacheUpgrades.migrate(stored, cacheUpgrades.version);
  expect(Object.keys(upgraded.queries)).toEqual(kept);
});
