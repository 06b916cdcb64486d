import type { QueueItem } from './entry';
import type { Ledger } from './ledger';
import type { OutboxPorts } from './ports';
import { send } from './requests';
import { isFullyStored, nextStep, withOutcome } from './steps';
import type { Step } from './steps';

const FIRST_PAUSE_MS = 2000;
const LONGEST_PAUSE_MS = 60_000;

/**
 * Two requests overlap only while photos upload faster than this. On a slower link it gains nothing, and the
 * second upload could show no progress for so long that it is aborted.
 */
const QUICK_PHOTO_MS = 20_000;

interface SenderHost {
  /** What the signed-in user may send, oldest first. */
  queue(): QueueItem[];
  onChange(): void;
  onStored(item: QueueItem): void;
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
    const unpaused = this.host.queue().filter(({ id }) => !this.pauses.has(id));
    const step = nextStep(unpaused, first?.step);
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
    // Another browser tab may have sent or discarded it.
    if (!(await this.ledger.inTurn(() => this.ledger.read(id)))) return;
    const startedAt = this.ports.clock.now().getTime();
    const outcome = await send(this.ports, step, request.controller, () => {
      request.isSent = true;
      this.startNext();
    });
    if (request.isInterrupted && outcome.result !== 'stored') return;

    const tookMs = this.ports.clock.now().getTime() - startedAt;
    if (step.photo) this.isLinkQuick = outcome.result === 'stored' && tookMs < QUICK_PHOTO_MS;
    if (outcome.result === 'stored') this.failuresInARow.delete(id);
    else this.pause(id);

    await this.ledger.inTurn(async () => {
      const before = await this.ledger.read(id);
      if (before?.stage !== 'queued') return;
      const item = withOutcome(before, step, outcome);
      await (isFullyStored(item) ? this.ledger.remove(item) : this.ledger.writeOrRemember(item));
      if (isFullyStored(item) || (outcome.result === 'stored' && !step.photo)) this.host.onStored(item);
    });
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
