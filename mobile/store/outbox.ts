import { createAction, createReducer } from '@reduxjs/toolkit';
import type { OutboxView } from '@/outbox/outbox';
import { signedOut } from './auth';

export const outboxChanged = createAction<OutboxView>('outbox/changed');

const UNREAD: OutboxView = {
  ready: false,
  drafts: [],
  queue: [],
  leftByColleagues: [],
  remarks: [],
  sendingId: null,
};

/** A mirror for the screens. The outbox stores itself, because it has to await each write. */
export const outboxReducer = createReducer(UNREAD, (on) =>
  on.addCase(outboxChanged, (_, { payload }) => payload).addCase(signedOut, () => UNREAD),
);
