import { may, ROLE_LABELS, type Permission } from '@yardline/domain/permissions';
import type { AnyTx } from '../../db/transaction';
import { ApiError } from '../../api-error';

/** Call it after the record has been found, so that a hidden record is a 404 and not a 403. */
export function demand({ actor }: AnyTx, permission: Permission, attempt: string): void {
  if (!may(actor.role, permission)) {
    throw new ApiError('forbidden', `${ROLE_LABELS[actor.role]}s may not ${attempt}`);
  }
}

export function demandVersion(stored: number, named: number | undefined, noun: string): void {
  if (named !== undefined && named !== stored) {
    throw new ApiError('stale_version', `Someone else has changed this ${noun} since you opened it`);
  }
}

/** Stops a request until it is confirmed, if there is anything to warn of. Each warning is a whole sentence. */
export function demandConfirmation(warnings: (string | false | null | undefined)[]): void {
  const message = warnings.filter(Boolean).join(' ');
  if (message) throw new ApiError('confirmation_required', message);
}
