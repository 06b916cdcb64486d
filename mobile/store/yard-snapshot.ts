import type { InspectionInput } from '@yardline/domain/inspection';
import { yardSchema, type Yard, type YardVehicle } from '@yardline/domain/yard';
import { yardAfter } from '@yardline/domain/yard-after-inspection';
import * as z from 'zod';
import { yardFile } from '@/platform/yard-file';
import { http, selectProfile, store } from './store';

/** Raise it when the snapshot's shape changes: a stored one is then fetched anew. */
const FORMAT = 1;
const NOT_MODIFIED = 304;

/** Enough to tell the server's own answer. Checking thousands of vehicles too would stall the screen. */
const answerSchema = yardSchema.extend({ vehicles: z.custom<YardVehicle[]>(Array.isArray) });

interface Stored {
  format: number;
  user_id: string;
  etag: string | null;
  yard: Yard;
}

/** A new object for each sign-in, so that a late answer can tell that it belongs to an earlier one. */
interface Owner {
  id: string;
  read: Promise<void>;
  fetching: boolean;
  asked: boolean;
  edits: number;
}

export interface YardState {
  yard: Yard | null;
  /** False until storage or the server has given a yard, or both have failed to. */
  settled: boolean;
  /** The device refused to store it, so it will be gone after a restart. */
  unsaved: boolean;
}

const UNREAD: YardState = { yard: null, settled: false, unsaved: false };
let state = UNREAD;
let etag: string | null = null;
let owner: Owner | null = null;
const listeners = new Set<() => void>();

const isCurrent = (user: Owner): boolean => owner === user && selectProfile(store.getState())?.id === user.id;

function publish(change: Partial<YardState>): void {
  state = { ...state, ...change };
  listeners.forEach((listener) => listener());
}

async function keep(user: Owner, yard: Yard, tag: string | null): Promise<void> {
  etag = tag;
  publish({ yard, settled: true });
  const stored: Stored = { format: FORMAT, user_id: user.id, etag, yard };
  const unsaved = await yardFile.write(stored).then(
    () => false,
    () => true,
  );
  if (isCurrent(user) && unsaved !== state.unsaved) publish({ unsaved });
}

async function read(user: Owner): Promise<void> {
  const stored = (await yardFile.read().catch(() => undefined)) as Stored | undefined;
  if (!isCurrent(user) || stored?.format !== FORMAT || stored.user_id !== user.id) return;
  etag = stored.etag;
  publish({ yard: stored.yard, settled: true });
}

async function download(user: Owner): Promise<void> {
  const { edits } = user;
  const { status, data, headers } = await http.get<unknown>('/yard', {
    headers: etag ? { 'If-None-Match': etag } : {},
    validateStatus: (code) => code === 200 || code === NOT_MODIFIED,
  });
  if (!isCurrent(user)) return;
  // An answer from before this phone's last inspection arrived would undo it.
  if (edits !== user.edits) user.asked = true;
  else if (status !== NOT_MODIFIED) await keep(user, answerSchema.parse(data), headers.etag ?? null);
  else if (state.unsaved && state.yard) await keep(user, state.yard, etag);
}

/** The signed-in user's yard, kept on the device. */
export const yardSnapshot = {
  state: (): YardState => state,

  subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  /** Holds this user's yard until the result is called. */
  open(userId: string): () => void {
    const user = { id: userId, read: Promise.resolve(), fetching: false, asked: false, edits: 0 };
    owner = user;
    user.read = read(user);
    void yardSnapshot.refresh();
    return () => {
      owner = null;
      etag = null;
      publish(UNREAD);
    };
  },

  /** One fetch at a time; what is asked meanwhile gets one more. A failure leaves the yard as it was. */
  async refresh(): Promise<void> {
    const user = owner;
    if (!user) return;
    user.asked = true;
    if (user.fetching) return;
    user.fetching = true;
    await user.read;
    while (user.asked && isCurrent(user)) {
      user.asked = false;
      await download(user).catch(() => undefined);
    }
    user.fetching = false;
    if (isCurrent(user) && !state.settled) publish({ settled: true });
  },

  /** The signal may be gone again before the next fetch, so an inspection that was sent is kept here too. */
  record(inspection: InspectionInput): void {
    if (!owner || !isCurrent(owner)) return;
    owner.edits++;
    if (state.yard) void keep(owner, yardAfter(state.yard, inspection), null);
  },
};
