import type { TransportAction, TransportStatus } from '@yardline/domain/transport';

export interface BulkAction {
  name: 'schedule' | 'reassign' | 'reschedule' | 'load' | 'deliver' | 'cancel';
  label: string;
  done: string;
  needs: TransportAction;
  status?: TransportStatus;
}

export const BULK_ACTIONS: BulkAction[] = [
  { name: 'schedule', label: 'Schedule', done: 'Scheduled', needs: 'schedule', status: 'scheduled' },
  { name: 'reassign', label: 'Reassign', done: 'Reassigned', needs: 'edit' },
  { name: 'reschedule', label: 'Reschedule', done: 'Rescheduled', needs: 'edit' },
  { name: 'load', label: 'Load', done: 'Loaded', needs: 'load', status: 'in_transit' },
  { name: 'deliver', label: 'Deliver', done: 'Delivered', needs: 'deliver', status: 'delivered' },
  { name: 'cancel', label: 'Cancel', done: 'Cancelled', needs: 'cancel', status: 'cancelled' },
];
