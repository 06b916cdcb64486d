import type { User } from '@yardline/domain/account';
import { DraftEditor, draftsOf } from './draft-editor';
import type { DraftSubject } from './draft-editor';
import type { Draft, QueueItem, Remark } from './entry';
import { OutboxError } from './errors';
import { Ledger } from './ledger';
import type { OutboxPorts } from './ports';
import { Sender, type StoredRecord } from './sender';
import { withTriesReset } from './steps';
import { mayDiscard, reopened } from './undo';

export type OutboxUser = Pick<User, 'id' | 'name' | 'org_id' | 'role'>;

/** What the signed-in user may see of the outbox. */
export interface OutboxView {
  /** False until a user is signed in and storage has been read. */
  ready: boolean;
  drafts: Draft[];
  /** Oldest first. */
  queue: QueueItem[];
  /** For an admin: what colleagues left on this phone. */
  leftByColleagues: QueueItem[];
  /** Records of this user that the server stored without taking their step. */
  remarks: Remark[];
  sendingId: string | null;
}

export interface OutboxListener {
  onChange?(view: OutboxView): void;
  /** The records of one request. */
  onRecordsStored?(records: StoredRecord[]): void;
  /** The server has the last of an item's photos. */
  onAllStored?(): void;
}

const TOO_LATE = 'It is already on its way to the server.';

/** Drafts, and the queue of handovers, problems and photos. They belong to their author and outlive a sign-out. */
export class Outbox {
  private user: OutboxUser | null = null;
  private readonly ledger: Ledger;
  private readonly sender: Sender;

  constructor(
    private readonly ports: OutboxPorts,
    listener: OutboxListener = {},
  ) {
    const onChange = (): void => listener.onChange?.(this.view);
    this.ledger = new Ledger(ports.storage, ports.files, onChange);
    this.sender = new Sender(ports, this.ledger, {
      queue: () => this.view.queue,
      onChange,
      onRecordsStored: (records) => listener.onRecordsStored?.(records),
      onAllStored: () => listener.onAllStored?.(),
    });
  }

  get view(): OutboxView {
    const items = this.ledger.entries
      .filter((entry) => entry.stage === 'queued')
      .filter((item) => this.maySend(item))
      .sort((a, b) => a.queued_at.localeCompare(b.queued_at));
    const isMine = ({ author, adopted_by }: QueueItem): boolean =>
      author.id === this.user?.id || adopted_by === this.user?.id;
    return {
      ready: this.ledger.isLoaded && this.user !== null,
      drafts: draftsOf(this.ledger, this.user?.id),
      queue: items.filter(isMine),
      leftByColleagues: items.filter((item) => !isMine(item)),
      remarks: this.ledger.entries
        .filter((entry) => entry.stage === 'remark')
        .filter(({ sender_id }) => sender_id === this.user?.id),
      sendingId: this.sender.sendingId,
    };
  }

  /** Call it at start, at sign-in and at sign-out. Resolves when nothing more can be sent for now. */
  setUser(user: OutboxUser | null): Promise<void> {
    if (user?.id !== this.user?.id) this.sender.interrupt();
    this.user = user;
    return this.wake();
  }

  /** Reads storage again and sends without waiting out any pause: for a reconnect or the foreground. */
  async wake(): Promise<void> {
    await this.ledger.load();
    this.sender.endPauses();
    await this.sender.drain();
  }

  draft(subject: DraftSubject): DraftEditor {
    if (!this.user) throw new OutboxError('Sign in again to go on.');
    const { id, name, org_id } = this.user;
    const sendSoon = (): void => void this.sender.drain();
    return new DraftEditor(this.ports, this.ledger, { id, name, org_id }, subject, sendSoon);
  }

  /** Gives a failed item three new tries. An admin also calls it to send a colleague's item. */
  async retry(id: string): Promise<void> {
    await this.changeItem(id, (item, user) =>
      this.ledger.writeOrRemember({
        ...withTriesReset(item),
        adopted_by: item.author.id === user.id ? item.adopted_by : user.id,
      }),
    );
    this.sender.endPauses();
    await this.sender.drain();
  }

  /** Deletes an item that has failed or could be reopened. Ask the user first. */
  discard(id: string): Promise<void> {
    return this.changeItem(id, async (item) => {
      if (!mayDiscard(item)) throw new OutboxError(TOO_LATE);
      await this.ledger.remove(item);
    });
  }

  /** Turns an item back into its author's draft. */
  reopen(id: string): Promise<Draft> {
    return this.ledger.inTurn(async () => {
      const item = await this.ledger.read(id);
      const isOwn = item?.stage === 'queued' && item.author.id === this.user?.id;
      const draft = isOwn && reopened(item, this.ports.clock.now());
      if (!draft) throw new OutboxError(TOO_LATE);
      if (this.view.drafts.some(({ slot }) => slot === draft.slot))
        throw new OutboxError('Finish or discard the newer draft for this vehicle first.');
      await this.ledger.write(draft);
      return draft;
    });
  }

  /** Forgets a remark that its sender has read. */
  dismiss(id: string): Promise<void> {
    return this.ledger.inTurn(async () => {
      const entry = await this.ledger.read(id);
      if (entry?.stage === 'remark' && entry.sender_id === this.user?.id) await this.ledger.remove(entry);
    });
  }

  clearStrayFiles(): Promise<void> {
    return this.ledger.clearStrayFiles();
  }

  private maySend({ author }: QueueItem): boolean {
    return author.id === this.user?.id || (this.user?.role === 'admin' && author.org_id === this.user.org_id);
  }

  private changeItem(
    id: string,
    change: (item: QueueItem, user: OutboxUser) => Promise<void>,
  ): Promise<void> {
    return this.ledger.inTurn(async () => {
      const item = await this.ledger.read(id);
      if (this.user && item?.stage === 'queued' && this.maySend(item)) await change(item, this.user);
    });
  }
}
