import { useRef, useState } from 'react';
import type { DraftEditor, DraftSubject } from '@/outbox/draft-editor';
import type { Draft, DraftPhoto } from '@/outbox/entry';
import type { RecordAnswers } from '@/outbox/records';
import { failureOf } from '@/store/failure';
import { useIsOutboxRead, useStoredDraft } from './hooks';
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
  stored: Draft | undefined;
  /** The draft as it was when the screen opened, unless it is a new one. */
  resumed: Draft | undefined;
  form: Form;
  change: (change: Partial<Form> | ((form: Form) => Form)) => void;
  /** Why the last change is not in storage. */
  error: string | null;
  discard: () => Promise<void>;
  /** Resolves once the record is safely queued, and rejects with a message for the user. */
  queue: (answers: RecordAnswers) => Promise<unknown>;
  /** The same for a round's own draft, which queues all its cars. */
  queueRound: DraftEditor['queueRound'];
}

const NO_PHOTOS: DraftPhoto[] = [];

/**
 * A form and its photos, stored at every change. `read` gives the form of a stored draft, whichever release wrote
 * it, or a blank one. `Form` must survive JSON.
 */
export function useDraft<Form extends object>(
  subject: DraftSubject,
  read: (stored: Draft | undefined) => Form,
): DraftHandle<Form> {
  const ready = useIsOutboxRead();
  const stored = useStoredDraft(subject.slot);
  const [resumed, setResumed] = useState(stored);
  const [error, setError] = useState<string | null>(null);
  // Storage is too slow for typing, so after the first change the form is read from this state.
  const [edited, setEdited] = useState<Form>();
  const latest = useRef(edited);
  const queueing = useRef<Promise<unknown>>(undefined);
  const form = edited ?? read(stored);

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
    if (!ready || queueing.current) return;
    const before = latest.current ?? form;
    const next = typeof update === 'function' ? update(before) : { ...before, ...update };
    latest.current = next;
    setEdited(next);
    void report(edit((editor) => editor.saveForm(next)));
  }

  /** A second tap gets the first tap's promise, and queues nothing more. */
  function queueOnce(work: (editor: DraftEditor) => Promise<unknown>): Promise<unknown> {
    if (queueing.current) return queueing.current;
    const queued = edit(work);
    queueing.current = queued;
    queued.catch(() => (queueing.current = undefined));
    setEdited(latest.current ?? form);
    return queued;
  }

  async function discard(): Promise<void> {
    await edit((editor) => editor.discard());
    latest.current = undefined;
    setEdited(undefined);
    setResumed(undefined);
    setError(null);
  }

  return {
    ...{ ready, stored, resumed, form, change, error, discard },
    queue: (answers) => queueOnce((editor) => editor.queue(answers)),
    queueRound: async (...round) => void (await queueOnce((editor) => editor.queueRound(...round))),
    photos: stored?.photos ?? NO_PHOTOS,
    addPhoto: (uri, tag) => edit((editor) => editor.addPhoto(uri, tag)),
    removePhoto: (id) => report(edit((editor) => editor.removePhoto(id))),
  };
}
