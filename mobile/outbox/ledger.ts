import { parseEntry } from './entry';
import type { Entry, SavedRound } from './entry';
import { failAsStorageFull } from './errors';
import { ENTRY_KEY_PREFIX, type KeyValueStorage, type PhotoFiles } from './ports';

/** Newer files are kept: a file is stored just before the entry that names it, perhaps by another tab. */
const STRAY_FILE_AGE_MS = 60 * 60 * 1000;

/**
 * The stored drafts and queue items, one key each. A change starts from what storage holds, not from
 * memory, because another browser tab may have written since.
 */
export class Ledger {
  isLoaded = false;
  private known = new Map<string, Entry>();
  /** Progress that could not be written because the disk is full. Sending goes on, since that frees the disk. */
  private readonly unsaved = new Map<string, Entry>();
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly files: PhotoFiles,
    private readonly onChange: () => void,
  ) {}

  get entries(): Entry[] {
    return [...this.known.values()];
  }

  /** Runs one piece of work at a time. Call `read`, `write` and `remove` only inside it. */
  inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = this.lastTurn.then(work).finally(this.onChange);
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }

  load(): Promise<void> {
    return this.inTurn(async () => {
      const entries = (await this.storedTexts()).flatMap((text) => parseEntry(text) ?? []);
      this.known = new Map(entries.map((entry) => [entry.id, this.unsaved.get(entry.id) ?? entry]));
      for (const entry of entries) if (entry.stage === 'saved_round') await this.unpack(entry);
      this.isLoaded = true;
    });
  }

  async read(id: string): Promise<Entry | null> {
    const text = await this.storage.getItem(ENTRY_KEY_PREFIX + id);
    const entry = text === null ? null : (this.unsaved.get(id) ?? parseEntry(text));
    if (entry) this.known.set(id, entry);
    else this.known.delete(id);
    return entry;
  }

  async write(entry: Entry): Promise<void> {
    await this.storage.setItem(ENTRY_KEY_PREFIX + entry.id, JSON.stringify(entry)).catch(failAsStorageFull);
    this.unsaved.delete(entry.id);
    this.known.set(entry.id, entry);
  }

  /** Keeps the change in memory if the write fails. Use it where losing the change only repeats a request. */
  async writeOrRemember(entry: Entry): Promise<void> {
    await this.write(entry).catch(() => {
      this.unsaved.set(entry.id, entry);
      this.known.set(entry.id, entry);
    });
  }

  isUnsaved(id: string): boolean {
    return this.unsaved.has(id);
  }

  /** Safe to repeat after a crash. On a full disk the round stays stored, and the next load tries again. */
  async unpack(round: SavedRound): Promise<void> {
    for (const item of round.items) {
      const stored = parseEntry((await this.storage.getItem(ENTRY_KEY_PREFIX + item.id)) ?? '');
      const isAsSaved = stored?.stage === 'draft' && stored.changed_at === item.queued_at;
      if (isAsSaved) await this.writeOrRemember(this.unsaved.get(item.id) ?? item);
    }
    if (!round.items.some(({ id }) => this.unsaved.has(id))) await this.remove(round).catch(() => undefined);
  }

  /** The entry goes first, so that a crash leaves stray files and never an entry without its photos. */
  async remove(entry: Entry): Promise<void> {
    await this.storage.removeItem(ENTRY_KEY_PREFIX + entry.id);
    this.known.delete(entry.id);
    this.unsaved.delete(entry.id);
    await this.removeFiles(entry.photos.map(({ id }) => id));
  }

  /** A file that cannot be removed now is removed later by `clearStrayFiles`. */
  async removeFiles(ids: string[]): Promise<void> {
    await Promise.allSettled(ids.map((id) => this.files.remove(id)));
  }

  /** Searches the raw text, which also protects the photos of entries that this release cannot read. */
  clearStrayFiles(): Promise<void> {
    return this.inTurn(async () => {
      const ids = await this.files.idsOlderThan(STRAY_FILE_AGE_MS);
      const texts = await this.storedTexts();
      await this.removeFiles(ids.filter((id) => !texts.some((text) => text.includes(id))));
    });
  }

  private async storedTexts(): Promise<string[]> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(ENTRY_KEY_PREFIX));
    const texts = await Promise.all(keys.map((key) => this.storage.getItem(key)));
    return texts.filter((text) => text !== null);
  }
}
