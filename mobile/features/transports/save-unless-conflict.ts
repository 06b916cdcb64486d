import type { Transport } from '@yardline/domain/transport';
import { failureOf } from '@/store/failure';
import { useLazyTransportQuery } from './api';

/** The server's answer for one transport. `latest` is set when the version that was sent is out of date. */
interface SaveAnswer {
  transport?: Transport | null;
  latest?: Transport | null;
  error?: unknown;
}

export interface SaveResult {
  /** The newest version that the answer shows. */
  transport: Transport;
  /** Why it was not saved. */
  error?: unknown;
}

/** Compares what the user saw with the newest version. An error stops the save; null lets it go on. */
type FindConflict = (seen: Transport, latest: Transport) => Error | null;

/**
 * Saves a change to transports. One that somebody else has changed is sent again with its newest version,
 * unless `findConflict` finds a conflict. `send` answers in the order of its argument.
 */
export async function saveUnlessConflict(
  seen: Transport[],
  send: (transports: Transport[]) => Promise<SaveAnswer[]>,
  findConflict: FindConflict,
): Promise<SaveResult[]> {
  const answers = await send(seen);
  const results: SaveResult[] = [];
  const toResend: Transport[] = [];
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

type SaveOne = (
  seen: Transport,
  send: (transport: Transport) => Promise<unknown>,
  findConflict: FindConflict,
) => Promise<void>;

/** `saveUnlessConflict` for one transport. It rejects when the transport was not saved. */
export function useSaveUnlessConflict(): SaveOne {
  const [read] = useLazyTransportQuery();

  return async (seen, send, findConflict) => {
    async function sendOne(transport: Transport): Promise<SaveAnswer> {
      try {
        await send(transport);
        return {};
      } catch (error) {
        if (failureOf(error).code !== 'stale_version') throw error;
        const latest = await read(transport.id).unwrap();
        // The same version would only be refused again.
        if (latest.version === transport.version) throw error;
        return { latest };
      }
    }
    const [result] = await saveUnlessConflict([seen], (all) => Promise.all(all.map(sendOne)), findConflict);
    if (result?.error) throw result.error;
  };
}
