import type { Route } from './http/route.js';
import { articleRoutes } from './modules/articles/routes.js';
import { auditionRoutes } from './modules/auditions/routes.js';
import { authRoutes } from './modules/auth/routes.js';
import { bookingRoutes } from './modules/bookings/routes.js';
import { checkInRoutes } from './modules/checkins/routes.js';
import { clientRoutes } from './modules/clients/routes.js';
import { compCardRoutes } from './modules/comp-cards/routes.js';
import { conversionRoutes } from './modules/conversions/routes.js';
import { dashboardRoutes } from './modules/dashboard/routes.js';
import { diagnosticRoutes } from './modules/diagnostics/routes.js';
import { enquiryRoutes } from './modules/enquiries/routes.js';
import { fileRoutes } from './modules/files/routes.js';
import { fontRoutes } from './modules/fonts/routes.js';
import { healthRoutes } from './modules/health/routes.js';
import { invitationRoutes } from './modules/invitations/routes.js';
import { legalRoutes } from './modules/legal/routes.js';
import { mediaRoutes } from './modules/media/routes.js';
import { modelRoutes } from './modules/models/routes.js';
import { modelWriteRoutes } from './modules/models/write-routes.js';
import { shareRoutes } from './modules/share/routes.js';
import { timeZoneRoutes } from './modules/time-zones/routes.js';
import { userRoutes } from './modules/users/routes.js';

/** Express tries routes in order, so the most requested come first. */
export const routes: Route[] = [
  ...fileRoutes,
  ...modelRoutes,
  ...enquiryRoutes,
  ...articleRoutes,
  ...auditionRoutes,
  ...authRoutes,
  ...bookingRoutes,
  ...checkInRoutes,
  ...clientRoutes,
  ...compCardRoutes,
  ...conversionRoutes,
  ...dashboardRoutes,
  ...diagnosticRoutes,
  ...fontRoutes,
  ...healthRoutes,
  ...invitationRoutes,
  ...legalRoutes,
  ...mediaRoutes,
  ...modelWriteRoutes,
  ...shareRoutes,
  ...timeZoneRoutes,
  ...userRoutes,
];
