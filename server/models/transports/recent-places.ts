import { TRANSPORT_ENDS } from '@yardline/domain/transport';
import type { RecentPlace, RecentPlaces } from '@yardline/domain/transport-board';
import { sql } from 'kysely';
import { ownRecords } from '../../db/own-records';
import type { Tx } from '../../db/transaction';
import { liveTransports } from './read';

const PLACE_PARTS = ['address', 'location_id', 'contact_name', 'contact_phone'] as const;
const RECENT_BOOKINGS = 200;
const MOST_RECENT_PLACES = 30;

export async function recentPlaces(tx: Tx): Promise<RecentPlaces> {
  const bookings = await liveTransports(tx)
    .where(ownRecords(tx.actor, 'transport'))
    .select(TRANSPORT_ENDS.flatMap((end) => PLACE_PARTS.map((part) => `${end}_${part}` as const)))
    .select('carrier_org_id')
    .orderBy('serial', 'desc')
    .limit(sql.lit(RECENT_BOOKINGS))
    .execute();
  const places = new Map<string, RecentPlace>();
  for (const booking of bookings) {
    for (const end of TRANSPORT_ENDS) {
      const place = {
        address: booking[`${end}_address`],
        location_id: booking[`${end}_location_id`],
        contact_name: booking[`${end}_contact_name`],
        contact_phone: booking[`${end}_contact_phone`],
      };
      const key = place.location_id ?? place.address.toLowerCase();
      const later = places.get(key);
      if (!later?.contact_name && !later?.contact_phone) places.set(key, place);
    }
  }
  const carrier_org_ids = [...new Set(bookings.flatMap(({ carrier_org_id }) => carrier_org_id ?? []))];
  return { items: [...places.values()].slice(0, MOST_RECENT_PLACES), carrier_org_ids };
}
