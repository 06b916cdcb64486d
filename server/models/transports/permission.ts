import { ROLE_LABELS } from '@yardline/domain/permissions';
import { TRANSPORT_STATUS_LABELS, type TransportAction } from '@yardline/domain/transport';
import { roleAllows, roleOnJob, stateAllows } from '@yardline/domain/transport-steps';
import { ApiError } from '../../api-error';
import type { Tx } from '../../db/transaction';
import type { TransportRow } from './read';

/** For refusals such as "You cannot load TR-10042". */
const VERBS: Record<TransportAction, string> = {
  schedule: 'schedule',
  confirm: 'confirm',
  load: 'load',
  deliver: 'deliver',
  decline: 'decline',
  cancel: 'cancel',
  edit: 'change the plan of',
  set_driver: 'set the driver or ETA of',
  add_proof: 'add a proof to',
  comment: 'comment on',
  report_problem: 'report a problem on',
  resolve_problem: 'resolve a problem on',
  delete: 'delete',
  undo: 'undo a step of',
  settle: 'settle damage on',
};

export function demandRole({ actor }: Tx, transport: TransportRow, action: TransportAction): void {
  if (roleAllows(roleOnJob(actor, transport), action)) return;
  throw new ApiError('forbidden', `${ROLE_LABELS[actor.role]}s may not ${VERBS[action]} a transport`);
}

export function mayDo({ actor }: Tx, transport: TransportRow, action: TransportAction): boolean {
  return roleAllows(roleOnJob(actor, transport), action) && stateAllows(transport, action);
}

export function demandAction(tx: Tx, transport: TransportRow, action: TransportAction): void {
  demandRole(tx, transport, action);
  if (stateAllows(transport, action)) return;
  const status = TRANSPORT_STATUS_LABELS[transport.status].toLowerCase();
  throw new ApiError('conflict', `You cannot ${VERBS[action]} ${transport.number}: it is ${status}`);
}
