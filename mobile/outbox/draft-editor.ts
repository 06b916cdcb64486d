import { LIMITS } from '@yardline/domain/limits';
import { TOO_MANY_PHOTOS } from '@yardline/domain/photo';
import type { SignOff } from '@yardline/domain/sign-off';
import { FORMAT } from './entry';
import type { Draft, DraftPhoto, QueuedRecord, QueueItem } from './entry';
import { failAsStorageFull, OutboxError } from './errors';
import type { Ledger } from './ledger';
import type { OutboxPorts } from './ports';
import { recordOf, type HandoverAnswers, type RecordAnswers } from './records';
import { UNTRIED } from './steps';

/** What a draft is about. A user has one draft in a `slot`, and `href` is the screen that resumes it. */
export type DraftSubject = Pick<Draft, 'slot' | 'vehicle' | 'title' | 'href' | 'round'> & {
  transport_id?: string | null;
  /** The form of a draft that begins with a photo. */
  blank?: unknown;
};

export interface RoundCar {
  subject: DraftSubject;
  answers: HandoverAnswers;
}

/** One user's changes to one draft. Each resolves once it is in storage, and rejects with an OutboxError. */
export class DraftEditor {
  constructor(
    private readonly ports: OutboxPorts,
    private readonly ledger: Ledger,
    private readonly author: Draft['author'],
    private readonly subject: DraftSubject,
    private readonly onQueued: () => void,
  ) {}

  saveForm(form: unknown): Promise<void> {
    return this.edit((draft) => this.ledger.write({ ...draft, form }));
  }

  addPhoto(sourceUri: string, tag: string | null = null): Promise<DraftPhoto> {
    const photo = { id: this.ports.newId(), taken_at: this.ports.clock.now().toISOString(), tag };
    return this.edit(async (draft) => {
      if (draft.photos.length >= LIMITS.photosPerRecord) throw new OutboxError(TOO_MANY_PHOTOS);
      await this.ports.files.keep(photo.id, sourceUri).catch(failAsStorageFull);
      // Fitting a picture takes long enough for another tab to have changed the draft.
      const latest = await this.current();
      await this.ledger.write({ ...latest, photos: [...latest.photos, photo] });
      return photo;
    });
  }

  removePhoto(id: string): Promise<void> {
    return this.edit(async (draft) => {
      if (!draft.photos.some((photo) => photo.id === id)) return;
      await this.ledger.write({ ...draft, photos: draft.photos.filter((photo) => photo.id !== id) });
      await this.ledger.removeFiles([id]);
    });
  }

  discard(): Promise<void> {
    return this.edit((draft) => this.ledger.remove(draft));
  }

  /** Resolves to the record's id. */
  async queue(answers: RecordAnswers): Promise<string> {
    const id = await this.edit(async (draft) => {
      await this.ledger.write(queueItemOf(draft, recordOf(draft, answers)));
      return draft.id;
    });
    this.onQueued();
    return id;
  }

  /**
   * For a round's own draft: queues all its cars or none, at one time and as one batch. Each that has no sign-off of
   * its own gets this one.
   */
  async queueRound(cars: RoundCar[], signature: SignOff | null, performed_at?: string): Promise<void> {
    await this.edit(async (round) => {
      const { changed_at } = round;
      const drafts = await Promise.all(
        cars.map(async ({ subject, answers }) => ({
          answers,
          draft: { ...(await this.current(subject)), changed_at },
        })),
      );
      const sharing = drafts.filter(({ answers }) => !answers.body.signature).map(({ draft }) => draft.id);
      const isShared = signature?.outcome === 'signed' && sharing.length > 1;
      const items = drafts.map(({ draft, answers }) => {
        const signOff = sharing.includes(draft.id) && {
          signature,
          signed_for: isShared ? sharing : undefined,
        };
        const body = { ...answers.body, ...signOff, performed_at };
        const record = recordOf(draft, { ...answers, body } as HandoverAnswers);
        return { ...queueItemOf(draft, record), batch_id: round.id };
      });
      for (const { draft } of drafts) await this.ledger.write(draft);
      const saved = { ...round, stage: 'saved_round', items } as const;
      await this.ledger.write(saved);
      await this.ledger.unpack(saved);
    });
    this.onQueued();
  }

  private edit<Result>(work: (draft: Draft) => Promise<Result>): Promise<Result> {
    return this.ledger.inTurn(async () => work(await this.current())).catch(failAsStorageFull);
  }

  /** The stored draft, or a blank one if there is none or another tab has finished it. */
  private async current(subject = this.subject): Promise<Draft> {
    const { slot, title, href, round, vehicle, transport_id = null, blank = null } = subject;
    const known = draftsOf(this.ledger, this.author.id).find((draft) => draft.slot === slot);
    const stored = known && (await this.ledger.read(known.id));
    const { id, form, photos, performed_at } =
      stored?.stage === 'draft'
        ? stored
        : { id: this.ports.newId(), form: blank, photos: [], performed_at: null };
    return {
      format: FORMAT,
      stage: 'draft',
      id,
      author: this.author,
      vehicle: { id: vehicle.id, plate: vehicle.plate, vin: vehicle.vin },
      title,
      transport_id,
      slot,
      href,
      round,
      form,
      photos,
      changed_at: this.ports.clock.now().toISOString(),
      performed_at,
    };
  }
}

/** Latest first. */
export function draftsOf(ledger: Ledger, userId: string | undefined): Draft[] {
  return ledger.entries
    .filter((entry) => entry.stage === 'draft')
    .filter(({ author }) => author.id === userId)
    .sort((a, b) => b.changed_at.localeCompare(a.changed_at));
}

function queueItemOf(draft: Draft, record: QueuedRecord): QueueItem {
  const { slot, href, form, changed_at, performed_at, ...entry } = draft;
  return {
    ...entry,
    stage: 'queued',
    record,
    record_progress: UNTRIED,
    photos: draft.photos.map((photo) => ({ ...photo, progress: UNTRIED })),
    queued_at: changed_at,
    adopted_by: null,
    draft: { slot, href, form },
    remark: null,
  };
}
