import { inspectionInput } from '@yardline/domain/inspection';
import type { InspectionBody, InspectionInput } from '@yardline/domain/inspection';
import { LIMITS } from '@yardline/domain/limits';
import { TOO_MANY_PHOTOS } from '@yardline/domain/photo';
import { FORMAT } from './entry';
import type { Draft, DraftPhoto, QueueItem } from './entry';
import { failAsStorageFull, OutboxError } from './errors';
import type { Ledger } from './ledger';
import type { OutboxPorts } from './ports';
import { UNTRIED } from './steps';

/** What a draft is about. A user has one draft in a `slot`, and `href` is the screen that resumes it. */
export type DraftSubject = Pick<Draft, 'slot' | 'vehicle' | 'title' | 'href'> & {
  transport_id?: string | null;
};

/** What the form knows of an inspection. The draft supplies the rest. */
export type InspectionAnswers = Omit<
  InspectionBody,
  'id' | 'vehicle_id' | 'photo_ids' | 'performed_at' | 'inspector_id'
>;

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

  /** Resolves to the inspection's id. */
  async queueInspection(answers: InspectionAnswers): Promise<string> {
    const id = await this.edit(async (draft) => {
      await this.ledger.write(queueItemOf(draft, inspectionOf(draft, answers)));
      return draft.id;
    });
    this.onQueued();
    return id;
  }

  /** Queues only the photos. The proof itself was sent with the loading or delivery. */
  async queueProof(): Promise<void> {
    await this.edit((draft) =>
      draft.photos.length > 0
        ? this.ledger.write(queueItemOf({ ...draft, vehicle: this.currentVehicle() }, null))
        : this.ledger.remove(draft),
    );
    this.onQueued();
  }

  private edit<Result>(work: (draft: Draft) => Promise<Result>): Promise<Result> {
    return this.ledger.inTurn(async () => work(await this.current())).catch(failAsStorageFull);
  }

  /** The subject's vehicle. A stored draft keeps its first one, even if its transport now has another. */
  private currentVehicle(): Draft['vehicle'] {
    const { id, plate, vin } = this.subject.vehicle;
    return { id, plate, vin };
  }

  /** The stored draft, or a blank one if there is none or another tab has finished it. */
  private async current(): Promise<Draft> {
    const { slot, title, href, transport_id = null } = this.subject;
    const known = draftsOf(this.ledger, this.author.id).find((draft) => draft.slot === slot);
    const stored = known && (await this.ledger.read(known.id));
    const { id, vehicle, form, photos } =
      stored?.stage === 'draft'
        ? stored
        : { id: this.ports.newId(), vehicle: this.currentVehicle(), form: null, photos: [] };
    return {
      format: FORMAT,
      stage: 'draft',
      id,
      author: this.author,
      vehicle,
      title,
      transport_id,
      slot,
      href,
      form,
      photos,
      changed_at: this.ports.clock.now().toISOString(),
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

function inspectionOf(draft: Draft, answers: InspectionAnswers): InspectionInput {
  const photoIds = draft.photos.map(({ id }) => id);
  const parsed = inspectionInput.safeParse({
    ...answers,
    // Leaves out removed photos, which the server would otherwise wait for forever.
    damages: answers.damages?.map((damage) => ({
      ...damage,
      photo_ids: damage.photo_ids?.filter((id) => photoIds.includes(id)),
    })),
    id: draft.id,
    vehicle_id: draft.vehicle.id,
    photo_ids: photoIds,
    performed_at: draft.changed_at,
    inspector_id: draft.author.id,
  });
  if (!parsed.success) throw new OutboxError(parsed.error.issues[0]?.message);
  return parsed.data;
}

function queueItemOf(draft: Draft, inspection: InspectionInput | null): QueueItem {
  const { format, id, author, vehicle, title, transport_id } = draft;
  return {
    format,
    stage: 'queued',
    id,
    author,
    vehicle,
    title,
    transport_id: inspection ? null : transport_id,
    inspection,
    inspection_progress: UNTRIED,
    photos: draft.photos.map((photo) => ({ ...photo, progress: UNTRIED })),
    queued_at: draft.changed_at,
    adopted_by: null,
  };
}
