import { useRef, useState } from 'react';
import type { DraftEditor, DraftSubject, InspectionAnswers } from '@/outbox/draft-editor';
import type { Draft, DraftPhoto } from '@/outbox/entry';
import { failureOf } from '@/store/failure';
import { useAppSelector } from '@/store/hooks';
import { outbox } from './outbox';

export interface DraftPhotos {
  photos: DraftPhoto[];
  /** Resolves once the photo is in permanent storage, and rejects with a message for the user. */
  addPhoto: (uri: string, tag?: string) => Promise<DraftPhoto>;
  removePhoto: (id: string) => Promise<void>;
}

export interface DraftHandle<Form> extends DraftPhotos {
  /** False until storage has been read. */
  ready: boolean;
  /** Nothing is stored before the first change or photo. */
  exists: boolean;
  /** The vehicle that the draft was started for, if the transport now has another. */
  formerVehicle: Draft['vehicle'] | undefined;
  form: Form;
  change: (change: Partial<Form> | ((form: Form) => Form)) => void;
  /** Why the last change is not in storage. */
  error: string | null;
  discard: () => Promise<void>;
  /** Resolves to the inspection's id once it is safely queued, and rejects with a message for the user. */
  queueInspection: (answers: InspectionAnswers) => Promise<string>;
  /** Queues a proof's photos. Call it after the server has accepted the proof. */
  queueProof: () => Promise<void>;
}

const NO_PHOTOS: DraftPhoto[] = [];

/** A form and its photos, stored at every change. `Form` must survive JSON. */
export function useDraft<Form extends object>(subject: DraftSubject, initial: Form): DraftHandle<Form> {
  const { slot } = subject;
  const ready = useAppSelector((state) => state.outbox.ready);
  const stored = useAppSelector((state) => state.outbox.drafts.find((draft) => draft.slot === slot));
  const [error, setError] = useState<string | null>(null);
  // Storage is too slow for typing, so after the first change the form is read from this state.
  const [edited, setEdited] = useState<Record<string, Form>>({});
  const latest = useRef(edited);
  const queueing = useRef(new Map<string, Promise<unknown>>());
  const form = edited[slot] ?? (stored?.form ? { ...initial, ...(stored.form as Form) } : initial);

  const edit = async <Result>(work: (editor: DraftEditor) => Promise<Result>): Promise<Result> =>
    work(outbox.draft(subject));

  function report(saving: Promise<void>): Promise<void> {
    return saving.then(
      () => setError(null),
      (failure: unknown) => setError(failureOf(failure).message),
    );
  }

  function change(update: Partial<Form> | ((form: Form) => Form)): void {
    // A field that loses focus as the form closes must not start a new draft.
    if (!ready || queueing.current.has(slot)) return;
    const before = latest.current[slot] ?? form;
    const next = typeof update === 'function' ? update(before) : { ...before, ...update };
    latest.current = { [slot]: next };
    setEdited(latest.current);
    void report(edit((editor) => editor.saveForm(next)));
  }

  /** A second tap gets the first tap's promise, and queues nothing more. */
  function queueOnce<Result>(work: (editor: DraftEditor) => Promise<Result>): Promise<Result> {
    const underWay = queueing.current.get(slot) as Promise<Result> | undefined;
    if (underWay) return underWay;
    const queued = edit(work);
    queueing.current.set(slot, queued);
    queued.catch(() => queueing.current.delete(slot));
    setEdited({ [slot]: latest.current[slot] ?? form });
    return queued;
  }

  return {
    ready,
    exists: stored !== undefined,
    formerVehicle: stored?.vehicle.id === subject.vehicle.id ? undefined : stored?.vehicle,
    form,
    change,
    error,
    photos: stored?.photos ?? NO_PHOTOS,
    addPhoto: (uri, tag) => edit((editor) => editor.addPhoto(uri, tag)),
    removePhoto: (id) => report(edit((editor) => editor.removePhoto(id))),
    async discard() {
      await edit((editor) => editor.discard());
      latest.current = {};
      setEdited(latest.current);
      setError(null);
    },
    queueInspection: (answers) => queueOnce((editor) => editor.queueInspection(answers)),
    queueProof: () => queueOnce((editor) => editor.queueProof()),
  };
}
