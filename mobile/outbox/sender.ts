import type { TransportDetail } from '@yardline/domain/transport';
import type { QueueItem } from './entry';
import type { Ledger } from './ledger';
import type { OutboxPorts } from './ports';
import { send } from './requests';
import { isFullyStored, itemsOf, nextStep, withOutcome } from './steps';
import type { Outcome, Step } from './steps';

const FIRST_PAUSE_MS = 2000;
const LONGEST_PAUSE_MS = 60_000;

/**
 * Two requests overlap only while photos upload faster than this. On a slower link it gains nothing, and the
 * second upload could show no progress for so long that it is aborted.
 */
const QUICK_PHOTO_MS = 20_000;

export interface StoredRecord {
  item: QueueItem;
  /** The record's transport, as the server answered it. */
  transport: TransportDetail | undefined;
}

interface SenderHost {
  /** What the signed-in user may send, oldest first. */
  queue(): QueueItem[];
  onChange(): void;
  onRecordsStored(records: StoredRecord[]): void;
  onAllStored(): void;
}

interface Request {
  step: Step;
  controller: AbortController;
  /** It has left the phone, and only its answer is awaited. */
  isSent: boolean;
  isInterrupted: boolean;
}

/**
 * Works through the queue. The next request may start while the server is still storing a photo, so that the
 * link does not idle. An item that meets trouble pauses while the others go on.
 */
export class Sender {
  /** At most two, each with the promise of its end. */
  private readonly underWay = new Map<Request, Promise<void>>();
  private isLinkQuick = false;
  private readonly failuresInARow = new Map<string, number>();
  private readonly pauses = new Map<string, () => void>();

  constructor(
    private readonly ports: OutboxPorts,
    private readonly ledger: Ledger,
    private readonly host: SenderHost,
  ) {}

  get sendingId(): string | null {
    const [oldest] = this.underWay.keys();
    return oldest?.step.item.id ?? null;
  }

  /** Resolves when nothing more can be sent for now. */
  async drain(): Promise<void> {
    this.startNext();
    while (this.underWay.size > 0) await Promise.all(this.underWay.values());
  }

  endPauses(): void {
    this.pauses.forEach((cancel) => cancel());
    this.pauses.clear();
    this.failuresInARow.clear();
  }

  /** Drops the requests under way, so that they cannot go out again with the next user's token. */
  interrupt(): void {
    for (const request of this.underWay.keys()) {
      request.isInterrupted = true;
      request.controller.abort();
    }
    this.endPauses();
  }

  private startNext(): void {
    const [first, second] = this.underWay.keys();
    if (second || (first && !(first.isSent && this.isLinkQuick))) return;
    // A request that gets no answer may still have arrived, so trying would end the chance to reopen an item.
    if (!this.ports.isOnline()) return;
    const step = nextStep(this.host.queue(), (id) => this.pauses.has(id), first?.step);
    if (!step) return;

    const request = { step, controller: new AbortController(), isSent: false, isInterrupted: false };
    const ended = this.perform(request)
      // Only the phone's own storage can fail here, and the step is safe to repeat.
      .catch(() => this.pause(step.item.id))
      .then(() => {
        this.underWay.delete(request);
        this.startNext();
        this.host.onChange();
      });
    this.underWay.set(request, ended);
    this.host.onChange();
  }

  private async perform(request: Request): Promise<void> {
    const { step } = request;
    const { id } = step.item;
    const taking = (): Promise<boolean[]> =>
      Promise.all(itemsOf(step).map((item) => this.takeForSending(item)));
    if ((await this.ledger.inTurn(taking)).includes(false)) return;
    const startedAt = this.ports.clock.now().getTime();
    const outcomes = await send(this.ports, step, request.controller, () => {
      request.isSent = true;
      this.startNext();
    });
    const isStored = outcomes.every(({ result }) => result === 'stored');
    if (request.isInterrupted && !isStored) return;

    const tookMs = this.ports.clock.now().getTime() - startedAt;
    if (step.photo) this.isLinkQuick = isStored && tookMs < QUICK_PHOTO_MS;
    if (isStored) this.failuresInARow.delete(id);
    else if (outcomes[0]?.result !== 'split') this.pause(id);
    await this.ledger.inTurn(() => this.keepOutcomes(step, outcomes));
  }

  private async keepOutcomes(step: Step, outcomes: Outcome[]): Promise<void> {
    const records: StoredRecord[] = [];
    let hasFinished = false;
    try {
      for (const [index, { id }] of itemsOf(step).entries()) {
        const [before, outcome] = [await this.ledger.read(id), outcomes[index]];
        if (before?.stage !== 'queued' || !outcome) continue;
        const item = withOutcome(before, step, outcome);
        await (isFullyStored(item) ? this.finish(item) : this.ledger.writeOrRemember(item));
        hasFinished ||= isFullyStored(item);
        if (outcome.result === 'stored' && !step.photo && !outcome.walkIn)
          records.push({ item, transport: outcome.transport });
      }
    } finally {
      if (records.length > 0) this.host.onRecordsStored(records);
      else if (hasFinished) this.host.onAllStored();
    }
  }

  /** False if it has been reopened, or sent or discarded in another browser tab. */
  private async takeForSending({ id, queued_at }: QueueItem): Promise<boolean> {
    const item = await this.ledger.read(id);
    if (item?.stage !== 'queued' || item.queued_at !== queued_at) return false;
    if (item.draft) await this.ledger.writeOrRemember({ ...item, draft: null });
    return true;
  }

  private async finish(item: QueueItem): Promise<void> {
    const { format, id, author, vehicle, title, transport_id, remark, adopted_by } = item;
    if (remark === null) return this.ledger.remove(item);
    const entry = { format, id, author, vehicle, title, transport_id, remark, photos: [] };
    await this.ledger.writeOrRemember({ ...entry, stage: 'remark', sender_id: adopted_by ?? author.id });
    // While storage still holds the item, a restart would send its photos again.
    if (!this.ledger.isUnsaved(id)) await this.ledger.removeFiles(item.photos.map((photo) => photo.id));
  }

  private pause(id: string): void {
    // Two requests that fail together count as one failure.
    if (this.pauses.has(id)) return;
    const failuresInARow = this.failuresInARow.get(id) ?? 0;
    this.failuresInARow.set(id, failuresInARow + 1);
    const cancel = this.ports.clock.after(
      Math.min(FIRST_PAUSE_MS * 2 ** failuresInARow, LONGEST_PAUSE_MS),
      () => {
        this.pauses.delete(id);
        void this.drain();
      },
    );
    this.pauses.set(id, cancel);
  }
}
