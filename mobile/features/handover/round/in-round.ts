import type { DraftSubject } from '@/outbox/draft-editor';

/** A round is the cars of one truck that are handed over together, under one signature. This is one car's part. */
export interface InRound {
  /** Makes the car's draft one of the round's. */
  draft: Required<Pick<DraftSubject, 'href' | 'round'>>;
  /** The form's last button, which queues nothing: the round does that for all its cars. */
  doneLabel: string;
  onDone: () => void;
}
