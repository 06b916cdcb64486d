import type { StepKind } from './handover';
import { may, ROLES, type Role } from './permissions';
import {
  isOpen,
  OPEN_TRANSPORT_STATUSES,
  TRANSPORT_ACTIONS,
  type Transport,
  type TransportAction,
  type TransportStatus,
} from './transport';

const PLANNERS = ROLES.filter((role) => may(role, 'planTransports'));
const DISPATCHERS = [...PLANNERS, 'external'] as const;

/** Who may do what, on a transport that they can read. An external who can read one is its carrier. */
const WHO: Record<TransportAction, readonly Role[]> = {
  schedule: PLANNERS,
  confirm: DISPATCHERS,
  load: ROLES,
  deliver: ROLES,
  decline: DISPATCHERS,
  cancel: PLANNERS,
  edit: PLANNERS,
  set_driver: DISPATCHERS,
  add_proof: ROLES,
  comment: ROLES,
  report_problem: ROLES,
  resolve_problem: ROLES,
  delete: ROLES.filter((role) => may(role, 'administer')),
  undo: PLANNERS,
  settle: PLANNERS,
};

/** The allowed changes of status. */
const TRANSPORT_STEPS = {
  schedule: { from: ['requested'], to: 'scheduled' },
  load: { from: ['scheduled'], to: 'in_transit' },
  deliver: { from: ['in_transit'], to: 'delivered' },
  cancel: { from: OPEN_TRANSPORT_STATUSES, to: 'cancelled' },
} as const satisfies Partial<
  Record<TransportAction, { from: readonly TransportStatus[]; to: TransportStatus }>
>;

export const TRANSPORT_ACTION_LABELS: Record<TransportAction, string> = {
  schedule: 'Schedule',
  confirm: 'Confirm',
  load: 'Mark loaded',
  deliver: 'Mark delivered',
  decline: 'Decline',
  cancel: 'Cancel transport',
  edit: 'Edit',
  set_driver: 'Driver and ETA',
  add_proof: 'Add proof',
  comment: 'Comment',
  report_problem: 'Report problem',
  resolve_problem: 'Resolve problem',
  delete: 'Delete',
  undo: 'Undo last step',
  settle: 'Settle damage',
};

/** The handover that brought a transport to this status, and that `add_proof` is for. */
export function handoverAt(status: TransportStatus): StepKind | undefined {
  if (status === 'in_transit') return 'loading';
  return status === 'delivered' ? 'delivery' : undefined;
}

/** The parts of a transport that decide what can be done with it. */
export interface Standing extends Pick<
  Transport,
  'status' | 'carrier_org_id' | 'driver_user_id' | 'awaits_confirmation' | 'flags'
> {
  /** The handovers that have a proof, including proofs that the reader may not see. */
  proven: readonly StepKind[];
  /** It has an open problem that a person reported, which anyone may resolve. */
  has_reported_problem: boolean;
}

/** An employee may do with a job that they drive what a carrier may. */
export function roleOnJob(
  user: { id: string; role: Role },
  { driver_user_id }: Pick<Standing, 'driver_user_id'>,
): Role {
  return user.role === 'employee' && user.id === driver_user_id ? 'external' : user.role;
}

export function roleAllows(role: Role, action: TransportAction): boolean {
  return WHO[action].includes(role);
}

export function stateAllows(standing: Standing, action: TransportAction): boolean {
  const { status, flags } = standing;
  switch (action) {
    case 'schedule':
    case 'load':
    case 'deliver':
    case 'cancel':
      return (TRANSPORT_STEPS[action].from as readonly TransportStatus[]).includes(status);
    case 'confirm':
      return standing.awaits_confirmation;
    case 'decline':
      return (
        Boolean(standing.carrier_org_id ?? standing.driver_user_id) &&
        isOpen(status) &&
        status !== 'in_transit'
      );
    case 'edit':
    case 'set_driver':
    case 'report_problem':
      return isOpen(status);
    case 'add_proof': {
      const handover = handoverAt(status);
      return handover !== undefined && !standing.proven.includes(handover);
    }
    case 'resolve_problem':
      return flags.includes('problem');
    case 'comment':
      return true;
    case 'delete':
      return !isOpen(status);
    case 'undo':
      return status !== 'requested' && status !== 'scheduled';
    case 'settle':
      return flags.includes('damage');
  }
}

export function actionsFor(standing: Standing, role: Role): TransportAction[] {
  const mayResolve = standing.has_reported_problem || PLANNERS.includes(role);
  return TRANSPORT_ACTIONS.filter(
    (action) =>
      roleAllows(role, action) &&
      stateAllows(standing, action) &&
      (action !== 'resolve_problem' || mayResolve),
  );
}

/** The one button on a card. A carrier confirms first; the owner's people need not wait for that. */
export function nextStep(
  { actions }: Pick<Transport, 'actions'>,
  role: Role,
): 'confirm' | 'schedule' | 'load' | 'deliver' | undefined {
  if (role === 'external' && actions.includes('confirm')) return 'confirm';
  return (['schedule', 'load', 'deliver'] as const).find((step) => actions.includes(step));
}
