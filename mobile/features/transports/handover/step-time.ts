import type { StepKind } from '@yardline/domain/handover';
import type { Transport } from '@yardline/domain/transport';
import { isTooEarly, TOO_EARLY } from '@yardline/domain/transport-handovers';
import { momentInWords } from '@yardline/domain/transport-window';
import { actualTimeField, type ActualTime } from '@/features/handover/actual-time';

/** Why the server could not take the step at this time. Without the transport, only the server can tell. */
export function timeError(
  time: ActualTime,
  handover: StepKind,
  transport: Transport | undefined,
): string | undefined {
  const { data: at, error } = actualTimeField.safeParse(time);
  if (error || !transport) return error?.issues[0]?.message;
  const { loaded_at, loading_inferred, delivered_at, timezone } = transport;
  if (at && isTooEarly(at, transport)) return TOO_EARLY;
  if (handover === 'loading' && delivered_at && (!at || at > delivered_at))
    return `It was delivered on ${momentInWords(delivered_at, timezone)}. Enter when it was loaded.`;
  if (handover === 'delivery' && at && loaded_at && !loading_inferred && at < loaded_at)
    return `That is before it was loaded, on ${momentInWords(loaded_at, timezone)}`;
  return undefined;
}
