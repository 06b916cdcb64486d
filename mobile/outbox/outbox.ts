import type { User } from '@yardline/domain/account';
import { DraftEditor, draftsOf } from './draft-editor';
import type { DraftSubject } from './draft-editor';
import type { Draft, QueueItem } from './entry';
import { OutboxError } from './errors';
import { Ledger } from './ledger';
import type { OutboxPorts } from './ports';
import { Sender } from './sender';
import { withTriesReset } from './steps';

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
  sendingId: string | null;
}

export interface OutboxListener {
  onChange?(view: OutboxView): void;
  /** The server now has an item's inspection, or the last of its photos. */
  onStored?(item: QueueItem): void;
}

/** Drafts and the queue of inspections and photos. They belong to their author and outlive a sign-out. */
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
      onStored: (item) => listener.onStored?.(item),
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

  /** Deletes an item that was not sent. Ask the user first. */
  discard(id: string): Promise<void> {
    return this.changeItem(id, (item) => this.ledger.remove(item));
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
