import type { WeekJob } from '@yardline/domain/planning';
import { TRANSPORT_FLAGS, type TransportFlag } from '@yardline/domain/transport';
import { TRANSPORT_FLAG_LABELS } from '@yardline/domain/transport-flags';
import { plateOrVin } from '@yardline/domain/vehicle';
import type { Lane } from '@yardline/domain/week-plan';
import { router } from 'expo-router';
import { DateTime } from 'luxon';
import { hrefOf } from '@/constants/links';

export const carsIn = (jobs: WeekJob[]): number => jobs.reduce((sum, { car_count }) => sum + car_count, 0);

/** Most urgent first. */
export const flagsIn = (jobs: WeekJob[]): TransportFlag[] =>
  TRANSPORT_FLAGS.filter((flag) => jobs.some(({ flags }) => flags.includes(flag)));

export const flagsInWords = (flags: TransportFlag[]): string =>
  flags.map((flag) => TRANSPORT_FLAG_LABELS[flag]).join(', ');

export const nameOf = ({ vehicle, number }: WeekJob): string => (vehicle ? plateOrVin(vehicle) : number);

/** A day as luxon's `format` gives it, such as "Mon" for `ccc`. */
export const dayAs = (day: string, format: string): string =>
  DateTime.fromISO(day, { locale: 'en-US' }).toFormat(format);

export function openWeekJob({ id, vehicle }: WeekJob): void {
  router.push(hrefOf(vehicle ? 'transport' : 'trip', id));
}

export function bookOn(day: string, lane?: Lane): void {
  const { carrier_org_id, driver_user_id } = lane ?? {};
  const params = {
    day,
    ...(carrier_org_id && { carrier_org_id }),
    ...(driver_user_id && { driver_user_id }),
  };
  router.push({ pathname: '/transports/new', params });
}
