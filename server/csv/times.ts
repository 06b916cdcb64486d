import { DateTime, FixedOffsetZone, IANAZone, type Zone } from 'luxon';

const DAY_MS = 86_400_000;

/** Writes moments as ISO 8601 in a zone. Looking up an offset is slow, so it is done by the day. */
export function timeWriter(zoneName: string): (moment: string | null) => string | null {
  const zone = IANAZone.create(zoneName);
  const zoneByDay = new Map<number, Zone>();

  function zoneOn(day: number): Zone {
    const offset = zone.offset(day * DAY_MS);
    const hasClockChange = offset !== zone.offset((day + 1) * DAY_MS);
    return hasClockChange ? zone : FixedOffsetZone.instance(offset);
  }

  return (moment) => {
    if (moment === null) return null;
    const time = Date.parse(moment);
    const day = Math.floor(time / DAY_MS);
    if (!zoneByDay.has(day)) zoneByDay.set(day, zoneOn(day));
    return DateTime.fromMillis(time, { zone: zoneByDay.get(day) }).toISO({ precision: 'second' });
  };
}
