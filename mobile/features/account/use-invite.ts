import type { InviteSummary } from '@yardline/domain/account';
import { useEffect, useState } from 'react';
import { send } from '@/store/base-query';
import { http } from '@/store/store';

interface Outcome {
  invite?: InviteSummary;
  error?: unknown;
}

/** Reads an invite. It avoids the cache, which would store the token and is cleared at sign-in. */
export function useInvite(token: string): Outcome & { retry: () => void } {
  const [answered, setAnswered] = useState<Outcome & { token: string }>();
  const outcome = answered?.token === token ? answered : undefined;
  const isUnanswered = token !== '' && !outcome;
  useEffect(() => {
    if (!isUnanswered) return;
    send<InviteSummary>(http, { url: '/auth/inspect-invite', method: 'POST', body: { token } }).then(
      (invite) => setAnswered({ token, invite }),
      (error: unknown) => setAnswered({ token, error }),
    );
  }, [token, isUnanswered]);
  return { ...outcome, retry: () => setAnswered(undefined) };
}
