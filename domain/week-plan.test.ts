import { expect, it } from 'vitest';
import type { WeekJob } from './planning';
import {
  ANY_OWN_DRIVER,
  carrierLane,
  consequencesOf,
  driverLane,
  mayMoveTo,
  NOBODY,
  patchOf,
} from './week-plan';

const DAY = '2031-05-05';
const [delta, rival, samira] = [
  carrierLane('d', 'Delta'),
  carrierLane('r', 'Rival'),
  driverLane('s', 'Samira'),
];
const jobOf = (fields: object) =>
  ({
    ...{
      day: DAY,
      status: 'scheduled',
      flags: [],
      carrier_org_id: 'd',
      carrier_name: 'Delta',
      driver_user_id: null,
    },
    ...{ awaits_confirmation: false, car_count: 8, loaded_count: 0, delivered_count: 0, ...fields },
  }) as unknown as WeekJob;
const unassigned = { status: 'requested', flags: ['no_carrier'], carrier_org_id: null };
const ownDriver = { carrier_org_id: null, driver_user_id: null };

it.each([
  [unassigned, delta, { carrier_org_id: 'd', status: 'scheduled' }],
  [{ status: 'requested' }, rival, { carrier_org_id: 'r' }],
  [{ status: 'requested' }, samira, { carrier_org_id: null, driver_user_id: 's', status: 'scheduled' }],
  [{ status: 'requested' }, NOBODY, ownDriver],
  [{ ...unassigned, status: 'scheduled' }, ANY_OWN_DRIVER, ownDriver],
  [{}, delta, {}],
])('a job that is %o goes to lane %o with only what differs', (fields, lane, patch) => {
  expect(patchOf({ job: jobOf(fields), day: DAY, lane })).toEqual(patch);
});

it('a scheduled job cannot go back to nobody', () => {
  expect([{}, { status: 'requested' }].map((fields) => mayMoveTo(jobOf(fields), NOBODY))).toEqual([
    false,
    true,
  ]);
});

it.each([
  [unassigned, delta, '2031-05-06', []],
  [{ awaits_confirmation: true }, delta, '2031-05-06', []],
  [{}, delta, '2031-05-06', ['Delta has to confirm it again.']],
  [
    { loaded_count: 8, delivered_count: 2 },
    rival,
    DAY,
    ['6 cars are on the road.', 'Delta is told that the job is withdrawn.'],
  ],
  [unassigned, NOBODY, '2031-05-04', ['That day has passed, so it will show as late.']],
])('moving a job that is %o warns of what it costs', (fields, lane, day, sentences) => {
  expect(consequencesOf({ job: jobOf(fields), day, lane }, DAY)).toEqual(sentences);
});
