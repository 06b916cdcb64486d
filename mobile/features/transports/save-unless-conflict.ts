import type { Transport } from '@yardline/domain/transport';
import { failureOf } from '@/store/failure';
import type { Job } from './job';
import { useJobCalls } from './use-job-calls';

/** The server's answer for one transport. `latest` is set when the version that was sent is out of date. */
interface SaveAnswer<Saved> {
  transport?: Saved | null;
  latest?: Saved | null;
  error?: unknown;
}

export interface SaveResult<Saved = Transport> {
  /** The newest version that the answer shows. */
  transport: Saved;
  /** Why it was not saved. */
  error?: unknown;
}

/** Compares what the user saw with the newest version. An error stops the save; null lets it go on. */
type FindConflict<Saved> = (seen: Saved, latest: Saved) => Error | null;

/**
 * Saves a change to transports. One that somebody else has changed is sent again with its newest version,
 * unless `findConflict` finds a conflict. `send` answers in the order of its argument.
 */
export async function saveUnlessConflict<Saved>(
  seen: Saved[],
  send: (transports: Saved[]) => Promise<SaveAnswer<Saved>[]>,
  findConflict: FindConflict<Saved>,
): Promise<SaveResult<Saved>[]> {
  const answers = await send(seen);
  const results: SaveResult<Saved>[] = [];
  const toResend: Saved[] = [];
  for (const [index, before] of seen.entries()) {
    const { transport, latest, error } = answers[index] ?? {};
    const conflict = latest && findConflict(before, latest);
    if (!latest) results.push({ transport: transport ?? before, error });
    else if (conflict) results.push({ transport: latest, error: conflict });
    else toResend.push(latest);
  }
  if (toResend.length === 0) return results;
  // A failure here must not hide the transports that are saved already.
  const resent = await saveUnlessConflict(toResend, send, findConflict).catch((error: unknown) =>
    toResend.map((transport) => ({ transport, error })),
  );
  return [...results, ...resent];
}

type SaveOne = <Saved extends Job>(
  seen: Saved,
  send: (job: Saved) => Promise<unknown>,
  findConflict: FindConflict<Saved>,
) => Promise<void>;

/** `saveUnlessConflict` for one transport or trip. It rejects when that was not saved. */
export function useSaveUnlessConflict(): SaveOne {
  const { read } = useJobCalls();

  return async (seen, send, findConflict) => {
    async function sendOne(transport: typeof seen): Promise<SaveAnswer<typeof seen>> {
      try {
        await send(transport);
        return {};
      } catch (error) {
        if (failureOf(error).code !== 'stale_version') throw error;
        const latest = (await read(transport)) as typeof seen;
        // The same version would only be refused again.
        if (latest.version === transport.version) throw error;
        return { latest };
      }
    }
    const [result] = await saveUnlessConflict([seen], (all) => Promise.all(all.map(sendOne)), findConflict);
    if (result?.error) throw result.error;
  };
}
