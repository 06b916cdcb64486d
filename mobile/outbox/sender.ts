import type { QueueItem } from './entry';
import type { Ledger } from './ledger';
import type { OutboxPorts } from './ports';
import { send } from './requests';
import { isDelivered, nextStep, withOutcome } from './steps';
import type { Step } from './steps';

const FIRST_PAUSE_MS = 2000;
const LONGEST_PAUSE_MS = 60_000;

interface SenderHost {
  /** What the signed-in user may send, oldest first. */
  queue(): QueueItem[];
  onChange(): void;
  onStored(item: QueueItem): void;
}

/** Works through the queue one request at a time. An item that meets trouble pauses while the others go on. */
export class Sender {
  sendingId: string | null = null;
  private request: AbortController | null = null;
  private draining: Promise<void> | null = null;
  private readonly setbacks = new Map<string, number>();
  private readonly pauses = new Map<string, () => void>();

  constructor(
    private readonly ports: OutboxPorts,
    private readonly ledger: Ledger,
    private readonly host: SenderHost,
  ) {}

  /** Resolves when nothing more can be sent for now. */
  drain(): Promise<void> {
    if (!this.draining && this.next()) this.draining = this.sendAll();
    return this.draining ?? Promise.resolve();
  }

  endPauses(): void {
    this.pauses.forEach((cancel) => cancel());
    this.pauses.clear();
    this.setbacks.clear();
  }

  /** Drops the request under way, so that it cannot go out again with the next user's token. */
  interrupt(): void {
    this.request?.abort();
    this.request = null;
    this.endPauses();
  }

  private next(): Step | null {
    return nextStep(this.host.queue().filter(({ id }) => !this.pauses.has(id)));
  }

  private async sendAll(): Promise<void> {
    for (let step = this.next(); step; step = this.next()) {
      const { id } = step.item;
      this.sendingId = id;
      this.host.onChange();
      // Only the phone's own storage can fail here, and the step is safe to repeat.
      await this.take(step).catch(() => this.pause(id));
    }
    this.sendingId = null;
    this.draining = null;
    this.host.onChange();
  }

  private async take(step: Step): Promise<void> {
    const { id } = step.item;
    const request = new AbortController();
    this.request = request;
    // Another browser tab may have sent or discarded it.
    if (!(await this.ledger.inTurn(() => this.ledger.read(id)))) return;
    const outcome = await send(this.ports, step, request);
    const wasInterrupted = this.request !== request;
    if (wasInterrupted && outcome.result !== 'stored') return;

    if (outcome.result === 'stored') this.setbacks.delete(id);
    else this.pause(id);

    await this.ledger.inTurn(async () => {
      const before = await this.ledger.read(id);
      if (before?.stage !== 'queued') return;
      const item = withOutcome(before, step, outcome);
      await (isDelivered(item) ? this.ledger.remove(item) : this.ledger.writeOrRemember(item));
      if (isDelivered(item) || (outcome.result === 'stored' && !step.photo)) this.host.onStored(item);
    });
  }

  private pause(id: string): void {
    const setbacks = this.setbacks.get(id) ?? 0;
    this.setbacks.set(id, setbacks + 1);
    this.pauses.get(id)?.();
    const cancel = this.ports.clock.after(Math.min(FIRST_PAUSE_MS * 2 ** setbacks, LONGEST_PAUSE_MS), () => {
      this.pauses.delete(id);
      void this.drain();
    });
    this.pauses.set(id, cancel);
  }
}
