import type { InspectionInput } from '@yardline/domain/inspection';
import { yardSchema, type Yard, type YardVehicle } from '@yardline/domain/yard';
import { yardAfter } from '@yardline/domain/yard-after-inspection';
import * as z from 'zod';
import { yardFile } from '@/platform/yard-file';
import { http, selectProfile, store } from './store';

/** Raise it when the snapshot's shape changes: a stored one is then fetched anew. */
const FORMAT = 1;
const NOT_MODIFIED = 304;

/** Checks only that this is our server's answer. Checking thousands of vehicles would freeze the screen. */
const answerSchema = yardSchema.extend({ vehicles: z.custom<YardVehicle[]>(Array.isArray) });

interface Stored {
  format: number;
  user_id: string;
  etag: string | null;
  yard: Yard;
}

/** A new object for each sign-in, so that a late answer can tell that it belongs to an earlier one. */
interface OpenSession {
  userId: string;
  read: Promise<void>;
  fetching: boolean;
  refreshWanted: boolean;
  localChanges: number;
}

export interface YardState {
  yard: Yard | null;
  /** False until storage or the server has given a yard, or both have failed to. */
  ready: boolean;
  /** The device refused to store it, so it will be gone after a restart. */
  unsaved: boolean;
}

const UNREAD: YardState = { yard: null, ready: false, unsaved: false };
let state = UNREAD;
let etag: string | null = null;
let current: OpenSession | null = null;
const listeners = new Set<() => void>();

const isCurrent = (session: OpenSession): boolean =>
  current === session && selectProfile(store.getState())?.id === session.userId;

function publish(change: Partial<YardState>): void {
  state = { ...state, ...change };
  listeners.forEach((listener) => listener());
}

async function save(session: OpenSession, yard: Yard, tag: string | null): Promise<void> {
  etag = tag;
  publish({ yard, ready: true });
  const stored: Stored = { format: FORMAT, user_id: session.userId, etag, yard };
  const unsaved = await yardFile.write(stored).then(
    () => false,
    () => true,
  );
  if (isCurrent(session) && unsaved !== state.unsaved) publish({ unsaved });
}

async function read(session: OpenSession): Promise<void> {
  const stored = (await yardFile.read().catch(() => undefined)) as Stored | undefined;
  if (!isCurrent(session) || stored?.format !== FORMAT || stored.user_id !== session.userId) return;
  etag = stored.etag;
  publish({ yard: stored.yard, ready: true });
}

async function download(session: OpenSession): Promise<void> {
  const { localChanges } = session;
  const { status, data, headers } = await http.get<unknown>('/yard', {
    headers: etag ? { 'If-None-Match': etag } : {},
    validateStatus: (code) => code === 200 || code === NOT_MODIFIED,
  });
  if (!isCurrent(session)) return;
  // This answer may be older than an inspection that was sent meanwhile, and would undo it. Fetch again.
  if (localChanges !== session.localChanges) session.refreshWanted = true;
  else if (status !== NOT_MODIFIED) await save(session, answerSchema.parse(data), headers.etag ?? null);
  else if (state.unsaved && state.yard) await save(session, state.yard, etag);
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
    const session = {
      userId,
      read: Promise.resolve(),
      fetching: false,
      refreshWanted: false,
      localChanges: 0,
    };
    current = session;
    session.read = read(session);
    void yardSnapshot.refresh();
    return () => {
      current = null;
      etag = null;
      publish(UNREAD);
    };
  },

  /** Runs one fetch at a time. Calls during a fetch cause one more. A failure leaves the yard as it was. */
  async refresh(): Promise<void> {
    const session = current;
    if (!session) return;
    session.refreshWanted = true;
    if (session.fetching) return;
    session.fetching = true;
    await session.read;
    while (session.refreshWanted && isCurrent(session)) {
      session.refreshWanted = false;
      await download(session).catch(() => undefined);
    }
    session.fetching = false;
    if (isCurrent(session) && !state.ready) publish({ ready: true });
  },

  /** Applies an inspection that was just sent, because the signal may be gone before the next fetch. */
  applyInspection(inspection: InspectionInput): void {
    if (!current || !isCurrent(current)) return;
    current.localChanges++;
    if (state.yard) void save(current, yardAfter(state.yard, inspection), null);
  },
};
