import type { Routes } from '../http/routes';
import { activityRoutes } from './activity';
import { appointmentRoutes } from './appointments';
import { authRoutes } from './auth';
import { changeRoutes } from './changes';
import { conditionRoutes } from './condition';
import { connectionRoutes } from './connections';
import { exportRoutes } from './exports';
import { handoverRoutes } from './handovers';
import { healthRoutes } from './health';
import { homeRoutes } from './home';
import { importRoutes } from './imports';
import { inspectionRoutes } from './inspections';
import { invoiceRoutes } from './invoices';
import { jobRoutes } from './jobs';
import { locationRoutes } from './locations';
import { notificationRoutes } from './notifications';
import { organisationRoutes } from './organisations';
import { photoRoutes } from './photos';
import { planningRoutes } from './planning';
import { quoteRoutes } from './quotes';
import { searchRoutes } from './search';
import { shareRoutes } from './shares';
import { stageRoutes } from './stages';
import { subscriptionRoutes } from './subscriptions';
import { transportRoutes } from './transports';
import { tripRoutes } from './trips';
import { userRoutes } from './users';
import { vehicleRoutes } from './vehicles';
import { workOrderRoutes } from './work-orders';
import { yardRoutes } from './yard';

export const OPEN_ROUTES: Routes[] = [authRoutes, healthRoutes];

export const SIGNED_IN_ROUTES: Routes[] = [
  activityRoutes,
  appointmentRoutes,
  changeRoutes,
  conditionRoutes,
  connectionRoutes,
  exportRoutes,
  handoverRoutes,
  homeRoutes,
  importRoutes,
  inspectionRoutes,
  invoiceRoutes,
  jobRoutes,
  locationRoutes,
  notificationRoutes,
  organisationRoutes,
  photoRoutes,
  planningRoutes,
  quoteRoutes,
  searchRoutes,
  shareRoutes,
  stageRoutes,
  subscriptionRoutes,
  transportRoutes,
  tripRoutes,
  userRoutes,
  vehicleRoutes,
  workOrderRoutes,
  yardRoutes,
];
