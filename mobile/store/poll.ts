import { changesSchema, type Changes } from '@yardline/domain/changes';
import { AppState } from 'react-native';
import { forgetImages } from '@/platform/image-source';
import { forgetSharedFiles } from '@/platform/share';
import { recheckAnswers, refreshInView } from './answers';
import { api, type Tag } from './api';
import { answersDropped, cursorReached, onAccessLost } from './cache';
import { http, selectProfile, store } from './store';

const POLL_MS = 30_000;
/** Leaves two seconds to fetch a change that must show within ten. */
const QUICK_POLL_MS = 8000;
const RECHECK_TRIES = 3;
const DIRECTORY: Tag[] = ['Me', 'User', 'Location', 'Organisation'];

export interface Poll extends Changes {
  /** One of the extra polls that a screen in view has asked for. */
  isQuick: boolean;
  /** Its number among the polls since the app started. */
  count: number;
}

/** The poll waits for it, and tells the same changes again if it fails. */
type PollListener = (poll: Poll) => void | Promise<void>;

const listeners = new Set<PollListener>();
let running: Poller | undefined;

/** Tells what each poll has found, until the result is called. */
export function onPoll(listener: PollListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Asks what has changed for one signed-in user, one request at a time, and brings the device up to date. */
class Poller {
  private cursor = store.getState().api.cursor;
  private isBusy = false;
  private count = 0;
  private failedRechecks = 0;
  private wanted: { isQuick: boolean } | undefined;

  constructor(private readonly userId: string) {}

  async poll(isQuick = false): Promise<void> {
    if (AppState.currentState === 'background' || !store.getState().serverLink.online) return;
    this.wanted = { isQuick: isQuick && (this.wanted?.isQuick ?? true) };
    if (this.isBusy) return;
    this.isBusy = true;
    while (this.wanted && this.isCurrent()) {
      const { wanted } = this;
      this.wanted = undefined;
      // After a failure the cursor stays, so the next poll finds the same changes.
      await this.pollOnce(wanted.isQuick).catch(() => undefined);
    }
    this.isBusy = false;
  }

  private isCurrent(): boolean {
    return running === this && selectProfile(store.getState())?.id === this.userId;
  }

  private async pollOnce(isQuick: boolean): Promise<void> {
    const { data } = await http.get<unknown>('/changes', { params: { since: this.cursor } });
    const changes = changesSchema.parse(data);
    if (!this.isCurrent()) return;
    if (!changes.reset) refreshInView(changes.changed);
    if (!changes.reset && changes.directory_changed) store.dispatch(api.util.invalidateTags(DIRECTORY));
    const poll = { ...changes, isQuick, count: ++this.count };
    const told = [...listeners].map(async (listener) => listener(poll));
    await Promise.all([this.forgetLost(changes), ...told]);
    if (!this.isCurrent()) return;
    this.cursor = changes.cursor;
    if (changes.changed) store.dispatch(cursorReached(changes.cursor));
  }

  private async forgetLost({ reset, lost_ids, lost_photos }: Changes): Promise<void> {
    if (!reset && lost_ids.length === 0) return;
    if (lost_photos) await forgetImages();
    if (this.cursor) forgetSharedFiles();
    const unchecked = await recheckAnswers(reset ? 'all' : lost_ids);
    if (!this.isCurrent()) return;
    // Nothing is known to be lost, so what could not be checked is left for use offline, and for the next poll.
    if (reset === 'cursor' && unchecked.length > 0 && ++this.failedRechecks < RECHECK_TRIES)
      throw new Error('Some answers are unchecked');
    this.failedRechecks = 0;
    store.dispatch(answersDropped(unchecked));
  }
}

/** Polls now, every 30 seconds, on foreground and on a reconnect, until the result is called. */
export function startPolling(userId: string): () => void {
  const poller = (running = new Poller(userId));
  const poll = (): void => void poller.poll();
  let wasOnline = store.getState().serverLink.online;
  const timer = setInterval(poll, POLL_MS);
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && poll());
  const stops = [
    store.subscribe(() => {
      const { online } = store.getState().serverLink;
      const isBack = online && !wasOnline;
      wasOnline = online;
      if (isBack) poll();
    }),
    onAccessLost(poll),
  ];
  poll();
  return () => {
    if (running === poller) running = undefined;
    clearInterval(timer);
    foreground.remove();
    stops.forEach((stop) => stop());
  };
}

/** Adds a poll every few seconds at which `isWanted` says so, until the result is called. */
export function pollQuickly(isWanted: () => boolean): () => void {
  const timer = setInterval(() => isWanted() && void running?.poll(true), QUICK_POLL_MS);
  return () => clearInterval(timer);
}
