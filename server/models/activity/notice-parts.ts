import type { NoticeTopic } from '@yardline/domain/notification';
import type { OnTrip, Target } from './events';

export interface Audience {
  userId?: string | null;
  /** A transport's driver, who can read it wherever they work. */
  driverId?: string | null;
  /** Every user of this partner, except those who only drive. */
  partnerId?: string | null;
  admins?: boolean;
  /** The subscribers to this vehicle or order. */
  subscribersOf?: string;
  employeesAt?: string | null;
  /** Leaves out employees of other locations. They could not open this notice, and may be due another. */
  readableAt?: (string | null)[];
}

export interface Notice {
  text: string;
  to: Audience;
  /** `always` cannot be muted, and also reaches the person who acted. */
  topic: NoticeTopic | 'always';
  /** What a tap opens, if not the event's record. Whoever cannot read it does not see the notice. */
  opens?: Target | null;
  /** Goes only to people who get no other notice of this action. */
  isMinor?: boolean;
  /** Goes before any other notice of this action. */
  isUrgent?: boolean;
  /** For whoever is due this notice about several cars of one trip. The number of cars goes between the two texts. */
  ofTrip?: { id: string; before: string; after: string };
}

/** Reads like "New damage on 3 cars of TRIP-10001", so that the first car of a stop does not hide the others. */
export function onCarsOf(transport: OnTrip | null | undefined, news: string): Notice['ofTrip'] {
  if (!transport?.trip_id) return undefined;
  return { id: transport.trip_id, before: `${news} `, after: ` cars of ${transport.trip_number}` };
}

const QUOTED_LENGTH = 140;

/** A notice shows the start of what someone wrote. The timeline has all of it. */
export function quoting(news: string, note: string | null | undefined): string {
  if (!note) return news;
  const characters = [...note];
  return `${news}: ${characters.slice(0, QUOTED_LENGTH).join('')}${characters.length > QUOTED_LENGTH ? '…' : ''}`;
}

export const nobody = (): Notice[] => [];
