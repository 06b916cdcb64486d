import type { Routes } from '../http/routes';
import { activityRoutes } from './activity';
import { appointmentRoutes } from './appointments';
import { authRoutes } from './auth';
import { connectionRoutes } from './connections';
import { healthRoutes } from './health';
import { homeRoutes } from './home';
import { locationRoutes } from './locations';
import { notificationRoutes } from './notifications';
import { organisationRoutes } from './organisations';
import { stageRoutes } from './stages';
import { subscriptionRoutes } from './subscriptions';
import { transportRoutes } from './transports';
import { userRoutes } from './users';
import { vehicleRoutes } from './vehicles';

export const OPEN_ROUTES: Routes[] = [authRoutes, healthRoutes];

export const SIGNED_IN_ROUTES: Routes[] = [
  activityRoutes,
  appointmentRoutes,
  connectionRoutes,
  homeRoutes,
  locationRoutes,
  notificationRoutes,
  organisationRoutes,
  stageRoutes,
  subscriptionRoutes,
  transportRoutes,
  userRoutes,
  vehicleRoutes,
];
