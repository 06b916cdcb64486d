import type { Changes } from '@yardline/domain/changes';
import type { SnapshotFile } from '@/platform/yard-file';
import { http, selectProfile, store } from './store';

interface Source<Data> {
  url: string;
  file: SnapshotFile;
  /** Raise it when the shape changes. */
  format: number;
  /** Takes a whole answer, or changes to what is held. Throws unless this is our server's answer. */
  parse: (answer: unknown, held: Data | undefined) => Data;
  /** Leaves out records that the user has lost, for when the server's own answer cannot be had. */
  without: (data: Data, lostIds: string[]) => Data;
  /** What an earlier release stored, in today's shape. Without it, such a file is ignored. */
  upgrade?: (stored: Record<string, unknown>) => Data | undefined;
}

interface Stored<Data> extends Record<string, unknown> {
  format: number;
  user_id: string;
  /** Absent when the data holds more than the server's answers. */
  cursor?: string;
  data: Data;
}

/** A new object for each sign-in, so that a late answer can tell that it belongs to an earlier one. */
interface OpenSession {
  userId: string;
  read: Promise<void>;
  fetching: Promise<void> | null;
  refreshWanted: boolean;
  /** The server may have something newer. */
  isBehind: boolean;
  localChanges: number;
}

export interface SnapshotState<Data> {
  data: Data | null;
  /** False until storage or the server has given the data, or both have failed to. */
  ready: boolean;
  /** The device refused to store it, so it will be gone after a restart. */
  unsaved: boolean;
}

const UNREAD = { data: null, ready: false, unsaved: false };

/** One answer of the server, kept whole on the device for the signed-in user and kept current by its changes. */
export class Snapshot<Data> {
  private held: SnapshotState<Data> = UNREAD;
  /** What the server's changes apply to: the data without what this device has changed since. */
  private answered: { data: Data; cursor?: string } | undefined;
  private session: OpenSession | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly source: Source<Data>) {}

  readonly state = (): SnapshotState<Data> => this.held;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Holds this user's data until the result is called. */
  open(userId: string): () => void {
    const session: OpenSession = {
      userId,
      read: Promise.resolve(),
      fetching: null,
      refreshWanted: false,
      isBehind: false,
      localChanges: 0,
    };
    this.session = session;
    session.read = this.read(session);
    void this.refresh();
    return () => {
      this.session = null;
      this.answered = undefined;
      this.publish(UNREAD);
    };
  }

  /** Runs one fetch at a time. Calls during a fetch cause one more. A failure leaves the data as it was. */
  readonly refresh = async (): Promise<void> => {
    const { session } = this;
    if (!session) return;
    session.refreshWanted = true;
    await (session.fetching ??= this.fetchWhileWanted(session));
  };

  /** Takes in what a poll has found. Unless something was lost, a change waits for a poll that `isDue`. */
  async follow({ changed, lost_ids, reset }: Changes, isDue: boolean): Promise<void> {
    const { session } = this;
    if (!session) return;
    session.isBehind ||= changed;
    if (reset !== 'rights' && lost_ids.length === 0)
      return void (isDue && session.isBehind && this.refresh());
    await this.refresh();
    const { data } = this.held;
    if (!session.isBehind || !data || !this.isCurrent(session)) return;
    await (reset ? this.remove() : this.save(session, this.source.without(data, lost_ids)));
  }

  async remove(): Promise<void> {
    this.answered = undefined;
    if (this.held.data) this.publish({ data: null });
    await this.source.file.remove().catch(() => undefined);
  }

  /** Applies what was just sent, because the signal may be gone before the next fetch. */
  apply(change: (data: Data) => Data): void {
    const { session } = this;
    if (!session || !this.isCurrent(session)) return;
    session.localChanges++;
    if (this.held.data) void this.save(session, change(this.held.data));
  }

  private async fetchWhileWanted(session: OpenSession): Promise<void> {
    await session.read;
    while (session.refreshWanted && this.isCurrent(session)) {
      session.refreshWanted = session.isBehind = false;
      await this.download(session).catch(() => (session.isBehind = true));
    }
    session.fetching = null;
    if (this.isCurrent(session) && !this.held.ready) this.publish({ ready: true });
  }

  private isCurrent(session: OpenSession): boolean {
    return this.session === session && selectProfile(store.getState())?.id === session.userId;
  }

  private publish(change: Partial<SnapshotState<Data>>): void {
    this.held = { ...this.held, ...change };
    this.listeners.forEach((listener) => listener());
  }

  private async save(session: OpenSession, data: Data, cursor?: string): Promise<void> {
    this.publish({ data, ready: true });
    const stored: Stored<Data> = { format: this.source.format, user_id: session.userId, cursor, data };
    const unsaved = await this.source.file.write(stored).then(
      () => false,
      () => true,
    );
    if (this.isCurrent(session) && unsaved !== this.held.unsaved) this.publish({ unsaved });
  }

  private async read(session: OpenSession): Promise<void> {
    const { file, format, upgrade } = this.source;
    const stored = (await file.read().catch(() => undefined)) as Stored<Data> | undefined;
    if (!this.isCurrent(session) || stored?.user_id !== session.userId) return;
    const data = stored.format === format ? stored.data : upgrade?.(stored);
    if (!data) return;
    this.answered = { data, cursor: stored.format === format ? stored.cursor : undefined };
    this.publish({ data, ready: true });
  }

  private async download(session: OpenSession): Promise<void> {
    const [{ localChanges }, { answered }] = [session, this];
    const params = { since: answered?.cursor };
    const { data: answer } = await http.get<{ cursor?: string }>(this.source.url, { params });
    if (!this.isCurrent(session)) return;
    const data = this.source.parse(answer, answered?.data);
    this.answered = { data, cursor: answer.cursor };
    // This answer may be older than a record that was sent meanwhile, and would undo it. Fetch again.
    if (localChanges !== session.localChanges) session.refreshWanted = true;
    else if (data !== this.held.data || this.held.unsaved) await this.save(session, data, answer.cursor);
  }
}
